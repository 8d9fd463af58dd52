import type { ReactElement } from 'react';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** The room that a list leaves after its last row, so that the button covers nothing. */
export const ADD_BUTTON_ROOM = 88;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function AddButton({ label, onPress, disabled }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const { onPrimary } = useColors();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Glyph name="plus" size={24} color={onPrimary} />
      <AppText variant="titleMedium" bold style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    maxWidth: '90%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  label: { color: colors.onPrimary },
}));
