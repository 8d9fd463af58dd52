import { useEffect } from 'react';
import { throttle } from '@/lib/common/throttle';
import { useInForeground } from '@/lib/device/app-state';
import { refreshOpenedRows } from '../admin/sources';
import { refreshAlerts } from '../alerts/queries';
import { api, refreshMembership } from '../api';
import { useOffline } from '../api/connection';
import { refreshPicker } from '../common/pickers';
import { refreshOffRoadList } from '../vehicles/off-road';
import { refreshCases } from './cache';

const SHORTEST_GAP_MS = 2000;
const SHORTEST_ALERT_GAP_MS = 500;
// Flags and queue places also change with the clock, and with cases that a reporter is never told about.
const LONGEST_GAP_MS = 60_000;

/** Keeps the case queries on screen up to date, while the app is in front and the server within reach. */
export function useLiveUpdates(): void {
  const inFront = useInForeground();
  const offline = useOffline();
  useEffect(() => (inFront && !offline ? followChanges() : undefined), [inFront, offline]);
}

function followChanges(): () => void {
  const refresh = throttle(refreshCases, SHORTEST_GAP_MS);
  const refreshAdminChanges = throttle(
    () => Promise.all([refreshPicker('depots'), refreshPicker('sla'), refreshOpenedRows()]),
    SHORTEST_GAP_MS,
  );
  const alerts = throttle(refreshAlerts, SHORTEST_ALERT_GAP_MS);
  const offRoad = throttle(refreshOffRoadList, SHORTEST_GAP_MS);
  const timer = setInterval(() => {
    refresh.request();
    // In case a notice was lost.
    offRoad.request();
  }, LONGEST_GAP_MS);
  const stopFollowing = api.follow({
    onCase: refresh.request,
    onVehicle: offRoad.request,
    onAlerts() {
      alerts.request();
      refresh.request();
    },
    onRefetch() {
      alerts.request();
      offRoad.request();
      refreshMembership();
      refresh.request();
      refreshAdminChanges.request();
    },
  });
  return () => {
    stopFollowing();
    clearInterval(timer);
    refresh.stop();
    alerts.stop();
    offRoad.stop();
    refreshAdminChanges.stop();
  };
}
