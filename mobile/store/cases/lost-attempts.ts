import { useIsFocused } from '@react-navigation/native';
import type { FullCase } from '@vehicle-cases/domain';
import { useEffect, useEffectEvent } from 'react';
import type { FormRequest } from '@/lib/cases/action-form';
import { hasArrived, type LostAttempt } from '@/lib/cases/lost-attempt';
import { withOthersChanges } from '@/lib/cases/shown-version';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { useMembership } from '../session';
import { forgetSentText } from './action-text';
import { forgetAttempt } from './send-once';
import { setShownVersion, type OpenCase } from './shown-version';

/** Notes a request before it leaves, since the app may close first. The function it gives takes that back. */
export function noteAttempt(shown: FullCase, request: FormRequest): () => void {
  const earlier = lostAttempts(shown.id);
  const attempt = { request, afterSeq: shown.last_seq, noteCount: shown.notes.length };
  writeJson(cacheStorage, keyOf(shown.id), [...earlier, attempt]);
  return () => writeJson(cacheStorage, keyOf(shown.id), earlier);
}

export function forgetLostAttempts(caseId: string): void {
  cacheStorage.removeItem(keyOf(caseId));
}

/** Moves on to the latest version once that shows a request whose answer was lost, and tells which it was. */
export function useLostAttemptArrival(
  { version, latest }: OpenCase,
  sending: boolean,
  onArrived: (request: FormRequest) => void,
): void {
  const memberId = useMembership().id;
  const watching = useIsFocused() && !sending;
  const settle = useEffectEvent(({ request, afterSeq }: LostAttempt) => {
    forgetLostAttempts(latest.id);
    forgetAttempt(latest.id);
    forgetSentText(memberId, latest.id, request);
    setShownVersion(withOthersChanges({ ...version, last_seq: afterSeq }, latest, memberId));
    onArrived(request);
  });

  useEffect(() => {
    const arrived = watching && lostAttempts(latest.id).find((lost) => hasArrived(lost, latest, memberId));
    if (arrived) settle(arrived);
  }, [watching, latest, memberId]);
}

function lostAttempts(caseId: string): LostAttempt[] {
  return readJson<LostAttempt[]>(cacheStorage, keyOf(caseId)) ?? [];
}

function keyOf(caseId: string): string {
  return `lost-attempts:${caseId}`;
}
