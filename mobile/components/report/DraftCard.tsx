import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { LiveRegion } from '../common/LiveRegion';
import { Pill } from '../common/Pill';

interface Props {
  title: string;
  /** Muted, beneath the title. */
  note?: string;
  excerpt: string;
  state: Mark;
  /** What the server said, or how far the draft has come. */
  explanation?: string;
  actions: ButtonProps[];
  children?: ReactNode;
}

/** A report that is still on the device. */
export function DraftCard({
  title,
  note,
  excerpt,
  state,
  explanation,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="draft">
      <View>
        <View style={styles.heading}>
          <AppText variant="titleMedium" bold>
            {title}
          </AppText>
          <Pill tone="amber" icon="pencil" label={t('report.drafts.badge')} />
        </View>
        {note ? (
          <AppText variant="bodySmall" muted>
            {note}
          </AppText>
        ) : null}
      </View>
      {excerpt ? <AppText numberOfLines={2}>{excerpt}</AppText> : null}
      <LiveRegion role="status" style={styles.state}>
        <AppIcon name={state.icon} tone={state.tone} />
        <View style={styles.words}>
          <AppText tone={state.tone} bold>
            {state.label}
          </AppText>
          {explanation ? <AppText>{explanation}</AppText> : null}
        </View>
      </LiveRegion>
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} mode={action.danger ? 'text' : 'tonal'} {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  state: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
