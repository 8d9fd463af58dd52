import { sql } from 'kysely';
import { runPlanned } from '../prepared';
import type { Db } from '../transaction';

const BATCH_SIZE = 5000;

/** For a migration that works on each row in TypeScript. */
export async function inBatches<Row>(
  db: Db,
  query: string,
  work: (rows: Row[]) => Promise<unknown>,
): Promise<void> {
  await sql.raw(`declare batches no scroll cursor for ${query}`).execute(db);
  for (;;) {
    const rows = await runPlanned(db, sql.raw<Row>(`fetch ${BATCH_SIZE} from batches`));
    if (rows.length === 0) break;
    await work(rows);
  }
  await sql`close batches`.execute(db);
}
