import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, space } from '@/lib/theme';
import { AppText } from './AppText';

export function Progress({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  return (
    <View style={styles.progress}>
      <AppText variant="titleMedium" bold>
        {label}
      </AppText>
      <View>
        <ProgressBar aria-label={label} animatedValue={done / total} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  bar: { height: 8, borderRadius: radius.round },
});
