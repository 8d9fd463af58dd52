import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { Option } from './options';

const NO_DRAFTS = '';

interface Props<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Names the row that stands for null, such as "All depots". Without it, that row goes once there is a value. */
  placeholder?: string;
}

/** The platform's picker, for a short list. On iOS it is a tall wheel, so it opens in a dialog. */
export function Select<Value extends string>(props: Props<Value>): ReactElement {
  const { options, value, onChange, placeholder, ...field } = props;
  const { t } = useTranslation();
  const box = useBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const nothing = { value: NO_DRAFTS, label: placeholder ?? t('common.choose') };
  const rows = chosen && placeholder === undefined ? options : [nothing, ...options];

  const picker = (
    <Picker<string>
      aria-label={field.label}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={chosen?.value ?? NO_DRAFTS}
      onValueChange={(picked) => onChange(options.find((option) => option.value === picked)?.value ?? null)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelRow}
      style={Platform.OS !== 'ios' && styles.inline}
    >
      {rows.map((row) => (
        <Picker.Item key={row.value} value={row.value} label={row.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={[box.box, styles.box, Boolean(field.error) && box.invalid]}>{picker}</View>
      </Field>
    );
  }
  const close = (): void => setOpen(false);
  return (
    <>
      <FieldButton
        {...field}
        text={chosen?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        title={field.label}
        onClose={close}
        buttons={<Button label={t('common.done')} onPress={close} />}
      >
        {picker}
      </Dialog>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { paddingRight: space.sm },
  inline: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    borderRadius: radius.field,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.background,
  },
  wheelRow: { color: colors.text },
}));
