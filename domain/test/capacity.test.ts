import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { ACTION_TYPES, decideNote, photoLimitRefusal } from '../src';
import { givenCase, people, sha256 } from './scenario';

function caseWithEvents(last_seq) {
  const subject = givenCase(people.reporter, { drivable: false });
  subject.when({ type: 'set_severity', to: 'high' });
  subject.when({ type: 'take' });
  subject.state = { ...subject.state, last_seq };
  return subject;
}

it('takes comments until the case has 500 events, however they are sent', () => {
  const subject = caseWithEvents(499);
  expect(subject.when({ type: 'comment', text: 'One more' })).toHaveLength(1);
  expect(subject.when({ type: 'comment', text: 'Too many' })).toBe('case_full');
  expect(subject.when({ type: 'set_severity', to: 'high', text: 'Too many' })).toBe('case_full');
  expect(subject.when({ type: 'start' })).toHaveLength(1);
});

it('from 1,000 events takes only what closes the case or lifts its hold', () => {
  const mainCase = givenCase().state;
  const accepted = ACTION_TYPES.filter((type) => {
    const to = { assign: people.admin.id, duplicate: mainCase.id }[type] ?? 'low';
    const request = { type, to, off_road: false, odometer_km: 1, text: 'A good reason' };
    return Array.isArray(caseWithEvents(1000).when(request, { mainCase }));
  });
  expect(accepted).toEqual(['resolve', 'reject', 'set_off_road', 'duplicate']);
  expect(photoLimitRefusal(caseWithEvents(1000).state, 'work').code).toBe('case_full');
});

it('takes 500 notes', () => {
  const context = { actor: people.handler, now: new Date(), newId: randomUUID, sha256 };
  const noteAfter = (count) =>
    decideNote(givenCase().state, { text: 'Hi' }, { earlier: undefined, count }, context);
  expect([noteAfter(499).text, noteAfter(500).refusal.code]).toEqual(['Hi', 'case_full']);
});
