import { readSecret, writeSecret } from '../storage/keychain';
import { deviceStorage } from '../storage/stores';

const INSTALLED = 'installed';

export function readToken(): string | null {
  // The iOS keychain outlives an uninstall, and a fresh install must start signed out.
  if (deviceStorage.getItem(INSTALLED) === null) writeToken(null);
  return readSecret('session-token');
}

export function writeToken(token: string | null): void {
  writeSecret('session-token', token);
  deviceStorage.setItem(INSTALLED, 'yes');
}

/** Tokens that were signed out here, and that the server has yet to be told of. */
export function readRetiredTokens(): string[] {
  return readSecret('retired-tokens')?.split(' ') ?? [];
}

export function writeRetiredTokens(tokens: string[]): void {
  writeSecret('retired-tokens', tokens.join(' '));
}

/** A phone runs one copy of the app, so nothing else changes its token. */
export function onTokenMayHaveChanged(_listener: () => void): () => void {
  return () => undefined;
}
