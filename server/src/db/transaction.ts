import {
  Kysely,
  PostgresDialect,
  type CompiledQuery,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type { Connection, QueryResult } from './engine';
import { compilePrepared, statementName } from './prepared';
import type { Tables } from './tables';

// The first commit does not wait for the disk, so it frees the locks at once. The message is a transaction of its own
// that writes only to the log, and its commit waits until the log is safe up to there, on any synchronous standby too.
const COMMIT_THEN_FLUSH = `set local synchronous_commit = off; commit;
  select pg_logical_emit_message(true, 'vehicle-cases', '')`;

export type Work<T> = (db: Db) => Promise<T>;

/**
 * What a work may return in place of its result: a prepared read that goes out with the commit, which saves a
 * round trip. If the statement fails, nothing is committed. `present` runs after the commit, and cannot undo it.
 */
export class LastRead<T> {
  constructor(
    readonly statement: RawBuilder<unknown>,
    readonly present: (rows: unknown[]) => T,
  ) {}
}

/** One connection, for as long as one work runs. A later query would run as the owner, or for someone else. */
class Scope {
  readonly db: Db = new Db(this);
  ended = false;
  unlocksBeforeFlush = false;
  readonly enqueued: Promise<unknown>[] = [];
  readonly afterCommit: (() => void)[] = [];

  constructor(
    private readonly connection: Connection,
    private readonly role: string,
  ) {}

  query(text: string, values: readonly unknown[]): Promise<QueryResult> {
    if (this.ended) throw new Error('This transaction has ended');
    return this.connection.query(text, values, statementName(text, this.role));
  }

  enqueue(statement: RawBuilder<unknown>): Promise<QueryResult> {
    const { sql, parameters } = compilePrepared(this.db, statement);
    return this.track(this.query(sql, parameters));
  }

  /** The transaction reports the statement's failure. Until then it must not count as unhandled. */
  track(sent: Promise<QueryResult>): Promise<QueryResult> {
    sent.catch(() => null);
    this.enqueued.push(sent);
    return sent;
  }

  commit(): Promise<QueryResult> {
    const flushesAfter = this.unlocksBeforeFlush && this.connection.mayEmitMessage;
    return this.connection.query(flushesAfter ? COMMIT_THEN_FLUSH : 'commit');
  }

  release(): void {}

  async run<T>(work: Work<T>): Promise<T> {
    try {
      return await work(this.db);
    } finally {
      this.ended = true;
    }
  }
}

/**
 * A query builder on one connection. Queries started together go out together, and run in that order.
 * It cannot commit: only the function that opened the transaction does that, when the work has returned.
 */
export class Db extends Kysely<Tables> {
  constructor(private readonly scope: Scope) {
    const pool = { connect: async () => scope as unknown as PostgresPoolClient, end: async () => {} };
    super({ dialect: new PostgresDialect({ pool }) });
  }

  /** Sends a query now, in order with those that are enqueued. The builder's own go out a moment later. */
  async send<Row>({ sql, parameters }: CompiledQuery<Row>): Promise<Row[]> {
    return (await this.scope.query(sql, parameters)).rows as Row[];
  }

  /**
   * Sends a prepared write now, without waiting for its answer. Later queries see it, and the transaction fails
   * if it does. One that ends a work goes out with the commit, which frees the locks a round trip sooner.
   */
  enqueue(statement: RawBuilder<unknown>): void {
    void this.scope.enqueue(statement);
  }

  /**
   * For work whose lock has a queue. The commit frees the locks first, and then waits for the disk, so that one sync
   * serves several transactions. This one still returns only when it is durable, but others can read it that much sooner.
   */
  unlockBeforeFlush(): void {
    this.scope.unlocksBeforeFlush = true;
  }

  afterCommit(callback: () => void): void {
    this.scope.afterCommit.push(callback);
  }

  /** Kysely's own would commit the open transaction, and the rest of the work would then run as the owner. */
  override transaction(): never {
    throw new Error('Transactions are opened by asMember and asOwner, and cannot be nested');
  }

  override startTransaction(): never {
    return this.transaction();
  }
}

/** Runs the work after `begin`, and commits all of it or none. `role` names the connection's prepared statements. */
export async function inTransaction<T>(
  connection: Connection,
  begin: string,
  role: string,
  work: Work<T | LastRead<T>>,
): Promise<T> {
  const scope = new Scope(connection, role);
  let broken = false;
  let result: T | LastRead<T>;
  let lastRead: Promise<QueryResult> | undefined;

  async function workAndLastRead(db: Db): Promise<T | LastRead<T>> {
    const value = await work(db);
    if (value instanceof LastRead) lastRead = scope.enqueue(value.statement);
    return value;
  }

  try {
    // The work's first statement follows `begin` without waiting for it. If that fails, so do both.
    void scope.track(connection.query(begin));
    const [done] = await Promise.allSettled([scope.run(workAndLastRead)]);
    // A statement that failed is the cause of whatever failed after it, so it is reported first.
    const commit = done.status === 'fulfilled' ? scope.commit() : null;
    const [, committed] = await Promise.all([Promise.all(scope.enqueued), commit]);
    if (done.status === 'rejected') throw done.reason;
    if (committed?.command === 'ROLLBACK')
      throw new Error('A statement failed, so the transaction was rolled back');
    result = done.value;
  } catch (error) {
    await connection.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    connection.release(broken);
  }
  for (const callback of scope.afterCommit) callback();
  return result instanceof LastRead ? result.present((await lastRead!).rows) : result;
}

/** Runs the work as the owner, with each statement committing by itself. */
export async function outsideTransaction<T>(connection: Connection, work: Work<T>): Promise<T> {
  const scope = new Scope(connection, 'owner');
  try {
    const result = await scope.run(work);
    await Promise.all(scope.enqueued);
    for (const callback of scope.afterCommit) callback();
    return result;
  } finally {
    connection.release();
  }
}
