import type { ReactElement } from 'react';
import { InviteRow } from '@/components/admin/InviteRow';
import { useTranslation } from '@/lib/i18n';
import { INVITES } from '@/store/admin/sources';
import { useActiveDepot } from '@/store/common/pickers';
import type { ScreenProps } from '../navigation/routes';
import { ListScreen } from './ListScreen';

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactElement {
  const { t } = useTranslation();
  const activeDepot = useActiveDepot();
  return (
    <ListScreen
      topic="invites"
      source={INVITES}
      add={{ label: t('admin.invites.add'), onPress: () => navigation.navigate('NewInvite') }}
      renderRow={(invite) => (
        <InviteRow
          invite={invite}
          depotName={activeDepot(invite.depot_id)?.name}
          onPress={() => navigation.navigate('Invite', { code: invite.code })}
        />
      )}
    />
  );
}
