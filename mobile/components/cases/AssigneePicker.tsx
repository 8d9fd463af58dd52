import type { MemberRow } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { Chooser } from '@/components/common/Chooser';
import type { Option } from '@/components/common/options';
import { useTranslation } from '@/lib/i18n';

const MOST_IN_VIEW = 8;

interface Candidates {
  staff: MemberRow[];
  depotName: (id: string | null) => string | undefined;
  /** The case's depot, whose staff come first. */
  depotId?: string;
  ownId: string;
}

interface Props extends Candidates {
  value: string | null;
  onChange: (memberId: string | null) => void;
}

export function AssigneePicker({ value, onChange, ...candidates }: Props): ReactElement {
  const { t } = useTranslation();
  const options = assigneeOptions(candidates, t);
  const Picker = options.length > MOST_IN_VIEW ? Chooser : Choices<string>;
  return <Picker label={t('handling.assign.label')} options={options} value={value} onChange={onChange} />;
}

export function assigneeOptions({ staff, depotName, depotId, ownId }: Candidates, t: TFunction): Option[] {
  const nearestFirst = [...staff].sort(
    (a, b) => Number(b.depot_id === depotId) - Number(a.depot_id === depotId),
  );
  return nearestFirst.map(({ id, display_name: name, role, depot_id, open_cases: count }) => ({
    value: id,
    label: id === ownId ? t('handling.assign.you', { name }) : name,
    detail: [
      t(`common.role.${role}`),
      depotName(depot_id),
      count !== undefined && t('admin.members.openCases', { count }),
    ]
      .filter(Boolean)
      .join(' · '),
    icon: 'account-outline',
  }));
}
