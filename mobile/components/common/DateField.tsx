import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { asDate, isoDate, useFormat } from '@/lib/i18n/format';
import { useScheme } from '@/lib/theme';
import { Button } from './Button';
import type { DateFieldProps } from './date-field-props';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const scheme = useScheme();
  const [onWheel, setOnWheel] = useState<Date | null>(null);

  function open(): void {
    const start = value === null ? new Date() : asDate(value);
    if (Platform.OS === 'ios') return setOnWheel(start);
    DateTimePickerAndroid.open({ value: start, mode: 'date', onValueChange: (_, date) => choose(date) });
  }

  function choose(date: Date): void {
    setOnWheel(null);
    onChange(isoDate(date));
  }

  return (
    <>
      <FieldButton
        {...field}
        text={value === null ? undefined : format.date(value)}
        icon="calendar"
        onPress={open}
        onClear={() => onChange(null)}
      />
      {onWheel && (
        <Dialog
          open
          title={field.label}
          onClose={() => setOnWheel(null)}
          buttons={<Button label={t('common.done')} onPress={() => choose(onWheel)} />}
        >
          <DateTimePicker
            value={onWheel}
            mode="date"
            display="spinner"
            locale={language}
            themeVariant={scheme}
            onValueChange={(_, date) => setOnWheel(date)}
          />
        </Dialog>
      )}
    </>
  );
}
