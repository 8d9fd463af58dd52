import { randomUUID } from 'node:crypto';
import { caseExportSchema, fullCaseSchema, type CaseExport, type FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { act, readCase, reportCase, sampleReport } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { listed, numbers } from './helpers';

const server = await startServer();
let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

describe('a report', () => {
  test('becomes New case 1 at the server’s time, with the phone’s time kept beside it', async () => {
    const values = { odometer_km: 123456, lat: 59.3293, lng: -1e-7, location_text: 'Gate 4' };
    const report = sampleReport(org, { ...values, reported_at: '2020-01-01T01:00:00+01:00' });
    const { status, body } = await org.reporter.call<FullCase>('POST', '/cases', report);

    expect(status).toBe(201);
    expect(fullCaseSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      ...values,
      number: 1,
      status: 'new',
      severity: null,
      due_at: null,
      registration: 'ABC-123',
      depot_name: 'North',
      category_name: 'Brakes',
      reporter_name: 'Rita Reporter',
      created_at: server.clock.now().toISOString(),
      reported_at: '2020-01-01T00:00:00.000Z',
      events: [{ seq: 1, type: 'created', actor_role: 'reporter', hash: body.fingerprint }],
    });
  });

  test('sent three times at once makes one case and uses one number', async () => {
    const report = sampleReport(org);
    const answers = await Promise.all([1, 2, 3].map(() => org.reporter.call('POST', '/cases', report)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect((await reportCase(org)).number).toBe(2);
  });

  test('with another member’s client_id is a case of its own', async () => {
    const { client_id } = await reportCase(org);
    expect((await reportCase(org, { client_id }, org.handler)).number).toBe(2);
  });

  test('is numbered within its organisation', async () => {
    await reportCase(org);
    expect((await reportCase(await makeOrganisation(server))).number).toBe(1);
  });

  test.each([
    'Tread <2 mm & "worn" <b>badly</b>',
    "Line one\nLine 'two' \\ {$1} \\u0000",
    'Däck 🚚 שלום e\u0301 \u2028 x',
  ])('keeps every character of %j in the list, the detail and the export', async (description) => {
    const { id } = await reportCase(org, { description });
    const exported = await org.reporter.call<CaseExport>('GET', `/cases/${id}/export`);

    expect((await listed(org.reporter))[0]?.description).toBe(description);
    expect((await readCase(org.reporter, { id })).description).toBe(description);
    expect(exported.body.case.description).toBe(description);
  });

  test('is taken for a deactivated vehicle, and keeps its depot when the vehicle moves', async () => {
    const changeVehicle = (values: object): Promise<unknown> =>
      server.database.asOwner((db) =>
        db.updateTable('vehicles').set(values).where('id', '=', org.vehicles[0].id).execute(),
      );
    await changeVehicle({ active: false });
    const reported = await reportCase(org);
    await changeVehicle({ depot_id: org.depots[1].id });

    expect((await readCase(org.reporter, reported)).depot_name).toBe('North');
    expect((await reportCase(org)).depot_name).toBe('South');
  });
});

describe('bad input is refused and stores nothing', () => {
  async function expectNothingStored(): Promise<void> {
    expect(await numbers(org.admin)).toEqual([]);
    expect((await reportCase(org)).number).toBe(1);
  }

  test.each<[string, object]>([
    ['description', { description: 'Too short' }],
    ['description', { description: 'x'.repeat(2001) }],
    ['description', { description: 'A NUL \0 in the text' }],
    ['description', { description: 'Half a pair \ud83d here' }],
    ['drivable', { drivable: 'yes' }],
    ['odometer_km', { odometer_km: 2_000_001 }],
    ['lat', { lat: 59 }],
    ['client_id', { client_id: undefined }],
    ['vehicle_id', { vehicle_id: 'ABC-123' }],
    ['vehicle_id', { vehicle_id: randomUUID() }],
    ['category_id', { category_id: randomUUID() }],
    ['reported_at', { reported_at: '0000-01-01T00:00:00Z' }],
  ])('a bad %s is named (%#)', async (field, values) => {
    const { status, body } = await org.reporter.call('POST', '/cases', { ...sampleReport(org), ...values });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
    await expectNothingStored();
  });

  test.each([
    ['malformed JSON', 422, '{"description": ', 'application/json'],
    ['an empty body', 422, '', 'application/json'],
    ['a list', 422, '[]', 'application/json'],
    ['a poisoned prototype', 422, '{"__proto__": {"x": 1}}', 'application/json'],
    ['plain text', 422, 'hello', 'text/plain'],
    ['an oversized body', 413, JSON.stringify({ description: 'x'.repeat(70_000) }), 'application/json'],
  ])('%s answers %i', async (_, status, payload, type) => {
    const answer = await org.reporter.call('POST', '/cases', payload, { 'content-type': type });
    expect(answer).toMatchObject({ status, body: { code: status === 413 ? 'too_large' : 'invalid_input' } });
    await expectNothingStored();
  });

  test('another organisation’s vehicle is unknown', async () => {
    const vehicle_id = (await makeOrganisation(server)).vehicles[0].id;
    const { status, body } = await org.reporter.call('POST', '/cases', sampleReport(org, { vehicle_id }));
    expect([status, body.fields]).toEqual([422, { vehicle_id: 'This does not exist in your organisation.' }]);
    await expectNothingStored();
  });
});

test('a case that one may not see answers exactly as one that does not exist', async () => {
  const { id } = await reportCase(org);
  const stranger = (await makeOrganisation(server)).admin;
  const answers = await Promise.all([
    org.otherReporter.call('GET', `/cases/${id}`),
    org.otherReporter.call('GET', `/cases/${id}/export`),
    stranger.call('GET', `/cases/${id}`),
    org.admin.call('GET', `/cases/${randomUUID()}`),
    org.admin.call('GET', '/cases/not-an-id'),
  ]);
  for (const { status, body } of answers) {
    expect([status, body]).toEqual([404, { code: 'not_found', message: 'This was not found.' }]);
  }
});

test('an export gives the zone’s offset at each of its times, across a change of the clocks', async () => {
  server.clock.set('2026-10-24T12:00:00Z');
  org = await makeOrganisation(server);
  const { id } = await act(org.handler, await reportCase(org), 'set_severity', { to: 'high' });
  const { body } = await org.reporter.call<CaseExport>('GET', `/cases/${id}/export`);

  expect(caseExportSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({
    org_name: 'Sample Haulage',
    time_zone: 'Europe/Stockholm',
    utc_offsets: { '2026-10-24T12:00:00.000Z': 120, '2026-10-25T12:00:00.000Z': 60 },
  });
});
