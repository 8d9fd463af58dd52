import type { QueryKey } from '@tanstack/react-query';
import { mayBeListed, type CaseNotice, type CaseRow, type FullCase } from '@vehicle-cases/domain';
import { caseKeys } from './keys';

/** A query under `caseKeys.all`. */
export interface CachedQuery {
  queryKey: QueryKey;
  /** Undefined also while a new answer is on its way, since that may hold other cases. */
  data: unknown;
}

/** False only where the change that a notice tells of cannot have changed this query's answer. */
export function isAffected({ queryKey, data }: CachedQuery, notice: CaseNotice, memberId: string): boolean {
  const { id, listings } = notice;
  if (!listings) return true;
  if (!caseKeys.isDetail(queryKey)) {
    return listings.some((listing) => mayBeListed(listing, caseKeys.filtersOf(queryKey), memberId));
  }
  const open = data as FullCase | undefined;
  if (!open || open.id === id) return true;
  // Its duplicates and other holds are on its vehicle. Until it is assigned, it has a place in its depot's queue.
  return listings.some(
    ({ vehicle_id, depot_id, status }) =>
      vehicle_id === open.vehicle_id ||
      (open.assignee_id === null && status === 'new' && depot_id === open.depot_id),
  );
}

/** An alert marks its case as unread wherever that shows. */
export function showsCase({ data }: CachedQuery, id: string): boolean {
  return data === undefined || rowsIn(data).some((row) => row.id === id);
}

/** `stalled` is the one flag that comes without a notice. Overview looks after its own count. */
export function mayStall({ queryKey, data }: CachedQuery): boolean {
  if (caseKeys.isOverview(queryKey)) return false;
  return (
    caseKeys.filtersOf(queryKey).flag === 'stalled' ||
    rowsIn(data).some(
      ({ status, due_at, waiting_until, flags }) =>
        (status === 'assigned' ? due_at : waiting_until) && !flags.includes('stalled'),
    )
  );
}

/** However an answer nests them: in pages, in groups, or as one case in full. */
function rowsIn(data: unknown): CaseRow[] {
  if (typeof data !== 'object' || data === null) return [];
  return 'flags' in data ? [data as CaseRow] : Object.values(data).flatMap(rowsIn);
}
