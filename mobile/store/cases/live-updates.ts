import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  AFTER_NOTICE_GAP_MS,
  BY_CLOCK_MS,
  REFETCH_ALL_GAP_MS,
  REFETCH_ALL_MS,
} from '@/lib/cases/refetch-times';
import { throttle } from '@/lib/common/throttle';
import { useInForeground } from '@/lib/device/app-state';
import { refreshOpenedRows } from '../admin/sources';
import { refreshAlerts } from '../alerts/queries';
import { api, refreshMembership } from '../api';
import { useOffline } from '../api/connection';
import { refreshPicker } from '../common/pickers';
import { queryClient } from '../query/query-client';
import { useCan, useMembership } from '../session';
import { refreshOffRoadList, rememberVehicle } from '../vehicles/off-road';
import { isAffected, mayStall, showsCase, type CachedQuery } from './affected';
import { caseKeys } from './keys';

/** Keeps the case queries on screen up to date, while the app is in front and the server within reach. */
export function useLiveUpdates(): void {
  const { id } = useMembership();
  const isStaff = useCan('see_all_cases');
  const inFront = useInForeground();
  const offline = useOffline();
  useEffect(
    () => (inFront && !offline ? followChanges(id, isStaff) : undefined),
    [id, isStaff, inFront, offline],
  );
}

function followChanges(memberId: string, isStaff: boolean): () => void {
  const cases = caseRefetcher();
  const alerts = throttle(refreshAlerts, AFTER_NOTICE_GAP_MS);
  const offRoad = throttle(refreshOffRoadList, REFETCH_ALL_GAP_MS);
  const adminChanges = throttle(
    () => Promise.all([refreshPicker('depots'), refreshPicker('sla'), refreshOpenedRows()]),
    REFETCH_ALL_GAP_MS,
  );
  const casesAndStops = throttle(async () => {
    cases.refetch(() => true);
    offRoad.request();
  }, REFETCH_ALL_GAP_MS);

  function refetchAll(): void {
    refreshMembership();
    casesAndStops.request();
    alerts.request();
    adminChanges.request();
  }

  let ticks = 0;
  const timer = setInterval(() => {
    if ((++ticks * BY_CLOCK_MS) % REFETCH_ALL_MS === 0 || hasFailedQuery()) refetchAll();
    else if (isStaff) cases.refetch(mayStall);
    // A reporter is told nothing of the clock, or of the other cases in their queue.
    else casesAndStops.request();
  }, BY_CLOCK_MS);

  const stopFollowing = api.follow({
    onCase: (notice) => cases.refetch((query) => isAffected(query, notice, memberId)),
    onVehicle({ vehicle }) {
      if (!vehicle || !rememberVehicle(vehicle)) offRoad.request();
    },
    onAlerts(notice) {
      alerts.request();
      cases.refetch((query) => !notice || showsCase(query, notice.case_id));
    },
    onRefetch: refetchAll,
  });
  return () => {
    stopFollowing();
    clearInterval(timer);
    for (const paced of [cases, alerts, offRoad, adminChanges, casesAndStops]) paced.stop();
  };
}

/** No later notice repeats the one whose refetch failed. */
function hasFailedQuery(): boolean {
  return queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .some(({ state }) => state.status === 'error');
}

interface CaseRefetcher {
  refetch(isOutdated: (query: CachedQuery) => boolean): void;
  stop(): void;
}

/** A notice that concerns nothing on screen asks for nothing, and so delays no later one. */
function caseRefetcher(): CaseRefetcher {
  const outdated = new Set<Query>();
  const { request, stop } = throttle(() => {
    const queries = [...outdated];
    outdated.clear();
    return Promise.all(queries.map(refetchAfterAnswer));
  }, AFTER_NOTICE_GAP_MS);
  return {
    stop,
    refetch(isOutdated) {
      for (const query of queryClient.getQueryCache().findAll({ queryKey: caseKeys.all })) {
        const isFetching = query.state.fetchStatus !== 'idle';
        if (!isOutdated({ queryKey: query.queryKey, data: isFetching ? undefined : query.state.data }))
          continue;
        if (isFetching || query.isActive()) outdated.add(query);
        else query.invalidate();
      }
      if (outdated.size > 0) request();
    },
  };
}

/** A first answer that is on its way may be older than the change, and the library would settle for it. */
async function refetchAfterAnswer(query: Query): Promise<void> {
  if (query.state.data === undefined) await query.promise?.catch(() => undefined);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}
