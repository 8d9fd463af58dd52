import {
  LAST_RANK,
  NO_DEADLINE,
  priorityRank,
  timeField,
  type CaseQuery,
  type CaseRow,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor } from '../platform/cursor';
import type { Condition } from './filters';

type Place = Pick<CaseRow, 'severity' | 'off_road_since' | 'due_at' | 'created_at' | 'closed_at' | 'number'>;

/** A total order of cases called `c`. The case number comes last, so that ties have a fixed place. */
export interface Order {
  columns: RawBuilder<unknown>;
  clause: RawBuilder<unknown>;
  keyOf(place: Place): unknown[];
  after(cursor: string): Condition;
}

const KEYS = {
  priority: { schema: z.int().min(0).max(LAST_RANK), of: priorityRank },
  due_order: { schema: timeField, of: ({ due_at }: Place) => due_at ?? NO_DEADLINE },
  created_at: { schema: timeField, of: ({ created_at }: Place) => created_at },
  closed_at: { schema: timeField, of: ({ closed_at }: Place) => closed_at },
  number: { schema: z.int32(), of: ({ number }: Place) => number },
};

const PRIORITY = order('priority', 'asc', ['priority', 'created_at', 'number']);
const DEADLINE = order('due', 'asc', ['due_order', 'number']);
const BY_TIME = {
  created: {
    age: order('age', 'asc', ['created_at', 'number']),
    newest: order('newest', 'desc', ['created_at', 'number']),
  },
  closed: {
    age: order('first closed', 'asc', ['closed_at', 'number']),
    newest: order('last closed', 'desc', ['closed_at', 'number']),
  },
};

export function orderOf({ sort = 'priority', date = 'created' }: CaseQuery): Order {
  if (sort === 'due') return DEADLINE;
  return sort === 'priority' ? PRIORITY : BY_TIME[date][sort];
}

/** The name goes into the cursor, so that one order's cursor is refused by another. */
function order(name: string, direction: 'asc' | 'desc', keys: (keyof typeof KEYS)[]): Order {
  const columns = sql.raw(keys.map((key) => `c.${key}`).join(', '));
  const keySchema = z.tuple([z.literal(name), ...keys.map((key) => KEYS[key].schema)]);
  return {
    columns,
    clause: sql.raw(`order by ${keys.map((key) => `c.${key} ${direction}`).join(', ')}`),
    keyOf: (place) => [name, ...keys.map((key) => KEYS[key].of(place))],
    after(cursor) {
      const values = readCursor(cursor, keySchema)!.slice(1);
      return sql`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(values)})`;
    },
  };
}
