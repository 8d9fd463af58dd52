import { randomUUID } from 'node:crypto';
import { caseRowSchema, FLAGS, overviewSchema, STATUSES, type Overview } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, HOUR } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, deactivate, listed, numbers, oneTo, storeCases } from './helpers';

const server = await startServer();
let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

describe('filters', () => {
  test('each one narrows the list, and they combine', async () => {
    await caseIn(org, 'in_progress', 'critical');
    await caseIn(org, 'resolved', 'high', org.manager);
    await caseIn(org, 'rejected', 'low');
    await reportCase(org, { vehicle_id: org.vehicles[2].id }, org.otherReporter);
    await reportCase(org, { vehicle_id: org.vehicles[1].id, category_id: org.categories.damage.id });

    const expected: [string, number[]][] = [
      ['status=&q=&depot=', [1, 2, 3, 4, 5]],
      ['status=open', [1, 4, 5]],
      ['status=closed', [2, 3]],
      ['status=new,rejected', [3, 4, 5]],
      ['status=open,resolved', [1, 2, 4, 5]],
      ['severity=none', [4, 5]],
      ['severity=critical,low', [1, 3]],
      [`category=${org.categories.damage.id}`, [5]],
      [`vehicle=${org.vehicles[0].id}`, [1, 2, 3]],
      [`depot=${org.depots[1].id}`, [4]],
      [`depot=${randomUUID()}`, []],
      ['assignee=me', [1, 3]],
      [`assignee=${org.manager.id}`, [2]],
      ['date=closed', [2, 3]],
      ['date=closed&status=new,rejected', [3]],
      ['date=closed&status=open', []],
      ['assignee=me&status=closed&severity=low&q=brakes', [3]],
    ];
    for (const [query, found] of expected) {
      expect([query, await numbers(org.handler, `sort=age&${query}`)]).toEqual([query, found]);
    }
    expect(await numbers(org.otherReporter)).toEqual([4]);
  });

  test('dates are the organisation’s, with both ends included', async () => {
    const times = ['11-29T22:59:59.999', '11-29T23:00:00.000', '11-30T22:30:00.000', '11-30T23:00:00.000'];
    const rejectedAt = new Date('2026-12-05T23:30:00Z');
    await storeCases(
      server,
      org,
      times.map((time) => ({ createdAt: new Date(`2026-${time}Z`), rejectedAt })),
    );

    expect(await numbers(org.handler, 'from=2026-11-30&to=2026-11-30')).toEqual([2, 3]);
    expect(await numbers(org.handler, 'date=closed&to=2026-12-05')).toEqual([]);
    expect(await numbers(org.handler, 'date=closed&from=2026-12-06')).toEqual([1, 2, 3, 4]);
  });

  test.each([
    ['status=lost', 'status'],
    ['status=new&status=open', 'status'],
    ['vehicle=7', 'vehicle'],
    ['from=2026-02-30', 'from'],
    ['from=2026-03-02&to=2026-03-01', 'to'],
    ['q=a%00b', 'q'],
    ['cursor=nonsense', 'cursor'],
    [
      `cursor=${Buffer.from('["priority",1,"2026-01-01T00:00:00Z",9999999999]').toString('base64url')}`,
      'cursor',
    ],
  ])('%s is refused by name', async (query, field) => {
    const { status, body } = await org.handler.call('GET', `/cases?${query}`);
    expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
  });

  test('a page holds 30 rows, and its cursor belongs to its sort', async () => {
    await storeCases(
      server,
      org,
      oneTo(31).map(() => ({ createdAt: server.clock.now() })),
    );
    const { body } = await org.handler.call('GET', '/cases?sort=age');

    expect(caseRowSchema.array().length(30).parse(body.items)).toEqual(body.items);
    expect((await org.handler.call('GET', `/cases?sort=newest&cursor=${body.next_cursor}`)).status).toBe(422);
  });

  test('flags are not for reporters', async () => {
    expect((await org.reporter.call('GET', '/cases?flag=overdue')).status).toBe(403);
  });
});

describe('in an organisation where everything has happened', () => {
  beforeEach(async () => {
    await caseIn(org, 'resolved');
    server.clock.advance(31 * DAY);
    await Promise.all([org.reporter, org.handler, org.manager].map((person) => person.signInAgain()));
    const leaver = await org.addPerson('handler');
    for (const status of STATUSES) await caseIn(org, status, 'critical');
    await caseIn(org, 'assigned', 'low', leaver);
    await deactivate(server, leaver);
    await caseIn(org, 'resolved', null);
    await act(org.handler, await caseIn(org, 'rejected'), 'reopen');
    await act(org.handler, await caseIn(org, 'new'), 'set_severity', { to: 'low' });
    const atSouth = { vehicle_id: org.vehicles[2].id };
    await act(org.handler, await reportCase(org, atSouth, org.handler), 'reject', { text: 'My mistake' });
    await reportCase(org, atSouth);
    const stopped = await act(org.handler, await reportCase(org, { drivable: false }), 'set_severity', {
      to: 'low',
    });
    await act(org.handler, stopped, 'correct', { ...atSouth, text: 'Wrong bus' });
    await reportCase(org, { drivable: false });
    await act(org.handler, await caseIn(org, 'new', 'critical'), 'take');
    await act(org.handler, await caseIn(org, 'in_progress'), 'wait', { until: '2020-01-01' });
    await act(org.handler, await caseIn(org, 'assigned'), 'hand_back', { text: 'Not my trade' });
    await act(org.handler, await reportCase(org), 'duplicate', { to: (await reportCase(org)).id });
    const late = await caseIn(org, 'new', 'critical');
    server.clock.advance(5 * HOUR);
    await act(org.handler, late, 'reject', { text: 'Too late now' });
    await Promise.all(oneTo(4).map(() => reportCase(org)));
  });

  test('each flag’s filter finds exactly the rows that show it', async () => {
    const all = await listed(org.manager);
    for (const flag of FLAGS) {
      const showing = all.filter(({ flags }) => flags.includes(flag));
      expect(showing, flag).not.toEqual([]);
      expect(await listed(org.manager, `flag=${flag}`), flag).toEqual(showing);
    }
  });

  test('every tile of the overview counts its list, for the organisation and for a depot', async () => {
    const whole = (await org.manager.call<Overview>('GET', '/overview')).body;
    expect(overviewSchema.parse(whole)).toEqual(whole);
    expect(whole).toMatchObject({
      counts: { new: 10, assigned: 5, in_progress: 1, waiting: 2, resolved: 2, rejected: 3 },
      overdue: 5,
      needs_triage: 3,
      needs_owner: 2,
      duplicates: 1,
      off_road: 2,
    });

    for (const depot of ['', ...org.depots.map(({ id }) => id)]) {
      const { body } = await org.manager.call<Overview>('GET', `/overview?depot=${depot}`);
      const list = (query: string): ReturnType<typeof listed> =>
        listed(org.manager, `depot=${depot}&${query}`);
      for (const status of STATUSES) {
        const period =
          status === 'resolved' || status === 'rejected'
            ? `duplicate=false&date=closed&from=${body.closed_from}`
            : '';
        expect(await list(`status=${status}&${period}`)).toHaveLength(body.counts[status]);
      }
      for (const flag of ['overdue', 'needs_triage', 'needs_owner', 'stalled'] as const) {
        expect(await list(`flag=${flag}`)).toHaveLength(body[flag]);
      }
      expect(body.oldest_open).toEqual((await list('status=open&sort=age')).slice(0, 10));
    }
  });
});

test('a case is overdue, or needs triage, only once its time has passed', async () => {
  await caseIn(org, 'new', 'critical');
  await reportCase(org);
  const flagged = async (): Promise<number[][]> => [
    await numbers(org.handler, 'flag=overdue'),
    await numbers(org.handler, 'flag=needs_triage'),
  ];
  server.clock.advance(4 * HOUR);
  expect(await flagged()).toEqual([[], []]);
  server.clock.advance(1);
  expect(await flagged()).toEqual([[1], [2]]);
});
