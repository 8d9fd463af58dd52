import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useQuestion } from '@/components/common/use-question';
import { GOOGLE_STAYS_SIGNED_IN } from '@/lib/session/sign-in-browser';
import { signOut } from '@/store/account';
import { useDrafts } from '@/store/report/drafts';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const count = useDrafts(({ drafts }) => drafts.length);
  const { ask, dialog } = useQuestion();

  async function leave(): Promise<void> {
    const question = {
      title: t('session.signOut.question'),
      message: t('session.signOut.unsent', { count }),
      confirmLabel: t('session.signOut.anyway'),
    };
    if (count === 0 || (await ask(question))) await signOut();
  }

  return (
    <>
      {GOOGLE_STAYS_SIGNED_IN && (
        <AppText variant="bodySmall" muted centred>
          {t('session.signOut.googleStays')}
        </AppText>
      )}
      <Button mode="outlined" icon="logout" label={t('session.signOut.action')} onPress={leave} />
      {dialog}
    </>
  );
}
