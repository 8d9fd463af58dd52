import type { Invite } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useMarks } from '@/lib/theme/marks';
import { depotPill, RecordRow } from './RecordRow';

interface Props {
  invite: Invite;
  depotName: string | undefined;
  onPress: () => void;
}

export function InviteRow({ invite, depotName, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const marks = useMarks();
  const uses = invite.email ?? t('admin.invites.usesLeft', { count: invite.uses_left });
  return (
    <RecordRow
      title={invite.code}
      detail={`${uses} · ${t('admin.invites.until', { time: format.dateTime(invite.expires_at) })}`}
      pills={[marks.role(invite.role), depotPill(depotName)]}
      onPress={onPress}
    />
  );
}
