import { can, messageText, type ActionType, type FieldProblems } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionLooks } from '@/components/cases/action-looks';
import { ActionNotes } from '@/components/cases/ActionNotes';
import { ActionTextField } from '@/components/cases/ActionTextField';
import { Notice } from '@/components/common/Notice';
import { actionBlocker, asksForText, checkAction, preselected } from '@/lib/cases/action-form';
import { useLanguage } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { useActionText } from '@/store/cases/action-text';
import { actionFailureText, useCaseAction } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import { ActionChoice } from './ActionChoice';
import { ActionPair } from './ActionPair';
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
  const [title] = useState(useActionLooks(item.status)(type).label);
  const [text, setText] = useActionText(item.id, type);
  const [chosen, setChosen] = useState<string | null>(null);
  const [problems, setProblems] = useState<FieldProblems>({});
  const sender = useCaseAction(item.id, () => {
    setText('');
    onLeave();
  });

  const to = chosen ?? preselected(type, item);
  const blocker = sender.busy || sender.done ? null : actionBlocker(item, type, role, now);
  const wantsText = asksForText(type, item, to);
  // When someone else's change has ruled the action out, what was typed can still reach the case.
  const sentAs = blocker && text.trim() !== '' ? 'comment' : type;

  function submit(): void {
    const checked = checkAction(item, { type: sentAs, to, text });
    setProblems(checked.ok ? {} : checked.fields);
    if (checked.ok) sender.send({ shown: item, action: checked.value });
  }

  const unchosen = problems.to && t(type === 'assign' ? 'handling.assign.choose' : 'rating.choose');
  const confirm = {
    label: sentAs === type ? t(`handling.confirm.${type}`) : t('handling.asComment'),
    danger: sentAs === 'reject',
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
      showsEnd={chosen !== null && wantsText}
      footer={
        <>
          <Notice tone="amber" message={blocker && messageText(blocker, language)} />
          <Notice message={unchosen ?? actionFailureText(sender.error)} />
          {blocker && sentAs === type ? (
            <ActionPair primary={{ label: t('handling.backToCase'), onPress: onLeave }} />
          ) : (
            <ActionPair secondary={{ label: t('common.cancel'), onPress: onLeave }} primary={confirm} />
          )}
        </>
      }
    >
      {!blocker && <ActionNotes type={type} item={item} />}
      {!blocker && (
        <ActionChoice
          type={type}
          item={item}
          value={to}
          onChange={(value) => {
            setChosen(value);
            setProblems({});
          }}
        />
      )}
      {(text !== '' || (wantsText && !blocker)) && (
        <ActionTextField
          type={type}
          byStaff={can(role, 'handle_cases')}
          value={text}
          sending={sender.busy}
          error={problems.text && messageText(problems.text, language)}
          onChange={(typed) => {
            setText(typed);
            setProblems({});
          }}
        />
      )}
    </CaseFrame>
  );
}
