import type { Circumstances } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { takeTurns } from '../db/lock';
import { runPrepared } from '../db/prepared';
import { sha256 } from '../platform/hash';
import type { Caller } from '../platform/sessions';

/** An action's `client_id`, if it has one, and the key of what it is sent for. */
export interface Attempt {
  clientId: string | null | undefined;
  key: string;
}

type Receipt = { use: 'retry'; caseId: string } | { use: Exclude<Circumstances['clientId'], 'retry'> };

/** Waits for any copy of this attempt that is still under way. Call it before locking a case. */
export async function findReceipt(db: Db, caller: Caller, { clientId, key }: Attempt): Promise<Receipt> {
  if (!clientId) return { use: 'unused' };
  const [, [earlier]] = await Promise.all([
    takeTurns(db, `action ${caller.id} ${clientId}`),
    runPrepared(
      db,
      sql<{ case_id: string; key_hash: string }>`
        select case_id, key_hash from action_receipts where member_id = ${caller.id} and client_id = ${clientId}`,
    ),
  ]);
  if (!earlier) return { use: 'unused' };
  return earlier.key_hash === sha256(key) ? { use: 'retry', caseId: earlier.case_id } : { use: 'reused' };
}

export async function saveReceipt(
  db: Db,
  caller: Caller,
  { clientId, key }: Attempt,
  caseId: string,
): Promise<void> {
  if (!clientId) return;
  await runPrepared(
    db,
    sql`insert into action_receipts (org_id, member_id, client_id, case_id, key_hash)
      values (${caller.org_id}, ${caller.id}, ${clientId}, ${caseId}, ${sha256(key)})`,
  );
}
