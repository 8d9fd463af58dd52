import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NowContext } from '@/lib/common/now';
import { useAnnounced } from '@/lib/device/announce';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { type VehicleState } from '@/lib/vehicles/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { LiveRegion } from '../common/LiveRegion';

// Nothing here is green or ticked, since no report of a stop is no promise that the vehicle is sound.
const LOOKS: Record<VehicleState['kind'], Omit<Mark, 'label'>> = {
  stopped: { tone: 'red', icon: 'car-off' },
  unsent: { tone: 'red', icon: 'car-off' },
  retired: { tone: 'amber', icon: 'cancel' },
  unknown: { tone: 'amber', icon: 'help-circle-outline' },
  no_stop: { tone: 'neutral', icon: 'car-side' },
};

interface Props {
  state: VehicleState;
  /** The vehicle's name, where the screen does not give it. */
  name?: string;
  /** In place of the state's own words. */
  title?: string;
  detail?: string;
  actions?: ButtonProps[];
}

export function StateCard({ state, name, title, detail, actions = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = use(NowContext);
  const { tone, icon } = LOOKS[state.kind];
  const emphasis = tone === 'neutral' ? undefined : tone;
  const heading = title ?? t(`vehicles.state.${state.kind}`);
  const explanation = [
    state.kind === 'stopped' && t('vehicles.since', { time: format.moment(state.since, now) }),
    (state.kind === 'unsent' || state.kind === 'unknown') && t(`vehicles.${state.kind}Hint`),
    detail,
  ].filter(Boolean);
  useAnnounced(tone === 'red' ? heading : null);
  return (
    <Card testID="vehicle-state" tone={emphasis} style={styles.card}>
      <LiveRegion role="status" style={styles.state}>
        <AppIcon name={icon} size={28} tone={tone} />
        <View style={styles.words}>
          {name !== undefined && <AppText bold>{name}</AppText>}
          <AppText variant="titleMedium" bold tone={emphasis}>
            {heading}
          </AppText>
          {explanation.length > 0 && <AppText>{explanation.join(' ')}</AppText>}
          <SavedAt time={state.savedAt} />
        </View>
      </LiveRegion>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} mode="text" {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

/** The age of the list of stops, when it is not being kept up to date. */
export function SavedAt({ time }: { time: string | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = use(NowContext);
  return (
    time && (
      <AppText>{t('vehicles.asOf', { time: format.moment(time, now), age: format.ago(time, now) })}</AppText>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 0, padding: 0 },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
    maxWidth: '100%',
  },
});
