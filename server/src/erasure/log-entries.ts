import { blankLogEntry, type StoredLogEntry } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { withoutSalt } from './journal';

interface Person {
  id: string;
  org_id: string;
}

/** The admin-log entries about a member, newest first. */
export async function entriesAbout(db: Db, { id, org_id }: Person): Promise<StoredLogEntry[]> {
  const history = await db.selectFrom('name_history').select('name').where('subject_id', '=', id).execute();
  const entries = await db
    .selectFrom('admin_log')
    .selectAll()
    .where((is) => is.and({ org_id, subject: 'member' }))
    .where((is) => is('subject_id', '=', id).or('subject_id', 'is', null))
    .orderBy('seq', 'desc')
    .execute();
  const joinings = entries.filter(({ action, actor_id }) => action === 'joined' && actor_id === id);
  const names = new Set([
    ...history.map(({ name }) => name),
    ...joinings.map(({ subject_name }) => subject_name),
  ]);

  // An entry from 0.1.0 has only its subject's name. Going back in time, each rename gives one more to look for.
  return entries.filter(({ subject_id, subject_name, action, actor_id, before }) => {
    if (subject_id) return true;
    if (action === 'joined') return actor_id === id;
    if (!names.has(subject_name)) return false;
    if (typeof before?.display_name === 'string') names.add(before.display_name);
    return true;
  });
}

/** Gives the ids of those that were not blank already. */
export async function blankEntries(db: Db, entries: StoredLogEntry[]): Promise<string[]> {
  const whole = new Map(entries.filter(({ salt }) => salt !== null).map((entry) => [entry.id, entry]));
  for (const [id, entry] of whole) {
    await db
      .updateTable('admin_log')
      .set({ ...blankLogEntry(entry), ...withoutSalt('admin_log', entry) })
      .where('id', '=', id)
      .execute();
  }
  return [...whole.keys()];
}
