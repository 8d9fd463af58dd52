import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';

interface Props {
  name: string;
  active: boolean;
  disabled?: boolean;
  /** What deactivating would do, for the question. */
  consequence: string;
  setActive: (active: boolean) => Promise<unknown>;
  /** A second way to say yes, which goes on to this once the deactivation is done. */
  followUp?: { label: string; start: () => void };
}

/** Deactivates after a question, or reactivates at once. The form around it keeps what was typed. */
export function Activation(props: Props): ReactElement {
  const { name, active, disabled, consequence, setActive, followUp } = props;
  const { t } = useTranslation();
  const offline = useOffline();
  const { ask, dialog } = useQuestion();
  const { mutate, isPending, error, variables } = useMutation({ mutationFn: setActive });
  const shared = { mode: 'outlined', busy: isPending, disabled: offline || disabled } as const;
  const label = t('admin.deactivate');

  async function deactivate(): Promise<void> {
    const title = t('admin.deactivateQuestion', { name });
    const alternative = followUp && {
      label: followUp.label,
      onPress: () => mutate(false, { onSuccess: followUp.start }),
    };
    if (await ask({ title, message: consequence, confirmLabel: label, danger: true, alternative }))
      mutate(false);
  }

  return (
    <>
      <Notice message={variables === active ? null : error && errorText(error)} />
      {active ? (
        <Button {...shared} danger icon="cancel" label={label} onPress={deactivate} />
      ) : (
        <Button {...shared} icon="restore" label={t('admin.reactivate')} onPress={() => mutate(true)} />
      )}
      {dialog}
    </>
  );
}
