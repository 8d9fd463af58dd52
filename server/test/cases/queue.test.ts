import { randomUUID } from 'node:crypto';
import type { FullCase, TakeNextRequest } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { Answer } from '../../../test-support/call';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, numbers } from './helpers';

const server = await startServer();
let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

function takeNext(request?: TakeNextRequest): Promise<Answer<FullCase>> {
  return org.handler.call('POST', '/cases/take-next', request);
}

describe('Take next', () => {
  test('goes critical, unrated, high, medium, low, oldest first, and then answers 204', async () => {
    for (const severity of ['low', 'high', null, 'medium', 'critical', 'high'] as const) {
      await caseIn(org, 'new', severity, org.manager);
    }
    const order = [5, 3, 2, 6, 4, 1];
    expect(await numbers(org.handler)).toEqual(order);

    for (const number of order) {
      expect((await takeNext()).body).toMatchObject({ number, assignee_id: org.handler.id, flags: [] });
    }
    expect(await takeNext()).toMatchObject({ status: 204, body: null });
  });

  test('keeps to a named depot, and refuses an unknown one', async () => {
    await reportCase(org);
    await reportCase(org, { vehicle_id: org.vehicles[2].id });
    const depot_id = org.depots[1].id;

    expect((await takeNext({ depot_id })).body.number).toBe(2);
    expect((await takeNext({ depot_id })).status).toBe(204);
    expect((await takeNext({ depot_id: randomUUID() })).body.fields).toHaveProperty('depot_id');
  });

  test('retried with its client_id gives the same case, and takes no other', async () => {
    await reportCase(org);
    await reportCase(org);
    const client_id = randomUUID();
    const first = await takeNext({ client_id });

    expect((await takeNext({ client_id })).body).toEqual(first.body);
    expect((await takeNext({ client_id, depot_id: org.depots[0].id })).body.code).toBe('client_id_reused');
    expect(await numbers(org.handler, 'status=new')).toEqual([2]);
  });
});

describe('taking a case by hand', () => {
  test('records how many stood ahead at its depot, as announced beforehand', async () => {
    await reportCase(org, { vehicle_id: org.vehicles[2].id });
    await caseIn(org, 'assigned', 'critical');
    await caseIn(org, 'new', 'critical');
    await reportCase(org);
    const last = await caseIn(org, 'new', 'low');
    const taken = await act(org.handler, last, 'take');

    expect(last).toMatchObject({ queue_position: 3, would_pass_over: 2 });
    expect(taken).toMatchObject({ queue_position: null, would_pass_over: null, flags: ['out_of_turn'] });
    expect(taken.events.at(-2)?.details).toEqual({ passed_over: 2 });
  });

  test('is in turn when only later, unrated cases stand ahead', async () => {
    const top = await reportCase(org);
    await reportCase(org);
    const rated = await act(org.handler, top, 'set_severity', { to: 'low' });

    expect(rated).toMatchObject({ queue_position: 2, would_pass_over: 0 });
    expect((await act(org.handler, rated, 'assign', { to: org.manager.id })).flags).toEqual([]);
  });
});

test('a reporter’s place counts other reporters’ cases, and they see no flags', async () => {
  await reportCase(org, {}, org.otherReporter);
  const own = await reportCase(org);
  expect(own).toMatchObject({ queue_position: 2, would_pass_over: null });

  expect((await act(org.handler, own, 'take')).flags).toEqual(['out_of_turn']);
  expect((await readCase(org.reporter, own)).flags).toEqual([]);
});
