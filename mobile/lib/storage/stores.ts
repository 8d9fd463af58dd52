import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './key-value';
import { readSecret, writeSecret } from './keychain';

const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const ENCRYPTED = ['cache', 'drafts'] as const;

/** Not encrypted, and kept across members: theme, language and the like. */
export const deviceStorage = openOnFirstUse(() => createMMKV({ id: 'device' }));

/** Encrypted, and emptied whenever the member or their role changes. */
export const cacheStorage = openOnFirstUse(() => openEncrypted('cache'));

/** Encrypted, and kept at sign-out. Every key must name its membership. */
export const draftStorage = openOnFirstUse(() => openEncrypted('drafts'));

// A keychain that cannot be read then fails inside the error boundary, where Retry tries it again.
function openOnFirstUse(open: () => MMKV): KeyValueStorage {
  let opened: MMKV | undefined;
  const mmkv = (): MMKV => (opened ??= open());
  return {
    getItem: (key) => mmkv().getString(key) ?? null,
    setItem: (key, value) => mmkv().set(key, value),
    removeItem: (key) => void mmkv().remove(key),
    keys: () => mmkv().getAllKeys(),
  };
}

function openEncrypted(id: (typeof ENCRYPTED)[number]): MMKV {
  const encryptionKey = readSecret('storage-key') ?? resetEncryptedStorage();
  return createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });
}

// Files whose key is gone can never be read again. MMKV counts a key's 32 bytes on the string.
function resetEncryptedStorage(): string {
  for (const id of ENCRYPTED) deleteMMKV(id);
  const key = Array.from(getRandomBytes(32), (byte) => KEY_ALPHABET[byte % KEY_ALPHABET.length]).join('');
  writeSecret('storage-key', key);
  return key;
}

export const STORAGE_IS_ENCRYPTED: boolean = true;
