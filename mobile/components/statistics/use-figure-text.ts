import { useFormat } from '@/lib/format';
import type { Measure } from './depot-comparison';

const NO_DATA = '–';

interface FigureText {
  percent(value: number | null): string;
  seconds(value: number | null): string;
  measure(measure: Measure, value: number | null): string;
}

export function useFigureText(): FigureText {
  const format = useFormat();
  const percent = (value: number | null): string =>
    value === null ? NO_DATA : format.percent(wholePercent(value));
  const seconds = (value: number | null): string =>
    value === null ? NO_DATA : format.duration(value * 1000);
  return {
    percent,
    seconds,
    measure: (measure, value) => (measure.endsWith('_percent') ? percent : seconds)(value),
  };
}

/** Rounding must not turn "nearly all" into 100 % or "a few" into 0 %. */
export function wholePercent(value: number): number {
  return value > 0 && value < 100 ? Math.min(Math.max(Math.round(value), 1), 99) : value;
}
