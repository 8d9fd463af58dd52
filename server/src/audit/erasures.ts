import { isDeepStrictEqual } from 'node:util';
import { blankLogEntry, FORMER_MEMBER, type Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { NAME_COLUMNS } from '../db/name-history';

/** The ledger does not pin what can be erased, so each blank must be whole, and listed by an admin-log entry. */
export async function blankingFaults(db: Db, { id, name }: Organisation): Promise<string[]> {
  const log = db.selectFrom('admin_log').selectAll().where('org_id', '=', id);
  const [erasures, blankEntries, names] = await Promise.all([
    log.where('action', 'in', ['anonymised', 'deleted_account']).execute(),
    log.where('salt', 'is', null).execute(),
    db
      .selectFrom('name_history')
      .selectAll()
      .where('org_id', '=', id)
      .where((is) => is('salt', 'is', null).or('subject', '=', 'member'))
      .execute(),
  ]);
  // Only an entry that is listed as the erasure of a name can account for a blank, and only for that member's.
  const ofNames = erasures.filter(({ after }) => after?.erased === 'name');
  const anonymised = new Set(ofNames.map(({ subject_id }) => subject_id));
  const blankedFor = new Map(
    ofNames.flatMap(({ subject_id, after }) =>
      String(after?.blanked_ids)
        .split(',')
        .map((entryId) => [entryId, subject_id] as const),
    ),
  );
  const isListed = (entry: { id: string; subject_id: string | null }): boolean =>
    entry.subject_id ? blankedFor.get(entry.id) === entry.subject_id : blankedFor.has(entry.id);
  const forgedEntries = blankEntries.filter(
    (entry) => !isListed(entry) || !isDeepStrictEqual(entry, { ...entry, ...blankLogEntry(entry) }),
  );
  const forgedNames = names.filter((past) =>
    anonymised.has(past.subject_id) ? past.salt !== null || past.name !== FORMER_MEMBER : past.salt === null,
  );
  return [
    ...forgedEntries.map((entry) => `admin-log entry ${entry.id}`),
    ...forgedNames.map((past) => `name ${past.id}`),
  ].map((entry) => `${name}: ${entry} is not as the recorded erasures leave it.`);
}

/** A name that was changed past the triggers would stand beside every past action as today's. */
export async function presentNameFaults(db: Db, { id, name }: Organisation): Promise<string[]> {
  const differing = Object.entries(NAME_COLUMNS).map(
    ([subject, { table, column }]) => sql`
      select ${sql.lit(subject)} as subject, id from ${sql.table(table)} named
      where org_id = ${id} and ${sql.ref(column)} is distinct from
        (select name from name_history where subject_id = named.id order by seq desc limit 1)`,
  );
  const { rows } = await sql<{
    subject: string;
    id: string;
  }>`${sql.join(differing, sql` union all `)}`.execute(db);
  return rows.map((row) => `${name}: ${row.subject} ${row.id} has a name that is not on record.`);
}
