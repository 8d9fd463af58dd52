import { getLinkingURL } from 'expo-linking';

export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:8080').replace(/\/+$/, '');

/** What every address of the app begins with, and the part of that which is a path. */
export const APP_URL = 'vehiclecases://';
export const BASE_PATH: string | undefined = undefined;

export const SIGN_IN_RETURN_URL = process.env.EXPO_PUBLIC_SIGN_IN_RETURN_URL || `${APP_URL}sign-in`;

let followed: string | null = null;

/** The address that the app was opened at, until `forgetEntryAddress`. */
export function entryAddress(): string | null {
  const url = getLinkingURL();
  if (url === followed) return null;
  return url?.startsWith(APP_URL) && !url.startsWith(SIGN_IN_RETURN_URL) ? url.slice(APP_URL.length) : null;
}

export function forgetEntryAddress(): void {
  followed = getLinkingURL();
}
