import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { GOOGLE_STAYS_SIGNED_IN } from '@/lib/session/sign-in-browser';
import { signOut } from '@/store/account';
import { useDrafts } from '@/store/report/drafts';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const count = useDrafts(({ drafts }) => drafts.length);
  const [asking, setAsking] = useState(false);
  const label = t('session.signOut.action');
  return (
    <>
      {GOOGLE_STAYS_SIGNED_IN && (
        <AppText variant="bodySmall" muted centred>
          {t('session.signOut.googleStays')}
        </AppText>
      )}
      <Button
        mode="outlined"
        icon="logout"
        label={label}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      <ConfirmDialog
        open={asking}
        title={t('session.signOut.question')}
        message={t('session.signOut.unsent', { count })}
        confirm={{ label: t('session.signOut.anyway'), onPress: signOut }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
