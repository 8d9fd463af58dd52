import type { ActionType, FullCase, Severity } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneePicker } from '@/components/cases/AssigneePicker';
import { SeverityPicker } from '@/components/cases/SeverityPicker';
import { Notice } from '@/components/common/Notice';
import { ratingDeparture } from '@/lib/cases/action-form';
import { useNow } from '@/store/api/clock';
import { useDepotName, useSlaHours, useStaff } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';

interface Props {
  item: FullCase;
  value: string | null;
  onChange: (value: string | null) => void;
}

/** The severity or the assignee, for the two actions that take one. */
export function ActionChoice({ type, ...choice }: Props & { type: ActionType }): ReactElement | null {
  if (type === 'set_severity') return <SeverityChoice {...choice} />;
  return type === 'assign' ? <AssigneeChoice {...choice} /> : null;
}

function SeverityChoice({ item, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const severity = value as Severity | null;
  const departure = ratingDeparture(item, severity);
  return (
    <>
      <Loaded query={useSlaHours()}>
        {(sla) => <SeverityPicker item={item} sla={sla} now={now} value={severity} onChange={onChange} />}
      </Loaded>
      <Notice tone="amber" message={departure && t(`rating.${departure}`)} />
    </>
  );
}

function AssigneeChoice({ item, value, onChange }: Props): ReactElement {
  const ownId = useMembership().id;
  const depotName = useDepotName();
  return (
    <Loaded query={useStaff()}>
      {(staff) => (
        <AssigneePicker
          staff={staff.filter(({ id }) => id !== item.assignee_id)}
          depotName={depotName}
          depotId={item.depot_id}
          ownId={ownId}
          value={value}
          onChange={onChange}
        />
      )}
    </Loaded>
  );
}
