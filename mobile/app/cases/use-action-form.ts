import { useNavigation } from '@react-navigation/native';
import type { FieldProblems, FullCase, MessageKey } from '@vehicle-cases/domain';
import { useState } from 'react';
import {
  actionBlocker,
  checkAction,
  requestKey,
  type FormRequest,
  type FormType,
} from '@/lib/cases/action-form';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useActionText } from '@/store/cases/action-text';
import { useCaseAction, type ActionSender } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { offerUndo, showSnackbar } from '@/store/common/snackbar';
import { useMembership } from '@/store/session';
import { fieldsFor, fieldValues } from './action-spec';
import { actionSpec } from './action-table';

type Values = Record<string, unknown>;

export interface ActionFormProps {
  type: FormType;
  open: OpenCase;
  /** Choices that were made on the way to the form. */
  preset?: Values;
  onLeave: () => void;
}

export interface ActionFormState {
  /** The case as it was when the form opened. It decides the form's wording. */
  opened: FullCase;
  values: Values;
  /** Null while the text field is hidden. A hidden text is never sent. */
  text: string | null;
  hasChosen: boolean;
  problems: FieldProblems;
  blocker: MessageKey | null;
  /** The action, or a comment or note where only its text can still reach the case. Null if nothing can. */
  sentAs: FormType | null;
  /** Why the text is all that is left to send, where no blocker says so. */
  remark: 'arrivedUnmended' | 'alreadySo' | null;
  sender: ActionSender;
  choose(name: string, value: unknown): void;
  write(text: string): void;
  submit(): void;
  cancel(): void;
  onArrived(request: FormRequest): void;
}

export function useActionForm({ type, open, preset, onLeave }: ActionFormProps): ActionFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMembership();
  const now = useNow();
  const { version: item } = open;
  const spec = actionSpec(type);
  const [opened] = useState(item);
  const [typed, setTyped] = useActionText(item.id, type);
  const [chosen, setChosen] = useState<Values>(preset ?? {});
  const [isTextWanted, setTextWanted] = useState(false);
  const [arrivedUnmended, setArrivedUnmended] = useState(false);
  const [problems, setProblems] = useState<FieldProblems>({});
  const sender = useCaseAction(item.id, finish);

  const values = fieldValues(spec, item, chosen, opened);
  const hasText = typed.trim() !== '';
  const blockerOf = (form: FormType): MessageKey | null =>
    sender.busy || sender.done ? null : actionBlocker(item, form, member, now);
  const blocker = blockerOf(type);
  const isAlreadySo = !sender.done && hasText && (spec.isAlreadySo?.(item, values) ?? false);
  // A colleague's change can make a reason unnecessary, but it does not take away the one just written.
  const isAsked = (spec.text.isAsked?.(item, values) ?? true) || isTextWanted || isAlreadySo;
  const text = (blocker ? hasText || isTextWanted : isAsked) ? typed : null;
  const textOnly = spec.text.isInternal ? 'note' : 'comment';
  const isTextOnly = blocker !== null || isAlreadySo;
  const sentAs = !isTextOnly ? type : hasText && !blockerOf(textOnly) ? textOnly : null;

  function finish(): void {
    setTyped('');
    onLeave();
  }

  function submit(): void {
    const [unanswered] =
      fieldsFor(spec, item).find(([name, { missing }]) => missing && values[name] === undefined) ?? [];
    const checked = checkAction(item, { ...values, type: sentAs ?? type, text });
    const found: FieldProblems = checked.ok ? {} : { ...checked.fields };
    if (unanswered && sentAs === type) found[unanswered] = 'required';
    setProblems(found);
    setTextWanted(Boolean(text));
    if (checked.ok && Object.keys(found).length === 0) sender.send({ shown: item, action: checked.value });
  }

  function cancel(): void {
    finish();
    if (!hasText || text === null) return;
    offerUndo(t('handling.discarded'), () => {
      setTyped(typed);
      navigation.navigate('CaseAction', { id: item.id, action: type });
    });
  }

  function onArrived(request: FormRequest): void {
    if (request.type !== type && request.type !== textOnly) return;
    const current = checkAction(item, { ...values, type: request.type, text });
    const isSame = current.ok && requestKey(item.id, current.value) === requestKey(item.id, request);
    // A reload keeps the text and not the choices.
    const isReloaded = Object.keys(chosen).length === 0 && (!hasText || typed.trim() === request.text);
    if (!isSame && !isReloaded) return setArrivedUnmended(true);
    finish();
    showSnackbar(t('handling.arrived'));
  }

  return {
    opened,
    values,
    text,
    hasChosen: Object.keys(chosen).length > 0,
    problems,
    blocker,
    sentAs,
    remark: arrivedUnmended ? 'arrivedUnmended' : isAlreadySo && !blocker ? 'alreadySo' : null,
    sender,
    choose(name, value) {
      setChosen((before) => ({ ...before, [name]: value }));
      setTextWanted(false);
      setProblems({});
    },
    write(written) {
      setTyped(written);
      setTextWanted(true);
      setProblems({});
    },
    submit,
    cancel,
    onArrived,
  };
}
