import { useQuery } from '@tanstack/react-query';
import { extendsCheckpoint } from '@vehicle-cases/client';
import type { Checkpoint } from '@vehicle-cases/domain';
import { useInForeground } from '@/lib/device/app-state';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { deviceStorage } from '@/lib/storage/stores';
import { api } from '../api';
import { serverNow } from '../api/clock';
import { queryClient } from '../query/query-client';
import { useCan, useMembership } from '../session';
import { recordKeys } from './keys';

/** What this device knows of one organisation's ledger. It outlives a sign-out. */
export interface KeptCheckpoint {
  checkpoint: Checkpoint;
  /** When the device last saw `checkpoint` as the newest. */
  seenAt: string;
  /** The server's newest checkpoint, while that does not extend the kept one. */
  conflict: Checkpoint | null;
}

const storageKey = (orgId: string): string => `checkpoint:${orgId}`;

export function keptCheckpoint(orgId: string): KeptCheckpoint | null {
  return readJson(deviceStorage, storageKey(orgId));
}

/** For managers and admins. It moves forward only on proof, which is asked for at once and then at intervals. */
export function useKeptCheckpoint(everyMs: number, enabled = true): KeptCheckpoint | null {
  const { org_id } = useMembership();
  const keepsOne = useCan('see_statistics');
  const inForeground = useInForeground();
  const { data } = useQuery({
    queryKey: recordKeys.checkpoint(org_id),
    queryFn: () => renewCheckpoint(org_id),
    initialData: () => keptCheckpoint(org_id),
    initialDataUpdatedAt: 0,
    refetchInterval: everyMs,
    enabled: enabled && keepsOne && inForeground,
  });
  return keepsOne ? data : null;
}

export async function acceptCheckpoint(checkpoint: Checkpoint): Promise<void> {
  const queryKey = recordKeys.checkpoint(checkpoint.org_id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, keep({ checkpoint, seenAt: serverNow().toISOString(), conflict: null }));
}

async function renewCheckpoint(orgId: string): Promise<KeptCheckpoint | null> {
  // Read first, so that it cannot be newer than the server's answer.
  const kept = keptCheckpoint(orgId);
  const checkpoint = await api.ledger.checkpoint();
  if (checkpoint.org_id !== orgId) return kept;
  const conflicts = kept && !(await extendsCheckpoint(api.ledger, kept.checkpoint, checkpoint));
  // Another tab may have moved it, or its user accepted another.
  const stored = keptCheckpoint(orgId);
  if (stored?.checkpoint.root !== kept?.checkpoint.root) return stored;
  return keep(
    conflicts
      ? { ...kept, conflict: checkpoint }
      : { checkpoint, seenAt: serverNow().toISOString(), conflict: null },
  );
}

function keep(kept: KeptCheckpoint): KeptCheckpoint {
  writeJson(deviceStorage, storageKey(kept.checkpoint.org_id), kept);
  return kept;
}
