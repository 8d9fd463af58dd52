import { dateField } from '@vehicle-cases/domain';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, useColors } from '@/lib/theme';
import type { DateFieldProps } from './date-field-props';
import { Field, useBoxStyles } from './Field';

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const box = useBoxStyles();
  const style = { ...INPUT, color: useColors().text };
  // While a year is being typed the input says 0002, 0020, 0202. Those stay here.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function handle(typed: string): void {
    const whole = dateField.safeParse(typed).success;
    setUnfinished(whole ? null : typed);
    if (whole || typed === '') onChange(typed || null);
  }

  return (
    <Field {...field}>
      <View style={[box.box, Boolean(field.error) && box.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          max="2999-12-31"
          value={unfinished ?? value ?? ''}
          onChange={(event) => handle(event.target.value)}
          onBlur={() => setUnfinished(null)}
          style={style}
        />
      </View>
    </Field>
  );
}

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.field,
  background: 'transparent',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
