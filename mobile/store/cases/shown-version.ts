import { ApiRefusal } from '@vehicle-cases/client';
import type { FullCase } from '@vehicle-cases/domain';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import {
  isQuietUpdate,
  withAllChanges,
  withOthersChanges,
  withoutErased,
  type ShownVersion,
} from '@/lib/cases/shown-version';
import { useLiveQuery } from '../query/live-query';
import { onCacheWipe, useMembership } from '../session';
import { caseQuery } from './cache';

export interface OpenCase extends ShownVersion {
  /** The newest that the server has given. Actions are never sent against it. */
  latest: FullCase;
  /** Moves on to the newer version. It is there only while one exists. */
  showLatest?: () => void;
  dismissNewEvents(): void;
  /** Why the server could not be asked for a newer version. */
  error: Error | null;
  refetch(): unknown;
}

interface OpenCaseQuery {
  data: OpenCase | undefined;
  error: Error | null;
  /** The case does not exist, or is not this member's to see. */
  missing: boolean;
  refetch(): unknown;
}

/** Always the same list, so that pinning a version with nothing new does not draw the case again. */
const NO_EVENTS: ShownVersion['newEvents'] = [];

const useShownVersions = create<Record<string, ShownVersion | undefined>>(() => ({}));
const readers = new Map<string, number>();

onCacheWipe(() => useShownVersions.setState({}, true));

/**
 * A case as its reader knows it, shared by Case detail and its action screens. The version stays the same while
 * the server's moves on, so that nobody acts on a change that they have not been shown.
 */
export function useOpenCase(id: string): OpenCaseQuery {
  const memberId = useMembership().id;
  const { data: latest, error, isFetchedAfterMount, refetch } = useLiveQuery(caseQuery(id));
  const [savedCopy] = useState(latest);
  const pinned = useShownVersions((versions) => versions[id]);

  useEffect(() => addReader(id), [id]);

  useEffect(() => {
    if (!latest || latest === pinned?.version) return;
    if (pinned) {
      if (isQuietUpdate(pinned.version, latest)) setShownVersion({ ...pinned, version: latest });
    } else if (isFetchedAfterMount) {
      setShownVersion(withOthersChanges(savedCopy ?? latest, latest, memberId));
    }
  }, [pinned, latest, savedCopy, isFetchedAfterMount, memberId]);

  const shown = useMemo(() => {
    if (!latest || !pinned) return latest && { version: latest, newEvents: NO_EVENTS };
    const version = withoutErased(pinned.version, latest);
    if (pinned.newEvents.length === 0) return { version, newEvents: NO_EVENTS };
    return {
      version,
      newEvents: version.events.filter(({ seq }) => pinned.newEvents.some((event) => event.seq === seq)),
    };
  }, [pinned, latest]);

  const missing =
    error instanceof ApiRefusal && (error.code === 'not_found' || error.code === 'invalid_input');
  if (!latest || !shown) return { data: undefined, error, missing, refetch };
  const { version, newEvents } = shown;
  const data = {
    version,
    latest,
    newEvents,
    showLatest: isQuietOrOlder(version, latest)
      ? undefined
      : () => setShownVersion(withAllChanges(version, latest)),
    dismissNewEvents: () => setShownVersion({ version, newEvents: [] }),
    error,
    refetch,
  };
  return { data, error, missing, refetch };
}

export function setShownVersion(shown: ShownVersion): void {
  if (readers.has(shown.version.id)) useShownVersions.setState({ [shown.version.id]: shown });
}

function isQuietOrOlder(shown: FullCase, latest: FullCase): boolean {
  return latest.last_seq < shown.last_seq || isQuietUpdate(shown, latest);
}

function addReader(id: string): () => void {
  readers.set(id, (readers.get(id) ?? 0) + 1);
  // Not at once, so that the shown version passes to a screen that replaces this one.
  return () => void setTimeout(removeReader, 0, id);
}

function removeReader(id: string): void {
  const left = (readers.get(id) ?? 1) - 1;
  if (left > 0) return void readers.set(id, left);
  readers.delete(id);
  useShownVersions.setState({ [id]: undefined });
}
