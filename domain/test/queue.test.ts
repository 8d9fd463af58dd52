import fc from 'fast-check';
import { expect, it } from 'vitest';
import { byPriority, invertedSlaPair, queuePlace, SEVERITIES } from '../src';

const queued = (number, severity, minute = number) => ({
  number,
  severity,
  created_at: new Date(minute * 60_000).toISOString(),
});

const queue = fc
  .array(fc.tuple(fc.constantFrom(null, ...SEVERITIES), fc.nat(5)), { minLength: 1, maxLength: 30 })
  .map((cases) => cases.map(([severity, minute], index) => queued(index + 1, severity, minute)));

it('orders critical, unrated, high, medium, low, and the oldest first within each', () => {
  const cases = [
    queued(1, 'low'),
    queued(2, 'medium'),
    queued(4, 'high', 3),
    queued(3, 'high'),
    queued(5, null),
    queued(6, 'critical'),
  ];
  expect(cases.sort(byPriority).map(({ number }) => number)).toEqual([6, 5, 3, 4, 2, 1]);
});

it('gives every case its own place, from 1', () => {
  fc.assert(
    fc.property(queue, (cases) => {
      const places = cases.sort(byPriority).map((subject) => queuePlace(subject, cases).position);
      expect(places).toEqual(cases.map((_, index) => index + 1));
    }),
  );
});

it('never marks someone who rates the top case and takes it for unrated cases that came later', () => {
  fc.assert(
    fc.property(queue, fc.constantFrom(...SEVERITIES), (cases, severity) => {
      const [top, ...rest] = cases.map((subject) => ({ ...subject, severity: null })).sort(byPriority);
      expect(queuePlace({ ...top, severity }, rest).passedOver).toBe(0);
    }),
  );
});

it('counts graver cases, and unrated ones reported earlier, as passed over', () => {
  const others = [queued(1, null), queued(3, null), queued(4, 'high'), queued(5, 'low')];
  expect(queuePlace(queued(2, 'medium'), others)).toEqual({ position: 4, passedOver: 2 });
});

it('questions a scale where a graver level gets more time', () => {
  expect(invertedSlaPair({ critical: 4, high: 4, medium: 72, low: 168 })).toBeNull();
  expect(invertedSlaPair({ critical: 4, high: 96, medium: 72, low: 168 })).toEqual({
    graver: 'high',
    milder: 'medium',
  });
});
