import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';

export function Fingerprint({ label, hash }: { label: string; hash: string }): ReactElement {
  return (
    <View>
      <AppText variant="labelMedium" muted bold>
        {label}
      </AppText>
      <AppText variant="bodySmall" muted selectable style={styles.hash}>
        {hash}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hash: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
