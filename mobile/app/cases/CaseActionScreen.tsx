import { ACTION_TYPES, can, permissionFor } from '@vehicle-cases/domain';
import { useEffect, type ReactElement } from 'react';
import type { FormType } from '@/lib/cases/action-form';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { ActionForm } from './ActionForm';
import { OpenedCase } from './OpenedCase';
import { WorkPhotoForm } from './WorkPhotoForm';

export function CaseActionScreen({ route, navigation }: ScreenProps<'CaseAction'>): ReactElement | null {
  const { role } = useMembership();
  const { id, action, to } = route.params;
  const allowed: (FormType | 'photo')[] = ACTION_TYPES.filter((known) =>
    can(role, permissionFor(known, 'new')),
  );
  if (can(role, 'handle_cases')) allowed.push('note', 'photo');
  const type = allowed.find((known) => known === action);

  useEffect(() => {
    if (!type) navigation.replace('Unavailable');
  }, [type, navigation]);

  // After a reload there is no Case detail beneath, and this screen is then replaced by one.
  function leave(): void {
    if (!navigation.isFocused()) return;
    const beneath: string | undefined = navigation.getState().routes.at(-2)?.name;
    if (beneath === 'Triage') navigation.goBack();
    else navigation.popTo('CaseDetail', { id });
  }

  if (!type) return null;
  return (
    <OpenedCase key={`${id}/${type}`} id={id}>
      {(open) =>
        type === 'photo' ? (
          <WorkPhotoForm open={open} onLeave={leave} />
        ) : (
          <ActionForm type={type} open={open} preset={to ? { to } : undefined} onLeave={leave} />
        )
      }
    </OpenedCase>
  );
}
