import { can, isActiveStaff, type MemberRow, type Role } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { Question } from '@/components/common/use-question';

export function deactivationWarning(member: MemberRow, isSelf: boolean, t: TFunction): string {
  return paragraphs([
    t(isSelf ? 'admin.members.ownDeactivation' : 'admin.members.deactivation'),
    isActiveStaff(member) && orphanedCases(member, t),
    can(member.role, 'administer') && t('admin.members.invitesRevoked'),
  ]);
}

/** Null for a change of role that takes nothing from anyone but the member. */
export function demotionQuestion(
  member: MemberRow,
  role: Role,
  isSelf: boolean,
  t: TFunction,
): Question | null {
  const leavesStaff = isActiveStaff(member) && !can(role, 'handle_cases');
  const stepsDown = member.active && can(member.role, 'administer') && !can(role, 'administer');
  if (!leavesStaff && !stepsDown) return null;
  return {
    title: t('admin.members.roleQuestion', { name: member.display_name, role: t(`common.role.${role}`) }),
    message: paragraphs([
      isSelf && t('admin.members.ownDemotion'),
      leavesStaff && orphanedCases(member, t),
      stepsDown && t('admin.members.invitesRevoked'),
    ]),
    confirmLabel: t('admin.members.changeRole'),
  };
}

function orphanedCases({ open_cases: count }: MemberRow, t: TFunction): string {
  return count ? t('admin.members.orphans', { count }) : t('admin.members.noOrphans');
}

function paragraphs(texts: (string | false)[]): string {
  return texts.filter(Boolean).join('\n\n');
}
