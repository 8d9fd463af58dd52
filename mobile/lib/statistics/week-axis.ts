export type WeekLabelUnit = 'day' | 'month' | 'year';

interface WeekTick {
  /** The Monday of the labelled week. */
  date: string;
  /** The middle of that week's bar. */
  x: number;
}

export interface WeekAxis {
  unit: WeekLabelUnit;
  ticks: WeekTick[];
}

type Marks = (monday: string, index: number) => boolean;

/** Past this many weeks, days of the month are noise. */
const MAX_WEEKS_BY_DAY = 27;

/** Finest first. Long periods are labelled where a month or a year begins, as a calendar is. */
const SCALES: { unit: WeekLabelUnit; marks: Marks }[] = [
  ...[1, 2, 3, 4, 6, 8, 13].map((weeks) => ({ unit: 'day' as const, marks: everyWeeks(weeks) })),
  ...[1, 2, 3, 4, 6].map((months) => ({ unit: 'month' as const, marks: everyMonths(months) })),
  ...[1, 2, 3, 5].map((years) => ({ unit: 'year' as const, marks: everyMonths(years * 12) })),
];

/** The finest labelling whose labels neither touch nor leave the plot by more than `overhang`. */
export function weekAxis(
  mondays: string[],
  width: number,
  labelWidth: Record<WeekLabelUnit, number>,
  overhang: number,
): WeekAxis {
  const weeks = mondays.map((date, index) => ({ date, x: ((index + 0.5) * width) / mondays.length }));
  for (const { unit, marks } of SCALES) {
    if (unit === 'day' && mondays.length > MAX_WEEKS_BY_DAY) continue;
    const reach = labelWidth[unit] / 2 - overhang;
    const ticks = weeks.filter(
      ({ date, x }, index) => marks(date, index) && x >= reach && x <= width - reach,
    );
    if (ticks.length > 0 && areApart(ticks, labelWidth[unit])) return { unit, ticks };
  }
  const middle = Math.floor(weeks.length / 2);
  return { unit: 'month', ticks: weeks.slice(middle, middle + 1) };
}

function everyWeeks(weeks: number): Marks {
  return (_, index) => index % weeks === 0;
}

function everyMonths(months: number): Marks {
  return (monday) => {
    const [year = 0, month = 0, day = 0] = monday.split('-').map(Number);
    return day <= 7 && (year * 12 + month - 1) % months === 0;
  };
}

function areApart(ticks: WeekTick[], distance: number): boolean {
  return ticks.every(({ x }, index) => x - (ticks[index - 1]?.x ?? -Infinity) >= distance);
}
