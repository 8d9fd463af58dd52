import { readdir } from 'node:fs/promises';
import { listAll } from '@vehicle-cases/client';
import { expect, test } from 'vitest';
import { Visitor } from '../trial/visitor';
import { reportOn } from './fleet';
import { holdPort, Program, run, scratchFolder, THROUGH_NPM } from './program';

const ADDRESS = /http:\/\/127\.0\.0\.1:\d+(?=\n)/;

async function startTrial(TRIAL_DIR: string, ...args: string[]): Promise<{ trial: Program; url: string }> {
  // A trial that read these would stop at them.
  const ignored = { DATABASE_URL: 'not an address', GOOGLE_ISSUER: 'not an address', HOST: 'not a host' };
  const trial = new Program(['trial', ...args], { TRIAL_DIR, PORT: '0', ...ignored });
  return { trial, url: await trial.printed(ADDRESS) };
}

async function newestNumber(url: string): Promise<number | undefined> {
  const manager = await new Visitor(url).signIn('Maja Sample');
  return (await manager.cases.list({ sort: 'newest' })).items[0]?.number;
}

test('one browser can be several people, under either name of this computer', async () => {
  const { trial, url } = await startTrial(await scratchFolder());
  const browser = new Visitor(url.replace('127.0.0.1', 'localhost'));
  const roles = [];
  for (const name of ['Rita', 'Ravi', 'Hanna', 'Hugo', 'Maja', 'Adam']) {
    roles.push((await (await browser.signIn(`${name} Sample`)).auth.me()).membership?.role);
  }
  expect(roles).toEqual(['reporter', 'reporter', 'handler', 'handler', 'manager', 'admin']);

  const founder = await new Visitor(url).signIn('Elsa Sample');
  expect(await founder.health()).toEqual({ status: 'ok', trial: true });
  expect(await listAll(founder.vehicles.list)).toEqual([]);

  for (const name of ['Nils Sample', 'Nils Sample 2']) {
    const { page } = await browser.openPicker();
    const newcomer = await browser.signIn(name);
    expect((await newcomer.auth.me()).memberships).toEqual([]);
    const code = /<code>(\w+)</.exec(page.html)?.[1] ?? '';
    expect(await newcomer.auth.redeem(code)).toMatchObject({ role: 'reporter' });
    expect(await listAll(newcomer.vehicles.list)).toHaveLength(40);
  }

  const cancelled = await browser.choose((await browser.openPicker()).page, 'Cancel');
  expect(cancelled.searchParams.get('error')).toBe('access_denied');

  const { code, stdout, stderr } = await trial.stop('SIGINT');
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  expect(stdout.match(/http:|oidc-provider/g)).toEqual(['http:']);
});

test('data survives a stop and a crash, a second trial is refused, and only --reset remakes the sample', async () => {
  const TRIAL_DIR = await scratchFolder();
  const first = await startTrial(TRIAL_DIR);
  await reportOn(await new Visitor(first.url).signIn('Rita Sample'));

  const intruder = await run(['trial', '--reset'], { TRIAL_DIR, PORT: '0' });
  expect(intruder).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^TRIAL_DIR: another trial .*\n$/),
  });
  await first.trial.stop();

  const second = await startTrial(TRIAL_DIR);
  await reportOn(await new Visitor(second.url).signIn('Rita Sample'));
  await second.trial.stop('SIGKILL');

  const third = await startTrial(TRIAL_DIR);
  expect(await newestNumber(third.url)).toBe(302);
  await third.trial.stop();

  expect(await newestNumber((await startTrial(TRIAL_DIR, '--reset')).url)).toBe(300);
}, 300_000);

test('SIGTERM to npm stops the trial too, and frees its folder', async () => {
  const TRIAL_DIR = await scratchFolder();
  const trial = new Program(['trial'], { TRIAL_DIR, PORT: '0' }, THROUGH_NPM);
  const url = await trial.printed(ADDRESS);
  expect(await readdir(TRIAL_DIR)).toContain('lock');

  await trial.stop('SIGTERM');
  expect(await readdir(TRIAL_DIR)).not.toContain('lock');
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});

test('a first seeding that was cut short is done again', async () => {
  const TRIAL_DIR = await scratchFolder();
  const interrupted = new Program(['trial'], { TRIAL_DIR, PORT: '0' });
  await interrupted.printed(/Making the sample/);
  expect((await interrupted.stop('SIGKILL')).stdout).not.toMatch(ADDRESS);
  expect(await newestNumber((await startTrial(TRIAL_DIR)).url)).toBe(300);
});

test('a busy or impossible port is refused in one line that names PORT', async () => {
  const TRIAL_DIR = await scratchFolder();
  const { port, letGo } = await holdPort();
  const busy = await run(['trial'], { TRIAL_DIR, PORT: port }).finally(letGo);
  expect(busy).toEqual({
    code: 1,
    stdout: '',
    stderr: `PORT: ${port} is in use. Set PORT to a free port.\n`,
  });
  expect(await run(['trial'], { TRIAL_DIR, PORT: 'eighty' })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^PORT must be .*\n$/),
  });
});
