import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Welcome } from '@/components/session/Welcome';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/store/session';
import { signIn, useSignIn } from '@/store/session/sign-in';
import { ScreenFrame } from '../frame/ScreenFrame';
import { LanguageChoices } from './LanguageChoices';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, failure } = useSignIn();
  const lost = useSession((session) => session.lost);
  const footer = (
    <>
      {failure ? (
        <Notice message={failure} action={{ label: t('common.retry'), onPress: signIn }} />
      ) : (
        lost && <Notice tone="amber" message={t(`session.signIn.${lost}`)} />
      )}
      <Button icon="google" label={t('session.signIn.google')} busy={step !== 'idle'} onPress={signIn} />
    </>
  );
  return (
    <ScreenFrame title={t('common.appName')} subtitle={t('session.signIn.title')} footer={footer}>
      <LanguageChoices />
      <Welcome />
    </ScreenFrame>
  );
}
