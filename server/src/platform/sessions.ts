import { randomBytes, randomUUID } from 'node:crypto';
import { sessionExpiry, type Actor, type Device, type Role, type Sla } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Clock } from './clock';
import { sha256 } from './hash';

export const SESSION_IDLE_MS = 30 * 24 * 3_600_000;
// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = 60_000;

/** The member behind a request, with what the rules need of their organisation. */
export interface Caller extends Actor {
  org_id: string;
  time_zone: string;
  sla: Sla;
}

export interface Session {
  token_hash: string;
  user_id: string;
  member: Caller | null;
}

/** Whoever a bearer token stands for: a session, or an API key, which has no user. */
export type Bearer = Session | { token_hash: string; user_id: null; member: Caller };

/** A switch of organisation passes on all of these. A new sign-in gets the next number. */
export interface SignIn {
  signed_in_at: string;
  device: Device;
  sign_in_number?: number;
}

/** Reads a session or key afresh. Null when it is unknown or has ended, or its member is deactivated. */
export type FindSession = (tokenHash: string) => Promise<Bearer | null>;

/** Which of these sessions still stand, each with its member's present role. It does not count as a use. */
export type LiveSessions = (tokenHashes: string[]) => Promise<Map<string, Role>>;

/** For a row of `sessions`: that it is neither too old nor unused for too long. */
export function isLive(now: Date): RawBuilder<boolean> {
  const idleSince = new Date(now.getTime() - SESSION_IDLE_MS).toISOString();
  return sql`(sessions.expires_at > ${now.toISOString()} and sessions.last_used_at > ${idleSince})`;
}

/** Every bearer token that opens anything. */
export function liveTokens(now: Date): RawBuilder<unknown> {
  return sql`(
    select token_hash, user_id, org_id, member_id, last_used_at from sessions where ${isLive(now)}
    union all select token_hash, null, org_id, member_id, null from api_keys)`;
}

/** Gives the token, of which only the hash is stored. */
export async function createSession(
  db: Db,
  userId: string,
  member: (Actor & { org_id: string }) | null,
  now: Date,
  signIn: SignIn = { signed_in_at: now.toISOString(), device: 'unknown' },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const at = now.toISOString();
  await db
    .insertInto('sessions')
    .values({
      ...signIn,
      id: randomUUID(),
      token_hash: sha256(token),
      user_id: userId,
      org_id: member?.org_id ?? null,
      member_id: member?.id ?? null,
      created_at: at,
      last_used_at: at,
      expires_at: sessionExpiry(signIn.signed_in_at, member?.role ?? null),
    })
    .execute();
  return token;
}

/** Sign-in, joining and switching wait for this lock, so none can add to what is being removed. */
export async function lockUser(db: Db, id: string): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

interface TokenRow extends Sla {
  user_id: string | null;
  last_used_at: string | null;
  member_id: string | null;
  org_id: string;
  role: Role;
  time_zone: string;
}

export function sessionFinder(database: Database, clock: Clock): FindSession {
  return (tokenHash) =>
    database.withoutTransaction(async (db) => {
      const now = clock();
      const [row] = await runPrepared(
        db,
        sql<TokenRow>`
          select s.user_id, coalesce(s.last_used_at, m.last_used_at) as last_used_at, s.member_id, s.org_id,
            m.role, o.time_zone, sla.critical, sla.high, sla.medium, sla.low, sla.opening_hours_for
          from ${liveTokens(now)} s
          left join members m on m.id = s.member_id
          left join organisations o on o.id = s.org_id
          left join sla_settings sla on sla.org_id = s.org_id
          where s.token_hash = ${tokenHash} and m.active is not false`,
      );
      if (!row) return null;
      const idleMs = row.last_used_at === null ? Infinity : now.getTime() - Date.parse(row.last_used_at);
      if (idleMs >= USE_NOTED_EVERY_MS) await noteUse(db, tokenHash, row.member_id, now.toISOString());
      return { token_hash: tokenHash, user_id: row.user_id, member: callerFrom(row) } as Bearer;
    });
}

/** For a token with no session: whether it had one until its member was deactivated. */
export function deactivationChecker(database: Database): (tokenHash: string) => Promise<boolean> {
  return async (tokenHash) => {
    const rows = await database.withoutTransaction((db) =>
      runPrepared(db, sql`select from deactivated_sessions where token_hash = ${tokenHash}`),
    );
    return rows.length > 0;
  };
}

export function liveSessionFinder(database: Database, clock: Clock): LiveSessions {
  return async (tokenHashes) => {
    const rows = await database.withoutTransaction((db) =>
      runPrepared(
        db,
        sql<{ token_hash: string; role: Role }>`
          select s.token_hash, m.role from ${liveTokens(clock())} s join members m on m.id = s.member_id
          where s.token_hash = any(${tokenHashes}) and m.active`,
      ),
    );
    return new Map(rows.map(({ token_hash, role }) => [token_hash, role]));
  };
}

/** Nothing is harmed if a crash loses it, so the request does not wait for the disk. */
async function noteUse(db: Db, tokenHash: string, memberId: string | null, at: string): Promise<void> {
  const unsynced = sql`returning set_config('synchronous_commit', 'off', true)`;
  await Promise.all([
    runPrepared(
      db,
      sql`update sessions set last_used_at = ${at} where token_hash = ${tokenHash} ${unsynced}`,
    ),
    runPrepared(db, sql`update members set last_used_at = ${at} where id = ${memberId} ${unsynced}`),
  ]);
}

function callerFrom(row: TokenRow): Caller | null {
  const { member_id: id, org_id, role, time_zone, critical, high, medium, low, opening_hours_for } = row;
  return id === null
    ? null
    : {
        id,
        org_id,
        role,
        is_key: row.user_id === null,
        time_zone,
        sla: { critical, high, medium, low, opening_hours_for },
      };
}
