import { can, DEFAULT_INVITE_DAYS, newInviteSchema, type Role } from '@vehicle-cases/domain';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import type { Question } from '@/components/common/use-question';
import { typedNumber } from '@/lib/admin/typed-number';
import { useTranslation } from '@/lib/i18n';
import { createInvite } from '@/store/admin/sources';
import { serverNow } from '@/store/api/clock';
import { useSession } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { DepotField } from './DepotField';
import { FormScreen } from './FormScreen';

const LIFETIME_DAYS = [1, DEFAULT_INVITE_DAYS, 30, 90];

/** Until it is sent, `expires_at` is a number of days. */
type Values = { email: string; role: Role; depot_id: string | null; uses_left: string; expires_at: string };

const INITIAL: Values = {
  email: '',
  role: 'reporter',
  depot_id: null,
  uses_left: '1',
  expires_at: String(DEFAULT_INVITE_DAYS),
};

/** "Add member" is this form with its uses and expiry left as they are. */
export function NewInviteScreen({ navigation, route }: ScreenProps<'NewInvite' | 'NewMember'>): ReactElement {
  const { t } = useTranslation();
  const forOne = route.name === 'NewMember';
  const sendsMail = useSession((session) => session.me?.sends_mail);
  const lifetimes = LIFETIME_DAYS.map((count) => ({
    value: String(count),
    label: t('admin.invites.days', { count }),
  }));

  function openStaffCodeQuestion({ role, email }: { role: Role; email?: string | null }): Question | null {
    if (email || !can(role, 'handle_cases')) return null;
    return {
      title: t('access.invite.openQuestion'),
      message: t('access.invite.openWarning', { role: t(`common.role.${role}`) }),
      confirmLabel: t('access.invite.openAnyway'),
      danger: true,
    };
  }

  return (
    <FormScreen
      title={t(forOne ? 'admin.members.add' : 'admin.invites.add')}
      saveLabel={t('admin.invites.create')}
      initial={INITIAL}
      schema={newInviteSchema}
      toInput={toInput}
      question={openStaffCodeQuestion}
      save={(checked, { attempt }) => createInvite(checked, attempt)}
      onSaved={({ code }) => navigation.replace('Invite', { code })}
    >
      {(form) => (
        <>
          {forOne && <Notice tone="blue" message={t('admin.members.addHint')} />}
          <TextField
            label={t('access.invite.email')}
            hint={t(sendsMail ? 'access.invite.mailedHint' : 'access.invite.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('email')}
          />
          <RoleChoices {...form.field('role')} />
          <DepotField optional hint={t('admin.members.depotHint')} {...form.field('depot_id')} />
          {!forOne && (
            <>
              {!namesAddress(form.values) && (
                <TextField
                  label={t('admin.field.uses_left')}
                  hint={t('admin.invites.usesHint')}
                  inputMode="numeric"
                  {...form.field('uses_left')}
                />
              )}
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

function namesAddress({ email }: Values): boolean {
  return email.trim() !== '';
}

function toInput(values: Values): unknown {
  return {
    ...values,
    email: namesAddress(values) ? values.email : null,
    uses_left: namesAddress(values) ? 1 : typedNumber(values.uses_left),
    expires_at: addHours(serverNow(), Number(values.expires_at) * 24).toISOString(),
  };
}
