import { can, messageText, STATUS_TABLE, type ActionType, type FieldProblems } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTextField } from '@/components/cases/ActionTextField';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { actionBlocker, checkAction } from '@/lib/cases/action-form';
import { useLanguage } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { useActionText } from '@/store/cases/action-text';
import { actionFailureText, useCaseAction } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import { fieldsFor, fieldValues } from './action-spec';
import { actionSpec } from './action-table';
import { CaseFrame } from './CaseFrame';

interface Props {
  type: ActionType;
  open: OpenCase;
  onLeave: () => void;
}

export function ActionForm({ type, open, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const language = useLanguage();
  const now = useNow();
  const offline = useOffline();
  const { version: item } = open;
  const spec = actionSpec(type);
  const [title] = useState(spec.label(t, item));
  const [text, setText] = useActionText(item.id, type);
  const [chosen, setChosen] = useState<Record<string, unknown>>({});
  const [problems, setProblems] = useState<FieldProblems>({});
  const sender = useCaseAction(item.id, () => {
    setText('');
    onLeave();
  });

  const fields = fieldsFor(spec, item);
  const values = fieldValues(spec, item, chosen);
  const blocker = sender.busy || sender.done ? null : actionBlocker(item, type, role, now);
  const wantsText = spec.text.isAsked?.(item, values) ?? true;
  // When someone else's change has ruled the action out, what was typed can still reach the case.
  const sentAs = blocker && text.trim() !== '' ? 'comment' : type;

  function submit(): void {
    const [unanswered] = fields.find(([name, { missing }]) => missing && values[name] === undefined) ?? [];
    const checked = checkAction(item, { ...values, type: sentAs, text });
    const found: FieldProblems = checked.ok ? {} : { ...checked.fields };
    if (unanswered && sentAs === type) found[unanswered] = 'required';
    setProblems(found);
    if (checked.ok && Object.keys(found).length === 0) sender.send({ shown: item, action: checked.value });
  }

  function problemText(name: string): string | undefined {
    const problem = problems[name];
    return problem && messageText(problem, language);
  }

  const [, unchosen] = fields.find(([name, { missing }]) => missing && problems[name] === 'required') ?? [];
  const formProblem = unchosen?.missing?.(t, item) ?? problemText('body');
  const readers = can(role, 'handle_cases') ? 'seenByReporter' : 'seenByStaff';
  const confirm = {
    label: sentAs === type ? spec.confirm(t, item) : t('handling.asComment'),
    danger: actionSpec(sentAs).danger,
    busy: sender.busy,
    disabled: offline || sender.done,
    onPress: submit,
  };
  return (
    <CaseFrame
      title={title}
      subtitle={`#${item.number} · ${item.registration} · ${item.category_name}`}
      open={open}
      sender={sender}
      showsEnd={Object.keys(chosen).length > 0 && wantsText}
      footer={
        <>
          <Notice tone="amber" message={blocker && messageText(blocker, language)} />
          <Notice message={formProblem ?? actionFailureText(sender.error)} />
          {blocker && sentAs === type ? (
            <ButtonPair primary={{ label: t('handling.backToCase'), onPress: onLeave }} />
          ) : (
            <ButtonPair secondary={{ label: t('common.cancel'), onPress: onLeave }} primary={confirm} />
          )}
        </>
      }
    >
      {!blocker && (
        <>
          <AppText muted numberOfLines={3}>
            {item.description}
          </AppText>
          {spec.Notes && <spec.Notes item={item} />}
          {fields.map(
            ([name, { Picker }]) =>
              Picker && (
                <Picker
                  key={name}
                  item={item}
                  value={values[name]}
                  error={problemText(name)}
                  onChange={(value) => {
                    setChosen((before) => ({ ...before, [name]: value }));
                    setProblems({});
                  }}
                />
              ),
          )}
        </>
      )}
      {(text !== '' || (wantsText && !blocker)) && (
        <ActionTextField
          label={spec.text.label(t, item)}
          audience={(sentAs === type && spec.text.audience?.(t, item)) || t(`handling.text.${readers}`)}
          minLength={STATUS_TABLE[type].minText}
          phrases={Object.values(spec.text.phrases?.(t) ?? {})}
          autoFocus={spec.text.autoFocus}
          value={text}
          sending={sender.busy}
          error={problemText('text')}
          onChange={(typed) => {
            setText(typed);
            setProblems({});
          }}
        />
      )}
    </CaseFrame>
  );
}
