import { readJson, writeJson } from '@/lib/storage/key-value';
import { draftStorage } from '@/lib/storage/stores';
import { currentMembership } from '../session';

const REMEMBERED = 5;

/** The ids of the vehicles that this member has reported from this device, the latest first. */
export function recentVehicles(): string[] {
  return readJson<string[]>(draftStorage, key()) ?? [];
}

export function noteVehicleUsed(id: string): void {
  try {
    writeJson(draftStorage, key(), [...new Set([id, ...recentVehicles()])].slice(0, REMEMBERED));
  } catch {
    // The report itself is stored by now, and must not seem to have failed.
  }
}

function key(): string {
  return `recent-vehicles.${currentMembership()?.id}`;
}
