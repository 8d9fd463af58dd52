import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { guardRoutes } from '../../src/platform/guard';
import { createHttpServer } from '../../src/platform/http';
import { createLogger } from '../../src/platform/logger';
import { readServerSettings } from '../../src/platform/settings';
import { sampleReport } from '../../../test-support/cases';
import { DAY } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { makeNewcomer, type Person } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';

const server = await startServer();
afterAll(() => server.close());

test('a route that does not say who may call it cannot be added', async () => {
  const settings = readServerSettings({ GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' });
  const app = await createHttpServer(settings, server.clock.now, createLogger('silent'));
  await guardRoutes(app, { findSession: async () => null, isStoredToken: async () => false }, 10);
  expect(() => app.get('/forgotten', async () => 'secret')).toThrow('GET /forgotten does not declare');
});

describe('a session', () => {
  const statusOf = async ({ call }: Pick<Person, 'call'>): Promise<number> =>
    (await call('GET', '/overview')).status;

  function change({ id }: Person, values: Partial<Pick<Person, 'role' | 'active'>>): Promise<unknown> {
    return server.database.asOwner((db) =>
      db.updateTable('members').set(values).where('id', '=', id).execute(),
    );
  }

  test('is needed, with a membership, and its stored hash is no token', async () => {
    const newcomer = await makeNewcomer(server);
    const { token_hash } = await server.database.asOwner((db) =>
      db.selectFrom('sessions').selectAll().where('user_id', '=', newcomer.user_id).executeTakeFirstOrThrow(),
    );
    expect(await statusOf(server)).toBe(401);
    expect((await newcomer.call('GET', '/cases')).body.code).toBe('no_membership');
    expect(
      (await server.call('GET', '/cases', undefined, { authorization: `Bearer ${token_hash}` })).status,
    ).toBe(401);
  });

  test('lasts while it is used, and ends after 30 days unused', async () => {
    const { reporter, otherReporter } = await makeOrganisation(server);
    server.clock.advance(30 * DAY - 1);
    expect((await reporter.call('GET', '/me')).status).toBe(200);
    server.clock.advance(1);
    const answers = await Promise.all([reporter, otherReporter].map(({ call }) => call('GET', '/me')));
    expect(answers.map(({ status }) => status)).toEqual([200, 401]);
  });

  test('follows a change of role at once, and stays ended after a deactivation', async () => {
    const { handler } = await makeOrganisation(server);
    await change(handler, { role: 'reporter' });
    expect(await statusOf(handler)).toBe(403);
    await change(handler, { active: false });
    expect(await statusOf(handler)).toBe(401);
    await change(handler, { active: true });
    expect(await statusOf(handler)).toBe(401);
  });

  test('that ends while a body is on its way files nothing', async () => {
    const org = await makeOrganisation(server);
    const lookups = vi.spyOn(server.database, 'withoutTransaction');
    onTestFinished(() => lookups.mockRestore());
    const headers = { Authorization: `Bearer ${org.reporter.token}`, 'Content-Type': 'application/json' };
    const slow = request(`${server.url}/cases`, { method: 'POST', headers });
    slow.write(' ');
    await vi.waitFor(() => expect(lookups).toHaveResolved());

    await change(org.reporter, { active: false });
    const [answer] = await once(slow.end(JSON.stringify(sampleReport(org))), 'response');
    expect(answer.resume().statusCode).toBe(401);
    expect((await org.handler.call('GET', '/cases')).body.items).toEqual([]);
  });
});

describe('the rate limit', () => {
  async function limitedServer(env: Record<string, string> = {}): Promise<TestServer> {
    const limited = await startServer({ beside: server, env: { RATE_LIMIT_PER_MINUTE: '2', ...env } });
    onTestFinished(limited.close);
    return limited;
  }

  async function statuses(limited: TestServer, headers: Record<string, string>[]): Promise<number[]> {
    const seen = [];
    for (const sent of headers) seen.push((await limited.call('GET', '/cases', undefined, sent)).status);
    return seen;
  }

  const bearer = (token: string): Record<string, string> => ({ authorization: `Bearer ${token}` });
  const forwarded = ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'].map((address) => ({
    'x-forwarded-for': address,
  }));

  test('counts each session apart, and made-up tokens against their address', async () => {
    const limited = await limitedServer();
    const { handler, manager } = await makeOrganisation(limited);
    const tokens = ['a', 'b', 'c', handler.token, handler.token, handler.token, manager.token];

    expect(await statuses(limited, tokens.map(bearer))).toEqual([401, 401, 429, 200, 200, 429, 200]);
    const { headers, body } = await handler.call('GET', '/cases');
    expect([body.code, Number(headers['retry-after']) > 0]).toEqual(['rate_limited', true]);
  });

  test('costs a throttled session no query, and a flood of made-up tokens one for all of them', async () => {
    const limited = await limitedServer();
    const { handler } = await makeOrganisation(limited);
    await statuses(limited, [handler.token, handler.token, 'a', 'b'].map(bearer));
    const lookups = vi.spyOn(server.database, 'withoutTransaction');
    onTestFinished(() => lookups.mockRestore());

    expect(await statuses(limited, [handler.token, handler.token].map(bearer))).toEqual([429, 429]);
    expect(lookups).not.toHaveBeenCalled();
    const flood = [...'cdefghijkl'].map((token) => statuses(limited, [bearer(token)]));
    expect((await Promise.all(flood)).flat()).toEqual(Array(10).fill(429));
    expect(lookups).toHaveBeenCalledTimes(1);
  });

  test('leaves sign-in its allowance, whatever health checks and dead tokens come from the address', async () => {
    const limited = await limitedServer();
    for (let probe = 0; probe < 5; probe++) expect((await limited.call('GET', '/health')).status).toBe(200);
    expect(await statuses(limited, ['a', 'b', 'c'].map(bearer))).toEqual([401, 401, 429]);

    const signIn = async () => (await limited.call('POST', '/auth/google', {})).status;
    expect([await signIn(), await signIn(), await signIn()]).toEqual([422, 422, 429]);
    expect((await limited.call('GET', '/health')).status).toBe(200);
  });

  test('ignores a forwarded address, unless the proxy is trusted', async () => {
    expect(await statuses(await limitedServer(), forwarded)).toEqual([401, 401, 429, 429]);
    expect(await statuses(await limitedServer({ TRUST_PROXY: '127.0.0.1' }), forwarded)).toEqual([
      401, 401, 401, 429,
    ]);
  });
});
