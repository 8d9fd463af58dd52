import { useTranslation } from '../i18n';
import { useFormat } from '../i18n/format';

const NO_DATA = '–';
const HOUR_SECONDS = 3600;

interface FigureText {
  percent(value: number | null): string;
  seconds(value: number | null): string;
  count(value: number | null): string;
}

export function useFigureText(): FigureText {
  const { t } = useTranslation();
  const format = useFormat();

  function percent(value: number | null): string {
    return value === null ? NO_DATA : format.percent(wholePercent(value));
  }

  function seconds(value: number | null): string {
    if (value === null) return NO_DATA;
    const { unit, amount } = inOneUnit(value);
    return t(`common.time.${unit}`, { value: format.number(amount) });
  }

  return { percent, seconds, count: (value) => (value === null ? NO_DATA : format.number(value)) };
}

/** Rounding must not turn "nearly all" into 100 % or "a few" into 0 %. */
export function wholePercent(value: number): number {
  return value > 0 && value < 100 ? Math.min(Math.max(Math.round(value), 1), 99) : value;
}

/** 5.2 h is compared with its neighbours more easily than 5 h 11 min. */
function inOneUnit(seconds: number): { unit: 'minutes' | 'hours' | 'days'; amount: number } {
  const hours = seconds / HOUR_SECONDS;
  if (hours < 1) return { unit: 'minutes', amount: Math.round(hours * 60) };
  return hours < 48 ? { unit: 'hours', amount: hours } : { unit: 'days', amount: hours / 24 };
}
