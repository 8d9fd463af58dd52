import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { runPlanned } from '../../db/prepared';
import { SEND_LIMIT_MS } from '../../platform/mailer';

const BETWEEN_MAILS_MS = 60_000;
// If the sending server dies, another tries again after this long.
const CLAIM_MS = SEND_LIMIT_MS + 10_000;
const RETRY_FOR_MS = 24 * 3_600_000;
const FIRST_RETRY_MS = 5000;
// A refusal is seldom mended soon, and a sender that keeps repeating it gets blocked.
const LONGEST_RETRY_MS = { refused: 15 * 60_000, unreachable: 60_000 };

/** One try at one mail. Every try has the same `message_id`, and no alert joins it after the first. */
export interface Claim {
  member_id: string;
  message_id: string;
  first_tried_at: string;
  failures: number;
}

export interface MailItem {
  alert_id: string;
  member_id: string;
}

export function queueMail(db: Db, items: MailItem[], now: Date): void {
  if (items.length === 0) return;
  db.enqueue(sql`with queued as (
      insert into mail_items (alert_id, member_id, queued_at)
      select alert_id, member_id, ${now.toISOString()}
      from json_populate_recordset(null::mail_items, ${JSON.stringify(items)})
      returning member_id, queued_at
    )
    insert into mailboxes (member_id, next_at)
    select distinct member_id, queued_at from queued
    where not exists (select from mailboxes where member_id = queued.member_id)`);
}

/** Claims the mail of the member who has been waiting longest, if anyone's is due. */
export async function claimMail(db: Db, now: Date): Promise<Claim | null> {
  const [claim] = await runPlanned(
    db,
    sql<Claim>`with due as (
        select member_id, message_id is null as is_new from mailboxes
        where next_at <= ${now.toISOString()}
          and member_id = any(array(
            select member_id from mail_items union select member_id from mailboxes where message_id is not null))
        order by next_at limit 1 for update skip locked
      ), claimed as (
        update mailboxes set next_at = ${after(now, CLAIM_MS)},
          message_id = coalesce(message_id, ${randomUUID()}),
          first_tried_at = coalesce(first_tried_at, ${now.toISOString()})
        from due where mailboxes.member_id = due.member_id
        returning due.member_id, message_id, first_tried_at, failures, is_new
      ), filled as (
        update mail_items set message_id = claimed.message_id
        from claimed where is_new and mail_items.member_id = claimed.member_id
      )
      select member_id, message_id, first_tried_at, failures from claimed`,
  );
  return claim ?? null;
}

/** The oldest time of queueing at which an alert is still mailed. */
export function oldestMailed(now: Date): string {
  return after(now, -RETRY_FOR_MS);
}

/** Ends a mail. Only one that was sent makes the next wait for its minute. */
export async function finishMail(db: Db, claim: Claim, sent: boolean): Promise<void> {
  const { member_id, message_id, first_tried_at } = claim;
  await runPlanned(
    db,
    sql`with done as (delete from mail_items where member_id = ${member_id} and message_id = ${message_id})
      update mailboxes set message_id = null, first_tried_at = null, failures = 0,
        next_at = ${after(new Date(first_tried_at), sent ? BETWEEN_MAILS_MS : 0)}
      where member_id = ${member_id} and message_id = ${message_id}`,
  );
}

export async function retryMail(
  db: Db,
  { member_id, message_id, failures }: Claim,
  failure: keyof typeof LONGEST_RETRY_MS,
  now: Date,
): Promise<void> {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS[failure]);
  await db
    .updateTable('mailboxes')
    .set({ failures: failures + 1, next_at: after(now, waitMs) })
    .where((is) => is.and({ member_id, message_id }))
    .execute();
}

function after(time: Date, ms: number): string {
  return new Date(time.getTime() + ms).toISOString();
}
