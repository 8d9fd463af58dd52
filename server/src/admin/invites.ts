import { randomInt } from 'node:crypto';
import {
  DEFAULT_INVITE_DAYS,
  fieldRefusal,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteSchema,
  isSameAddress,
  MAX_INVITE_DAYS,
  PAGE_SIZE,
  searchMatcher,
  inviteCodeField,
  timeField,
  type Invite,
  type Language,
  type ListQuery,
  type NewInvite,
  type Page,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { pageOf, readCursor } from '../platform/cursor';
import { refuse } from '../platform/errors';
import type { Author } from './administer';
import { logEntry } from './log';
import { notFound, refuseViolation } from './refusals';

const DAY_MS = 24 * 3_600_000;
const COLUMNS = inviteSchema.keyof().options;
const inviteKeySchema = z.tuple([timeField, inviteCodeField]);

/** Those that can still be redeemed, newest first. */
export async function listInvites(db: Db, orgId: string, query: ListQuery, now: Date): Promise<Page<Invite>> {
  const { q, cursor, limit = PAGE_SIZE } = query;
  const after = readCursor(cursor, inviteKeySchema);
  const invites = db
    .selectFrom('invites')
    .select([...COLUMNS, 'created_at'])
    .where(redeemable(orgId, now))
    .orderBy('created_at', 'desc')
    .orderBy('code', 'desc');
  const rest = after ? invites.where(sql<boolean>`(created_at, code) < (${after[0]}, ${after[1]})`) : invites;
  const matches = searchMatcher(q);
  const wanted = (await rest.execute()).filter(({ code, email }) => matches(`${code} ${email ?? ''}`));
  return pageOf(wanted, limit, ({ created_at, code }) => [created_at, code]);
}

/** Also one that is used up. */
export function findInvite(db: Db, org_id: string, code: string): Promise<Invite | undefined> {
  return db
    .selectFrom('invites')
    .select(COLUMNS)
    .where((is) => is.and({ code, org_id }))
    .executeTakeFirst();
}

/** With a `mailLanguage`, one that names an address is mailed there. */
export async function issueInvite(
  db: Db,
  author: Author,
  values: NewInvite,
  mailLanguage?: Language,
): Promise<Invite> {
  const { orgId: org_id, actorId: created_by, now } = author;
  const terms = {
    role: values.role,
    depot_id: values.depot_id ?? null,
    uses_left: values.uses_left ?? 1,
    expires_at: expiry(values.expires_at, now),
  };
  const email = values.email ?? null;
  const mailing =
    email &&
    mailLanguage &&
    ({ mail: 'waiting', mail_language: mailLanguage, mail_due_at: now.toISOString() } as const);
  let invite: Invite | undefined;
  // Codes are unique across organisations, so a code that is taken is drawn again.
  while (!invite) {
    invite = await db
      .insertInto('invites')
      .values({
        code: randomCode(),
        org_id,
        ...terms,
        email,
        ...mailing,
        created_by,
        created_at: now.toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(COLUMNS)
      .executeTakeFirst()
      .catch(refuseViolation);
  }
  await logEntry(db, author, {
    subject: 'invite',
    subject_name: invite.code,
    action: 'created',
    // The log is kept for good, and someone who never joins could not have their address erased from it.
    after: email ? { ...terms, for_one_address: true } : terms,
  });
  return invite;
}

export async function revokeInvite(db: Db, author: Author, code: string): Promise<void> {
  if ((await revokeWhere(db, author, 'code', code)) === 0) throw notFound();
}

export async function revokeInvitesBy(db: Db, author: Author, memberId: string): Promise<void> {
  await revokeWhere(db, author, 'created_by', memberId);
}

/** Also those that are used up or expired, which would hold the address until they are swept away. */
export async function removeInvitesTo(db: Db, author: Author, address: string): Promise<void> {
  const invites = await db
    .selectFrom('invites')
    .select(['code', 'email'])
    .where('org_id', '=', author.orgId)
    .execute();
  for (const { code } of invites.filter(({ email }) => email !== null && isSameAddress(email, address))) {
    await revokeWhere(db, author, 'code', code);
    await db.deleteFrom('invites').where('code', '=', code).execute();
  }
}

async function revokeWhere(
  db: Db,
  author: Author,
  column: 'code' | 'created_by',
  value: string,
): Promise<number> {
  const revoked = await db
    .deleteFrom('invites')
    .where(redeemable(author.orgId, author.now))
    .where(column, '=', value)
    .returning(['code', 'role', 'depot_id', 'uses_left', 'expires_at'])
    .execute();
  for (const { code, ...before } of revoked) {
    await logEntry(db, author, { subject: 'invite', subject_name: code, action: 'revoked', before });
  }
  return revoked.length;
}

export function redeemable(orgId: string, now: Date): RawBuilder<boolean> {
  return sql`invites.org_id = ${orgId} and uses_left > 0 and expires_at > ${now.toISOString()}`;
}

function expiry(chosen: NewInvite['expires_at'], now: Date): string {
  if (!chosen) return new Date(now.getTime() + DEFAULT_INVITE_DAYS * DAY_MS).toISOString();
  const days = (Date.parse(chosen) - now.getTime()) / DAY_MS;
  return days > 0 && days <= MAX_INVITE_DAYS ? chosen : refuse(fieldRefusal({ expires_at: 'invite_expiry' }));
}

function randomCode(): string {
  const draw = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, draw).join('');
}
