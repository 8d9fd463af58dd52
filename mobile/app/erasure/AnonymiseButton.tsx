import { useMutation } from '@tanstack/react-query';
import type { MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { anonymiseMember } from '@/store/erasure/erase';

export function AnonymiseButton({ member }: { member: MemberRow }): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { ask, dialog } = useQuestion();
  const { mutate, isPending, error } = useMutation({ mutationFn: anonymiseMember });
  const label = t('erasure.member.action');

  async function anonymise(): Promise<void> {
    const title = t('erasure.member.title', { name: member.display_name });
    if (await ask({ title, message: t('erasure.member.message'), confirmLabel: label, danger: true }))
      mutate(member.id);
  }

  return (
    <>
      <Notice message={error && errorText(error)} />
      <Button
        mode="outlined"
        danger
        icon="eraser"
        label={label}
        busy={isPending}
        disabled={offline}
        onPress={anonymise}
      />
      {dialog}
    </>
  );
}
