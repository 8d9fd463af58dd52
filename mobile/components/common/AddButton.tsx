import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { COLUMN, makeStyles, radius, space, useColors } from '@/lib/theme';

export interface AddButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function AddButton({ label, onPress, disabled }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const { onPrimary, muted } = useColors();
  const press = useSinglePress(onPress, disabled);
  return (
    <View style={styles.layer}>
      <View style={styles.column}>
        <FAB
          icon="plus"
          mode="flat"
          animated={false}
          label={label}
          color={disabled ? muted : onPrimary}
          disabled={disabled}
          onPress={press}
          style={[styles.button, disabled && styles.disabled]}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  column: { ...COLUMN, alignItems: 'flex-end', padding: space.lg, pointerEvents: 'box-none' },
  button: { borderRadius: radius.round, backgroundColor: colors.primary },
  // Paper's own is see-through, and rows pass beneath it.
  disabled: { backgroundColor: colors.tones.neutral.tint },
}));
