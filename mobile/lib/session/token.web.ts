const KEY = 'session-token';

// Not in the tab's storage, where the browser's next user could read them.
let retired: string[] = [];

export function readToken(): string | null {
  return sessionStorage.getItem(KEY);
}

export function writeToken(token: string | null): void {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
}

export function readRetiredTokens(): string[] {
  return retired;
}

export function writeRetiredTokens(tokens: string[]): void {
  retired = tokens;
}

/** Back can revive a page just as it was left, after a later page of the tab has signed out or in. */
export function onTokenMayHaveChanged(listener: () => void): () => void {
  addEventListener('pageshow', listener);
  return () => removeEventListener('pageshow', listener);
}
