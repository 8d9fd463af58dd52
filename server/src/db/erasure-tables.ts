import type { GeneratedAlways } from 'kysely';
import { z } from 'zod';

const byAdmin = z.object({ org_id: z.uuid(), actor_id: z.uuid() });

/** All that is needed to make an erasure again in a restored backup. It holds nothing of what was erased. */
export const erasureRecordSchema = z.discriminatedUnion('kind', [
  byAdmin.extend({ kind: z.literal('event'), case_id: z.uuid(), hash: z.string() }),
  byAdmin.extend({ kind: z.literal('note'), case_id: z.uuid(), note_id: z.uuid() }),
  z.object({ kind: z.enum(['name', 'account']), org_id: z.uuid(), member_id: z.uuid() }),
]);
export type ErasureRecord = z.infer<typeof erasureRecordSchema>;

export interface ErasureTables {
  /** Staff may have seen all that was erased. A reporter may if it was `for_everyone`, or on their own case. */
  erasures: {
    org_id: string;
    id: GeneratedAlways<number>;
    reporter_id: string | null;
    for_everyone: boolean;
    record: ErasureRecord;
  };
  photo_removals: { org_id: string; photo_id: string; storage_path: string; due_at: string };
}
