import type { CaseState, ClientIdUse } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import { runPrepared } from '../db/prepared';
import { sha256 } from '../platform/hash';
import type { Caller } from '../platform/sessions';

/** A member's `client_id`, and a hash of what it was sent for. */
export interface Receipt {
  member_id: string;
  client_id: string;
  key_hash: string;
}

/** In place of a hash that could confirm a guess at an erased text. */
const ERASED_KEY = '';

type EarlierUse = { use: 'retry'; caseId: string } | { use: Exclude<ClientIdUse, 'retry'> };

/** Null for a request without a `client_id`. */
export function receiptFor({ id }: Caller, clientId: string | null | undefined, key: string): Receipt | null {
  return clientId ? { member_id: id, client_id: clientId, key_hash: sha256(key) } : null;
}

/** Waits for any copy of the request that is still under way. Call it before locking a case. */
export async function findEarlierUse(db: Db, receipt: Receipt | null): Promise<EarlierUse> {
  if (!receipt) return { use: 'unused' };
  const { member_id, client_id, key_hash } = receipt;
  advisoryLock(db, `action ${member_id} ${client_id}`);
  const [earlier] = await runPrepared(
    db,
    sql<{ case_id: string; key_hash: string }>`
      select case_id, key_hash from action_receipts where member_id = ${member_id} and client_id = ${client_id}`,
  );
  if (!earlier) return { use: 'unused' };
  const isRetry = earlier.key_hash === key_hash || earlier.key_hash === ERASED_KEY;
  return isRetry ? { use: 'retry', caseId: earlier.case_id } : { use: 'reused' };
}

export function insertReceipt(receipt: Receipt, { org_id, id }: CaseState): RawBuilder<unknown> {
  return sql`insert into action_receipts (org_id, member_id, client_id, case_id, key_hash)
    values (${org_id}, ${receipt.member_id}, ${receipt.client_id}, ${id}, ${receipt.key_hash})`;
}

/** A receipt does not say which event it made, so all of the member's on the case lose their hash. */
export function blankReceipts(db: Db, memberId: string, caseId: string): void {
  db.enqueue(
    sql`update action_receipts set key_hash = ${ERASED_KEY} where member_id = ${memberId} and case_id = ${caseId}`,
  );
}
