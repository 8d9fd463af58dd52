import type { Stats } from '@vehicle-cases/domain';
import type { Formats } from '../i18n/format';
import { space } from '../theme';
import { barsOutline, countAxis, uprightBars } from './chart-geometry';
import { weekAxis } from './week-axis';

export interface WeekPlot {
  /** Moves the origin to the plot's top left corner. The rest is measured from there. */
  transform: string;
  width: number;
  height: number;
  bars: string;
  countTicks: { y: number; label: string }[];
  weekTicks: { x: number; label: string }[];
}

/** The chart of cases per week, for the screen and the PDF alike. `em` is the size of its text. */
export function weekPlot(
  weeks: Stats['per_week'],
  { width, height, em }: { width: number; height: number; em: number },
  format: Formats,
): WeekPlot {
  const counts = weeks.map(({ count }) => count);
  const { top, ticks } = countAxis(Math.max(...counts));
  const left = format.number(top).length * 0.6 * em + space.sm;
  const plot = { width: width - left - space.md, height: height - 2.6 * em };
  const labelWidths = { day: 4.3 * em, month: 5.3 * em, year: 3.3 * em };
  const mondays = weeks.map(({ week_start }) => week_start);
  const axis = weekAxis(mondays, plot.width, labelWidths, space.md);
  const label = {
    day: format.dayAndMonth,
    month: format.monthAndYear,
    year: (date: string) => date.slice(0, 4),
  }[axis.unit];
  return {
    ...plot,
    transform: `translate(${left} ${0.8 * em})`,
    bars: barsOutline(uprightBars(counts, top, plot)),
    countTicks: ticks.map((tick) => ({ y: plot.height * (1 - tick / top), label: format.number(tick) })),
    weekTicks: axis.ticks.map(({ date, x }) => ({ x, label: label(date) })),
  };
}
