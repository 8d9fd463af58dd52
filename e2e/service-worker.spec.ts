import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SERVICE_WORKER } from '../server/src/platform/web-app';
import { JPEG } from '../test-support/upload';
import { beginReport, DESCRIPTION, drafts, fillInReport } from './steps/reporting';
import { test as base, expect, reportCase } from './support';
import { button, field, radio, shown } from './support/locators';
import { replaceRelease } from './support/releases';
import { BUILT_WEB_FOLDER, startBrowserServer } from './support/server';
import { signInThroughPicker, startSignedIn } from './support/sign-in';

// These tests stop the server and change its files, so it is their own.
const test = base.extend({
  webFolder: [
    async ({ browserName: _ }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'vehicle-cases-web-'));
      await cp(BUILT_WEB_FOLDER, folder, { recursive: true });
      await provide(folder);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ webFolder }, provide) => {
      const server = await startBrowserServer({ trial: false, webFolder });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
test.use({ serviceWorkers: 'allow' });
test.afterEach(async ({ server, webFolder }) => {
  await rm(webFolder, { recursive: true });
  await cp(BUILT_WEB_FOLDER, webFolder, { recursive: true });
  await server.start();
});

const SLOWLY = { timeout: 40_000 };
/** Longer than the pause between two writes of the offline copy. */
const PAST_WRITES_MS = 1500;
const release = (page) => page.locator('html');
const signInButton = (page) => button(page, 'Continue with Google');

/**
 * A new tab, once the browser has all the app's files and the tab has asked for a release. Asking later could wake
 * a worker that is being replaced, which Chromium then keeps for five minutes, since a debugger is attached.
 */
async function visit(context, person, address = 'home') {
  const page = await context.newPage();
  await startSignedIn(page, person.token);
  await page.addInitScript(() => {
    if (!isSecureContext) return;
    const { postMessage } = ServiceWorker.prototype;
    ServiceWorker.prototype.postMessage = function (message) {
      window.hasAsked = true;
      postMessage.call(this, message);
    };
  });
  await page.goto(address);
  await page.waitForFunction(() => window.hasAsked, null, SLOWLY);
  return page;
}

async function newTab(context, address) {
  const page = await context.newPage();
  await page.goto(address);
  return page;
}

/** All that the browser keeps for a new tab. */
function offlineCopies(page) {
  return page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'offline-copy')) return '[]';
    const database = await result(indexedDB.open('offline-copy'));
    return JSON.stringify(await result(database.transaction('copy').objectStore('copy').getAll()));
  });
}

function cachedPaths(page) {
  return page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.map((requests) => requests.map(({ url }) => new URL(url).pathname));
  });
}

test('after one visit, a driver reports with a photo from a new tab while the server is stopped', async ({
  context,
  server,
  org,
  apiOf,
}) => {
  const earlier = await reportCase(org);
  const first = await visit(context, org.reporter);
  await expect.poll(() => offlineCopies(first)).toContain('DEF-456');
  await expect(first.getByText(earlier.description)).toBeVisible();
  for (const secret of [org.reporter.token, earlier.id])
    expect(await offlineCopies(first)).not.toContain(secret);
  const [paths] = await cachedPaths(first);
  expect(paths.filter((path) => !/^\/app\/.*\.\w+$/.test(path))).toEqual([]);
  await first.close();
  await server.stop();
  const session = await context.newCDPSession(await context.newPage());
  await session.send('Network.clearBrowserCache');

  await expect(button(await newTab(context, 'report'), /^Vehicle:/)).toBeVisible();
  await expect(button(await newTab(context, 'profile'), 'Sign out')).toBeVisible();
  const page = await newTab(context, server.url);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await fillInReport(page, DESCRIPTION, [JPEG]);
  await button(page, 'Submit').click();
  await expect(drafts(page)).toContainText('Waiting for a connection');
  await page.reload();
  await expect(drafts(page)).toHaveCount(1);

  await server.start();
  await expect(page.getByText('Sign in again. Unsent reports are kept.')).toBeVisible(SLOWLY);
  expect(await offlineCopies(page)).toContain('DEF-456');
  await signInThroughPicker(server, page, org.reporter);
  await expect(page.getByText(earlier.description)).toBeVisible();
  await expect(drafts(page)).toHaveCount(0, SLOWLY);
  expect((await apiOf(org.reporter).cases.list({ sort: 'newest' })).items).toMatchObject([
    { description: DESCRIPTION, photo_count: 1 },
    { id: earlier.id },
  ]);
});

test('the copy for a new tab is written again only when something in it has changed', async ({
  context,
  org,
}) => {
  const page = await visit(context, org.reporter);
  await expect.poll(() => offlineCopies(page)).toContain('DEF-456');
  await page.waitForTimeout(PAST_WRITES_MS);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.writes = 0;
    IDBObjectStore.prototype.put = function (...given) {
      window.writes += 1;
      return put.apply(this, given);
    };
  });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await page.evaluate(() => window.writes)).toBe(0);

  const { off_road_since } = await reportCase(org, { drivable: false });
  await expect.poll(() => offlineCopies(page)).toContain(off_road_since);
});

test('the copy is of the reporter who last used the app, whatever another tab did to it', async ({
  context,
  org,
}) => {
  const rita = await visit(context, org.reporter);
  await expect.poll(() => offlineCopies(rita)).toContain('DEF-456');
  await rita.waitForTimeout(PAST_WRITES_MS);
  const olof = await visit(context, org.otherReporter);
  await expect.poll(() => offlineCopies(olof)).toContain(org.otherReporter.id);
  await olof.close();

  await rita.getByRole('tab', { name: 'History' }).click();
  await expect.poll(() => offlineCopies(rita)).toContain(org.reporter.id);
});

test('a reporter who was deactivated while away is told so, and leaves no copy', async ({
  context,
  org,
  apiOf,
}) => {
  const page = await visit(context, org.reporter);
  await expect.poll(() => offlineCopies(page)).toContain(org.reporter.id);
  await page.goto('/health');
  await apiOf(org.admin).members.change(org.reporter.id, { active: false });
  // So slow that the server answers before anything is drawn.
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await page.goto('home');

  await expect(signInButton(page)).toBeVisible(SLOWLY);
  await expect(shown(page, /an admin has deactivated your membership/)).toBeVisible();
  await expect.poll(() => offlineCopies(page)).toBe('[]');
});

test('a new tab opens on no copy while online, on none of staff, and on none after a sign-out made offline', async ({
  context,
  server,
  org,
}) => {
  const driver = await visit(context, org.reporter, 'profile');
  await expect.poll(() => offlineCopies(driver)).toContain(org.reporter.id);
  const online = await newTab(context, 'home');
  await expect(signInButton(online)).toBeVisible();
  const handler = await visit(context, org.handler);
  await expect(button(handler, 'New: 0')).toBeVisible();
  await expect(signInButton(online)).toBeVisible();
  await online.close();
  expect(await offlineCopies(handler)).not.toContain(org.handler.id);

  await server.stop();
  const second = await newTab(context, 'profile');
  await button(second, 'Sign out').click();
  await expect(signInButton(second)).toBeVisible();
  expect(await offlineCopies(second)).toBe('[]');
  await handler.reload();
  await expect(button(handler, 'New: 0')).toBeVisible();
  await expect(shown(handler, /^Offline/)).toBeVisible();
  await handler.goto('triage');
  await expect(shown(handler, 'Triage').first()).toBeVisible();
  const third = await newTab(context, 'home');
  await expect(shown(third, /^Offline/)).toBeVisible();
  await expect(signInButton(third)).toBeVisible();
});

test('each tab takes up a new release once it has no form or sheet open, and keeps its old scripts until then', async ({
  context,
  server,
  org,
  webFolder,
}) => {
  // First, since a page cannot clear a timer that it set on the real clock.
  await context.clock.install();
  const resting = await visit(context, org.handler);
  const typing = await visit(context, org.reporter);
  await beginReport(typing);
  await field(typing, 'Description').fill(DESCRIPTION);
  const filtering = await visit(context, org.manager, 'cases');
  await button(filtering, /^Filter and sort/).click();

  await server.stop();
  const gone = replaceRelease(webFolder, 'second');
  await expect(shown(resting, /^Offline/)).toBeVisible();
  await server.start();
  await expect(release(resting)).toHaveAttribute('data-release', 'second', SLOWLY);
  await expect(button(resting, 'New: 0')).toBeVisible();

  await context.clock.runFor(15_000);
  await expect(filtering.getByRole('dialog')).toBeVisible();
  await expect(release(filtering)).not.toHaveAttribute('data-release');
  await filtering.keyboard.press('Escape');
  await context.clock.runFor(15_000);
  await expect(release(filtering)).toHaveAttribute('data-release', 'second', SLOWLY);
  await filtering.close();

  await expect(release(typing)).not.toHaveAttribute('data-release');
  await expect(field(typing, 'Description')).toHaveValue(DESCRIPTION);
  expect((await fetch(server.url + gone[0])).status).toBe(404);
  const statuses = await typing.evaluate(
    (paths) => Promise.all(paths.map(async (path) => (await fetch(path, { cache: 'no-store' })).status)),
    gone,
  );
  expect(statuses).toEqual(gone.map(() => 200));

  await resting.close();
  await radio(typing, 'Yes').click();
  await button(typing, 'Next').click();
  await button(typing, 'Submit').click();
  await expect(shown(typing, /#1/).first()).toBeVisible();
  await button(typing, 'Back').click();
  await expect(release(typing)).toHaveAttribute('data-release', 'second', SLOWLY);
  await expect(typing.getByText(DESCRIPTION)).toBeVisible();
  await expect.poll(async () => (await cachedPaths(typing)).length).toBe(1);
});

test('a page goes back to a release that has no service worker', async ({
  context,
  server,
  org,
  webFolder,
}) => {
  const page = await visit(context, org.handler);
  await page.goto(server.url);
  await expect(button(page, 'New: 0')).toBeVisible();
  // It has the page look for a release once more, after the worker has been removed.
  await page.evaluate(() => addEventListener('beforeunload', () => dispatchEvent(new Event('online'))));
  await server.stop();
  replaceRelease(webFolder, 'earlier');
  await rm(join(webFolder, SERVICE_WORKER));
  await expect(shown(page, /^Offline/)).toBeVisible();
  await server.start();
  await expect(release(page)).toHaveAttribute('data-release', 'earlier', SLOWLY);
  await expect(button(page, 'New: 0')).toBeVisible();
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

test('a script that an extension adds is not taken for another release', async ({ context, org }) => {
  await context.addInitScript(() =>
    addEventListener('DOMContentLoaded', () =>
      document.head.append(Object.assign(document.createElement('script'), { src: '/extension.js' })),
    ),
  );
  const page = await visit(context, org.handler);
  let loads = 0;
  page.on('load', () => (loads += 1));
  await page.reload();
  await expect(button(page, 'New: 0')).toBeVisible();
  // The page asks the worker a second after its first answers, and would reload a second later.
  await page.waitForTimeout(4000);
  expect(loads).toBe(1);
});

test("a proxy's 404 while the server is away is not taken for a release without a worker", async ({
  context,
  server,
  org,
}) => {
  const page = await visit(context, org.handler);
  await server.stop();
  const asked: string[] = [];
  const proxy = createServer((request, response) => {
    asked.push(`${request.method} ${request.url}`);
    response.writeHead(404, { Connection: 'close' }).end('404 page not found');
  }).listen(Number(new URL(server.url).port), '127.0.0.1');
  try {
    await once(proxy, 'listening');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect.poll(() => asked).toContain(`HEAD /app/${SERVICE_WORKER}`);
    await page.waitForTimeout(1500);
    await expect(signInButton(await newTab(context, 'home'))).toBeVisible();
    await expect(button(page, 'New: 0')).toBeVisible();
  } finally {
    proxy.close().closeAllConnections();
    await once(proxy, 'close');
  }
});
