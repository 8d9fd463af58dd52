import type { Checkpoint, Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';

// A rename is dated when its transaction begins, so entries that are a little newer can enter the ledger before it.
const SLACK_MINUTES = 5;

/**
 * An added name changes no leaf, yet with an early date it would stand beside events that the checkpoint covers.
 * `newestCovered` is the time of the newest of those events and other entries.
 */
export async function backdatedNameFaults(
  db: Db,
  { id, name }: Organisation,
  { size }: Checkpoint,
  newestCovered: string,
): Promise<string[]> {
  const names = await runPlanned(
    db,
    sql<{ id: string; subject: string; subject_id: string }>`
      select id, subject, subject_id from (
        select *, bool_or(is_covered) over (partition by subject_id) as has_covered_name from (
          select id, subject, subject_id, since,
            exists (select from ledger_entries
              where entry_id = past.id and org_id = past.org_id and position <= ${size} offset 0) as is_covered
          from name_history past where org_id = ${id}
        ) placed
      ) grouped
      where has_covered_name and not is_covered
        and (since is null or since < ${newestCovered}::timestamptz - make_interval(mins => ${SLACK_MINUTES}))`,
  );
  return names.map(
    (past) =>
      `${name}: name ${past.id} of ${past.subject} ${past.subject_id} was added after the checkpoint, but dated before it.`,
  );
}
