import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnounced } from '@/lib/device/announce';
import { radius, space, useToneStyles, type Tone } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { LiveRegion } from './LiveRegion';

const ICONS: Partial<Record<Tone, IconName>> = { red: 'alert-circle', amber: 'alert', green: 'check-circle' };

interface Props {
  /** Nothing is shown without a message or a title, so an error that may be null can go straight in. */
  message?: string | null;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({ message, title, tone = 'red', icon, action }: Props): ReactElement | null {
  const { tint } = useToneStyles(tone);
  useAnnounced(message);
  if (!message && !title) return null;
  return (
    <LiveRegion role={tone === 'red' ? 'alert' : 'status'} style={[styles.notice, tint]}>
      <View style={styles.words}>
        <AppIcon name={icon ?? ICONS[tone] ?? 'information'} tone={tone} />
        <View style={styles.text}>
          {title ? (
            <AppText tone={tone} bold>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {action && <Button mode="text" {...action} style={styles.action} />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', borderRadius: radius.card },
  words: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: space.sm,
    padding: space.md,
  },
  text: { flex: 1 },
  action: { marginLeft: 'auto', maxWidth: '100%' },
});
