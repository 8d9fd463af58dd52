import { randomBytes } from 'node:crypto';
import type { Actor, Role, Sla } from '@vehicle-cases/domain';
import { sql } from 'kysely';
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

/** Reads a session afresh. Null when it is unknown, has lain unused too long, or its member is deactivated. */
export type FindSession = (tokenHash: string) => Promise<Session | null>;

/** Which of these sessions still stand, each with its member's present role. It does not count as a use. */
export type LiveSessions = (tokenHashes: string[]) => Promise<Map<string, Role>>;

/** Gives the token, of which only the hash is stored. */
export async function createSession(
  db: Db,
  userId: string,
  member: { id: string; org_id: string } | null,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const at = now.toISOString();
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(token),
      user_id: userId,
      org_id: member?.org_id ?? null,
      member_id: member?.id ?? null,
      created_at: at,
      last_used_at: at,
    })
    .execute();
  return token;
}

interface SessionRow extends Sla {
  user_id: string;
  last_used_at: string;
  member_id: string | null;
  org_id: string;
  role: Role;
  time_zone: string;
}

export function sessionFinder(database: Database, clock: Clock): FindSession {
  return (tokenHash) =>
    database.withoutTransaction(async (db) => {
      const [row] = await runPrepared(
        db,
        sql<SessionRow>`
          select s.user_id, s.last_used_at, s.member_id, s.org_id, m.role, o.time_zone,
            sla.critical, sla.high, sla.medium, sla.low, sla.opening_hours_for
          from sessions s
          left join members m on m.id = s.member_id
          left join organisations o on o.id = s.org_id
          left join sla_settings sla on sla.org_id = s.org_id
          where s.token_hash = ${tokenHash} and m.active is not false`,
      );
      if (!row) return null;
      const now = clock();
      const idleMs = now.getTime() - Date.parse(row.last_used_at);
      if (idleMs >= SESSION_IDLE_MS) return null;
      if (idleMs >= USE_NOTED_EVERY_MS) await noteUse(db, tokenHash, row.member_id, now.toISOString());
      return { token_hash: tokenHash, user_id: row.user_id, member: callerFrom(row) };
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
    const idleSince = new Date(clock().getTime() - SESSION_IDLE_MS).toISOString();
    const rows = await database.withoutTransaction((db) =>
      runPrepared(
        db,
        sql<{ token_hash: string; role: Role }>`
          select s.token_hash, m.role from sessions s join members m on m.id = s.member_id
          where s.token_hash = any(${tokenHashes}) and s.last_used_at > ${idleSince} and m.active`,
      ),
    );
    return new Map(rows.map(({ token_hash, role }) => [token_hash, role]));
  };
}

async function noteUse(db: Db, tokenHash: string, memberId: string | null, at: string): Promise<void> {
  await Promise.all([
    runPrepared(db, sql`update sessions set last_used_at = ${at} where token_hash = ${tokenHash}`),
    runPrepared(db, sql`update members set last_used_at = ${at} where id = ${memberId}`),
  ]);
}

function callerFrom(row: SessionRow): Caller | null {
  const { member_id: id, org_id, role, time_zone, critical, high, medium, low, opening_hours_for } = row;
  return id === null
    ? null
    : { id, org_id, role, time_zone, sla: { critical, high, medium, low, opening_hours_for } };
}
