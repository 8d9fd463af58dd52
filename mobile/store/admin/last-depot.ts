import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';

const STORAGE_KEY = 'last-vehicle-depot';

/** The depot of the vehicle that was last added on this device. */
export function lastVehicleDepot(): string | null {
  return readJson(cacheStorage, STORAGE_KEY);
}

export function rememberVehicleDepot(id: string): void {
  writeJson(cacheStorage, STORAGE_KEY, id);
}
