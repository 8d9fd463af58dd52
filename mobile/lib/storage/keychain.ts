import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

type Secret = 'session-token' | 'retired-tokens' | 'storage-key';

/** Null when there is none. It throws when the keychain cannot be read, which is not the same. */
export function readSecret(name: Secret): string | null {
  return SecureStore.getItem(name, OPTIONS) || null;
}

// Deleting is asynchronous and could overtake the next write, so a secret is erased by emptying it.
export function writeSecret(name: Secret, value: string | null): void {
  SecureStore.setItem(name, value ?? '', OPTIONS);
}
