import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { useQuestion, type Question } from './use-question';

interface Props extends Pick<ButtonProps, 'label' | 'spokenLabel' | 'icon' | 'disabled'> {
  question: Pick<Question, 'title' | 'message'>;
  action: () => Promise<unknown>;
  failureText: (error: Error) => string;
}

/** Asks, then does something that cannot be undone, and shows a failure above itself. */
export function ConfirmedButton({ question, action, failureText, ...button }: Props): ReactElement {
  const { ask, dialog } = useQuestion();
  const { mutate, isPending, error } = useMutation({ mutationFn: action });

  async function press(): Promise<void> {
    if (await ask({ ...question, confirmLabel: button.label, danger: true })) mutate();
  }

  return (
    <>
      <Notice message={error && failureText(error)} />
      <Button {...button} mode="outlined" danger busy={isPending} onPress={press} />
      {dialog}
    </>
  );
}
