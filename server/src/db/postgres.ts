import pg from 'pg';
import { openDatabase, type Database } from './database';
import { DatabaseUnavailable, type Connection, type Listener } from './engine';
import type { UpgradeLog } from './migrate';
import { SET_UP_SESSION, STATEMENT_LIMIT_MS } from './session-settings';
import { sendStatement } from './statement';

// With the listener's, that is the 20 connections of PgBouncer's default pool.
const POOL_SIZE = 19;
const CONNECT_LIMIT_MS = 10_000;
// Longer, so that a database that is only busy ends the statement itself, and keeps the connection.
const SILENCE_LIMIT_MS = STATEMENT_LIMIT_MS + 2000;
const LISTENER_CHECK_MS = 15_000;
const POOLER_CHECK_ROUNDS = 5;
// Lost connection, out of disk or memory, shutdown or timeout, I/O failure, a standby that takes no writes,
// and a transaction that lay idle for too long.
const UNAVAILABLE_CODES = /^(08|53|57|58|25006|25P03)/;
// The function has one more argument from PostgreSQL 17.
const MAY_EMIT_MESSAGE = `select from pg_proc
  where proname = 'pg_logical_emit_message' and proargtypes[2] = 'text'::regtype and has_function_privilege(oid, 'execute')`;

/** Connects to a PostgreSQL server and brings its schema up to date. */
export async function openPostgres(url: string, log?: UpgradeLog): Promise<Database> {
  const config = clientConfig(url);
  await refuseTransactionPooler(config);
  const pool = new pg.Pool({
    ...config,
    max: POOL_SIZE,
    idleTimeoutMillis: 300_000,
    pipeline: true,
    onConnect: setUpSession,
  });
  pool.on('error', ignore);
  const check = { text: MAY_EMIT_MESSAGE, query_timeout: SILENCE_LIMIT_MS };
  const mayEmitMessage = await pool.query(check).then(({ rows }) => rows.length > 0, unavailable);
  return openDatabase(
    {
      connect: (patient) =>
        pool.connect().then((client) => connection(client, mayEmitMessage, patient), unavailable),
      listen: (channel, listener) => listen(config, channel, listener),
      close: () => pool.end(),
    },
    log,
  );
}

function clientConfig(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_LIMIT_MS,
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    fallback_application_name: 'vehicle-cases',
  };
}

async function setUpSession(client: pg.ClientBase): Promise<void> {
  // A lost connection fails its queries, which is where it is handled. Unheard, the event would end the process.
  client.on('error', ignore);
  const statement = { text: SET_UP_SESSION, query_timeout: SILENCE_LIMIT_MS };
  await client.query(statement);
}

/**
 * Settings, prepared statements and LISTEN need each connection to keep a backend of its own. A pooler in
 * transaction mode gives itself away by lending one backend to two connections, or two backends to one.
 */
async function refuseTransactionPooler(config: pg.ClientConfig): Promise<void> {
  const clients = [singleClient(config), singleClient(config)] as const;
  const backends = clients.map(() => new Set<number>());
  try {
    await Promise.all(clients.map((client) => client.on('error', ignore).connect()));
    for (let round = 0; round < POOLER_CHECK_ROUNDS; round++) {
      for (const turn of [0, 0, 1] as const) {
        backends[turn]?.add((await clients[turn].query('select pg_backend_pid() as pid')).rows[0].pid);
      }
    }
  } catch (error) {
    unavailable(error);
  } finally {
    for (const client of clients) client.end().catch(ignore);
  }
  const pids = backends.flatMap((seen) => [...seen]);
  if (pids.length > clients.length || pids[0] === pids[1]) {
    throw new Error(
      'DATABASE_URL leads to a pooler in transaction or statement mode, which loses prepared statements, ' +
        'session settings and LISTEN. Set its pool_mode to session, or connect to PostgreSQL directly.',
    );
  }
}

function singleClient(config: pg.ClientConfig): pg.Client {
  return new pg.Client({ ...config, query_timeout: STATEMENT_LIMIT_MS });
}

function connection(client: pg.PoolClient, mayEmitMessage: boolean, patient = false): Connection {
  // A database that freezes or loses its network closes nothing.
  const timeoutMs = patient ? undefined : SILENCE_LIMIT_MS;
  return {
    query(text, values, name) {
      // Statements started together leave in one write, which costs more than a small query does.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      return sendStatement(client, { text, values, name, timeoutMs }, failed);
    },
    release: (broken) => client.release(broken),
    mayEmitMessage,
  };
}

async function listen(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  const client = singleClient(config);
  const hangUp = (): Promise<void> => client.end().catch(ignore);
  client.on('error', hangUp);
  client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  try {
    await client.connect();
    await setUpSession(client);
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  } catch (error) {
    void hangUp();
    unavailable(error);
  }
  // A link that died silently looks like a quiet one until something is sent on it.
  const check = setInterval(() => client.query('select').catch(hangUp), LISTENER_CHECK_MS);
  client.once('end', () => {
    clearInterval(check);
    listener.onLost();
  });
  return hangUp;
}

function failed(error: unknown): never {
  // Its own stack leads to the socket, and this one to the code that awaits the statement.
  if (error instanceof Error) Error.captureStackTrace(error);
  const isOurFault =
    error instanceof pg.DatabaseError
      ? !UNAVAILABLE_CODES.test(error.code ?? '')
      : error instanceof TypeError;
  if (isOurFault) throw error;
  unavailable(error);
}

function unavailable(error: unknown): never {
  throw new DatabaseUnavailable(error);
}

function ignore(): void {}
