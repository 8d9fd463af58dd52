import { saltedHash, type EntryRows, type SaltedKind } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { BaseLogger } from 'pino';
import type { Db } from '../db/database';
import type { ErasureRecord } from '../db/erasure-tables';
import type { Clock } from '../platform/clock';
import type { ChangeFeed } from '../platform/feed';
import { sha256 } from '../platform/hash';

export interface ErasureServices {
  clock: Clock;
  feed: Pick<ChangeFeed, 'publish'>;
  log: Pick<BaseLogger, 'error' | 'warn'>;
}

/** Who besides the staff may have seen what is erased. */
interface Audience {
  reporter_id?: string;
  for_everyone?: boolean;
}

/** Lets this transaction, which must be the owner's, past the triggers that keep the record append-only. */
export function beginErasing(db: Db): void {
  db.enqueue(sql`select set_config('vehicle_cases.erasing', 'on', true)`);
}

/** The columns that keep an entry's leaf as it is, while leaving nothing that could confirm a guess. */
export function withoutSalt<Kind extends SaltedKind>(
  kind: Kind,
  row: EntryRows[Kind],
): { salt: null; hash: string } {
  return { salt: null, hash: saltedHash(kind, row, sha256) };
}

/**
 * Tells the devices, and writes the line from which `erase-again` repeats the erasure in a restored backup.
 * The line comes before the commit, so that no crash leaves an erasure without one.
 */
export async function journalErasure(
  { feed, log }: ErasureServices,
  db: Db,
  record: ErasureRecord,
  audience: Audience,
): Promise<void> {
  const row = { org_id: record.org_id, reporter_id: null, for_everyone: false, ...audience };
  await db
    .insertInto('erasures')
    .values({ ...row, record })
    .execute();
  log.warn({ erasure: record }, 'erasing');
  db.afterCommit(() => feed.publish({ type: 'erasure', ...row }));
}
