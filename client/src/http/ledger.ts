import type { CaseProof, Changes, Checkpoint, Consistency } from '@vehicle-cases/domain';
import { path, type Transport } from './transport';

export interface LedgerCalls {
  checkpoint(): Promise<Checkpoint>;
  consistency(from: number, to: number): Promise<Consistency>;
  proof(caseId: string): Promise<CaseProof>;
  changes(after: number): Promise<Changes>;
}

export function ledgerCalls(transport: Transport): LedgerCalls {
  return {
    checkpoint: () => transport.json('GET', '/audit/checkpoint'),
    consistency: (from, to) => transport.json('GET', '/audit/consistency', { query: { from, to } }),
    proof: (caseId) => transport.json('GET', path`/cases/${caseId}/proof`),
    changes: (after) => transport.json('GET', '/changes', { query: { after } }),
  };
}
