import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STEPS, type Step } from '@/lib/report/form';
import { makeStyles, radius, space } from '@/lib/theme';

/** Screen readers skip it, since the subtitle says the same. */
export function StepBar({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {STEPS.map((each, place) => (
        <View key={each} style={[styles.part, place <= STEPS.indexOf(step) && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.xs },
  part: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
}));
