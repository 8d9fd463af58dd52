import type { Denial } from '../device/permission';

export const FIX_TIMEOUT_MS = 10_000;
/** A case's position is read as exact, and a phone's approximate one may be kilometres off. */
export const WORST_ACCURACY_M = 100;

export interface Position {
  lat: number;
  lng: number;
}

export type LocationProblem = Denial | 'off' | 'no_fix' | 'approximate';
/** Null before the search, and after one that found the position. */
export type PositionSearch = 'finding' | LocationProblem | null;
export type Located = { position: Position } | { problem: LocationProblem };

interface Fix {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

/** Six decimals are a tenth of a metre, and more than any phone knows. */
export function located({ latitude, longitude, accuracy }: Fix): Located {
  if (accuracy !== null && accuracy > WORST_ACCURACY_M) return { problem: 'approximate' };
  return { position: { lat: Number(latitude.toFixed(6)), lng: Number(longitude.toFixed(6)) } };
}
