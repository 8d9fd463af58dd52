import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reportCase } from '../../../test-support/cases';
import { emptyPostgres } from '../../../test-support/database';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { openPostgres } from '../../src/db/postgres';
import { query, scratchFolder } from '../commands/program';
import { soon, watch } from '../live/watch';
import { unprivilegedAccount } from './cluster';

/** Gives the address of an empty database behind a PgBouncer that has only these settings. */
async function behindPgBouncer(...settings: string[]): Promise<string> {
  const database = await emptyPostgres();
  onTestFinished(database.drop);
  const url = new URL(database.url);
  const login = `user=${url.username}${url.password && ` password=${decodeURIComponent(url.password)}`}`;
  const port = await getPort({ host: '127.0.0.1' });
  const folder = await scratchFolder();
  await chmod(folder, 0o755);
  const lines = [
    '[databases]',
    `${url.pathname.slice(1)} = host=${url.hostname} port=${url.port || 5432} ${login}`,
    '[pgbouncer]',
    ...['listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir =', 'auth_type = any'],
    ...settings,
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), lines.join('\n'));
  const account = await unprivilegedAccount();
  const pooler = spawn('pgbouncer', ['pgbouncer.ini'], { ...account, cwd: folder, stdio: 'ignore' });
  await once(pooler, 'spawn');
  onTestFinished(() => void pooler.kill('SIGKILL'));

  url.host = `127.0.0.1:${port}`;
  await vi.waitFor(() => query(url.href, 'select'), { timeout: 20_000 });
  return url.href;
}

test('behind PgBouncer in session mode, with its default pool, lists and streams work under load', async () => {
  const server = await startServer({ databaseUrl: await behindPgBouncer('pool_mode = session') });
  onTestFinished(server.close);
  const org = await makeOrganisation(server);
  const stream = await watch(server, org.handler);
  const { id } = await reportCase(org);
  await soon(() => expect(stream.cases()).toMatchObject([{ id }]));

  const lists = await Promise.all(Array.from({ length: 100 }, () => org.handler.call('GET', '/cases')));
  expect(lists.map(({ body }) => body.items)).toMatchObject(Array(100).fill([{ id }]));
});

test.each([
  ['pool_mode = transaction', 'server_round_robin = 0'],
  ['pool_mode = transaction', 'server_round_robin = 1'],
  ['pool_mode = statement', 'server_round_robin = 0'],
])('PgBouncer with %s and %s is refused, with the reason', async (...settings) => {
  const url = await behindPgBouncer(...settings);
  await Promise.all([1, 2, 3].map(() => query(url, 'select pg_sleep(0.05)')));
  await expect(openPostgres(url)).rejects.toThrow(/pooler in transaction.*pool_mode to session/);
});
