import type { MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { translated } from '@/lib/common/names';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { depotPill, RecordRow } from './RecordRow';

interface Props {
  member: MemberRow;
  depotName: string | undefined;
  isSelf: boolean;
  onPress: () => void;
}

export function MemberListRow({ member, depotName, isSelf, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const { display_name: name, open_cases: count = 0 } = member;
  return (
    <RecordRow
      title={isSelf ? t('admin.members.you', { name }) : translated(name, t)}
      detail={member.erased ? t(`erasure.member.${member.erased}`) : member.email}
      active={member.active}
      pills={[
        marks.role(member.role),
        depotPill(depotName),
        count > 0 && { tone: 'neutral', icon: 'wrench', label: t('admin.members.openCases', { count }) },
      ]}
      onPress={onPress}
    />
  );
}
