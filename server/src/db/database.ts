import type { Actor } from '@vehicle-cases/domain';
import { Kysely, PostgresDialect, sql, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Connection, Engine, QueryResult } from './engine';
import { migrate } from './migrate';
import { runPlanned, statementName } from './prepared';
import { databaseRole } from './roles';
import type { Tables } from './tables';

const COMMIT = 'commit';

/** A query builder on one connection. Queries started together go out together, and run in that order. */
export type Db = Kysely<Tables>;
type Work<T> = (db: Db) => Promise<T>;

/** The one door for routes. Never open a door inside another: the embedded database has one connection. */
export interface MemberDoor {
  /** A transaction under row security, as this member. */
  asMember<T>(member: Actor & { org_id: string }, work: Work<T>): Promise<T>;
}

export interface Database extends MemberDoor, Pick<Engine, 'listen' | 'close'> {
  /**
   * A transaction that sees every organisation, for sign-in and commands. `snapshot` reads one moment only,
   * and `patient` lets a statement take as long as it needs.
   */
  asOwner<T>(work: Work<T>, options?: { snapshot?: boolean; patient?: boolean }): Promise<T>;
  /** As the owner, with each statement standing alone. */
  withoutTransaction<T>(work: Work<T>): Promise<T>;
}

export async function openDatabase(engine: Engine): Promise<Database> {
  const database: Database = {
    async asMember({ id, org_id, role }, work) {
      const opening = `begin;
        set local role ${databaseRole(role)};
        set local vehicle_cases.org_id = ${pg.escapeLiteral(org_id)};
        set local vehicle_cases.member_id = ${pg.escapeLiteral(id)}`;
      return transaction(await engine.connect(), opening, databaseRole(role), work);
    },
    async asOwner(work, { snapshot, patient } = {}) {
      const begin = snapshot ? 'begin isolation level repeatable read read only' : 'begin';
      const opening = patient ? `${begin}; set local statement_timeout = 0` : begin;
      return transaction(await engine.connect(patient), opening, 'owner', work);
    },
    async withoutTransaction(work) {
      const connection = await engine.connect();
      return lend(connection, 'owner')
        .run(work)
        .finally(() => connection.release());
    },
    listen: engine.listen,
    close: engine.close,
  };
  await migrate(database).catch(async (error: unknown) => {
    await engine.close();
    throw error;
  });
  return database;
}

/**
 * Sends the commit along with a work's last statements, which saves a round trip and frees their locks sooner.
 * `last` must have started them all, since no query may follow.
 */
export async function commitWith<T>(db: Db, last: Promise<T>): Promise<T> {
  const [result] = await Promise.all([last, runPlanned(db, sql.raw(COMMIT))]);
  return result;
}

async function transaction<T>(
  connection: Connection,
  opening: string,
  role: string,
  work: Work<T>,
): Promise<T> {
  const loan = lend(connection, role);
  let broken = false;
  try {
    // The work's first statement follows the opening without waiting for it. A failed opening aborts both.
    const [opened, done] = await Promise.allSettled([connection.query(opening), loan.run(work)]);
    if (opened.status === 'rejected') throw opened.reason;
    if (done.status === 'rejected') throw done.reason;
    const { command } = await (loan.commit ?? connection.query(COMMIT));
    if (command === 'ROLLBACK') throw new Error('A statement failed, so the transaction was rolled back');
    return done.value;
  } catch (error) {
    await connection.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    connection.release(broken);
  }
}

interface Loan {
  run<T>(work: Work<T>): Promise<T>;
  /** Set once the work has called `commitWith`. */
  commit?: Promise<QueryResult>;
}

/** A query that outlived its transaction would run as the owner, or as the next borrower, so it is refused. */
function lend(connection: Connection, role: string): Loan {
  let returned = false;
  const client = {
    query(text: string, values: readonly unknown[]) {
      if (returned || loan.commit) throw new Error('This transaction has ended');
      const result = connection.query(text, values, statementName(text, role));
      if (text === COMMIT) loan.commit = result;
      return result;
    },
    release() {},
  } as PostgresPoolClient;
  const pool = { connect: async () => client, end: async () => {} };
  const loan: Loan = {
    async run(work) {
      try {
        return await work(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }));
      } finally {
        returned = true;
      }
    },
  };
  return loan;
}
