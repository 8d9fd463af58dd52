import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  ACTION_TYPES,
  firstBrokenLink,
  isRoutine,
  occasionsIn,
  offeredActions,
  recipientsOf,
  replay,
  SEVERITIES,
} from '../src';
import { givenCase, HOUR, people, sha256, START } from './scenario';

const MAIN_CASE = givenCase().state;
const step = fc.record({
  type: fc.constantFrom(...ACTION_TYPES, 'set_severity', 'start', 'start', 'wait'),
  off_road: fc.boolean(),
  severity: fc.constantFrom(...SEVERITIES),
  by: fc.constantFrom(...Object.values(people)),
  // Servers' clocks can disagree, so time may stand still or step back.
  elapsed: fc.constantFrom(0, -1000, 1, HOUR, 200 * HOUR),
});
const history = fc.array(step, { minLength: 1, maxLength: 40, size: 'max' });

function play(steps, observe = () => {}) {
  const subject = givenCase(people.reporter, { drivable: steps.length % 2 === 0 });
  let after = 0;
  for (const { type, severity, off_road, by, elapsed } of steps) {
    after += elapsed;
    const before = subject.state;
    const to = { assign: people.admin.id, duplicate: MAIN_CASE.id }[type] ?? severity;
    const fields = {
      off_road: type === 'set_off_road' ? before.off_road_since === null : off_road,
      vehicle_id: randomUUID(),
      until: '2026-03-09',
    };
    const outcome = subject.when(
      { type, to, ...fields, text: 'A good reason' },
      { by, after, mainCase: MAIN_CASE },
    );
    observe({ before, state: subject.state, outcome, type, by, now: new Date(START + after) });
  }
  return subject;
}

it('only ever makes the moves that the specification lists', () => {
  const allowed = new Set([
    'new>assigned',
    'assigned>in_progress',
    'in_progress>waiting',
    'waiting>in_progress',
    'assigned>resolved',
    'in_progress>resolved',
    'waiting>resolved',
    'new>rejected',
    'assigned>rejected',
    'resolved>assigned',
    'rejected>assigned',
  ]);
  const seen = new Set();
  const observe = ({ before, state }) =>
    before.status !== state.status && seen.add(`${before.status}>${state.status}`);
  for (const steps of fc.sample(history, 1000)) play(steps, observe);
  expect(seen).toEqual(allowed);
});

it('keeps every row possible, and moves updated_at with every change', () => {
  const observe = ({ before, state }) => {
    const closed = ['resolved', 'rejected'].includes(state.status);
    expect(state.closed_at !== null).toBe(closed);
    expect(state.due_at !== null).toBe(state.severity !== null);
    if (['in_progress', 'waiting'].includes(state.status)) expect(state.severity).not.toBeNull();
    if (!['new', 'rejected'].includes(state.status)) expect(state.assignee_id).not.toBeNull();
    expect(state.updated_at > before.updated_at).toBe(state.last_seq > before.last_seq);
    expect(state.lasting_flags).toEqual(expect.arrayContaining(before.lasting_flags));
  };
  fc.assert(fc.property(history, (steps) => void play(steps, observe)));
});

it('offers exactly the actions that succeed, and Start work before its time', () => {
  const observe = ({ before, outcome, type, by, now }) => {
    const explainsWhatIsMissing =
      type === 'start' && outcome !== 'forbidden' && ['new', 'assigned'].includes(before.status);
    expect(offeredActions(before, by, now).includes(type)).toBe(
      Array.isArray(outcome) || explainsWhatIsMissing,
    );
  };
  fc.assert(fc.property(history, (steps) => void play(steps, observe)));
});

it('replays stored events to the same row, over a sound chain', () => {
  fc.assert(
    fc.property(history, (steps) => {
      const { state, events } = play(steps);
      const stored = JSON.parse(JSON.stringify(events));
      expect(replay(stored)).toEqual(state);
      expect(firstBrokenLink(stored, sha256)).toBeNull();
    }),
  );
});

it('finds the event in which any one field was changed', () => {
  fc.assert(
    fc.property(history, fc.nat(), fc.nat(), (steps, eventPick, fieldPick) => {
      const { events } = play(steps);
      const place = eventPick % events.length;
      const fields = Object.keys(events[place]);
      const altered = events.with(place, {
        ...events[place],
        [fields[fieldPick % fields.length]]: 'altered',
      });
      expect(firstBrokenLink(altered, sha256)).toBe(place + 1);
    }),
  );
});

it('alerts for every hold that is placed, nobody for a routine event, and never the actor or anyone twice', () => {
  const members = Object.values(people).map((person) => ({ ...person, active: true, depot_id: null }));
  fc.assert(
    fc.property(history, (steps) => {
      const { events } = play(steps);
      for (const [place, event] of events.entries()) {
        const [before, after] = [replay(events.slice(0, place)), replay(events.slice(0, place + 1))];
        const heldVehicle = (state) => (state?.off_road_since ? state.vehicle_id : null);
        const occasions = occasionsIn(events, ({ id }) => id === event.id);
        expect(occasions.some(({ kind }) => kind === 'off_road')).toBe(
          heldVehicle(after) !== null && heldVehicle(after) !== heldVehicle(before),
        );
        for (const occasion of occasions) {
          const told = recipientsOf(occasion, members).map(({ id }) => id);
          expect(told).toEqual(isRoutine(event) ? [] : [...new Set(told)]);
          expect(told).not.toContain(event.actor_id);
        }
      }
    }),
  );
});
