import type { Me } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { forgetEntryAddress } from '@/lib/addresses';
import { signOut, useMeQuery } from '@/store/account';
import { errorText } from '@/store/errors';
import { BareFrame } from '../frame/BareFrame';
import { AppStack, Stack } from '../navigation/AppStack';
import { loneLinking } from '../navigation/linking';
import { MemberNavigator } from '../navigation/MemberNavigator';
import { JoinScreen } from './JoinScreen';

export function SignedIn({ me }: { me: Me | null }): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useMeQuery();

  if (me?.membership) return <MemberNavigator />;
  if (me) {
    return (
      <AppStack linking={loneLinking('Join')} onReady={forgetEntryAddress}>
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
