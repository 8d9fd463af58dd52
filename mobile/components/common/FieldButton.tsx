import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens something else to change it. */
export function FieldButton({ text, placeholder, icon, onPress, onClear, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const box = useBoxStyles();
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <View style={[box.box, Boolean(field.error) && box.invalid]}>
        <Touchable aria-label={`${field.label}: ${shown}`} onPress={onPress} style={styles.button}>
          <AppText variant="bodyLarge" muted={text === undefined}>
            {shown}
          </AppText>
          <AppIcon name={icon} size={22} />
        </Touchable>
        {onClear && text !== undefined && (
          <IconButton icon="close" label={t('common.clearField', { label: field.label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
});
