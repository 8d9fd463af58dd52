import { ACTION_TYPES, can, permissionFor } from '@vehicle-cases/domain';
import { useEffect, type ReactElement } from 'react';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { ActionForm } from './ActionForm';
import { OpenedCase } from './OpenedCase';

export function CaseActionScreen({ route, navigation }: ScreenProps<'CaseAction'>): ReactElement | null {
  const { role } = useMembership();
  const { id, action } = route.params;
  const type = ACTION_TYPES.find((known) => known === action && can(role, permissionFor(known, 'new')));

  useEffect(() => {
    if (!type) navigation.replace('Unavailable');
  }, [type, navigation]);

  // After a reload there is no Case detail beneath, and this screen is then replaced by one.
  function leave(): void {
    if (navigation.isFocused()) navigation.popTo('CaseDetail', { id });
  }

  if (!type) return null;
  return (
    <OpenedCase key={`${id}/${type}`} id={id}>
      {(open) => <ActionForm type={type} open={open} onLeave={leave} />}
    </OpenedCase>
  );
}
