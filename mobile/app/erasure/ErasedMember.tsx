import type { MemberRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { errorText } from '@/store/api/errors';
import { useMoveCasesOf } from '../bulk/use-review';
import { ScreenFrame } from '../frame/ScreenFrame';
import { AnonymiseButton } from './AnonymiseButton';

/** In place of the form, for a member who has no account any more. */
export function ErasedMember({ member }: { member: MemberRow }): ReactElement {
  const { t } = useTranslation();
  const move = useMoveCasesOf();
  const erased = member.erased === 'name' ? 'name' : 'account';
  return (
    <ScreenFrame title={t('admin.members.edit')} subtitle={member.display_name}>
      <Notice tone="blue" title={t(`erasure.member.${erased}`)} message={t(`erasure.member.${erased}Hint`)} />
      <Notice message={move.error && errorText(move.error)} />
      {Boolean(member.open_cases) && (
        <Button
          mode="outlined"
          icon="account-arrow-right"
          label={t('bulk.moveOpen')}
          busy={move.isPending}
          onPress={() => move.mutate(member.id)}
        />
      )}
      {erased === 'account' && <AnonymiseButton member={member} />}
    </ScreenFrame>
  );
}
