import { fieldRefusal, type Page } from '@vehicle-cases/domain';
import type { z } from 'zod';
import { refuse } from './errors';

/** Makes a page from a query that asked for one row more than `size`. `keyOf` gives a row's place in the order. */
export function pageOf<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown[]): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next_cursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** The key that `pageOf` wrote. Anyone can write a cursor, so `keySchema` admits only what is safe to query with. */
export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | null {
  if (cursor === undefined) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    refuse(fieldRefusal({ cursor: 'bad_cursor' }));
  }
}
