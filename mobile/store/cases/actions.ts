import { ApiRefusal } from '@vehicle-cases/client';
import { actionKey, takeNextKey, type CaseAction, type FullCase } from '@vehicle-cases/domain';
import { withAllChanges, withOthersChanges } from '@/lib/cases/shown-version';
import { api } from '../api';
import { refreshPicker } from '../common/pickers';
import { useMembership } from '../session';
import { rememberCase } from './cache';
import { forgetAttempt, sendFailureText, useSendOnce, type Sender } from './send-once';
import { setShownVersion } from './shown-version';

const TAKE_NEXT = 'take-next';

/** An action, and the version that its sender had been shown. */
interface Attempt {
  shown: FullCase;
  action: CaseAction;
}

export type ActionSender = Sender<Attempt>;

/** On a conflict it reloads the case and stops: whether to try again is for the user to decide. */
export function useCaseAction(id: string, onDone?: () => void): ActionSender {
  const memberId = useMembership().id;
  return useSendOnce(id, {
    contentOf: ({ action }: Attempt) => `${actionKey(id, action)} ${action.expected_updated_at}`,
    send: ({ action }, client_id) => api.cases.act(id, { ...action, client_id }),
    onAnswer(answer, { shown }) {
      // They have gone on working, so an unanswered Take next would only bring back a case that they have seen.
      forgetAttempt(TAKE_NEXT);
      setShownVersion(withOthersChanges(shown, answer, memberId));
      rememberCase(answer);
      onDone?.();
    },
    async onFailure(error, { shown }) {
      if (isConflict(error)) await reload(shown);
      else if (error instanceof ApiRefusal && error.code === 'invalid_assignee') await refreshPicker('staff');
    },
  });
}

/** `onAnswer` is called with null when no case was waiting. */
export function useTakeNext(onAnswer: (taken: FullCase | null) => void): Sender<string | null> {
  return useSendOnce(TAKE_NEXT, {
    contentOf: (depot_id: string | null) => takeNextKey({ depot_id }),
    send: (depot_id, client_id) => api.cases.takeNext({ depot_id, client_id }),
    onAnswer(taken) {
      if (taken) rememberCase(taken);
      onAnswer(taken);
    },
  });
}

export function isConflict(error: Error | null): boolean {
  return error instanceof ApiRefusal && error.code === 'stale';
}

/** A conflict has no text here, since it is told beside what changed. */
export function actionFailureText(error: Error | null): string | null {
  return error && !isConflict(error) ? sendFailureText(error) : null;
}

// If this fails too, the old version stays, and so the next attempt meets the same conflict.
async function reload(shown: FullCase): Promise<void> {
  const latest = await api.cases.get(shown.id).catch(() => null);
  if (!latest) return;
  setShownVersion(withAllChanges(shown, latest));
  rememberCase(latest);
}
