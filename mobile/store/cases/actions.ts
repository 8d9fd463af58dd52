import { ApiRefusal } from '@vehicle-cases/client';
import { takeNextKey, type CaseAction, type FullCase, type TakeNextRequest } from '@vehicle-cases/domain';
import { requestKey, type FormRequest } from '@/lib/cases/action-form';
import { isQuietUpdate, withAllChanges, withOthersChanges } from '@/lib/cases/shown-version';
import { api } from '../api';
import { isRefusal } from '../api/lost-answer';
import { refreshPicker } from '../common/pickers';
import { useMembership } from '../session';
import { refreshCases, rememberCase } from './cache';
import { forgetLostAttempts, noteAttempt } from './lost-attempts';
import { forgetAttempt, sendFailureText, useSendOnce, type Sender } from './send-once';
import { setShownVersion } from './shown-version';

const TAKE_NEXT = 'take-next';

/** An action, and the version that its sender had been shown. */
interface Attempt {
  shown: FullCase;
  action: FormRequest;
}

export type ActionSender = Sender<Attempt>;

/** On a conflict it reloads the case and stops: whether to try again is for the user to decide. */
export function useCaseAction(id: string, onDone?: () => void): ActionSender {
  const memberId = useMembership().id;
  return useSendOnce(id, {
    contentOf: ({ action }: Attempt) =>
      `${requestKey(id, action)} ${action.type === 'note' ? '' : action.expected_updated_at}`,
    async send({ shown, action }, client_id) {
      const withdraw = noteAttempt(shown, action);
      return sendRequest(shown, action, client_id).catch((error: unknown) => {
        if (error instanceof ApiRefusal && error.status < 500) withdraw();
        throw error;
      });
    },
    onAnswer(answer, { shown }) {
      // They have gone on working, so an unanswered Take next would only bring back a case that they have seen.
      forgetAttempt(TAKE_NEXT);
      forgetLostAttempts(id);
      setShownVersion(withOthersChanges(shown, answer, memberId));
      rememberCase(answer);
      onDone?.();
    },
    async onFailure(error, { shown }) {
      if (isConflict(error) || isRefusal(error, 'queue_changed')) await reload(shown);
      else if (isRefusal(error, 'invalid_assignee')) await refreshPicker('staff');
      else void refreshCases();
    },
  });
}

/** `onAnswer` is called with null when no case was waiting. */
export function useTakeNext(onAnswer: (taken: FullCase | null) => void): Sender<TakeNextRequest> {
  const memberId = useMembership().id;
  return useSendOnce(TAKE_NEXT, {
    contentOf: takeNextKey,
    send: (request, client_id) => api.cases.takeNext({ ...request, client_id }),
    isOutdated: (taken) => taken !== null && (taken.status !== 'assigned' || taken.assignee_id !== memberId),
    onAnswer(taken) {
      if (taken) rememberCase(taken);
      onAnswer(taken);
    },
  });
}

export function isConflict(error: Error | null): boolean {
  return isRefusal(error, 'stale');
}

/** A conflict has no text here, since it is told beside what changed. */
export function actionFailureText(error: Error | null): string | null {
  if (!error || isConflict(error)) return null;
  const [ofField] = error instanceof ApiRefusal ? Object.values(error.fields) : [];
  return ofField ?? sendFailureText(error);
}

async function sendRequest(shown: FullCase, request: FormRequest, client_id: string): Promise<FullCase> {
  if (request.type !== 'note') return actPastPhotos(shown, { ...request, client_id });
  await api.cases.addNote(shown.id, { text: request.text, client_id });
  return api.cases.get(shown.id);
}

/** A report's photos arrive one by one after it, and make no conflict. */
export async function actPastPhotos(
  shown: Pick<FullCase, 'id' | 'last_seq'>,
  action: CaseAction,
): Promise<FullCase> {
  try {
    return await api.cases.act(shown.id, action);
  } catch (error) {
    const latest = isRefusal(error, 'stale') && (await api.cases.get(shown.id).catch(() => null));
    if (!latest || latest.last_seq === shown.last_seq || !isQuietUpdate(shown, latest)) throw error;
    return actPastPhotos(latest, { ...action, expected_updated_at: latest.updated_at });
  }
}

// If this fails too, the old version stays, and so the next attempt meets the same conflict.
async function reload(shown: FullCase): Promise<void> {
  const latest = await api.cases.get(shown.id).catch(() => null);
  if (!latest) return;
  setShownVersion(withAllChanges(shown, latest));
  rememberCase(latest);
}
