import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Button, type ButtonProps } from './Button';

interface Props {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** An outlined button beside a wider filled one. With large text they stack. */
export function ButtonPair({ primary, secondary }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      {secondary && <Button mode="outlined" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 3, maxWidth: '100%' },
});
