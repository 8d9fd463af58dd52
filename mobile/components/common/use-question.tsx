import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  /** A third answer. The question settles as a no, and this is done instead. */
  alternative?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** `ask` settles with the user's answer, as long as `dialog` is rendered. */
export function useQuestion(): { ask: (question: Question) => Promise<boolean>; dialog: ReactNode } {
  const [asked, setAsked] = useState<(Question & { settle: (yes: boolean) => void }) | null>(null);

  function answer(yes: boolean): void {
    setAsked(null);
    asked?.settle(yes);
  }

  return {
    ask: (question) => new Promise((settle) => setAsked({ ...question, settle })),
    dialog: asked && (
      <ConfirmDialog
        open
        title={asked.title}
        message={asked.message}
        confirm={{ label: asked.confirmLabel, danger: asked.danger, onPress: () => answer(true) }}
        onCancel={() => answer(false)}
      >
        {asked.alternative && (
          <Button
            mode="outlined"
            danger={asked.danger}
            label={asked.alternative.label}
            onPress={() => {
              answer(false);
              asked.alternative?.onPress();
            }}
          />
        )}
      </ConfirmDialog>
    ),
  };
}
