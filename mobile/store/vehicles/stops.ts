import { useMemo } from 'react';
import { BY_CLOCK_MS, REFETCH_ALL_MS } from '@/lib/cases/refetch-times';
import type { Stops } from '@/lib/vehicles/state';
import { useNow } from '../api/clock';
import { useOffline } from '../api/connection';
import { useKnownVehicles } from '../common/pickers';
import { useDrafts } from '../report/drafts';
import { useCan } from '../session';
import { useOffRoadList } from './off-road';

// While the app is in front, a reporter's reads the list each minute. That of staff keeps it from the stream.
const UP_TO_DATE_MS = { reporter: BY_CLOCK_MS + 30_000, staff: REFETCH_ALL_MS + 30_000 };

export function useStops(): Stops {
  const now = useNow();
  const offline = useOffline();
  const { data: list, dataUpdatedAt, isError } = useOffRoadList();
  const fleet = useKnownVehicles();
  const drafts = useDrafts((outbox) => outbox.drafts);
  const upToDateMs = UP_TO_DATE_MS[useCan('see_all_cases') ? 'staff' : 'reporter'];
  const isFromStorage = dataUpdatedAt === 0;
  const isOld = list !== undefined && now.getTime() - Date.parse(list.read_at) > upToDateMs;
  const savedAt = list && (offline || isError || isFromStorage || isOld) ? list.read_at : null;
  const offRoad = useMemo(
    () => (list ? new Map(list.vehicles.map(({ id, off_road_since }) => [id, off_road_since])) : null),
    [list],
  );
  const unsent = drafts.filter(({ payload, filed }) => !payload.drivable && !filed);
  return {
    offRoad,
    savedAt,
    unsent: new Set(unsent.map(({ payload }) => payload.vehicle_id)),
    retired: useMemo(() => new Set(fleet?.filter(({ active }) => !active).map(({ id }) => id)), [fleet]),
  };
}
