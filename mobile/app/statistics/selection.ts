import {
  dateField,
  idField,
  STATS_LEVELS,
  STATS_PERIODS,
  type CaseFilters,
  type StatsLevel,
  type StatsPeriod,
  type StatsQuery,
} from '@vehicle-cases/domain';

export const PERIOD_CHOICES = [...STATS_PERIODS, 'custom'] as const;

/** What the user has chosen so far. It lives in the screen's address, so a view can be reloaded or sent on. */
export interface Selection {
  level: StatsLevel;
  id?: string;
  period: StatsPeriod | 'custom';
  from?: string;
  to?: string;
}

export type SelectionParams = Partial<Record<keyof Selection, string>>;

/** An address can be typed, so what makes no sense in it is left out. With no level, the depot filter decides. */
export function readSelection(params: SelectionParams, depotId: string | null): Selection {
  const level = STATS_LEVELS.find((known) => known === params.level) ?? (depotId ? 'depot' : 'organisation');
  const usualId = level === 'depot' ? (depotId ?? undefined) : undefined;
  return {
    level,
    id: level === 'organisation' ? undefined : (idField.safeParse(params.id).data ?? usualId),
    period: PERIOD_CHOICES.find((known) => known === params.period) ?? '30d',
    from: dateField.safeParse(params.from).data,
    to: dateField.safeParse(params.to).data,
  };
}

/** Null until the depot or vehicle, and both ends of a custom range, are chosen. */
export function queryFor({ level, id, period, from, to }: Selection): StatsQuery | null {
  if (level !== 'organisation' && !id) return null;
  if (period !== 'custom') return { level, id, period };
  return from && to ? { level, id, from, to } : null;
}

/** The filters that list the cases behind the figures. The dates are the server's, in the organisation's zone. */
export function caseFiltersFor(query: StatsQuery, { from, to }: { from: string; to: string }): CaseFilters {
  return { ...levelFilters(query), duplicate: false, from, to };
}

export function levelFilters({ level, id }: StatsQuery): CaseFilters {
  return { depot: level === 'depot' ? id : undefined, vehicle: level === 'vehicle' ? id : undefined };
}
