import { useMemo } from 'react';
import type { Stops } from '@/lib/vehicles/state';
import { useNow } from '../api/clock';
import { useOffline } from '../api/connection';
import { useVehicles } from '../common/pickers';
import { useDrafts } from '../report/drafts';
import { useOffRoadList } from './off-road';

// The list is read at least once a minute while the app is in front.
const UP_TO_DATE_MS = 90_000;

export function useStops(): Stops {
  const now = useNow();
  const offline = useOffline();
  const { data: list, dataUpdatedAt, isError } = useOffRoadList();
  const fleet = useVehicles().data;
  const drafts = useDrafts((outbox) => outbox.drafts);
  const isFromStorage = dataUpdatedAt === 0;
  const isOld = list !== undefined && now.getTime() - Date.parse(list.read_at) > UP_TO_DATE_MS;
  const unsent = drafts.filter(({ payload, filed }) => !payload.drivable && !filed);
  return {
    offRoad: list ? new Map(list.vehicles.map(({ id, off_road_since }) => [id, off_road_since])) : null,
    savedAt: list && (offline || isError || isFromStorage || isOld) ? list.read_at : null,
    unsent: new Set(unsent.map(({ payload }) => payload.vehicle_id)),
    retired: useMemo(() => new Set(fleet?.filter(({ active }) => !active).map(({ id }) => id)), [fleet]),
    now,
  };
}
