import { useEffect, useState, type ReactElement } from 'react';
import { runClock } from '@/store/clock';
import { watchConnection } from '@/store/connection';
import { watchRetiredSessions } from '@/store/retired-sessions';
import { accessKey, restoreSession, useSession, watchStoredSession } from '@/store/session';
import { watchSignInReturns } from '@/store/sign-in';
import { AppStack, Stack } from '../navigation/AppStack';
import { loneLinking } from '../navigation/linking';
import { SignedIn } from './SignedIn';
import { SignInScreen } from './SignInScreen';

/** All below is built afresh for each session and role, so nothing on screen passes from one to the next. */
export function SessionGate(): ReactElement {
  useState(restoreSession);
  useEffect(() => runClock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchStoredSession(), []);
  useEffect(() => watchRetiredSessions(), []);
  useEffect(() => watchSignInReturns(), []);
  const { token, me } = useSession();

  if (token !== null) return <SignedIn key={`${token}:${me && accessKey(me)}`} me={me} />;
  return (
    <AppStack linking={loneLinking('SignIn')}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </AppStack>
  );
}
