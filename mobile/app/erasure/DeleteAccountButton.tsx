import { useMutation } from '@tanstack/react-query';
import type { Me } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { deleteAccount, unsentReportCount } from '@/store/erasure/account';
import { useSession } from '@/store/session';

export function DeleteAccountButton(): ReactElement | null {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  const offline = useOffline();
  const { ask, dialog } = useQuestion();
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteAccount });
  if (!me) return null;
  const label = t('erasure.account.action');

  async function remove(account: Me): Promise<void> {
    const question = { title: t('erasure.account.title'), message: consequences(account, t) };
    if (await ask({ ...question, confirmLabel: label, danger: true })) mutate(account);
  }

  return (
    <>
      <Notice message={error && errorText(error)} />
      <Button
        mode="text"
        danger
        label={label}
        busy={isPending}
        disabled={offline}
        onPress={() => remove(me)}
      />
      {dialog}
    </>
  );
}

function consequences(me: Me, t: TFunction): string {
  const count = unsentReportCount(me);
  const organisations = [...me.memberships.map(({ org_name }) => org_name), ...me.deactivated_in].join(', ');
  return [
    count > 0 && t('erasure.account.unsent', { count }),
    organisations && t('erasure.account.leaves', { organisations }),
    t('erasure.account.removed'),
    organisations && t('erasure.account.staff'),
    t('erasure.account.final'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
