import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const folder = await mkdtemp(join(tmpdir(), 'web-'));
const webFolder = join(folder, 'web');
await mkdir(webFolder);
await writeFile(join(webFolder, 'index.html'), '<title>The page</title>');
await writeFile(join(webFolder, BUNDLE), 'start()');
await writeFile(join(folder, 'outside.txt'), 'Not for the web');

const logLines: string[] = [];
const server = await startServer({
  webFolder,
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
});
const org = await makeOrganisation(server);
afterAll(() => server.close().then(() => rm(folder, { recursive: true })));

test('an idle connection is kept for longer than the 120 s for which Caddy reuses it', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(Number(headers.get('keep-alive')?.replace('timeout=', ''))).toBeGreaterThan(120);
});

describe('answers', () => {
  test.each(['/health', '/cases', '/nothing'])(
    '%s carries the server’s time and is never cached',
    async (url) => {
      expect((await server.call('GET', url)).headers).toMatchObject({
        'x-server-time': server.clock.now().toISOString(),
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test.each([
    ['sv', 'Det här hittades inte.'],
    ['de, sv-SE;q=0.8, en;q=0.5', 'Det här hittades inte.'],
    ['de', 'This was not found.'],
    ['*', 'This was not found.'],
  ])('an error asked for in "%s" says "%s"', async (language, message) => {
    const { body } = await server.call('GET', '/nothing', undefined, { 'accept-language': language });
    expect(body).toEqual({ code: 'not_found', message });
  });

  test('an address that cannot be read, or is too long, gets the same error form', async () => {
    const tooLong = await fetch(`${server.url}/cases?q=${'a'.repeat(20_000)}`);
    expect([tooLong.status, await tooLong.json()]).toMatchObject([413, { code: 'too_large' }]);
    expect((await org.admin.call('GET', '/cases/%zz')).body.code).toBe('not_found');
    expect((await org.admin.call('GET', `/cases/${'a'.repeat(500)}`)).body.code).toBe('not_found');
  });

  test('no other origin is let in', async () => {
    const { headers } = await server.call('OPTIONS', '/cases', undefined, {
      origin: 'https://elsewhere.example',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('the web build', () => {
  test.each(['/app/', '/app/cases/7?status=open', '/app/sign-in?code=a.b'])('%s is the page', async (url) => {
    const { bytes, headers } = await server.call('GET', url);
    expect([bytes.toString(), headers['cache-control']]).toEqual(['<title>The page</title>', 'no-cache']);
  });

  test('/ leads to it, and its hashed files are kept for good', async () => {
    expect((await server.call('GET', '/')).headers.location).toBe('/app/');
    expect((await server.call('GET', `/app/${BUNDLE}`)).headers['cache-control']).toContain('immutable');
  });

  test.each([
    ['/app/gone.js', 'not_found'],
    ['/app/..%2foutside.txt', 'not_found'],
    ['/app/a%00.js', 'invalid_input'],
  ])('%s is refused', async (url, code) => {
    expect((await server.call('GET', url)).body.code).toBe(code);
  });

  test('runs only its own scripts, and is not pushed to HTTPS while it is served over HTTP', async () => {
    const { headers } = await server.call('GET', '/app/');
    expect(headers['content-security-policy']).toContain("default-src 'self';");
    expect(headers['content-security-policy']).not.toMatch(/script-src|upgrade-insecure/);
    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  });
});

test('the OpenAPI document describes every call, with who may make it', async () => {
  const { body } = await server.call<{ paths: Record<string, Record<string, object>> }>(
    'GET',
    '/openapi.json',
  );
  const calls = server.app.guardedRoutes.filter(({ url }) => !/^\/(app|openapi|$)/.test(url));

  expect(calls.length).toBeGreaterThan(20);
  for (const { method, url, access } of calls) {
    expect(body.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()], url).toMatchObject({
      summary: expect.any(String),
      'x-access': access,
    });
  }
  expect(body.paths['/cases']).toMatchObject({
    get: { parameters: expect.arrayContaining([expect.objectContaining({ name: 'cursor', in: 'query' })]) },
    post: {
      requestBody: {
        content: { 'application/json': { schema: { required: expect.arrayContaining(['client_id']) } } },
      },
    },
  });
});

test('the log has a line for each request, without tokens, codes or search words', async () => {
  logLines.length = 0;
  await org.admin.call('GET', '/cases?q=SECRET1');
  await org.admin.call('DELETE', '/invites/SECRET2');
  await server.call('GET', '/auth/callback?code=SECRET3&state=SECRET4');
  await server.call('GET', '/nothing/SECRET5');

  expect(logLines).toHaveLength(4);
  expect(JSON.parse(logLines[0]!)).toMatchObject({ method: 'GET', route: '/cases', status: 200 });
  expect(logLines.join()).not.toMatch(new RegExp(`SECRET|${org.admin.token}`));
});
