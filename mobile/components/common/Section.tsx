import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/lib/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Beside the heading, such as a pencil. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.heading}>
          <AppText role="heading" aria-level={2} variant="titleLarge" bold style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
        <Divider bold />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 36 },
  title: { fontSize: 20 },
});
