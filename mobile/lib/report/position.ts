import type { Denial } from '../device/permission';

export const FIX_TIMEOUT_MS = 10_000;
/** A vehicle may have moved far since an older fix. */
export const OLDEST_FIX_MS = 120_000;

export interface Position {
  lat: number;
  lng: number;
}

export type LocationProblem = Denial | 'off' | 'no_fix';
export type Located = { position: Position } | { problem: LocationProblem };

/** Six decimals are a tenth of a metre, and more than any phone knows. */
export function located({ latitude, longitude }: { latitude: number; longitude: number }): Located {
  return { position: { lat: Number(latitude.toFixed(6)), lng: Number(longitude.toFixed(6)) } };
}
