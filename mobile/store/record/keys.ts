import type { QueryKey } from '@tanstack/react-query';

export const recordKeys = {
  checkpoint: (orgId: string): QueryKey => ['record', 'checkpoint', orgId],
  check: (caseId: string, printed: unknown): QueryKey => ['record', 'check', caseId, printed],
};
