import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';

export interface EmptyCardProps {
  icon: IconName;
  title: string;
  /** The next step. */
  hint?: string;
  action?: ButtonProps;
  tone?: Tone;
}

export function EmptyCard({ icon, title, hint, action, tone = 'blue' }: EmptyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppIcon name={icon} size={48} tone={tone} />
      <AppText variant="titleLarge" bold centred style={styles.title}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText muted centred>
          {hint}
        </AppText>
      )}
      {action && <Button mode="tonal" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xl },
  title: { fontSize: 20 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl, maxWidth: '100%' },
});
