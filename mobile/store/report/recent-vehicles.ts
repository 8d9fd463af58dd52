import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { draftStorage, STORAGE_IS_ENCRYPTED } from '@/lib/storage/stores';
import { currentMembership, useSession } from '../session';

const REMEMBERED = 5;

/** What was noted since the app started, by storage key. It stands even if the storage is full. */
const useNoted = create<Record<string, string[] | undefined>>(() => ({}));

type Use = 'recent' | 'checked';

/** The ids of the vehicles that this member has reported on this device, the latest first. */
export function reportedVehicles(): string[] {
  return read('recent');
}

/** The same, after the vehicle that they have checked since their last report, if any. */
export function recentVehicles(): string[] {
  return [...new Set([...read('checked'), ...reportedVehicles()])];
}

export function useRecentVehicles(): string[] {
  return useNoted(useShallow(recentVehicles));
}

export function noteVehicleChecked(id: string): void {
  write('checked', [id]);
}

export function noteVehicleUsed(id: string): void {
  write('recent', [...new Set([id, ...reportedVehicles()])].slice(0, REMEMBERED));
  write('checked', []);
}

/** For a sign-out. A browser's next user could read them, which a phone's cannot. */
export function forgetReadableVehicles(): void {
  if (STORAGE_IS_ENCRYPTED) return;
  for (const { id } of useSession.getState().me?.memberships ?? []) {
    draftStorage.removeItem(key('recent', id));
    draftStorage.removeItem(key('checked', id));
  }
  useNoted.setState({}, true);
}

function read(use: Use): string[] {
  return useNoted.getState()[key(use)] ?? readJson<string[]>(draftStorage, key(use)) ?? [];
}

function write(use: Use, ids: string[]): void {
  useNoted.setState({ [key(use)]: ids });
  try {
    writeJson(draftStorage, key(use), ids);
  } catch {
    // A report is stored by now, and must not seem to have failed.
  }
}

function key(use: Use, memberId = currentMembership()?.id): string {
  return `${use}-vehicles.${memberId}`;
}
