import { useNavigation, useRoute } from '@react-navigation/native';
import { ApiUnreachable } from '@vehicle-cases/client';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useQuestion, type Question } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { useCreateAttempt, type CreateAttempt } from '@/store/api/lost-answer';
import { useForm, type Form } from '@/store/common/form';
import { LeaveGuard } from '../frame/LeaveGuard';
import { ScreenFrame } from '../frame/ScreenFrame';
import { OutdatedRowNotice } from './OpenedRow';

interface Props<Values, Checked, Saved> {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** A field follows it until it is touched, so the form shows another admin's change. */
  initial: Values;
  schema: z.ZodType<Checked>;
  toInput?: (values: Values) => unknown;
  /** Asked before saving, when there is cause. */
  question?: (checked: Checked) => Question | null;
  /**
   * `edited` has only the fields that this admin touched, so that another admin's change is not undone.
   * A form that creates something sends it through `attempt`, so that saving again makes no second one.
   */
  save: (checked: Checked, more: { edited: Partial<Checked>; attempt: CreateAttempt }) => Promise<Saved>;
  /** In place of going back. */
  onSaved?: (saved: Saved) => void;
  children: (form: Form<Values>) => ReactNode;
}

/** Every admin form: a pinned Save that needs a connection, and a question before anything typed is lost. */
export function FormScreen<Values extends Record<string, unknown>, Checked extends object, Saved>(
  props: Props<Values, Checked, Saved>,
): ReactElement {
  const { title, subtitle, saveLabel, initial, schema, toInput, question, save, onSaved, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const offline = useOffline();
  const { ask, dialog } = useQuestion();
  const attempt = useCreateAttempt();
  const unanswered = useRef<string | null>(null);

  const form: Form<Values> = useForm({
    initial,
    schema,
    resumeAs: `form ${route.name} ${JSON.stringify(route.params ?? {})}`,
    toInput,
    async onSubmit(checked) {
      // After a lost answer, a name that now exists is this form's own.
      const isRepeat = unanswered.current === JSON.stringify(form.values);
      const doubt = !isRepeat && question?.(checked);
      if (doubt && !(await ask(doubt))) return;
      const edited = Object.entries(checked).filter(([name]) => form.isTouched(name));
      const saved = await save(checked, {
        edited: Object.fromEntries(edited) as Partial<Checked>,
        attempt,
      }).catch((error: unknown) => {
        unanswered.current = error instanceof ApiUnreachable ? JSON.stringify(form.values) : null;
        throw error;
      });
      if (!navigation.isFocused()) return;
      if (onSaved) onSaved(saved);
      else navigation.goBack();
    },
  });

  const footer = (
    <>
      <Notice message={form.error} />
      <Button
        label={saveLabel ?? t('common.save')}
        busy={form.busy && !dialog}
        disabled={offline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <ScreenFrame title={title} subtitle={subtitle} footer={footer}>
      <OutdatedRowNotice />
      {children(form)}
      {dialog}
      <LeaveGuard when={form.changed && !form.busy} />
    </ScreenFrame>
  );
}
