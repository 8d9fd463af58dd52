import type { FullCase } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { succeeded } from '../../../test-support/call';
import type { Person } from '../../../test-support/person';
import type { TestServer } from '../../../test-support/server';

export function tryErasing(admin: Person, { id }: { id: string }, target: object) {
  return admin.call<FullCase>('POST', `/cases/${id}/erase`, { text: 'Personal data', ...target });
}

export async function erase(admin: Person, item: { id: string }, target: object) {
  return succeeded(await tryErasing(admin, item, target));
}

export async function anonymise(admin: Person, { id }: { id: string }) {
  succeeded(await admin.call('PATCH', `/members/${id}`, { active: false }));
  return succeeded(await admin.call('POST', `/members/${id}/anonymise`));
}

/** The tables that hold any of these texts, in any column and in any case. */
export function tablesWith({ database }: Pick<TestServer, 'database'>, ...texts: string[]) {
  return database.asOwner(async (db) => {
    const tables = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(
      db,
    );
    const patterns = texts.map((text) => `%${text}%`);
    const found = [];
    for (const { tablename } of tables.rows) {
      const { rows } =
        await sql`select from ${sql.table(tablename)} whole where whole::text ilike any(${patterns})`.execute(
          db,
        );
      if (rows.length > 0) found.push(tablename);
    }
    return found;
  });
}
