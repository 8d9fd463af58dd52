import { readSecret, writeSecret } from './keychain';
import { deviceStorage } from './storage';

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
