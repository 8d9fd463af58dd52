import type { Me } from '@vehicle-cases/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { forgetEntryAddress } from '@/lib/device/addresses';
import { useTranslation } from '@/lib/i18n';
import { useSwitchToLinked } from '@/store/alerts/linked-organisation';
import { runClock } from '@/store/api/clock';
import { watchConnection } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { watchReleases } from '@/store/common/releases';
import { accessKey, restoreSession, useSession, watchStoredSession } from '@/store/session';
import { signOut, useMeQuery } from '@/store/session/account';
import { watchOfflineCopy } from '@/store/session/offline-copy';
import { watchRetiredSessions } from '@/store/session/retired-sessions';
import { watchSignInReturns } from '@/store/session/sign-in';
import { BareFrame } from '../frame/BareFrame';
import { AppStack } from '../navigation/AppStack';
import { singleScreenLinking } from '../navigation/linking';
import { MemberNavigator } from '../navigation/MemberNavigator';
import { Stack } from '../navigation/navigators';
import { JoinScreen } from './JoinScreen';
import { SignInScreen } from './SignInScreen';

/** All below is built afresh for each session and role, so nothing on screen passes from one to the next. */
export function SessionGate(): ReactElement {
  useState(restoreSession);
  useEffect(() => runClock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchStoredSession(), []);
  useEffect(() => watchRetiredSessions(), []);
  useEffect(() => watchSignInReturns(), []);
  useEffect(() => watchOfflineCopy(), []);
  useEffect(() => watchReleases(), []);
  const { token, me } = useSession();

  if (token !== null) return <SignedIn key={`${token}:${me && accessKey(me)}`} me={me} />;
  return (
    <AppStack linking={singleScreenLinking('SignIn')}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </AppStack>
  );
}

function SignedIn({ me }: { me: Me | null }): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useMeQuery();
  const switching = useSwitchToLinked(me);

  if (me?.membership && !switching) return <MemberNavigator />;
  if (me && !switching) {
    return (
      <AppStack linking={singleScreenLinking('Join')} onReady={forgetEntryAddress}>
        <Stack.Screen name="Join" component={JoinScreen} />
      </AppStack>
    );
  }
  return (
    <BareFrame>
      {error ? <ErrorCard message={errorText(error)} onRetry={refetch} /> : <Skeleton />}
      {error && <Button mode="text" label={t('session.signOut.action')} onPress={signOut} />}
    </BareFrame>
  );
}
