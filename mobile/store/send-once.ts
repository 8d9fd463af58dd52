import { useMutation } from '@tanstack/react-query';
import { ApiUnreachable } from '@vehicle-cases/client';
import { useRef } from 'react';
import { i18n } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { errorText } from './errors';
import { onCacheWipe } from './session';

// An answer can come between the two taps of a double tap, and put another action under the finger.
const DOUBLE_TAP_MS = 350;

interface Sending<Request, Answer> {
  /** What is being asked for. The same content is sent under the same `client_id` until it is answered. */
  contentOf(request: Request): string;
  send(request: Request, clientId: string): Promise<Answer>;
  onAnswer(answer: Answer, request: Request): void;
  onFailure?(error: Error, request: Request): Promise<void>;
}

export interface Sender<Request> {
  send(request: Request): void;
  busy: boolean;
  done: boolean;
  error: Error | null;
  reset(): void;
}

const unanswered = new Map<string, { content: string; clientId: string }>();

onCacheWipe(() => unanswered.clear());

/** Sends once however often it is tapped, and makes trying again safe, also after leaving the screen. */
export function useSendOnce<Request, Answer>(
  subject: string,
  sending: Sending<Request, Answer>,
): Sender<Request> {
  const underWay = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    async mutationFn(request: Request) {
      const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      const answer = await sending
        .send(request, clientIdFor(subject, sending.contentOf(request)))
        .finally(() => pause);
      unanswered.delete(subject);
      return answer;
    },
    onSuccess: (answer, request) => sending.onAnswer(answer, request),
    onError: (failure, request) => sending.onFailure?.(failure, request),
    onSettled() {
      underWay.current = false;
    },
  });

  function send(request: Request): void {
    if (underWay.current) return;
    underWay.current = true;
    mutate(request);
  }

  return { send, busy: isPending, done: isSuccess, error, reset };
}

export function sendFailureText(error: Error): string {
  return error instanceof ApiUnreachable ? i18n.t('handling.unanswered') : errorText(error);
}

function clientIdFor(subject: string, content: string): string {
  const last = unanswered.get(subject);
  const clientId = last?.content === content ? last.clientId : newId();
  unanswered.set(subject, { content, clientId });
  return clientId;
}
