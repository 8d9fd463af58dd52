import pg from 'pg';
import { openDatabase, type Database } from './database';
import { DatabaseUnavailable, type Connection, type Listener, type QueryResult } from './engine';
import { PARSERS } from './parsers';

const POOL_SIZE = 20;
const WAIT_LIMIT_MS = 10_000;
// Longer, so that a database that is only busy ends the statement itself, and keeps the connection.
const SILENCE_LIMIT_MS = WAIT_LIMIT_MS + 2000;
const LISTENER_CHECK_MS = 15_000;
// Lost connection, out of disk or memory, shutdown or timeout, I/O failure, and a standby that takes no writes.
const UNAVAILABLE_CODES = /^(08|53|57|58|25006)/;

const SESSION_SETTINGS = [
  'timezone=UTC',
  'datestyle=ISO',
  'search_path=public',
  // Compiling a query takes longer than any of ours runs.
  'jit=off',
  // The default assumes spinning disks, and would scan tables where an index is faster.
  'random_page_cost=1.1',
  // A server that vanishes while it holds a lock is given up after a minute, and not after two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
  'tcp_user_timeout=60000',
];

/** Connects to a PostgreSQL server and brings its schema up to date. */
export function openPostgres(url: string): Promise<Database> {
  const config = clientConfig(url);
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000, pipeline: true });
  // A lost connection fails its queries, which is where it is handled. Unheard, the event would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return openDatabase({
    connect: (patient) => pool.connect().then((client) => connection(client, patient), unavailable),
    listen: (channel, listener) => listen(config, channel, listener),
    close: () => pool.end(),
  });
}

function clientConfig(connectionString: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  return {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: WAIT_LIMIT_MS,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    statement_timeout: WAIT_LIMIT_MS,
    fallback_application_name: 'vehicle-cases',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
}

function connection(client: pg.PoolClient, patient = false): Connection {
  // A database that freezes or loses its network closes nothing. At the limit, pg drops the connection.
  const query_timeout = patient ? undefined : SILENCE_LIMIT_MS;
  return {
    query(text, values, name) {
      // Statements started together leave in one write, which costs more than a small query does.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      const statement = { text, values: values as unknown[], name, query_timeout };
      return client.query(statement).catch(failed) as Promise<QueryResult>;
    },
    release: (broken) => client.release(broken),
  };
}

async function listen(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  const client = new pg.Client({ ...config, query_timeout: WAIT_LIMIT_MS });
  const hangUp = (): Promise<void> => client.end().catch(ignore);
  client.on('error', hangUp);
  client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  try {
    await client.connect();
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
