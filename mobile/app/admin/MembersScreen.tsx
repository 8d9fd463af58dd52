import type { ReactElement } from 'react';
import { MemberListRow } from '@/components/admin/MemberListRow';
import { useTranslation } from '@/lib/i18n';
import { MEMBERS } from '@/store/admin/sources';
import { useDepotName } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { ListScreen } from './ListScreen';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const me = useMembership();
  const depotName = useDepotName();
  return (
    <ListScreen
      topic="members"
      source={MEMBERS}
      add={{ label: t('admin.members.add'), onPress: () => navigation.navigate('NewMember') }}
      renderRow={(member) => (
        <MemberListRow
          member={member}
          depotName={depotName(member.depot_id)}
          isSelf={member.id === me.id}
          onPress={() => navigation.navigate('Member', { id: member.id })}
        />
      )}
    />
  );
}
