import { describe, expect, it } from 'vitest';
import { likelyAction, offeredActions } from '../src';
import { givenCase, HOUR, people, START } from './scenario';

const STALE = '2020-01-01T00:00:00.000Z';
const NOTE = 'Replaced the pads';

function resolvedCase() {
  const subject = givenCase();
  subject.when({ type: 'set_severity', to: 'high' });
  subject.when({ type: 'take' });
  subject.when({ type: 'resolve', text: NOTE }, { after: 2 * HOUR });
  return subject;
}

describe('the order of checks', () => {
  it('hides a case from another reporter before anything else', () => {
    const stranger = { id: 'someone else', role: 'reporter' };
    expect(givenCase().when({ type: 'take', expected_updated_at: STALE }, { by: stranger })).toBe(
      'not_found',
    );
  });

  it('refuses a reporter before noticing a retry', () => {
    expect(givenCase().when({ type: 'take' }, { by: people.reporter, clientId: 'retry' })).toBe('forbidden');
  });

  it('answers a retry before noticing that it is stale', () => {
    expect(givenCase().when({ type: 'take', expected_updated_at: STALE }, { clientId: 'retry' })).toEqual([]);
  });

  it('tells the loser of a race about the conflict, not about reassigning or short text', () => {
    const subject = givenCase();
    subject.when({ type: 'take' });
    const assign = { type: 'assign', to: people.manager.id };
    expect(subject.when({ ...assign, expected_updated_at: STALE })).toBe('stale');
    expect(subject.when({ type: 'resolve', expected_updated_at: STALE })).toBe('stale');
    expect(subject.when(assign, { targetIsActiveStaff: false })).toBe('forbidden');
  });

  it('accepts the same instant spelled with an offset', () => {
    expect(givenCase().when({ type: 'take', expected_updated_at: '2026-03-02T09:00:00+01:00' })).toHaveLength(
      2,
    );
  });
});

describe('closing text', () => {
  it.each([
    ['  abcd  ', 'text_required'],
    ['🔧🔧🔧', 'text_required'],
    [undefined, 'text_required'],
    ['🔧🔧🔧🔧🔧', [expect.objectContaining({ to_value: 'rejected' })]],
  ])('counts %j trimmed and in code points', (text, expected) => {
    expect(givenCase().when({ type: 'reject', text })).toEqual(expected);
  });
});

describe('reopening', () => {
  const lastMoment = 2 * HOUR + 14 * 24 * HOUR;

  it('is possible up to and including 14 × 24 hours after closing', () => {
    expect(resolvedCase().when({ type: 'reopen' }, { after: lastMoment })).toHaveLength(1);
    expect(resolvedCase().when({ type: 'reopen' }, { after: lastMoment + 1 })).toBe('reopen_expired');
  });

  it('is not offered after that', () => {
    const { state } = resolvedCase();
    expect(offeredActions(state, people.admin, new Date(START + lastMoment))).toEqual(['reopen', 'comment']);
    expect(offeredActions(state, people.admin, new Date(START + lastMoment + 1))).toEqual(['comment']);
  });

  it('hands the case to the actor when its assignee has left', () => {
    const subject = resolvedCase();
    const events = subject.when(
      { type: 'reopen' },
      { by: people.manager, after: 5 * HOUR, assigneeIsActiveStaff: false },
    );
    expect(events.map(({ type }) => type)).toEqual(['reopened', 'assigned']);
    expect(subject.state).toMatchObject({
      assignee_id: people.manager.id,
      closed_at: null,
      resolution_note: null,
      closed_ms: 3 * HOUR,
      lasting_flags: ['reopened'],
    });
  });
});

describe('rating', () => {
  it('records the suggestion only on a first rating that departs from it', () => {
    const suggested = { suggestedSeverity: 'high' };
    const departing = givenCase();
    expect(departing.when({ type: 'set_severity', to: 'low' }, suggested)[0].details.suggested).toBe('high');
    expect(
      departing.when({ type: 'set_severity', to: 'medium' }, suggested)[0].details.suggested,
    ).toBeUndefined();
    expect(
      givenCase().when({ type: 'set_severity', to: 'high' }, suggested)[0].details.suggested,
    ).toBeUndefined();
  });

  it('writes nothing for the same severity, even under new SLA hours', () => {
    const subject = givenCase();
    subject.when({ type: 'set_severity', to: 'high' });
    const sla = { critical: 4, high: 48, medium: 72, low: 168 };
    expect(subject.when({ type: 'set_severity', to: 'high' }, { sla })).toEqual([]);
    expect(subject.state.due_at).toBe('2026-03-03T08:00:00.000Z');
  });
});

describe('lasting flags', () => {
  const rate = (to) => [{ type: 'set_severity', to }];
  it.each([
    ['out_of_turn', [[{ type: 'take' }, { passedOver: 2 }]]],
    ['downgraded', [rate('critical'), rate('high'), rate('critical')]],
    ['rejected_overdue', [rate('critical'), [{ type: 'reject', text: NOTE }, { after: 4 * HOUR + 1 }]]],
    ['resolved_unrated', [[{ type: 'take' }], [{ type: 'resolve', text: NOTE }]]],
  ])('raises %s and no other', (flag, steps) => {
    const subject = givenCase();
    for (const step of steps) subject.when(...step);
    expect(subject.state.lasting_flags).toEqual([flag]);
  });

  it('raises self_handled when staff close their own report, and nothing at the very deadline', () => {
    const subject = givenCase(people.handler);
    subject.when({ type: 'set_severity', to: 'critical' });
    subject.when({ type: 'reject', text: NOTE }, { after: 4 * HOUR });
    expect(subject.state.lasting_flags).toEqual(['self_handled']);
  });
});

it('leads a handler through rate, take, start and resolve', () => {
  const subject = givenCase();
  const steps = Array.from({ length: 5 }, () => {
    const type = likelyAction(subject.state, 'handler', new Date(START));
    subject.when({ type, to: 'low', text: NOTE });
    return type;
  });
  expect(steps).toEqual(['set_severity', 'take', 'start', 'resolve', 'reopen']);
  expect(likelyAction(subject.state, 'reporter', new Date(START))).toBe('comment');
});
