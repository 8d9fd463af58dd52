import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { actionKey, appendEvents, caseActionSchema, caseEventSchema, replay } from '../src';
import { givenCase, people, sha256, START } from './scenario';

const rating = {
  type: 'set_severity',
  to: 'low',
  text: 'A "small" dent',
  expected_updated_at: '2026-03-02T08:00:00Z',
};

it('gives a request the key that stored receipts hold for it', () => {
  expect(actionKey('case', caseActionSchema.parse(rating))).toBe(
    '["case","set_severity","low","A \\"small\\" dent"]',
  );
  expect(actionKey('case', caseActionSchema.parse({ type: 'comment', text: 'Hi' }))).toBe(
    '["case","comment",null,"Hi"]',
  );
});

it('tells two requests apart by any field but the conflict check', () => {
  const keyWith = (fields) => actionKey('case', { ...caseActionSchema.parse(rating), ...fields });
  expect(new Set([{}, { extra: true }, { extra: false }, { other: false }].map(keyWith)).size).toBe(4);
  expect(
    keyWith({
      extra: undefined,
      expected_passed_over: 1,
      client_id: randomUUID(),
      expected_updated_at: 'later',
    }),
  ).toBe(keyWith({}));
});

it('takes a lasting flag from the event that names it', () => {
  const { state, events } = givenCase();
  const context = { actor: people.handler, now: new Date(START), newId: randomUUID, sha256 };
  const change = appendEvents(
    state,
    [{ type: 'comment', text: 'Hi', details: { flags: ['downgraded'] } }],
    context,
  );
  expect(caseEventSchema.parse(change.events[0])).toEqual(change.events[0]);
  expect(replay([...events, ...change.events]).lasting_flags).toEqual(['downgraded']);
});
