import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { HOUR } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, numbers } from './helpers';

const server = await startServer();
let org;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const text = 'As agreed';
const rate = (shown, to, by = org.handler) => act(by, shown, 'set_severity', { to });
const flagged = (flag) => numbers(org.manager, `flag=${flag}`);

describe('self-promotion', () => {
  async function promoted() {
    await caseIn(org, 'new', 'medium');
    return rate(await caseIn(org, 'new', 'low', org.manager), 'high');
  }

  test('Take next can be asked to stop before it, and then writes nothing', async () => {
    const own = await promoted();
    const request = { expected_self_promotion: false, client_id: crypto.randomUUID() };
    const { status, body } = await org.handler.call('POST', '/cases/take-next', request);
    expect([status, body.code]).toEqual([409, 'self_promotion']);
    expect((await readCase(org.handler, own)).last_seq).toBe(own.last_seq);
    const taken = await org.handler.call('POST', '/cases/take-next', {
      ...request,
      expected_self_promotion: true,
    });
    expect(taken.body).toMatchObject({ id: own.id, flags: ['self_promoted'] });
  });

  test('raising it once more, past nobody, does not hide it', async () => {
    expect((await act(org.handler, await rate(await promoted(), 'critical'), 'take')).flags).toEqual([
      'self_promoted',
    ]);
  });

  test("a colleague's rating, or lowering it again, ends it", async () => {
    expect((await rate(await promoted(), 'critical', org.manager)).would_self_promote).toBe(false);
    expect((await rate(await promoted(), 'low')).would_self_promote).toBe(false);
  });

  test('nor does Reject and then Reopen', async () => {
    const rejected = await act(org.handler, await promoted(), 'reject', { text });
    expect((await act(org.handler, rejected, 'reopen')).flags).toEqual(['reopened', 'self_promoted']);
  });
});

describe('a case that is put aside', () => {
  test('in Waiting, with no date or a far one, is overdue at its deadline', async () => {
    for (const until of [undefined, '2999-01-01']) {
      await act(org.handler, await caseIn(org, 'in_progress'), 'wait', { until });
    }
    server.clock.advance(25 * HOUR);
    expect(await flagged('overdue')).toEqual([1, 2]);
  });

  test('by handing it back needs an assignee, and stalls all the same', async () => {
    await act(org.handler, await caseIn(org, 'assigned'), 'hand_back', { text });
    server.clock.advance(13 * HOUR);
    expect([await flagged('needs_owner'), await flagged('stalled')]).toEqual([[1], [1]]);
  });

  test('by taking it and never rating it needs triage', async () => {
    await caseIn(org, 'assigned', null);
    server.clock.advance(5 * HOUR);
    expect(await flagged('needs_triage')).toEqual([1]);
  });

  test('as a duplicate of a fresh report, once overdue, is flagged as rejected while overdue', async () => {
    const late = await caseIn(org, 'assigned');
    server.clock.advance(25 * HOUR);
    await act(org.handler, late, 'duplicate', { to: (await reportCase(org, {}, org.handler)).id });
    expect(await flagged('rejected_overdue')).toEqual([1]);
  });
});
