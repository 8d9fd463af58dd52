import type { MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/common/Choices';
import { Chooser } from '@/components/common/Chooser';

const MOST_IN_VIEW = 8;

interface Props {
  staff: MemberRow[];
  depotName: (id: string | null) => string | undefined;
  /** The case's depot, whose staff come first. */
  depotId: string;
  ownId: string;
  value: string | null;
  onChange: (memberId: string | null) => void;
}

export function AssigneePicker({ staff, depotName, depotId, ownId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const nearestFirst = [...staff].sort(
    (a, b) => Number(b.depot_id === depotId) - Number(a.depot_id === depotId),
  );
  const options = nearestFirst.map(({ id, display_name: name, role, depot_id }) => ({
    value: id,
    label: id === ownId ? t('handling.assign.you', { name }) : name,
    detail: [t(`common.role.${role}`), depotName(depot_id)].filter(Boolean).join(' · '),
    icon: 'account-outline' as const,
  }));
  const Picker = options.length > MOST_IN_VIEW ? Chooser : Choices<string>;
  return <Picker label={t('handling.assign.label')} options={options} value={value} onChange={onChange} />;
}
