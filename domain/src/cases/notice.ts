import type { VehicleRow } from '../fleet/fleet';
import type { CaseFilters } from './query';
import type { CaseState } from './state';
import { isClosed } from './status';
import type { CaseRow } from './views';

/** The fields of a case that most lists are filtered by. */
export type CaseListing = Pick<
  CaseRow,
  'depot_id' | 'vehicle_id' | 'category_id' | 'assignee_id' | 'status' | 'severity' | 'off_road'
>;

/** The data of a `case` event on the stream. */
export interface CaseNotice extends Pick<CaseRow, 'id' | 'updated_at'> {
  /**
   * For staff: the case before the change and after it, or once where the two are the same. It is empty for a
   * note, which shows in no list.
   */
  listings?: CaseListing[];
}

/** The data of a `vehicle` event on the stream. */
export interface VehicleNotice {
  id: string;
  /** For staff: the vehicle as it was read after the change. */
  vehicle?: VehicleRow;
}

export function listingsOf(before: CaseState | null, state: CaseState): CaseListing[] {
  const [was, is] = [before && listingOf(before), listingOf(state)];
  return was && JSON.stringify(was) !== JSON.stringify(is) ? [was, is] : [is];
}

function listingOf(state: CaseState): CaseListing {
  const { depot_id, vehicle_id, category_id, assignee_id, status, severity, off_road_since } = state;
  return {
    depot_id,
    vehicle_id,
    category_id,
    assignee_id,
    status,
    severity,
    off_road: off_road_since !== null,
  };
}

/** False only where this member's list cannot hold the case. A filter that a listing cannot answer is passed over. */
export function mayBeListed(listing: CaseListing, filters: CaseFilters, memberId: string): boolean {
  const { depot, vehicle, category, assignee, status, severity, off_road, date } = filters;
  const side = isClosed(listing.status) ? 'closed' : 'open';
  // An address may give an id in capitals, and an empty filter is none.
  const isId = (wanted: string | undefined, id: string | null): boolean =>
    !wanted || wanted.toLowerCase() === id;
  return (
    isId(depot, listing.depot_id) &&
    isId(vehicle, listing.vehicle_id) &&
    isId(category, listing.category_id) &&
    isId(assignee === 'me' ? memberId : assignee, listing.assignee_id) &&
    (!status?.length || status.includes(listing.status) || status.includes(side)) &&
    (!severity?.length || severity.includes(listing.severity ?? 'none')) &&
    (off_road === undefined || off_road === listing.off_road) &&
    (date !== 'closed' || side === 'closed')
  );
}
