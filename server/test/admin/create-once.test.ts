import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const BODIES = {
  '/depots': () => ({ name: 'Harbour' }),
  '/vehicles': () => ({ depot_id: org.depots[0].id, registration: 'NEW-1', make: 'Scania', model: 'R450' }),
  '/categories': () => ({ kind: 'fault', name: 'Tail lift' }),
  '/invites': () => ({ role: 'handler' }),
};
const count = async (path) => succeeded(await org.admin.call('GET', path)).items.length;

it.each(Object.entries(BODIES))('makes one of %s from copies with one client_id', async (path, values) => {
  const before = await count(path);
  const body = { ...values(), client_id: randomUUID() };
  const answers = await Promise.all([1, 2, 3].map(() => org.admin.call('POST', path, body)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  for (const answer of answers) expect(answer.body).toEqual(answers[0].body);
  expect([await count(path), await count('/admin-log')]).toEqual([before + 1, 1]);
});

it('gives the row as it is now, whatever the repeated call holds', async () => {
  const client_id = randomUUID();
  const { id } = succeeded(await org.admin.call('POST', '/depots', { name: 'Harbor', client_id }));
  succeeded(await org.admin.call('PATCH', `/depots/${id}`, { name: 'Harbour' }));
  const { body } = await org.admin.call('POST', '/depots', { name: 'Quay', client_id });

  expect(body).toMatchObject({ id, name: 'Harbour' });
});

it("spends no client_id on a refusal, and keeps each admin's apart", async () => {
  const body = { ...BODIES['/vehicles'](), client_id: randomUUID() };
  const other = await org.addPerson('admin');

  expect((await org.admin.call('POST', '/vehicles', { ...body, registration: 'ABC-123' })).status).toBe(422);
  expect((await org.admin.call('POST', '/vehicles', body)).status).toBe(201);
  expect((await other.call('POST', '/vehicles', { ...body, registration: 'NEW-2' })).status).toBe(201);
});

it('refuses a client_id that made another kind of thing, or an invite that is revoked', async () => {
  const client_id = randomUUID();
  const { code } = succeeded(await org.admin.call('POST', '/invites', { role: 'admin', client_id }));
  const depot = await org.admin.call('POST', '/depots', { name: 'Quay', client_id });
  succeeded(await org.admin.call('DELETE', `/invites/${code}`));
  const invite = await org.admin.call('POST', '/invites', { role: 'admin', client_id });

  expect([depot.body.code, invite.body.code]).toEqual(['client_id_reused', 'client_id_reused']);
  expect(await count('/invites')).toBe(0);
});
