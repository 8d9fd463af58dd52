import type { MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ConfirmedButton } from '@/components/common/ConfirmedButton';
import { Fact } from '@/components/common/Fact';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { signOutMember } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { showSnackbar } from '@/store/common/snackbar';
import { useMembership } from '@/store/session';

export function MemberSessions({ member }: { member: MemberRow }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const { id, display_name: name, active, last_active_at } = member;
  const isSelf = useMembership().id === id;
  if (!active && !last_active_at) return null;

  async function signOut(): Promise<void> {
    await signOutMember(id);
    if (!isSelf) showSnackbar(t('access.member.done', { name }));
  }

  return (
    <Card>
      <Fact label={t('access.member.lastActive')}>
        {last_active_at ? format.dateTime(last_active_at) : t('access.never')}
      </Fact>
      {active && (
        <ConfirmedButton
          icon="logout"
          label={t('access.member.signOut')}
          disabled={offline}
          question={{
            title: t('access.member.question', { name }),
            message: t(isSelf ? 'access.member.ownConsequence' : 'access.member.consequence'),
          }}
          action={signOut}
          failureText={errorText}
        />
      )}
    </Card>
  );
}
