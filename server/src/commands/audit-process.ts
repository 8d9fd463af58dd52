// The program that `withAuditProcesses` starts. It checks each batch that it is sent, in the snapshot that it is given.
import { on } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { sql } from 'kysely';
import { checkBatch, type CaseBatch } from '../audit/case-batches';
import { openStoreToRead } from '../photos/open-store';
import { readPhotoSettings } from '../platform/settings';
import type { Answer } from './audit-processes';
import { failureText } from './failure';
import { withDatabase } from './with-database';

const messages = on(process, 'message') as AsyncIterable<[CaseBatch]>;
const send = (answer: Answer): unknown => process.send!(answer);
process.on('disconnect', () => process.exit());
// A server on the same machine goes first.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

await withDatabase(async (database) => {
  const store = await openStoreToRead(readPhotoSettings(process.env), database);
  await database.asOwner(
    async (db) => {
      await sql`set transaction snapshot ${sql.lit(process.argv[2])}`.execute(db);
      for await (const [batch] of messages) send({ findings: await checkBatch(db, store, batch) });
    },
    { snapshot: true, patient: true },
  );
}).catch((error: unknown) => send({ failure: failureText(error) }));
