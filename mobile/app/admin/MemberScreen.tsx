import { memberChangeSchema, type MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { changeMember, MEMBERS } from '@/store/admin/sources';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { Activation } from './Activation';
import { DepotField } from './DepotField';
import { FormScreen } from './FormScreen';
import { deactivationWarning, demotionQuestion } from './member-warnings';
import { OpenedRow } from './OpenedRow';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OpenedRow title={t('admin.members.edit')} source={MEMBERS} rowKey={route.params.id}>
      {(member) => <MemberForm member={member} />}
    </OpenedRow>
  );
}

function MemberForm({ member }: { member: MemberRow }): ReactElement {
  const { t } = useTranslation();
  const { id, display_name, role, depot_id, active } = member;
  const isSelf = useMembership().id === id;
  return (
    <FormScreen
      title={t('admin.members.edit')}
      subtitle={member.email}
      initial={{ display_name, role, depot_id }}
      schema={memberChangeSchema}
      question={(change) => demotionQuestion(member, change.role ?? role, isSelf, t)}
      save={(_, edited) => changeMember(id, edited)}
    >
      {(form) => (
        <>
          <TextField
            label={t('admin.field.name')}
            autoCapitalize="words"
            autoCorrect={false}
            {...form.field('display_name')}
          />
          <RoleChoices {...form.field('role')} />
          <DepotField optional hint={t('admin.members.depotHint')} {...form.field('depot_id')} />
          {!active && (
            <Notice tone="amber" title={t('admin.deactivated')} message={t('admin.members.lockedOut')} />
          )}
          <Activation
            name={display_name}
            active={active}
            consequence={deactivationWarning(member, isSelf, t)}
            setActive={(wanted) => changeMember(id, { active: wanted })}
          />
        </>
      )}
    </FormScreen>
  );
}
