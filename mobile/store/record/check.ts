import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { checkRecord, type RecordQuestion, type RecordVerdict } from '@vehicle-cases/client';
import { api } from '../api';
import { useCan, useMembership } from '../session';
import { keptCheckpoint } from './checkpoints';
import { recordKeys } from './keys';

// About how long the worker takes to put a new entry in the ledger.
const WAITING_MS = 3000;

export interface RecordCheck {
  question: RecordQuestion;
  verdict: RecordVerdict;
}

/** A verdict is of one moment, so none is kept once its screen has gone. */
export function useRecordCheck(
  caseId: string,
  printed: RecordQuestion['printed'],
): UseQueryResult<RecordCheck> {
  const { org_id } = useMembership();
  const withLedger = useCan('see_all_cases');
  const keepsOne = useCan('see_statistics');
  return useQuery({
    queryKey: recordKeys.check(caseId, printed),
    async queryFn() {
      const question = {
        withLedger,
        printed,
        kept: keepsOne ? keptCheckpoint(org_id)?.checkpoint : undefined,
      };
      return { question, verdict: await checkRecord(api, caseId, question) };
    },
    refetchInterval: ({ state: { data } }) =>
      data?.verdict.fault === null && data.verdict.waiting > 0 ? WAITING_MS : false,
    gcTime: 0,
  });
}
