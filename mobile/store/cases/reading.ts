import { ApiRefusal } from '@vehicle-cases/client';
import type { FullCase } from '@vehicle-cases/domain';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { caughtUp, isQuietUpdate, othersChanges, type Reading } from '@/lib/cases/reading';
import { useLiveQuery } from '../live-query';
import { onCacheWipe, useMembership } from '../session';
import { caseQuery } from './cache';

export interface OpenCase extends Reading {
  /** Moves on to the newer version. It is there only while one exists. */
  catchUp?: () => void;
  dismissNews(): void;
  /** Why the server could not be asked for a newer version. */
  error: Error | null;
  refetch(): unknown;
}

interface CaseReading {
  data: OpenCase | undefined;
  error: Error | null;
  /** The case does not exist, or is not this member's to see. */
  missing: boolean;
  refetch(): unknown;
}

const useReadings = create<Record<string, Reading | undefined>>(() => ({}));
const readers = new Map<string, number>();

onCacheWipe(() => useReadings.setState({}, true));

/**
 * A case as its reader knows it, shared by Case detail and its action screens. The version holds still while
 * the server's moves on, so that nobody acts on a change that they have not been shown.
 */
export function useCaseReading(id: string): CaseReading {
  const memberId = useMembership().id;
  const { data: latest, error, isFetchedAfterMount, refetch } = useLiveQuery(caseQuery(id));
  const [savedCopy] = useState(latest);
  const held = useReadings((readings) => readings[id]);

  useEffect(() => addReader(id), [id]);

  useEffect(() => {
    if (!latest || latest === held?.version) return;
    if (held) {
      if (isQuietUpdate(held.version, latest, memberId)) setReading({ ...held, version: latest });
    } else if (isFetchedAfterMount) {
      setReading(othersChanges(savedCopy ?? latest, latest, memberId));
    }
  }, [held, latest, savedCopy, isFetchedAfterMount, memberId]);

  const missing =
    error instanceof ApiRefusal && (error.code === 'not_found' || error.code === 'invalid_input');
  if (!latest) return { data: undefined, error, missing, refetch };
  const { version, news } = held ?? { version: latest, news: [] };
  const data = {
    version,
    news,
    catchUp: isQuietOrOlder(version, latest, memberId)
      ? undefined
      : () => setReading(caughtUp(version, latest)),
    dismissNews: () => setReading({ version, news: [] }),
    error,
    refetch,
  };
  return { data, error, missing, refetch };
}

export function setReading(reading: Reading): void {
  if (readers.has(reading.version.id)) useReadings.setState({ [reading.version.id]: reading });
}

function isQuietOrOlder(shown: FullCase, latest: FullCase, memberId: string): boolean {
  return latest.last_seq < shown.last_seq || isQuietUpdate(shown, latest, memberId);
}

function addReader(id: string): () => void {
  readers.set(id, (readers.get(id) ?? 0) + 1);
  // Not at once, so that the reading passes to a screen that replaces this one.
  return () => void setTimeout(removeReader, 0, id);
}

function removeReader(id: string): void {
  const left = (readers.get(id) ?? 1) - 1;
  if (left > 0) return void readers.set(id, left);
  readers.delete(id);
  useReadings.setState({ [id]: undefined });
}
