import { messageText } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { ActionTextField } from '@/components/cases/ActionTextField';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { leastText } from '@/lib/cases/action-form';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { caseTitle } from '@/lib/vehicles/name';
import { useOffline } from '@/store/api/connection';
import { actionFailureText } from '@/store/cases/actions';
import { useCan } from '@/store/session';
import { CasePhotos } from '../report/CasePhotos';
import { fieldsFor } from './action-spec';
import { actionSpec } from './action-table';
import { CaseFrame } from './CaseFrame';
import { useActionForm, type ActionFormProps } from './use-action-form';

export function ActionForm(props: ActionFormProps): ReactElement {
  const { type, open, onLeave } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const offline = useOffline();
  const readers = useCan('handle_cases') ? 'seenByReporter' : 'seenByStaff';
  const form = useActionForm(props);
  const { opened, values, text, problems, blocker, sentAs, sender } = form;
  const { version: item } = open;
  const spec = actionSpec(type);
  const newPhotos = item.photos.slice(opened.photos.length);
  const fields = fieldsFor(spec, item);

  function problemText(name: string): string | undefined {
    const problem = problems[name];
    return problem && messageText(problem, language);
  }

  const [, unchosen] = fields.find(([name, { missing }]) => missing && problems[name] === 'required') ?? [];
  const formProblem = unchosen?.missing?.(t, item) ?? problemText('body');
  const remark = form.remark ? t(`handling.${form.remark}`) : blocker && messageText(blocker, language);
  const confirm = sentAs && {
    label:
      sentAs === type
        ? spec.confirm(t, opened)
        : t(`handling.sendAs.${sentAs === 'note' ? 'note' : 'comment'}`),
    danger: actionSpec(sentAs).danger,
    busy: sender.busy,
    disabled: offline || sender.done,
    onPress: form.submit,
  };
  return (
    <CaseFrame
      title={spec.label(t, opened)}
      subtitle={`${caseTitle(item)} · ${item.category_name}`}
      open={open}
      sender={sender}
      showsEnd={form.hasChosen && text !== null && spec.text.isAsked !== undefined}
      onArrived={form.onArrived}
      footer={
        <>
          {sentAs === type && spec.Warning && <spec.Warning item={item} values={values} />}
          <Notice tone="amber" message={remark} />
          <Notice message={formProblem ?? actionFailureText(sender.error)} />
          {confirm ? (
            <ButtonPair secondary={{ label: t('common.cancel'), onPress: form.cancel }} primary={confirm} />
          ) : (
            <ButtonPair primary={{ label: t('handling.backToCase'), onPress: onLeave }} />
          )}
        </>
      }
    >
      {!blocker && (
        <>
          <AppText muted numberOfLines={3}>
            {item.description}
          </AppText>
          {newPhotos.length > 0 && <CasePhotos item={{ id: item.id, photos: newPhotos }} />}
          {spec.Notes && <spec.Notes item={item} />}
          {fields.map(
            ([name, { Picker }]) =>
              Picker && (
                <Picker
                  key={name}
                  item={item}
                  value={values[name]}
                  values={values}
                  error={problemText(name)}
                  onChange={(value) => form.choose(name, value)}
                />
              ),
          )}
        </>
      )}
      {text !== null && (
        <ActionTextField
          label={spec.text.label(t, opened)}
          readers={spec.text.isInternal ? 'onlyStaff' : readers}
          minLength={leastText(sentAs ?? type)}
          phrases={Object.values(spec.text.phrases?.(t) ?? {})}
          autoFocus={spec.text.autoFocus}
          value={text}
          sending={sender.busy}
          error={problemText('text')}
          onChange={form.write}
        />
      )}
    </CaseFrame>
  );
}
