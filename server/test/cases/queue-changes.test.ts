import { afterAll, beforeEach, expect, test } from 'vitest';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, listed, numbers } from './helpers';

const server = await startServer();
let org;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

test('Take is refused when it would pass over more cases than its sender was told', async () => {
  const [first, second] = [await reportCase(org), await reportCase(org)];
  await act(org.manager, second, 'set_severity', { to: 'critical' });
  const refused = await tryAction(org.handler, first, 'take', { expected_passed_over: 0 });
  expect([refused.status, refused.body.code, (await readCase(org.handler, first)).last_seq]).toEqual([
    409,
    'queue_changed',
    1,
  ]);
  expect((await act(org.handler, first, 'take', { expected_passed_over: 2 })).flags).toEqual(['out_of_turn']);
});

test('Reject then Reopen is no way past the queue', async () => {
  await reportCase(org);
  await reportCase(org);
  const rejected = await act(org.handler, await reportCase(org), 'reject', { text: 'Not now' });
  expect(rejected.would_pass_over).toBe(2);
  const reopened = await act(org.handler, rejected, 'reopen');
  expect([reopened.flags, reopened.events.at(-1).details]).toEqual([
    ['out_of_turn', 'reopened'],
    { passed_over: 2 },
  ]);
});

test('Reopen tells what declining its hold would pass over, and is refused if that is more than was told', async () => {
  await reportCase(org);
  const stopped = await reportCase(org, { drivable: false });
  const rejected = await act(org.handler, stopped, 'reject', { text: 'Not now', off_road: false });
  expect([rejected.would_pass_over, rejected.would_pass_over_without_hold]).toEqual([0, 1]);
  const refused = await tryAction(org.handler, rejected, 'reopen', {
    off_road: false,
    expected_passed_over: 0,
  });
  expect([refused.status, refused.body.code]).toEqual([409, 'queue_changed']);
  const reopened = await act(org.handler, rejected, 'reopen', { off_road: false, expected_passed_over: 1 });
  expect(reopened.events.at(-1).details).toEqual({ passed_over: 1 });
});

test('taking a case that one’s own rating moved ahead is flagged, and said beforehand', async () => {
  await reportCase(org);
  const promote = async (values = {}) =>
    act(org.handler, await reportCase(org, values), 'set_severity', { to: 'critical' });
  const own = await promote();
  expect([own.would_self_promote, (await readCase(org.manager, own)).would_self_promote]).toEqual([
    true,
    false,
  ]);
  expect((await org.handler.call('POST', '/cases/take-next')).body).toMatchObject({
    id: own.id,
    flags: ['self_promoted'],
  });
  expect((await act(org.manager, await promote(), 'take')).flags).toEqual([]);
  const held = await act(org.manager, await promote(), 'set_off_road', { off_road: true, text: 'No brakes' });
  expect((await act(org.handler, held, 'take')).flags).toEqual([]);
});

test('the same severity or assignee again keeps its text as a comment', async () => {
  const rated = await act(org.manager, await caseIn(org, 'assigned', 'low'), 'set_severity', {
    to: 'low',
    text: 'Cosmetic',
  });
  const assigned = await act(org.manager, rated, 'assign', { to: org.handler.id, text: 'Hers' });
  expect(assigned.events.slice(-2)).toMatchObject([
    { type: 'comment', text: 'Cosmetic' },
    { type: 'comment', text: 'Hers' },
  ]);
});

test("every New case in a reporter's list has its place in the queue", async () => {
  await reportCase(org, {}, org.otherReporter);
  for (const status of ['new', 'assigned', 'new']) await caseIn(org, status, null);
  expect((await listed(org.reporter, 'sort=age')).map((row) => row.queue_position)).toEqual([2, null, 3]);
});

test('Deadline first lets an old Low case come before a new High one, and puts unrated cases last', async () => {
  await reportCase(org);
  await caseIn(org, 'new', 'low');
  server.clock.advance(160 * 3_600_000);
  await caseIn(org, 'new', 'high');
  expect(await numbers(org.handler, 'sort=due')).toEqual([2, 3, 1]);
});
