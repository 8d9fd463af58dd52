import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { delimiter } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { draftFor, photoFile, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { query, scratchFolder } from '../commands/program';
import { soon } from '../live/watch';
import { postgresToolFolder, startCluster, type Cluster } from './cluster';
import { Load } from './load';

const MANUAL = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');

test('while PostgreSQL is down the answer is 503, and the server and its streams recover by themselves', async () => {
  const cluster = await startCluster();
  const site = await Installation.create(cluster.url);
  const server = await site.serve();
  const api = (await site.found(server)).on(server);
  const follower = { onCase: vi.fn(), onRefetch: vi.fn() };
  onTestFinished(api.follow(follower));
  const load = await Load.start(api);

  // An orderly stop, then a crash.
  for (const mode of ['fast', 'immediate'] as const) {
    await load.progress();
    await cluster.stop(mode);
    for (const call of [api.health, api.cases.list]) {
      await expect(call()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    }
    follower.onRefetch.mockClear();
    await cluster.start();
    await soon(async () => expect(await api.health()).toMatchObject({ status: 'ok' }));
    await soon(() => expect(follower.onRefetch).toHaveBeenCalled());
    follower.onCase.mockClear();
    await vi.waitFor(() => expect(follower.onCase).toHaveBeenCalled(), { timeout: 40_000 });
  }

  await load.expectNothingLostOrDoubled();
  expect(await site.run(['verify-audit'])).toMatchObject({ code: 0, stdout: load.auditLine() });
});

test('a report frees its number for the next one at once, and is answered only when it is durable', async () => {
  const cluster = await startCluster();
  const site = await Installation.create(cluster.url);
  const server = await site.serve();
  const api = (await site.found(server)).on(server);
  const [first, second] = [await draftFor(api), await draftFor(api)];

  // The next request will note its session's use, for which it must not wait.
  await query(cluster.url, `update sessions set last_used_at = now() - interval '1 hour'`);

  // No commit is durable while a synchronous standby is missing.
  await query(cluster.superuserUrl, `alter system set synchronous_standby_names = 'missing'`);
  await cluster.stop('fast');
  await cluster.start();
  await soon(async () => expect((await api.cases.list()).items).toEqual([]));
  const answered = [];
  const reports = [];
  for (const draft of [first, second, first]) {
    reports.push(api.cases.report(draft).then(({ number }) => answered.push(number)));
    const waiting = `select from pg_stat_activity where wait_event = 'SyncRep' and query ~ 'emit_message'`;
    await soon(async () => expect(await query(cluster.superuserUrl, waiting)).toHaveLength(reports.length));
  }
  expect([answered, (await api.cases.list()).items.length]).toEqual([[], 2]);

  await query(cluster.superuserUrl, 'alter system reset synchronous_standby_names');
  await query(cluster.superuserUrl, 'select pg_reload_conf()');
  await Promise.all(reports);
  expect(answered.sort()).toEqual([1, 1, 2]);
});

test('a report is answered also where the database user may not write a message to the log', async () => {
  const cluster = await startCluster();
  const asSuperuser = cluster.url.replace('vehicle_cases@', 'postgres@');
  const variants = `select oid::regprocedure::text as name from pg_proc where proname = 'pg_logical_emit_message'`;
  for (const { name } of await query(asSuperuser, variants)) {
    await query(asSuperuser, `revoke execute on function ${name} from public`);
  }
  const site = await Installation.create(cluster.url);
  const server = await site.serve();
  const api = (await site.found(server)).on(server);
  expect(await api.cases.report(await draftFor(api))).toMatchObject({ number: 1 });
});

test("the manual's backup, taken over TLS and restored into a fresh cluster, serves the same cases and passes verify-audit", async () => {
  const [oldCluster, freshCluster, backups] = await Promise.all([
    startCluster(),
    startCluster(),
    scratchFolder(),
  ]);
  const original = await Installation.create(overTls(oldCluster));
  const server = await original.serve();
  const admin = await original.found(server);
  const driver = await original.enrol(server, admin, 'reporter');
  const file = await photoFile();
  const { id } = await reportOn(driver.on(server));
  const photo = await driver.on(server).photos.upload(id, randomUUID(), file);
  await reportOn(admin.on(server));
  const before = await admin.on(server).cases.get(id);

  await followManual('Backup', original, backups);
  await server.program.stop();
  await oldCluster.stop('fast');
  const restored = await Installation.create(freshCluster.url);
  await followManual('Restore', restored, backups);

  expect(await restored.run(['verify-audit'])).toMatchObject({
    code: 0,
    stdout: 'Checked 2 cases, 3 events and 1 photo. The record is sound.\n',
  });
  const successor = await restored.serve();
  expect(await admin.on(successor).cases.get(id)).toEqual(before);
  expect(await driver.on(successor).photos.download(photo)).toEqual(await file.arrayBuffer());
  expect((await driver.on(successor).cases.list({ q: 'brakes' })).items).toMatchObject([{ id }]);
  expect(await reportOn(driver.on(successor))).toMatchObject({ number: 3 });
});

/** With the parameters that the operator's page gives for a database on another machine. */
function overTls({ url, certificate }: Cluster): string {
  const parameters = /\?sslmode=[^`'\s]+/.exec(MANUAL)?.[0];
  if (!parameters) throw new Error('The page gives no sslmode');
  return url.replace('127.0.0.1', 'localhost') + parameters.replace(/(?<=sslrootcert=)[^&]+/, certificate);
}

/** Runs the first block of commands under this heading of the operator's page. */
async function followManual(heading: string, site: Installation, cwd: string): Promise<void> {
  const commands = new RegExp(`^## ${heading}$.*?^\`\`\`sh$(.*?)^\`\`\`$`, 'ms').exec(MANUAL)?.[1];
  if (!commands) throw new Error(`The page has no commands under ${heading}`);
  const PATH = [await postgresToolFolder(), process.env.PATH].join(delimiter);
  const env = { PATH, DATABASE_URL: site.databaseUrl, PHOTO_DIR: site.photoDir };
  await promisify(execFile)('sh', ['-ec', commands], { cwd, env });
}
