import { AuthRequest } from 'expo-auth-session';
import { newId } from '../common/ids';
import { SIGN_IN_RETURN_URL } from '../device/addresses';
import { readJson, writeJson } from '../storage/key-value';
import { cacheStorage } from '../storage/stores';

const KEY = 'sign-in-attempt';

interface Attempt {
  state: string;
  nonce: string;
  verifier: string;
}

/** The address to open. The attempt is stored first, because the app may be ended while the browser is up. */
export async function beginAttempt(authorizationEndpoint: string): Promise<string> {
  const nonce = newId();
  const request = new AuthRequest({
    clientId: 'vehicle-cases',
    redirectUri: SIGN_IN_RETURN_URL,
    state: newId(),
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  writeJson(cacheStorage, KEY, { state: request.state, nonce, verifier: request.codeVerifier });
  return url;
}

/** The attempt that a return address answers, once only. `code` is null if Google refused. */
export function takeAttempt(returnUrl: string): (Attempt & { code: string | null }) | null {
  const answer = new URL(returnUrl).searchParams;
  const attempt = readJson<Attempt>(cacheStorage, KEY);
  if (attempt === null || attempt.state !== answer.get('state')) return null;
  cacheStorage.removeItem(KEY);
  return { ...attempt, code: answer.get('code') };
}

/** The server verifies the token. The app only checks that it was issued for this attempt. */
export function nonceOf(idToken: string): unknown {
  const payload = (idToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  // A token leaves the padding out, and Hermes's `atob` has refused that.
  const padded = payload.padEnd(Math.ceil(payload.length / 4) * 4, '=');
  return (JSON.parse(atob(padded)) as { nonce?: unknown }).nonce;
}
