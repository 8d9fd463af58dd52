import type { Changes, Checkpoint } from '@vehicle-cases/domain';
import { auditRecord } from '../../../test-support/audit';
import { succeeded } from '../../../test-support/call';
import type { Person } from '../../../test-support/person';
import type { TestServer } from '../../../test-support/server';

export async function get<Body>(person: Person, url: string): Promise<Body> {
  return succeeded(await person.call<Body>('GET', url));
}

/** The checkpoint once all that is waiting has gone into the ledger. */
export async function settledCheckpoint(server: TestServer, person: Person): Promise<Checkpoint> {
  await server.app.worker.runUntilIdle('entries', 'ledger_backfill');
  return get(person, '/audit/checkpoint');
}

export async function allChanges(person: Person, after = 0): Promise<Changes['items']> {
  const { items, next } = await get<Changes>(person, `/changes?after=${after}&limit=1000`);
  return items.length === 0 ? [] : [...items, ...(await allChanges(person, next))];
}

export async function verify(server: Pick<TestServer, 'database' | 'photoStore'>, checkpoint?: Checkpoint) {
  const { faults, erasures } = await auditRecord(server, checkpoint);
  return { faults, erasures };
}
