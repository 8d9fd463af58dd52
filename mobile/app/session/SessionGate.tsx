import { useEffect, useState, type ReactElement } from 'react';
import { runClock } from '@/store/clock';
import { watchConnection } from '@/store/connection';
import { accessKey, restoreSession, useSession } from '@/store/session';
import { watchSignInReturns } from '@/store/sign-in';
import { AppStack, Stack } from '../navigation/AppStack';
import { loneLinking } from '../navigation/linking';
import { SignedIn } from './SignedIn';
import { SignInScreen } from './SignInScreen';

/** All below is built afresh for each member and role, so nothing on screen passes from one to the next. */
export function SessionGate(): ReactElement {
  useState(restoreSession);
  useEffect(() => runClock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchSignInReturns(), []);
  const { token, me } = useSession();

  if (token !== null) return <SignedIn key={me ? accessKey(me) : 'unknown'} me={me} />;
  return (
    <AppStack linking={loneLinking('SignIn')}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </AppStack>
  );
}
