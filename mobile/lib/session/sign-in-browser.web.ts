import { OPENED_AT, SIGN_IN_RETURN_URL } from '../device/addresses.web';

export const GOOGLE_STAYS_SIGNED_IN = true;

/** Leaves the page, since a popup's link to its opener is easily cut. It settles only if Back restores the page. */
export function openSignInPage(url: string): Promise<string | null> {
  location.assign(url);
  return new Promise((resolve) => addEventListener('pageshow', () => resolve(null), { once: true }));
}

export function onSignInReturn(listener: (url: string) => void): () => void {
  if (OPENED_AT.startsWith(`${SIGN_IN_RETURN_URL}?`)) listener(OPENED_AT);
  return () => undefined;
}
