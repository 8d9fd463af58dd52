import { open } from 'node:fs/promises';
import type { ErasureRecord } from '../db/erasure-tables';
import { eraseAgain, erasureOnLine, type Repeat } from '../erasure/again';
import { createLogger } from '../platform/logger';
import { withDatabase } from './with-database';

export async function eraseAgainFrom(file: string): Promise<void> {
  const records: ErasureRecord[] = [];
  for await (const line of (await open(file)).readLines()) {
    const record = erasureOnLine(line);
    if (record) records.push(record);
  }

  // No server is running, so there are no streams to tell.
  const services = { clock: () => new Date(), feed: { publish() {} }, log: createLogger('error') };
  const counts: Record<Repeat, number> = { erased: 0, absent: 0, no_admin: 0 };
  await withDatabase(async (database) => {
    for (const record of records) {
      const outcome = await database.asOwner((db) => eraseAgain(services, db, record));
      counts[outcome] += 1;
      if (outcome === 'no_admin') {
        console.log(`Its admin is not in this backup, so erase this in the app: ${JSON.stringify(record)}`);
      }
    }
  });
  console.log(
    `Erasures in the file: ${records.length}. In force here: ${counts.erased}. ` +
      `Of content that this database never had: ${counts.absent}. Left to do: ${counts.no_admin}.`,
  );
  if (counts.no_admin > 0) process.exitCode = 1;
}
