import { isClosed, type CaseRow } from '@vehicle-cases/domain';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NowContext } from '@/lib/common/now';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { hasNoStopNow, useVehicleState } from '@/lib/vehicles/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PlainView } from '../common/Plain';

interface Props {
  id: string;
  /** On a case's row: since when that case holds the vehicle, or null if it does not. */
  heldSince?: string | null;
  /** Leaves out since when. */
  brief?: boolean;
}

/** "Do not drive", and since when, under a vehicle's name. Nothing for one that is not stopped. */
export function StopLine({ id, heldSince, brief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const state = useVehicleState(id, heldSince);
  if (state.kind !== 'stopped' && state.kind !== 'unsent') return null;
  if (state.kind === 'stopped' && !brief)
    return <StoppedSince since={state.since} byOtherCase={heldSince === null} />;
  return <MarkLine tone="red" icon="car-off" label={t(`vehicles.state.${state.kind}`)} />;
}

function StoppedSince({ since, byOtherCase }: { since: string; byOtherCase: boolean }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().moment(since, use(NowContext));
  const label = t(byOtherCase ? 'vehicles.stoppedByOther' : 'vehicles.stoppedSince', { time });
  return <MarkLine tone="red" icon="car-off" label={label} />;
}

/** The state of a case's vehicle, on the case's row. */
export function CaseStopLine({ row, brief }: { row: CaseRow; brief?: boolean }): ReactElement {
  const { t } = useTranslation();
  const state = useVehicleState(row.vehicle_id, row.off_road_since);
  return !row.drivable && hasNoStopNow(state) ? (
    <MarkLine tone="neutral" icon="car-side" label={t('vehicles.backInService')} />
  ) : (
    <StopLine id={row.vehicle_id} heldSince={row.off_road_since} brief={brief} />
  );
}

export function ClosedHoldLine({ row }: { row: CaseRow }): ReactElement | null {
  const { t } = useTranslation();
  if (!row.off_road || !isClosed(row.status)) return null;
  return <MarkLine tone="amber" icon="alert" label={t('vehicles.offRoad.closedPill')} />;
}

export function MarkLine({ tone, icon, label }: Mark): ReactElement {
  return (
    <PlainView style={styles.line}>
      <AppIcon plain name={icon} size={16} tone={tone} />
      <AppText plain variant="labelLarge" tone={tone} bold>
        {label}
      </AppText>
    </PlainView>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
