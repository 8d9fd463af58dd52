import type { FullCase, Invite, Member, Photo } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { upload } from '../../../test-support/upload';
import { makeApiKey } from '../../../test-support/api-key';
import { succeeded } from '../../../test-support/call';
import { readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import type { TestServer } from '../../../test-support/server';

/** An organisation with something of every kind in it. Its `reporter` made the report and the photo. */
export interface Scene extends TestOrganisation {
  report: FullCase;
  photo: Photo;
  invite: Invite;
  keyId: string;
  /** The admin's. */
  sessionId: string;
  former: Member;
}

export async function makeScene(server: TestServer): Promise<Scene> {
  const org = await makeOrganisation(server);
  const report = await reportCase(org);
  const photo = succeeded(await upload(org.reporter, report));
  const invite = succeeded(await org.admin.call<Invite>('POST', '/invites', { role: 'reporter' }));
  succeeded(await org.handler.call('POST', `/cases/${report.id}/notes`, { text: 'For staff' }));
  const former = await org.addPerson('reporter', { active: false });
  const { id: keyId } = await makeApiKey(server, org, 'handler');
  const { items } = succeeded(await org.admin.call<{ items: { id: string }[] }>('GET', '/sessions'));
  return {
    ...org,
    keyId,
    sessionId: items[0]!.id,
    report: await readCase(org.admin, report),
    photo,
    invite,
    former,
  };
}

/** Every row that an organisation has in any table, for showing that nothing changed. */
export function everyRowOf({ database }: TestServer, { id }: { id: string }): Promise<string[]> {
  return database.asOwner(async (db) => {
    const { rows: tables } = await sql<{ name: string }>`
      select attrelid::regclass::text as name from pg_attribute join pg_class on pg_class.oid = attrelid
      where attname = 'org_id' and relkind = 'r'`.execute(db);
    const selections = [
      sql`select o::text as content from organisations o where id = ${id}`,
      ...tables.map(({ name }) => sql`select whole::text from ${sql.table(name)} whole where org_id = ${id}`),
    ];
    const { rows } = await sql<{ content: string }>`${sql.join(selections, sql` union all `)}`.execute(db);
    return rows.map(({ content }) => content).sort();
  });
}
