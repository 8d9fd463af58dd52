import type { CaseRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AssigneePicker } from '@/components/cases/AssigneePicker';
import { useDepotName, useStaff } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';

interface Props {
  items: CaseRow[];
  value: string | null;
  onChange: (memberId: string | null) => void;
}

/** Offers the staff for these cases, leaving out someone who has all of them already. */
export function AssigneeField({ items, value, onChange }: Props): ReactElement {
  const ownId = useMembership().id;
  const depotName = useDepotName();
  return (
    <Loaded query={useStaff()}>
      {(staff) => (
        <AssigneePicker
          staff={staff.filter(({ id }) => items.some(({ assignee_id }) => assignee_id !== id))}
          depotName={depotName}
          depotId={items[0]?.depot_id}
          ownId={ownId}
          value={value}
          onChange={onChange}
        />
      )}
    </Loaded>
  );
}
