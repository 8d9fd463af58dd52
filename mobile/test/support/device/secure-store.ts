// Stands in for expo-secure-store.
export const keychain = { locked: false, secrets: new Map<string, string>() };

export function getItem(key: string): string | null {
  if (keychain.locked) throw new Error('The keychain is locked');
  return keychain.secrets.get(key) ?? null;
}

export function setItem(key: string, value: string): void {
  keychain.secrets.set(key, value);
}
