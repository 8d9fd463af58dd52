import type { StoredName } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from './transaction';

/** Where each kind of name stands today. Triggers copy every new one into `name_history`. */
export const NAME_COLUMNS: Record<StoredName['subject'], { table: string; column: string }> = {
  member: { table: 'members', column: 'display_name' },
  vehicle: { table: 'vehicles', column: 'registration' },
  depot: { table: 'depots', column: 'name' },
  category: { table: 'categories', column: 'name' },
};

/** SQL for the name that a member, vehicle, depot or category had at a time. Both arguments are SQL. */
export function nameAt(id: string, time: string): string {
  return `(select name from name_history past
    where past.subject_id = ${id} and (past.since is null or past.since < ${time}) order by past.seq desc limit 1)`;
}

export type PastName = Pick<StoredName, 'subject_id' | 'since' | 'name'>;
/** Without a time, it gives the present name. */
export type NameFinder = (id: string, time?: string) => string;

/** The same over rows that have been read, in the order of `seq`. */
export function nameFinder(history: PastName[]): NameFinder {
  return (id, time) =>
    history.findLast(
      ({ subject_id, since }) => subject_id === id && (!time || since === null || since < time),
    )?.name ?? '';
}

/** Gives the triggers the server's time, for the renames in this transaction. */
export function dateRenames(db: Db, now: Date): void {
  db.enqueue(sql`select set_config('vehicle_cases.now', ${now.toISOString()}, true)`);
}
