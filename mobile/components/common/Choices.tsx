import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/lib/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** A list makes the buttons checkboxes, and `onChange` is then called with the one that was toggled. */
  value: Value | readonly Value[] | null;
  onChange: (value: Value) => void;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  disabled?: boolean;
}

/** A few choices, all in view. They share a row and wrap; those with a `detail` get a row each. */
export function Choices<Value extends string>(props: Props<Value>): ReactElement {
  const { options, value, onChange, hideLabel, disabled, ...field } = props;
  const styles = useStyles();
  const several = typeof value === 'object' && value !== null;
  const buttons = (
    <View role={several ? 'group' : 'radiogroup'} aria-label={field.label} style={styles.group}>
      {options.map((option) => {
        const chosen = several ? value.includes(option.value) : value === option.value;
        const icon = chosen ? 'check' : option.icon;
        const tone = chosen ? 'blue' : undefined;
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.choice, option.detail !== undefined && styles.wide, chosen && styles.chosen]}
          >
            {icon && <AppIcon name={icon} size={18} tone={tone} />}
            <View style={styles.words}>
              <AppText variant="labelLarge" bold tone={tone}>
                {option.label}
              </AppText>
              {option.detail !== undefined && <AppText muted>{option.detail}</AppText>}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return hideLabel ? buttons : <Field {...field}>{buttons}</Field>;
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  wide: { width: '100%', justifyContent: 'flex-start' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tones.blue.tint },
  words: { flexShrink: 1 },
}));
