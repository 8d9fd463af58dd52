import { sum, type CaseFilters, type Stats } from '@vehicle-cases/domain';
import { compareNames } from '../i18n';

export interface KeyFigure {
  name: 'sla' | 'met' | 'median' | 'resolved' | 'reported' | 'duplicates';
  unit: 'percent' | 'seconds' | 'count';
  of(stats: Stats): number | null;
  /** Its cases, within the level and the period. */
  filters: CaseFilters;
}

const RESOLVED: CaseFilters = { status: ['resolved'], date: 'closed' };

/** In pairs that belong side by side. */
export const KEY_FIGURES: [KeyFigure, KeyFigure][] = [
  [
    { name: 'sla', unit: 'percent', of: (stats) => stats.within_sla_percent, filters: RESOLVED },
    {
      name: 'met',
      unit: 'percent',
      of: (stats) => stats.deadlines_met_percent,
      filters: { deadline: 'met' },
    },
  ],
  [
    { name: 'median', unit: 'seconds', of: (stats) => stats.median_resolve_seconds, filters: RESOLVED },
    { name: 'resolved', unit: 'count', of: (stats) => stats.resolved_count, filters: RESOLVED },
  ],
  [
    { name: 'reported', unit: 'count', of: reportedCount, filters: {} },
    { name: 'duplicates', unit: 'count', of: (stats) => stats.duplicate_count, filters: { duplicate: true } },
  ],
];

export function reportedCount({ per_week }: Stats): number {
  return sum(per_week, ({ count }) => count);
}

export function commonestFirst(categories: Stats['by_category']): Stats['by_category'] {
  return [...categories].sort((a, b) => b.count - a.count || compareNames(a.name, b.name));
}
