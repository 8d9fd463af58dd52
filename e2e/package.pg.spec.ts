import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { createHttpCaseApi } from '@vehicle-cases/client';
import getPort from 'get-port';
import { TestIssuer } from '../test-support/test-issuer';
import { emptyPostgres } from '../test-support/database';
import { chooseFromMore, summary } from './steps/handling';
import { button } from './support/locators';
import { startSignedIn } from './support/sign-in';

test.describe.configure({ mode: 'serial' });

let folder;
const running = [];
const program = () => join(folder, 'node_modules/.bin/vehicle-cases');
const npm = (args, cwd) => execFileSync('npm', [...args, '--silent'], { cwd, encoding: 'utf8' }).trim();
const inFolder = (settings) => ({ cwd: folder, env: { PATH: process.env.PATH, ...settings } });

async function start(command, settings = {}) {
  const PORT = String(await getPort({ host: '127.0.0.1' }));
  const child = spawn(program(), [command], {
    ...inFolder({ ...settings, PORT }),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  running.push(child);
  const url = `http://127.0.0.1:${PORT}`;
  await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass({
    timeout: 60_000,
  });
  return url;
}

async function takeNextAndResolve(page) {
  await button(page, 'Take next').click();
  await chooseFromMore(page, 'Resolve');
  await button(page, 'Part replaced').click();
  // The form asks this only when the case holds its vehicle.
  for (const lift of await page.getByRole('radio', { name: /^Lift the stop/ }).all()) await lift.click();
  await button(page, 'Resolve case').click();
  await expect(summary(page)).toContainText('Resolved');
}

// PACKAGE_SOURCE installs from elsewhere, such as a git+file: address.
test.beforeAll(() => {
  test.setTimeout(900_000);
  folder = mkdtempSync(join(tmpdir(), 'vehicle-cases-'));
  const pack = () => npm(['pack', '--pack-destination', folder]).split('\n').at(-1);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', process.env.PACKAGE_SOURCE ?? `./${pack()}`], folder);
});

test.afterAll(() => rmSync(folder, { recursive: true }));

async function stopAll() {
  for (const child of running.splice(0)) if (child.kill()) await once(child, 'close');
}
test.afterEach(stopAll);

test('the installed package holds no Expo tooling', () => {
  expect(existsSync(program())).toBe(true);
  const tooling = ['expo', '@expo', 'react-native', 'metro', 'tsx'];
  expect(tooling.filter((name) => existsSync(join(folder, 'node_modules', name)))).toEqual([]);
});

test("the installed package's trial runs the main job", async ({ page }) => {
  await page.goto(await start('trial'));
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Hanna Sample' }).click();
  await takeNextAndResolve(page);
});

test("the installed package's server runs the main job", async ({ page }) => {
  const database = await emptyPostgres();
  const issuer = await TestIssuer.start();
  const settings = {
    DATABASE_URL: database.url,
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_CLIENT_ID: issuer.clientId,
    GOOGLE_CLIENT_SECRET: issuer.clientSecret,
  };
  const run = (...args) => execFileSync(program(), args, { ...inFolder(settings), encoding: 'utf8' }).trim();
  try {
    const code = run('create-org', '--name', 'Sample Haulage', '--time-zone', 'UTC').split('\n').at(-1);
    const baseUrl = await start('serve', settings);
    let token = null;
    const api = createHttpCaseApi({ baseUrl, token: () => token });
    ({ token } = await api.auth.signIn(await issuer.idToken()));
    await api.auth.redeem(code);
    const depot = await api.depots.create({ name: 'North' });
    const vehicle = await api.vehicles.create({
      depot_id: depot.id,
      registration: 'ab-123',
      make: 'Volvo',
      model: 'FL',
    });
    // The import's reader is a second program in the package.
    const fleet = new Blob(['Regnr;Depå\nCD 456;North']);
    expect(await api.spreadsheets.importVehicles(fleet, {})).toMatchObject({ created: 1 });
    const { id } = await api.cases.report({
      client_id: crypto.randomUUID(),
      vehicle_id: vehicle.id,
      category_id: (await api.categories.list()).items[0].id,
      description: 'The brakes grind when cold',
      drivable: true,
    });

    await startSignedIn(page, token);
    await page.goto(baseUrl);
    await takeNextAndResolve(page);
    expect((await api.cases.get(id)).status).toBe('resolved');
    expect(run('verify-audit')).toContain('1 case');
  } finally {
    await stopAll();
    await Promise.all([issuer.stop(), database.drop()]);
  }
});
