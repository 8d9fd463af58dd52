import { ApiRefusal } from '@vehicle-cases/client';
import { messageText } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { currentLanguage, i18n } from '@/lib/i18n';
import { beginAttempt, nonceOf, takeAttempt } from '@/lib/session/sign-in-attempt';
import { onSignInReturn, openSignInPage } from '@/lib/session/sign-in-browser';
import { api } from '../api';
import { errorText } from '../api/errors';
import { signOut } from './account';
import { beginSession, currentToken } from './index';

interface SignIn {
  step: 'idle' | 'browser' | 'finishing';
  failure: string | null;
}

export const useSignIn = create<SignIn>(() => ({ step: 'idle', failure: null }));

// One return can arrive twice: as the browser's result and as a link.
let lastReturn: string | null = null;

export async function signIn(): Promise<void> {
  if (useSignIn.getState().step !== 'idle') return;
  lastReturn = null;
  useSignIn.setState({ step: 'browser', failure: null });
  try {
    await requireServer();
    const returnUrl = await openSignInPage(await beginAttempt(api.auth.startUrl()));
    if (returnUrl !== null) await finish(returnUrl);
    else if (useSignIn.getState().step === 'browser') fail(i18n.t('session.signIn.cancelled'));
  } catch (error) {
    fail(errorText(error));
  }
}

export async function switchAccount(): Promise<void> {
  await signOut();
  await signIn();
}

export function watchSignInReturns(): () => void {
  return onSignInReturn((url) => void finish(url));
}

/** Without this, a server that is down would show as the browser's own error page, with no Retry. */
async function requireServer(): Promise<void> {
  await api.health().catch((error: unknown) => {
    if (!(error instanceof ApiRefusal && error.code === 'photo_store_unavailable')) throw error;
  });
}

async function finish(returnUrl: string): Promise<void> {
  if (returnUrl === lastReturn || currentToken() !== null) return;
  lastReturn = returnUrl;
  useSignIn.setState({ step: 'finishing', failure: null });
  const refused = messageText('sign_in_failed', currentLanguage());
  try {
    const attempt = takeAttempt(returnUrl);
    if (!attempt?.code) return fail(refused);
    const { id_token } = await api.auth.exchange({ code: attempt.code, code_verifier: attempt.verifier });
    if (nonceOf(id_token) !== attempt.nonce) return fail(refused);
    beginSession((await api.auth.signIn(id_token)).token);
    useSignIn.setState({ step: 'idle' });
  } catch (error) {
    fail(errorText(error));
  }
}

function fail(failure: string): void {
  // With a session there is no Sign-in screen, and the message would greet the next user.
  useSignIn.setState({ step: 'idle', failure: currentToken() === null ? failure : null });
}
