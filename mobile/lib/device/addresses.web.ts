const ENTRY = 'entry-address';

export const SERVER_URL = location.origin;

export const BASE_PATH = 'app';
export const APP_URL = `${location.origin}/${BASE_PATH}/`;

export const SIGN_IN_RETURN_URL = `${APP_URL}sign-in`;

/** Read here, since the navigator loads this file before it rewrites the address. */
export const OPENED_AT = location.href;

// Signing in leaves the page, so the address that was asked for waits in the tab's storage.
if (!OPENED_AT.startsWith(SIGN_IN_RETURN_URL)) {
  sessionStorage.setItem(ENTRY, location.pathname + location.search);
}

export function entryAddress(): string | null {
  return sessionStorage.getItem(ENTRY);
}

export function forgetEntryAddress(): void {
  sessionStorage.removeItem(ENTRY);
}
