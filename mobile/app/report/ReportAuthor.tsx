import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { useFormUnsaved } from '@/store/report/form';
import { useMembership } from '@/store/session';
import { switchAccount } from '@/store/session/sign-in';

/** On a shared tablet, whoever signed in last may not be the one who is reporting. */
export function ReportAuthor({ busy }: { busy: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = useMembership().display_name;
  const offline = useOffline();
  const unsaved = useFormUnsaved();
  const { ask, dialog } = useQuestion();
  const label = t('access.author.switch');

  async function leave(): Promise<void> {
    const message = t(unsaved ? 'access.author.lost' : 'access.author.kept', { name });
    if (await ask({ title: t('access.author.question'), message, confirmLabel: label }))
      await switchAccount();
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon="account"
        title={t('access.author.name', { name })}
        action={{ label, disabled: busy || offline, onPress: leave }}
      />
      {dialog}
    </>
  );
}
