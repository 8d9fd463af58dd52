import { useMutation } from '@tanstack/react-query';
import { ApiUnreachable } from '@vehicle-cases/client';
import { useRef } from 'react';
import { newId } from '@/lib/common/ids';
import { i18n } from '@/lib/i18n';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { errorText } from '../api/errors';

interface Sending<Request, Answer> {
  /** What is being asked for. The same content is sent under the same `client_id` until it is answered. */
  contentOf(request: Request): string;
  send(request: Request, clientId: string): Promise<Answer>;
  /** Whether the answer is that of an earlier attempt, and of no use now. The request is then made afresh. */
  isOutdated?(answer: Answer): boolean;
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

/** Sends once however often it is tapped, and makes trying again safe, also after a restart. */
export function useSendOnce<Request, Answer>(
  subject: string,
  sending: Sending<Request, Answer>,
): Sender<Request> {
  const underWay = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    async mutationFn(request: Request) {
      const answer = await attempt(request);
      return sending.isOutdated?.(answer) ? attempt(request) : answer;
    },
    onSuccess: (answer, request) => sending.onAnswer(answer, request),
    onError: (failure, request) => sending.onFailure?.(failure, request),
    onSettled() {
      underWay.current = false;
    },
  });

  async function attempt(request: Request): Promise<Answer> {
    const answer = await sending.send(request, clientIdFor(subject, sending.contentOf(request)));
    forgetAttempt(subject);
    return answer;
  }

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

/** What is sent next for this subject is then a new request, and no retry. */
export function forgetAttempt(subject: string): void {
  cacheStorage.removeItem(attemptKey(subject));
}

function clientIdFor(subject: string, content: string): string {
  const last = readJson<{ content: string; clientId: string }>(cacheStorage, attemptKey(subject));
  const clientId = last?.content === content ? last.clientId : newId();
  writeJson(cacheStorage, attemptKey(subject), { content, clientId });
  return clientId;
}

function attemptKey(subject: string): string {
  return `unanswered:${subject}`;
}
