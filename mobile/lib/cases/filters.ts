import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  STATUSES,
  type CaseFilters,
  type Status,
} from '@vehicle-cases/domain';

type StatusFilter = CaseFilters['status'];

const GROUPS: Record<'open' | 'closed', readonly Status[]> = { open: OPEN_STATUSES, closed: CLOSED_STATUSES };

export function chosenStatuses(filter: StatusFilter = []): Status[] {
  return filter.flatMap((name) => (name === 'open' || name === 'closed' ? GROUPS[name] : [name]));
}

/** A whole group is named as one, so that it shows as one chip. */
export function withStatusToggled(filter: StatusFilter, status: Status): StatusFilter {
  const chosen = toggled(chosenStatuses(filter), status);
  if (!chosen) return undefined;
  const wholeGroupOf = (member: Status): 'open' | 'closed' | undefined =>
    (['open', 'closed'] as const).find(
      (group) => GROUPS[group].includes(member) && GROUPS[group].every((other) => chosen.includes(other)),
    );
  const names = STATUSES.filter((one) => chosen.includes(one)).map((one) => wholeGroupOf(one) ?? one);
  return [...new Set(names)];
}

/** An empty list is no filter. */
export function toggled<Value>(values: Value[] = [], value: Value): Value[] | undefined {
  const after = values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
  return after.length > 0 ? after : undefined;
}

/** A date that would end the period before it starts opens its other end. */
export function withDate(filters: CaseFilters, end: 'from' | 'to', date: string | null): CaseFilters {
  const changed = { ...filters, [end]: date ?? undefined };
  const backwards = changed.from !== undefined && changed.to !== undefined && changed.from > changed.to;
  return backwards ? { ...changed, [end === 'from' ? 'to' : 'from']: undefined } : changed;
}

/** Keeps the search and the order, which have controls of their own. */
export function cleared({ q, sort, date }: CaseFilters): CaseFilters {
  return { q, sort, date };
}
