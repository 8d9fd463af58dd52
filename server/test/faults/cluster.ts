import { execFile } from 'node:child_process';
import { chown } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../commands/program';

const execute = promisify(execFile);

/** A PostgreSQL of the test's own, which it may stop. It is prepared as docs/operating.md says. */
export interface Cluster {
  /** As an ordinary owner of an empty database. */
  url: string;
  superuserUrl: string;
  /** The path of its TLS certificate, which is for `localhost` and signed by itself. */
  certificate: string;
  start(): Promise<void>;
  stop(mode: 'fast' | 'immediate'): Promise<void>;
}

export async function startCluster(): Promise<Cluster> {
  const folder = await scratchFolder();
  const port = await getPort({ host: '127.0.0.1' });
  const account = await unprivilegedAccount();
  if (account) await chown(folder, account.uid, account.gid);
  const data = join(folder, 'data');
  const asServer = (tool: string, args: string[]): Promise<void> =>
    postgresTool(tool, args, { ...account, cwd: folder });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c ssl=on`;
  const cluster: Cluster = {
    url: `postgres://vehicle_cases@127.0.0.1:${port}/vehicle_cases`,
    superuserUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    certificate: join(data, 'server.crt'),
    start: () => asServer('pg_ctl', ['start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', options]),
    stop: (mode) => asServer('pg_ctl', ['stop', '-w', '-D', data, '-m', mode]),
  };

  await asServer('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  const certify = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=localhost';
  const files = ['-keyout', 'server.key', '-out', cluster.certificate];
  await execute('openssl', [...certify.split(' '), ...files], { ...account, cwd: data });
  await cluster.start();
  // A test that failed may have left it stopped.
  onTestFinished(() => cluster.stop('immediate').catch(() => undefined));
  await postgresTool('psql', [
    cluster.superuserUrl,
    '--command=CREATE ROLE vehicle_cases LOGIN CREATEROLE',
    '--command=CREATE DATABASE vehicle_cases OWNER vehicle_cases',
  ]);
  return cluster;
}

export async function postgresToolFolder(): Promise<string> {
  return (await execute('pg_config', ['--bindir'])).stdout.trim();
}

async function postgresTool(name: string, args: string[], options = {}): Promise<void> {
  await execute(join(await postgresToolFolder(), name), args, options);
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export async function unprivilegedAccount(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null;
  const id = async (flag: string): Promise<number> =>
    Number((await execute('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}
