// Stands in for expo-crypto, whose own mock gives no ids.
import { createHash, randomBytes, randomFillSync, type BinaryToTextEncoding } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const getRandomBytes = randomBytes;
export const getRandomValues = randomFillSync;
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64', HEX: 'hex' };

export async function digestStringAsync(
  algorithm: string,
  text: string,
  { encoding }: { encoding: BinaryToTextEncoding },
): Promise<string> {
  return createHash(algorithm).update(text).digest(encoding);
}
