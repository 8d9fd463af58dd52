import type { z } from 'zod';

/** The part of MMKV that drafts and the half-filled form use. */
export interface TextStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

/** Stored JSON, or null when it is absent, damaged or of another format. */
export function parseStored<Value>(schema: z.ZodType<Value>, text: string | undefined): Value | null {
  if (text === undefined) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
