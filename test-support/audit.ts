import type { Checkpoint } from '@vehicle-cases/domain';
import { checkBatch } from '../server/src/audit/case-batches';
import { verifyAll, type AuditCounts } from '../server/src/audit/verify';
import type { TestServer } from './server';

/** What `verify-audit` finds, checked in this process. */
export async function auditRecord(
  { database, photoStore }: Pick<TestServer, 'database' | 'photoStore'>,
  checkpoint?: Checkpoint,
): Promise<{ faults: string[]; erasures: string[]; counts: AuditCounts }> {
  const faults: string[] = [];
  const erasures: string[] = [];
  const observer = {
    onFault: (fault: string) => faults.push(fault),
    onErasure: (erasure: string) => erasures.push(erasure),
    onProgress() {},
  };
  const counts = await database.asOwner(
    (db) => verifyAll(db, [(batch) => checkBatch(db, photoStore, batch)], observer, checkpoint),
    { snapshot: true },
  );
  return { faults, erasures, counts };
}
