import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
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
      />
    ),
  };
}
