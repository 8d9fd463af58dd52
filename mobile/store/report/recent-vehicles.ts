import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { draftStorage } from '@/lib/storage/stores';
import { currentMembership } from '../session';

const REMEMBERED = 5;

/** What was noted since the app started, by storage key. It stands even if the storage is full. */
const useNoted = create<Record<string, string[] | undefined>>(() => ({}));

/** The ids of the vehicles that this member has reported or checked on this device, the latest first. */
export function recentVehicles(): string[] {
  return useNoted.getState()[key()] ?? readJson<string[]>(draftStorage, key()) ?? [];
}

export function useRecentVehicles(): string[] {
  return useNoted(useShallow(recentVehicles));
}

export function noteVehicleUsed(id: string): void {
  const ids = [...new Set([id, ...recentVehicles()])].slice(0, REMEMBERED);
  useNoted.setState({ [key()]: ids });
  try {
    writeJson(draftStorage, key(), ids);
  } catch {
    // The report itself is stored by now, and must not seem to have failed.
  }
}

function key(): string {
  return `recent-vehicles.${currentMembership()?.id}`;
}
