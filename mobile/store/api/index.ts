import { createHttpCaseApi, type CaseApi } from '@vehicle-cases/client';
import { SERVER_URL } from '@/lib/device/addresses';
import { currentLanguage } from '@/lib/i18n';
import { queryClient } from '../query/query-client';
import { currentToken, endSession } from '../session';
import { syncServerTime } from './clock';
import { checkConnection, markOnline } from './connection';

export const sessionKeys = { me: ['me'], own: ['own-sessions'] };

/** Calls as whoever is signed in. An answer that arrives after they have gone is dropped. */
export const api = connect(currentToken);

/** Calls as one session, whoever signs in meanwhile. */
export function apiFor(token: string): CaseApi {
  return connect(() => token);
}

/** Asks the server again who the user is, so that a change of role is followed. */
export function refreshMembership(): void {
  void queryClient.invalidateQueries({ queryKey: sessionKeys.me }, { cancelRefetch: false });
}

function connect(token: () => string | null): CaseApi {
  return createHttpCaseApi({
    baseUrl: SERVER_URL,
    token,
    language: currentLanguage,
    onServerTime: syncServerTime,
    async fetch(url, request) {
      const sentWith = token();
      const response = await fetch(url, request).catch((error: unknown) => {
        if (!isClosedStream(request)) void checkConnection();
        throw error;
      });
      if (sentWith !== token()) throw new Error('The answer belongs to a session that has ended');
      handleResponse(response, sentWith);
      return response;
    },
  });
}

function handleResponse({ status, headers }: Response, sentWith: string | null): void {
  // An answer without the server's time came from something in between, such as a proxy.
  if (!headers.has('X-Server-Time')) return void checkConnection();
  markOnline();
  if (sentWith === null || sentWith !== currentToken()) return;
  if (status === 401)
    endSession({ lost: headers.get('X-Session-Ended') === 'deactivated' ? 'deactivated' : 'ended' });
  if (status === 403) refreshMembership();
}

function isClosedStream(request?: RequestInit): boolean {
  return (
    request?.signal?.aborted === true && new Headers(request.headers).get('Accept') === 'text/event-stream'
  );
}
