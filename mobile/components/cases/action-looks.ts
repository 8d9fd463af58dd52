import type { ActionType, Status } from '@vehicle-cases/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/lib/theme/marks';

const ICONS: Record<ActionType, IconName> = {
  take: 'hand-back-right',
  assign: 'account-arrow-right',
  set_severity: 'speedometer',
  start: 'wrench',
  wait: 'timer-sand',
  resolve: 'check-circle',
  reject: 'close-circle',
  reopen: 'restore',
  comment: 'comment-text',
};

/** Each action's icon and name for a case in this status. */
export function useActionLooks(status: Status): (type: ActionType) => { icon: IconName; label: string } {
  const { t } = useTranslation();
  return (type) => ({ icon: ICONS[type], label: t(`handling.action.${nameOf(type, status)}`) });
}

function nameOf(type: ActionType, status: Status): ActionType | 'resume' | 'reassign' {
  if (type === 'start' && status === 'waiting') return 'resume';
  return type === 'assign' && status !== 'new' ? 'reassign' : type;
}
