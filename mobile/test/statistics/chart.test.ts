import { addWeeks, format } from 'date-fns';
import fc from 'fast-check';
import '../../../domain/test/seed';
import { barsOutline, countAxis, uprightBars } from '@/lib/statistics/chart-geometry';
import { wholePercent } from '@/lib/statistics/use-figure-text';
import { weekAxis } from '@/lib/statistics/week-axis';

const LABEL_WIDTH = { day: 52, month: 56, year: 40 };
const OVERHANG = 16;
const ROUNDING = 1e-6;

function mondays(count: number, weeksAfter2018 = 0): string[] {
  const first = addWeeks(new Date(2018, 0, 1), weeksAfter2018);
  return Array.from({ length: count }, (_, week) => format(addWeeks(first, week), 'yyyy-MM-dd'));
}

describe('the count axis', () => {
  it('covers the highest count with 2 to 5 even, whole ticks and wastes less than one step', () => {
    fc.assert(
      fc.property(fc.oneof(fc.nat(50), fc.nat(2_000_000)), (highest) => {
        const { top, ticks } = countAxis(highest);
        const step = ticks[1] ?? NaN;
        expect(String(step)).toMatch(/^[125]0*$/);
        expect(ticks).toEqual(ticks.map((_, index) => index * step));
        expect(ticks.length).toBeLessThanOrEqual(5);
        expect(ticks.at(-1)).toBe(top);
        expect(top).toBeGreaterThanOrEqual(highest);
        expect(top - step).toBeLessThan(Math.max(highest, 1));
      }),
    );
  });

  it('still has a scale when every count is zero', () => {
    expect(countAxis(0)).toEqual({ top: 1, ticks: [0, 1] });
  });
});

describe('the weekly bars', () => {
  const counts = fc.array(fc.nat(5000), { minLength: 1, maxLength: 523, size: 'max' });

  it('stand on the baseline inside the plot, never overlap, and show every count above zero', () => {
    fc.assert(
      fc.property(counts, fc.integer({ min: 200, max: 700 }), (weeks, width) => {
        const { top } = countAxis(Math.max(...weeks));
        const bars = uprightBars(weeks, top, { width, height: 140 });
        const misplaced = bars.filter((bar, index) => {
          const next = bars[index + 1]?.x ?? width;
          const exact = ((weeks[index] ?? NaN) / top) * 140;
          const fits = bar.x >= -ROUNDING && bar.x + bar.width <= next + ROUNDING && bar.y >= 0;
          const toScale = exact === 0 ? bar.height === 0 : bar.height === Math.max(exact, 1);
          return !(fits && toScale && Math.abs(bar.y + bar.height - 140) < ROUNDING);
        });
        expect(misplaced).toEqual([]);
        expect(barsOutline(bars).split('z').length - 1).toBe(weeks.filter((count) => count > 0).length);
      }),
    );
  });
});

describe('the week axis', () => {
  const period = fc.tuple(
    fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 523 })),
    fc.nat(520),
  );

  it('puts labels under their own bars, apart and inside the chart, at any text size', () => {
    fc.assert(
      fc.property(
        period,
        fc.integer({ min: 220, max: 700 }),
        fc.constantFrom(1, 1.5, 2),
        (span, width, scale) => {
          const weeks = mondays(...span);
          const widths = { day: 52 * scale, month: 56 * scale, year: 40 * scale };
          const { unit, ticks } = weekAxis(weeks, width, widths, OVERHANG);
          expect(ticks.length).toBeGreaterThan(0);
          ticks.forEach(({ date, x }, index) => {
            expect(x).toBeCloseTo(((weeks.indexOf(date) + 0.5) * width) / weeks.length);
            expect(x - widths[unit] / 2).toBeGreaterThanOrEqual(-OVERHANG);
            expect(x + widths[unit] / 2).toBeLessThanOrEqual(width + OVERHANG);
            expect(x - (ticks[index - 1]?.x ?? -Infinity)).toBeGreaterThanOrEqual(widths[unit]);
          });
        },
      ),
    );
  });

  it('gives a small phone at least two labels for any period of 5 to 523 weeks', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 523 }), fc.nat(520), (count, start) => {
        expect(weekAxis(mondays(count, start), 250, LABEL_WIDTH, OVERHANG).ticks.length).toBeGreaterThan(1);
      }),
    );
  });

  it.each([
    [5, 'day'],
    [14, 'day'],
    [53, 'month'],
    [520, 'year'],
  ])('labels %i weeks by %s', (count, unit) => {
    expect(weekAxis(mondays(count), 280, LABEL_WIDTH, OVERHANG).unit).toBe(unit);
  });
});

test('a rounded share is 0 or 100 only when it really is', () => {
  expect([0, 0.2, 66.67, 75, 99.7, 100].map(wholePercent)).toEqual([0, 1, 67, 75, 99, 100]);
});
