import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_SLOP, useLastPress } from '@/lib/common/double-tap';

/**
 * Covers the spot that was just tapped, so that a second tap reaches no field or picker either. It goes last
 * in the app and in each modal. Playwright waits for a covered control, so browser tests need no sleeps.
 */
export function DoubleTapShield(): ReactElement | null {
  const { press, recent } = useLastPress();
  if (!recent) return null;
  const point = press?.point;
  return (
    <View aria-hidden testID="double-tap-shield" style={[StyleSheet.absoluteFill, styles.layer]}>
      {point && <View collapsable={false} style={[styles.spot, { left: point.x, top: point.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  spot: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
    cursor: 'pointer',
    // Or a double click on it selects the whole screen's text.
    userSelect: 'none',
  },
});
