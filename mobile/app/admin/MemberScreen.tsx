import {
  can,
  isActiveStaff,
  memberChangeSchema,
  messageText,
  type MemberRow,
  type Role,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import type { Question } from '@/components/common/use-question';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { changeMember, MEMBERS } from '@/store/admin/sources';
import { errorText } from '@/store/api/errors';
import { useMembership } from '@/store/session';
import { useMoveCasesOf } from '../bulk/use-review';
import { AnonymiseButton } from '../erasure/AnonymiseButton';
import { ErasedMember } from '../erasure/ErasedMember';
import type { ScreenProps } from '../navigation/routes';
import { Activation } from './Activation';
import { DepotField } from './DepotField';
import { FormScreen } from './FormScreen';
import { MemberSessions } from './MemberSessions';
import { OpenedRow } from './OpenedRow';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OpenedRow title={t('admin.members.edit')} source={MEMBERS} rowKey={route.params.id}>
      {(member) => (member.erased ? <ErasedMember member={member} /> : <MemberForm member={member} />)}
    </OpenedRow>
  );
}

function MemberForm({ member }: { member: MemberRow }): ReactElement {
  const { t } = useTranslation();
  const { id, display_name, role, depot_id, active, last_admin } = member;
  const language = useLanguage();
  const isSelf = useMembership().id === id;
  const move = useMoveCasesOf();
  const moveCases = member.open_cases ? () => move.mutate(id) : undefined;
  return (
    <FormScreen
      title={t('admin.members.edit')}
      subtitle={member.email}
      initial={{ display_name, role, depot_id }}
      schema={memberChangeSchema}
      question={(change) => demotionQuestion(member, change.role ?? role, isSelf, t)}
      save={(_, { edited }) => changeMember(id, edited)}
    >
      {(form) => (
        <>
          <TextField
            label={t('admin.field.name')}
            autoCapitalize="words"
            autoCorrect={false}
            {...form.field('display_name')}
          />
          {last_admin && <Notice tone="blue" message={messageText('last_admin', language)} />}
          <RoleChoices disabled={last_admin && form.values.role === role} {...form.field('role')} />
          <DepotField optional hint={t('admin.members.depotHint')} {...form.field('depot_id')} />
          {!active && (
            <Notice tone="amber" title={t('admin.deactivated')} message={t('admin.members.lockedOut')} />
          )}
          <MemberSessions member={member} />
          <Notice message={move.error && errorText(move.error)} />
          {moveCases && (
            <Button
              mode="outlined"
              icon="account-arrow-right"
              label={t('bulk.moveOpen')}
              busy={move.isPending}
              onPress={moveCases}
            />
          )}
          <Activation
            name={display_name}
            active={active}
            disabled={last_admin}
            consequence={deactivationWarning(member, isSelf, t)}
            setActive={(wanted) => changeMember(id, { active: wanted })}
            followUp={
              moveCases && !isSelf ? { label: t('bulk.deactivateAndMove'), start: moveCases } : undefined
            }
          />
          {!active && <AnonymiseButton member={member} />}
        </>
      )}
    </FormScreen>
  );
}

function deactivationWarning(member: MemberRow, isSelf: boolean, t: TFunction): string {
  return paragraphs([
    t(isSelf ? 'admin.members.ownDeactivation' : 'admin.members.deactivation'),
    isActiveStaff(member) && openCasesWarning(member, t),
    revokedInvites(member, t),
  ]);
}

/** Null for a change of role that takes nothing from anyone but the member. */
function demotionQuestion(member: MemberRow, role: Role, isSelf: boolean, t: TFunction): Question | null {
  const leavesStaff = isActiveStaff(member) && !can(role, 'handle_cases');
  const stepsDown = member.active && can(member.role, 'administer') && !can(role, 'administer');
  if (!leavesStaff && !stepsDown) return null;
  return {
    title: t('admin.members.roleQuestion', { name: member.display_name, role: t(`common.role.${role}`) }),
    message: paragraphs([
      stepsDown && t(isSelf ? 'admin.members.ownDemotion' : 'admin.members.demotion'),
      leavesStaff && openCasesWarning(member, t),
      stepsDown && revokedInvites(member, t),
    ]),
    confirmLabel: t('admin.members.changeRole'),
  };
}

function openCasesWarning({ open_cases: count }: MemberRow, t: TFunction): string {
  return count ? t('admin.members.casesToReassign', { count }) : t('admin.members.noCasesToReassign');
}

function revokedInvites({ open_invites: count }: MemberRow, t: TFunction): string | false {
  return Boolean(count) && t('admin.members.invitesRevoked', { count });
}

function paragraphs(texts: (string | false)[]): string {
  return texts.filter(Boolean).join('\n\n');
}
