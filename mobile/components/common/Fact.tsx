import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { PlainView } from './Plain';

interface Props {
  label: string;
  /** Text, or something like a pill. No value shows as a dash. */
  children: ReactNode;
}

/** A label and its value, as a row of a card. A long value goes on a line of its own. */
export function Fact({ label, children }: Props): ReactElement {
  const value = children ?? '–';
  return (
    <PlainView style={styles.row}>
      <AppText plain muted style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText selectable variant="bodyLarge">
          {value}
        </AppText>
      )}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { minWidth: 104 },
});
