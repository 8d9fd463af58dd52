import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';

interface Props {
  value: string[];
  onChange: (dates: string[]) => void;
  error?: string;
}

/** The date in the picker is already in `value`, so it is saved without another tap. */
export function ClosedDatesField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState<string | null>(null);
  const listed = picked === null ? value : value.slice(0, -1);
  const change = (dates: string[], date: string | null): void => {
    setPicked(date);
    onChange(date === null ? dates : [...dates, date]);
  };
  return (
    <>
      <DateField
        label={t('admin.hours.addClosed')}
        hint={t('admin.hours.closedHint')}
        error={error}
        value={picked}
        onChange={(date) => change(listed, date)}
      />
      {value.length > 0 && (
        <View style={styles.dates}>
          {[...new Set(listed)].sort().map((date) => (
            <Button
              key={date}
              mode="tonal"
              icon="close"
              label={format.date(date)}
              spokenLabel={t('admin.hours.remove', { date: format.date(date) })}
              onPress={() =>
                change(
                  listed.filter((other) => other !== date),
                  picked,
                )
              }
            />
          ))}
          {picked && (
            <Button
              mode="text"
              icon="plus"
              label={t('admin.hours.another')}
              onPress={() => setPicked(null)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
