import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Invite } from '@vehicle-cases/domain';
import { useEffect, type ReactElement } from 'react';
import { ADMIN_ICONS } from '@/components/admin/icons';
import { InviteCard } from '@/components/admin/InviteCard';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { SERVER_URL } from '@/lib/device/addresses';
import { shareText } from '@/lib/device/share-text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { INVITES, refreshOpenedRows, revokeInvite } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { useActiveDepot } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { OpenedRow } from './OpenedRow';

const MAIL_CHECK_MS = 3000;

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  // Kept here, since the invite may be seen to be gone before the answer comes.
  const revoking = useMutation({ mutationFn: revokeInvite });
  const revoke = (code: string): void => revoking.mutate(code, { onSuccess: () => navigation.goBack() });
  const gone = {
    icon: ADMIN_ICONS.invites,
    title: t('admin.invites.goneTitle'),
    hint: t('admin.invites.goneHint'),
  };
  return (
    <OpenedRow title={t('admin.invites.one')} source={INVITES} rowKey={route.params.code} missing={gone}>
      {(invite) => <OpenInvite invite={invite} revoking={revoking} onRevoke={revoke} />}
    </OpenedRow>
  );
}

interface OpenInviteProps {
  invite: Invite;
  revoking: UseMutationResult<void, Error, string>;
  onRevoke: (code: string) => void;
}

function OpenInvite({ invite, revoking, onRevoke }: OpenInviteProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const activeDepot = useActiveDepot();
  const { org_name } = useMembership();
  const { ask, dialog } = useQuestion();
  const sharing = useMutation({ mutationFn: shareText });
  const { code } = invite;
  const revokeLabel = t('admin.invites.revoke');

  useEffect(() => {
    if (invite.mail !== 'waiting') return;
    const timer = setInterval(refreshOpenedRows, MAIL_CHECK_MS);
    return () => clearInterval(timer);
  }, [invite.mail]);

  function share(): void {
    const time = format.dateTime(invite.expires_at);
    const message = t('admin.invites.message', { organisation: org_name, address: SERVER_URL, code, time });
    sharing.mutate(
      invite.email ? `${message} ${t('access.invite.useAccount', { email: invite.email })}` : message,
    );
  }

  async function revoke(): Promise<void> {
    const title = t('admin.invites.revokeQuestion', { code });
    if (
      await ask({ title, message: t('admin.invites.revocation'), confirmLabel: revokeLabel, danger: true })
    ) {
      onRevoke(code);
    }
  }

  const footer = (
    <>
      <Notice message={revoking.error && errorText(revoking.error)} />
      {sharing.isError && <Notice message={t('admin.invites.shareFailed')} />}
      {sharing.data === 'copied' && <Notice tone="green" message={t('admin.invites.copied')} />}
      <ButtonPair
        secondary={{
          label: revokeLabel,
          danger: true,
          busy: revoking.isPending,
          disabled: offline,
          onPress: revoke,
        }}
        primary={{ label: t('admin.invites.share'), icon: 'share-variant', onPress: share }}
      />
    </>
  );
  return (
    <ScreenFrame title={t('admin.invites.one')} subtitle={org_name} footer={footer}>
      <InviteCard invite={invite} depotName={activeDepot(invite.depot_id)?.name} />
      {dialog}
    </ScreenFrame>
  );
}
