import { FORMER_MEMBER } from '@vehicle-cases/domain';
import type { Selectable } from 'kysely';
import type { Author } from '../admin/administer';
import { removeInvitesTo, revokeInvitesBy } from '../admin/invites';
import { logEntry } from '../admin/log';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { lockUser } from '../platform/sessions';
import { beginErasing, journalErasure, withoutSalt, type ErasureServices } from './journal';
import { blankEntries, entriesAbout } from './log-entries';

export type StoredMember = Selectable<Tables['members']>;

/** Rows that are kept for a member's own sake, and are no part of the record. Unsent mail goes with its alerts. */
const OWN_TABLES = ['sessions', 'deactivated_sessions', 'alerts', 'mailboxes', 'checkpoint_mails'] as const;

/**
 * Removes a member's email and link to Google, and with `name` their names too. It runs as the owner, with the
 * organisation locked. The member is deactivated, and a user who is left with no membership is removed.
 */
export async function eraseMember(
  services: ErasureServices,
  db: Db,
  author: Author,
  member: StoredMember,
  kind: 'account' | 'name',
): Promise<void> {
  const { id, org_id, user_id, email } = member;
  if (member.erased === kind || member.erased === 'name') return;
  if (user_id) await lockUser(db, user_id);
  await revokeInvitesBy(db, author, id);
  await removeInvitesTo(db, author, email);
  beginErasing(db);
  const blanked = kind === 'name' ? await blankEntries(db, await entriesAbout(db, member)) : [];
  if (kind === 'name') await blankNames(db, id);
  const display_name = kind === 'name' ? FORMER_MEMBER : member.display_name;
  await db
    .updateTable('members')
    .set({
      erased: kind,
      display_name,
      active: false,
      user_id: null,
      email: '',
      language: null,
      last_used_at: null,
    })
    .where('id', '=', id)
    .execute();
  for (const table of OWN_TABLES) await db.deleteFrom(table).where('member_id', '=', id).execute();
  if (user_id) await removeUserWithoutMembership(db, user_id);

  await logEntry(db, author, {
    subject: 'member',
    subject_id: id,
    subject_name: display_name,
    action: kind === 'name' && author.actorId !== id ? 'anonymised' : 'deleted_account',
    after: { erased: kind, blanked_ids: blanked.join() },
  });
  const record = { kind, org_id, member_id: id };
  await journalErasure(services, db, record, { for_everyone: kind === 'name' });
  db.afterCommit(() => services.feed.publish({ type: 'member_changed', member_id: id }));
}

export async function removeUserWithoutMembership(db: Db, userId: string): Promise<void> {
  if (await db.selectFrom('members').select('id').where('user_id', '=', userId).executeTakeFirst()) return;
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

async function blankNames(db: Db, memberId: string): Promise<void> {
  const names = await db.selectFrom('name_history').selectAll().where('subject_id', '=', memberId).execute();
  for (const name of names) {
    await db
      .updateTable('name_history')
      .set({ name: FORMER_MEMBER, ...withoutSalt('name', name) })
      .where('id', '=', name.id)
      .execute();
  }
}
