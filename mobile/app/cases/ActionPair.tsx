import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonPair } from '@/components/common/ButtonPair';
import { firstTapOnly, useJustTapped } from '@/store/cases/double-tap';

/** A pinned pair whose filled button acts on a case. It ignores the second tap of a double tap. */
export function ActionPair({ primary, secondary }: ComponentProps<typeof ButtonPair>): ReactElement {
  const justTapped = useJustTapped();
  return (
    <View style={justTapped && styles.untouchable}>
      <ButtonPair secondary={secondary} primary={{ ...primary, onPress: firstTapOnly(primary.onPress) }} />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
