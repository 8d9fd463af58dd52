import { randomUUID } from 'node:crypto';
import type { AdminLogEntry, ApiKey, CreatedApiKey, FullCase, Page } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { makeApiKey } from '../../../test-support/api-key';
import { callWith, succeeded } from '../../../test-support/call';
import { act, reportCase, sampleReport } from '../../../test-support/cases';
import { DAY } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { createLogger } from '../../src/platform/logger';
import { everyRowOf } from '../access/scene';
import { soon, watch } from '../live/watch';

let log = '';
const server = await startServer({ logger: createLogger('trace', { write: (line) => (log += line) }) });
afterAll(() => server.close());

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});

const listed = async (): Promise<ApiKey[]> =>
  succeeded(await org.admin.call<Page<ApiKey>>('GET', '/api-keys')).items;

it('appears in the record under its name, and its token is neither stored nor logged', async () => {
  const key = await makeApiKey(server, org, 'reporter');
  const { body } = await key.call<FullCase>('POST', '/cases', sampleReport(org));

  expect(body).toMatchObject({
    reporter_id: key.id,
    reporter_name: key.name,
    events: [{ actor_name: key.name }],
  });
  expect((await key.call('GET', '/me')).body.membership).toMatchObject({ id: key.id, role: 'reporter' });
  expect(log).toContain('"route":"/api-keys"');
  expect(JSON.stringify([log, await everyRowOf(server, org), await listed()])).not.toContain(
    key.token.slice(4),
  );
});

it('lasts until it is revoked, and then stops at once, with its stream', async () => {
  const key = await makeApiKey(server, org, 'handler');
  expect(await listed()).toMatchObject([{ id: key.id, last_used_at: null, created_by_name: 'Ada Admin' }]);
  server.clock.advance(400 * DAY);
  await server.app.worker.runUntilIdle();
  await org.admin.signInAgain();
  const stream = await watch(server, key);
  await reportCase(org, {}, org.admin);
  await soon(() => expect(stream.cases()).toHaveLength(1));
  expect(await listed()).toMatchObject([{ last_used_at: server.clock.now().toISOString() }]);

  expect((await org.admin.call('DELETE', `/api-keys/${key.id}`)).status).toBe(204);
  expect((await key.call('GET', '/cases')).status).toBe(401);
  await soon(() => expect(stream.ended).toBe(true));
  expect(await listed()).toEqual([]);
  expect((await org.admin.call('POST', `/members/${key.id}/anonymise`)).status).toBe(404);
  expect((await org.admin.call<Page<AdminLogEntry>>('GET', '/admin-log')).body.items).toMatchObject(
    ['revoked', 'created'].map((action) => ({ action, subject: 'api_key', subject_name: key.name })),
  );
});

it('makes one key of a repeated call, and gives the token only the first time', async () => {
  const body = { name: 'Telematics', role: 'reporter', client_id: randomUUID() };
  const { token, ...key } = succeeded(await org.admin.call<CreatedApiKey>('POST', '/api-keys', body));
  const again = await org.admin.call('POST', '/api-keys', body);

  expect([again.status, again.body]).toEqual([200, key]);
  expect((await callWith(server.app, () => token!)('GET', '/cases')).status).toBe(200);
});

it('never becomes an admin or a person, also past the first wall', async () => {
  const { id } = await makeApiKey(server, org, 'manager');
  const { admin } = org;
  const asAdmin = (statement: string): Promise<unknown> =>
    server.database.asMember(admin, (db) => sql.raw(statement).execute(db));

  expect((await admin.call('POST', '/api-keys', { name: 'Root', role: 'admin' })).status).toBe(422);
  expect((await admin.call('PATCH', `/members/${id}`, { role: 'admin' })).status).toBe(404);
  expect((await admin.call('DELETE', `/api-keys/${org.handler.id}`)).status).toBe(404);
  await expect(asAdmin(`update members set role = 'admin' where id = '${id}'`)).rejects.toThrow(
    'key_is_no_user_or_admin',
  );
  await expect(asAdmin('select token_hash from api_keys')).rejects.toThrow('permission denied');
  await expect(
    asAdmin(`insert into members (id, org_id, display_name, email, role, active)
      values (gen_random_uuid(), '${org.id}', 'Person', '', 'admin', true)`),
  ).rejects.toThrow('only_keys');
});

it('is never an assignee', async () => {
  const key = await makeApiKey(server, org, 'manager');
  const waiting = await reportCase(org);
  const rejected = await act(org.handler, await reportCase(org), 'reject', {
    text: 'Nothing was wrong with it',
  });
  const send = ({ id, updated_at }: FullCase, action: object, call = key.call): ReturnType<typeof call> =>
    call('POST', `/cases/${id}/actions`, { expected_updated_at: updated_at, ...action });

  const refused = [
    await send(waiting, { type: 'take' }),
    await key.call('POST', '/cases/take-next'),
    await send(waiting, { type: 'assign', to: key.id }, org.manager.call),
    await send(rejected, { type: 'reopen', text: 'The fault code is back' }),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(Array(4).fill('invalid_assignee'));
  expect((await send(waiting, { type: 'assign', to: org.handler.id })).status).toBe(200);
});

it('is not alerted, and is in no list of people', async () => {
  const key = await makeApiKey(server, org, 'manager');
  const own = succeeded(await key.call<FullCase>('POST', '/cases', sampleReport(org)));
  await act(org.handler, own, 'comment', { text: 'Looking at it' });
  const { id, updated_at } = await reportCase(org, { drivable: false });
  const rejection = { type: 'reject', text: 'Nothing was wrong with it', expected_updated_at: updated_at };
  succeeded(await key.call('POST', `/cases/${id}/actions`, rejection));
  await server.app.worker.runUntilIdle();

  expect((await key.call('GET', '/alerts')).body.items).toEqual([]);
  for (const list of ['/members', '/members?assignees=true', '/stats/staff']) {
    const text = JSON.stringify(succeeded(await org.admin.call('GET', list)));
    expect([text.includes(org.handler.id), text.includes(key.id)], list).toEqual([true, false]);
  }
});

it('has its own rate limit, and works from an address that is flooded with unknown tokens', async () => {
  const limited = await startServer({ beside: server, env: { RATE_LIMIT_PER_MINUTE: '3' } });
  onTestFinished(() => limited.close());
  const { token } = await makeApiKey(server, org, 'reporter');
  for (let guess = 0; guess < 5; guess++) await callWith(limited.app, () => `vck_${guess}`)('GET', '/cases');
  const statuses: number[] = [];
  while (statuses.length < 4)
    statuses.push((await callWith(limited.app, () => token)('GET', '/cases')).status);

  expect(statuses).toEqual([200, 200, 200, 429]);
});
