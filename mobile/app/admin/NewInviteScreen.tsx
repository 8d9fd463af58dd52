import { DEFAULT_INVITE_DAYS, newInviteSchema, type Role } from '@vehicle-cases/domain';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { typedNumber } from '@/lib/admin/typed-number';
import { createInvite } from '@/store/admin/sources';
import { serverNow } from '@/store/api/clock';
import type { ScreenProps } from '../navigation/routes';
import { DepotField } from './DepotField';
import { FormScreen } from './FormScreen';

const LIFETIME_DAYS = [1, DEFAULT_INVITE_DAYS, 30, 90];

/** Until it is sent, `expires_at` is a number of days. */
type Values = { role: Role; depot_id: string | null; uses_left: string; expires_at: string };

const INITIAL: Values = {
  role: 'reporter',
  depot_id: null,
  uses_left: '1',
  expires_at: String(DEFAULT_INVITE_DAYS),
};

/** "Add member" is this form with its uses and expiry left as they are. */
export function NewInviteScreen({ navigation, route }: ScreenProps<'NewInvite' | 'NewMember'>): ReactElement {
  const { t } = useTranslation();
  const forOne = route.name === 'NewMember';
  const lifetimes = LIFETIME_DAYS.map((count) => ({
    value: String(count),
    label: t('admin.invites.days', { count }),
  }));
  return (
    <FormScreen
      title={t(forOne ? 'admin.members.add' : 'admin.invites.add')}
      saveLabel={t('admin.invites.create')}
      initial={INITIAL}
      schema={newInviteSchema}
      toInput={toInput}
      save={(checked, { attempt }) => createInvite(checked, attempt)}
      onSaved={({ code }) => navigation.replace('Invite', { code })}
    >
      {(form) => (
        <>
          {forOne && <Notice tone="blue" message={t('admin.members.addHint')} />}
          <RoleChoices {...form.field('role')} />
          <DepotField optional hint={t('admin.members.depotHint')} {...form.field('depot_id')} />
          {!forOne && (
            <>
              <TextField
                label={t('admin.field.uses_left')}
                hint={t('admin.invites.usesHint')}
                inputMode="numeric"
                {...form.field('uses_left')}
              />
              <Choices
                label={t('admin.invites.validFor')}
                options={lifetimes}
                {...form.field('expires_at')}
              />
            </>
          )}
        </>
      )}
    </FormScreen>
  );
}

function toInput(values: Values): unknown {
  return {
    ...values,
    uses_left: typedNumber(values.uses_left),
    expires_at: addHours(serverNow(), Number(values.expires_at) * 24).toISOString(),
  };
}
