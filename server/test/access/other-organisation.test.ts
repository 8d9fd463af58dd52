import { randomUUID } from 'node:crypto';
import type { FullCase, Page } from '@vehicle-cases/domain';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { photoForm, upload } from '../../../test-support/upload';
import { succeeded, type Call } from '../../../test-support/call';
import { act, readCase, reportCase, sampleReport } from '../../../test-support/cases';
import { startServer, type TestServer } from '../../../test-support/server';
import { idsOf, PROBES, type Probe } from './probes';
import { everyRowOf, makeScene, type Scene } from './scene';

const PAGED = [
  '/cases',
  '/depots',
  '/vehicles',
  '/categories',
  '/members',
  '/invites',
  '/api-keys',
  '/admin-log',
  '/alerts',
];
// It answers alike for every id, so it has a test of its own.
const READ_ALERTS = 'POST /alerts/read case_id';

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: object;
}

let server: TestServer;
let theirs: Scene;
beforeAll(async () => {
  server = await startServer();
  theirs = await makeScene(server);
  for (let count = 0; count < 31; count++)
    await act(theirs.handler, await reportCase(theirs, { drivable: false }), 'take');
  await server.app.worker.runUntilIdle();
  succeeded(await theirs.admin.call('POST', '/invites', { role: 'handler' }));
  succeeded(await theirs.admin.call('POST', '/api-keys', { name: 'Workshop', role: 'handler' }));
});
afterAll(() => server.close());

it('tries every path parameter, id and cursor in the OpenAPI document', async () => {
  const { body } = await server.call<{ paths: Record<string, Record<string, Operation>> }>(
    'GET',
    '/openapi.json',
  );
  const documented = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([method, operation]) =>
      referencesIn(operation).map((name) => `${method.toUpperCase()} ${path} ${name}`),
    ),
  );
  const tried = [
    ...PROBES.map(({ place }) => place),
    ...PAGED.map((path) => `GET ${path} cursor`),
    READ_ALERTS,
  ];

  expect(new Set(tried)).toEqual(new Set(documented.filter((place) => !place.endsWith(' client_id'))));
});

it.each(PROBES)("treats another organisation's $kind in $place as one that does not exist", async (probe) => {
  const own = await makeScene(server);
  await act(own.handler, await reportCase(own, {}, own.admin), 'take');
  const before = await everyRowOfBoth(own);
  const unknown = await send(probe, own, probe.kind === 'invite' ? 'AAAAAA' : randomUUID());

  expect(await send(probe, own, idsOf(theirs)[probe.kind])).toEqual(unknown);
  expect(await everyRowOfBoth(own)).toEqual(before);
  // The same request with an id of our own shows that the field is really read.
  expect(await send(probe, own, idsOf(own)[probe.kind])).not.toEqual(unknown);
  expect(unknown.status).toBeLessThan(500);
});

it("reads none of another organisation's alerts", async () => {
  const own = await makeScene(server);
  const [{ case_id }] = (await theirs.admin.call('GET', '/alerts')).body.items;
  const before = await everyRowOf(server, theirs);
  for (const body of [{ case_id }, {}])
    expect((await own.admin.call('POST', '/alerts/read', body)).status).toBe(204);
  expect(await everyRowOf(server, theirs)).toEqual(before);
});

it.each(PAGED)("shows only its own rows in %s, also with another organisation's cursor", async (path) => {
  const own = await makeScene(server);
  const list = async (call: Call, query = ''): Promise<Page<object>> =>
    succeeded(await call<Page<object>>('GET', `${path}?${query}`));
  const { next_cursor, items } = await list(theirs.admin.call, 'limit=1');
  const ownRows = (await list(own.admin.call)).items;

  expect(next_cursor).not.toBeNull();
  expect(ownRows).not.toContainEqual(items[0]);
  expect(ownRows).toEqual(
    expect.arrayContaining((await list(own.admin.call, `cursor=${next_cursor}`)).items),
  );
});

it("takes another organisation's client_id as a new one", async () => {
  const own = await makeScene(server);
  const client_id = randomUUID();
  const useEverywhere = async (scene: Scene): Promise<FullCase> => {
    const report = await reportCase(scene, { client_id });
    succeeded(await upload(scene.reporter, report, photoForm(undefined, client_id)));
    await act(scene.reporter, report, 'comment', { text: 'Any news?', client_id });
    succeeded(await scene.handler.call('POST', '/cases/take-next', { client_id }));
    return readCase(scene.admin, report);
  };
  const first = await useEverywhere(await makeScene(server));
  const second = await useEverywhere(own);

  expect(second.id).not.toBe(first.id);
  expect(second.events.map(({ type }) => type)).toEqual(['created', 'photo_added', 'comment']);
  expect((await readCase(own.admin, own.report)).assignee_id).toBe(own.handler.id);
});

it('takes organisation, role and identity from the session, whatever a request claims', async () => {
  const own = await makeScene(server);
  const before = await everyRowOf(server, theirs);
  const claims = { id: theirs.depots[0].id, org_id: theirs.id, reporter_id: theirs.reporter.id };
  const answers = [
    await own.admin.call('POST', '/depots', { ...claims, name: 'Harbour' }),
    await own.admin.call('PATCH', `/depots/${own.depots[0].id}`, claims),
    await own.admin.call('PATCH', `/members/${own.handler.id}`, claims),
    await own.admin.call('POST', '/invites', { ...claims, role: 'admin' }),
    await own.reporter.call('POST', '/cases', { ...claims, ...sampleReport(own) }),
  ];
  const stats = async (query: string): Promise<object> =>
    (await own.admin.call('GET', `/stats${query}`)).body;

  expect(answers.map(({ body }) => body.org_id)).toEqual(answers.map(() => own.id));
  expect(answers[4]?.body.reporter_id).toBe(own.reporter.id);
  expect(await stats(`?level=organisation&id=${theirs.id}`)).toEqual(await stats(''));
  expect((await own.reporter.call('GET', '/admin-log?role=admin')).status).toBe(403);
  expect(await everyRowOf(server, theirs)).toEqual(before);
});

async function send(
  { place, request }: Probe,
  own: Scene,
  id: string,
): Promise<{ status: number; text: string }> {
  const method = place.split(' ')[0] as Parameters<Call>[0];
  const { status, bytes } = await own.admin.call(method, ...request(id, own));
  // A workbook's zip headers hold the time at which it was made.
  const parts = place.includes('.xlsx') && status === 200 ? Object.values(unzipSync(bytes)) : [bytes];
  return { status, text: parts.map((part) => strFromU8(part)).join('\n') };
}

async function everyRowOfBoth(own: Scene): Promise<string[]> {
  return [...(await everyRowOf(server, own)), ...(await everyRowOf(server, theirs))];
}

function referencesIn({ parameters = [], requestBody }: Operation): string[] {
  const holdsId = (schema: unknown): boolean => JSON.stringify(schema).includes('"format":"uuid"');
  const inAddress = parameters.filter((one) => one.in === 'path' || one.name === 'cursor' || holdsId(one));
  const inBody = fieldsOf(requestBody).filter(([, schema]) => holdsId(schema));
  return [...inAddress.map(({ name }) => name), ...inBody.map(([name]) => name)];
}

function fieldsOf(schema: unknown): [string, unknown][] {
  if (typeof schema !== 'object' || schema === null) return [];
  return 'properties' in schema
    ? Object.entries(Object(schema.properties))
    : Object.values(schema).flatMap(fieldsOf);
}
