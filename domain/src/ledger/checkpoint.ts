import { z } from 'zod';
import { says } from '../input/check';
import { parameter } from '../input/fields';
import { listQuerySchema } from '../input/page-schemas';

const hashField = z.string().meta({ description: 'SHA-256 in lower-case hex' });

export const checkpointSchema = z.object({ org_id: z.uuid(), size: z.int(), root: hashField });
export type Checkpoint = z.infer<typeof checkpointSchema>;

const countParameter = z
  .string(says('bad_count'))
  .regex(/^\d{1,15}$/, says('bad_count'))
  .transform(Number);

export const consistencyQuerySchema = z
  .object({ from: countParameter, to: countParameter })
  .refine(({ from, to }) => from <= to, { path: ['from'], ...says('sizes_order') });

export const consistencySchema = z.object({ proof: z.array(hashField) });
export type Consistency = z.infer<typeof consistencySchema>;

const inclusionSchema = z.object({
  position: z.int().meta({ description: 'Its place in the ledger, from 1' }),
  leaf: z.string().meta({ description: 'The text that the leaf hashes' }),
  proof: z.array(hashField),
});
export type Inclusion = z.infer<typeof inclusionSchema>;

export const caseProofSchema = z.object({
  checkpoint: checkpointSchema,
  entries: z.int().meta({
    description: 'How many the ledger has for the case. More than are listed means that one was removed.',
  }),
  events: z.array(inclusionSchema.extend({ seq: z.int() })),
  notes: z.array(inclusionSchema.extend({ id: z.uuid(), salt: z.uuid().nullable() })),
});
export type CaseProof = z.infer<typeof caseProofSchema>;

export const changesQuerySchema = listQuerySchema
  .pick({ limit: true })
  .extend({ after: parameter(countParameter) });
export type ChangesQuery = z.output<typeof changesQuerySchema>;

export const changesSchema = z.object({
  items: z.array(z.object({ position: z.int(), case_id: z.uuid(), seq: z.int(), type: z.string() })),
  next: z.int().meta({ description: 'The `after` of the next call' }),
});
export type Changes = z.infer<typeof changesSchema>;

/** As `verify-audit --checkpoint` takes it. */
export function checkpointText({ org_id, size, root }: Checkpoint): string {
  return `${org_id}:${size}:${root}`;
}

/** A fingerprint as it is typed or pasted from paper, where it is set in groups. Null if it is not one. */
export function readFingerprint(text: string): string | null {
  const hash = withoutSeparators(text);
  return /^[\da-f]{64}$/.test(hash) ? hash : null;
}

/** As `readFingerprint`, for `checkpointText`. */
export function readCheckpoint(text: string): Checkpoint | null {
  const parts = /^([\da-f]{32}):(\d{1,15}):([\da-f]{64})$/.exec(withoutSeparators(text));
  if (!parts) return null;
  const org_id = parts[1]!.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { org_id, size: Number(parts[2]), root: parts[3]! };
}

function withoutSeparators(text: string): string {
  return text.replace(/[\s\u00ad\u200b\u2010-\u2015-]/g, '').toLowerCase();
}
