import { checkInput, messageText, spansField, WEEKDAYS, type Weekday } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { TextField } from '@/components/common/TextField';
import { spansText, typedSpans, type TypedWeek } from '@/lib/admin/typed-hours';
import { useLanguage, useTranslation } from '@/lib/i18n';

const DAYTIME = '07:00–16:00';
const USUAL_WEEK = { mon: DAYTIME, tue: DAYTIME, wed: DAYTIME, thu: DAYTIME, fri: DAYTIME, sat: '', sun: '' };

interface Props {
  /** Null for always open. */
  value: TypedWeek | null;
  onChange: (week: TypedWeek | null) => void;
  error?: string;
}

export function WeekField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // Kept while Always open is chosen, so that a slip loses nothing.
  const [lastWeek, setLastWeek] = useState<TypedWeek>(USUAL_WEEK);

  function problemOn(day: Weekday): string | undefined {
    if (!error || !value) return undefined;
    const spans = typedSpans(value[day]);
    if (!spans) return t('admin.hours.unreadable');
    const checked = checkInput(spansField, spans);
    return checked.ok ? undefined : messageText(Object.values(checked.fields)[0]!, language);
  }

  function readAs(typed: string): string | undefined {
    const spans = spansField.safeParse(typedSpans(typed)).data ?? [];
    const hours = spansText(spans);
    const isOvernight = spans.some(([opens, closes]) => closes < opens && closes !== '00:00');
    if (isOvernight) return t('admin.hours.overnight', { hours });
    return hours && hours !== typed ? t('admin.hours.readAs', { hours }) : undefined;
  }

  return (
    <>
      <Choices
        label={t('admin.field.opening_hours')}
        options={[
          { value: 'always', label: t('admin.hours.always') },
          { value: 'week', label: t('admin.hours.week') },
        ]}
        value={value ? 'week' : 'always'}
        onChange={(choice) => {
          if (value) setLastWeek(value);
          onChange(choice === 'week' ? (value ?? lastWeek) : null);
        }}
        hint={value ? t('admin.hours.format') : undefined}
        error={WEEKDAYS.some(problemOn) ? undefined : error}
      />
      {value &&
        WEEKDAYS.map((day) => (
          <TextField
            key={day}
            label={t(`admin.hours.day.${day}`)}
            placeholder={t('admin.hours.closed')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            value={value[day]}
            onChange={(typed) => onChange({ ...value, [day]: typed })}
            hint={readAs(value[day])}
            error={problemOn(day)}
          />
        ))}
    </>
  );
}
