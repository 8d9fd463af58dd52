import { hash } from 'node:crypto';

/** SHA-256 in lower-case hex. A text is hashed as UTF-8. */
export function sha256(content: string | Uint8Array): string {
  return hash('sha256', content);
}

export function sha256OfHex(hex: string): string {
  return sha256(Buffer.from(hex, 'hex'));
}
