import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { holdChanges, isClosed, type CaseRow, type FullCase } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';
import { StateCard } from '@/components/vehicles/StateCard';
import { useTranslation } from '@/lib/i18n';
import { vehicleLabel } from '@/lib/vehicles/name';
import { hasNoStopNow, useVehicleState } from '@/lib/vehicles/state';
import { useOffline } from '@/store/api/connection';
import { caseQuery } from '@/store/cases/cache';
import { useCan } from '@/store/session';

/** Above a case whose vehicle is stopped, or which once stopped it. */
export function CaseVehicleState({ shown }: { shown: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const isStaff = useCan('handle_cases');
  // A stop, or its end, does not wait until the reader asks for the case's newer version.
  const { data: latest } = useQuery({ ...caseQuery(shown.id), enabled: false });
  const item = latest?.vehicle_id === shown.vehicle_id ? latest : shown;
  const lift: ButtonProps = {
    label: t('handling.action.release'),
    disabled: offline,
    onPress: () => navigation.navigate('CaseAction', { id: item.id, action: 'set_off_road' }),
  };
  const isLeftOver = isStaff && item.off_road && isClosed(item.status);
  return (
    <RowVehicleState
      row={item}
      hasHeld={holdChanges(item.events).some(Boolean)}
      actions={isLeftOver ? [lift] : []}
    />
  );
}

type HoldingRow = CaseRow & Partial<Pick<FullCase, 'held_by_other_case'>>;

interface RowProps {
  row: HoldingRow;
  /** Whether the case has ever stopped its vehicle. */
  hasHeld: boolean;
  /** Offered while the vehicle is stopped. */
  actions?: ButtonProps[];
}

export function RowVehicleState({ row, hasHeld, actions }: RowProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useVehicleState(row.vehicle_id, row.off_road_since);
  if (state.kind === 'stopped')
    return <StateCard state={state} detail={whoseStop(row, t)} actions={actions} />;
  if (state.kind !== 'unsent' && !hasHeld) return null;
  return hasNoStopNow(state) ? (
    <StateCard state={state} title={t('vehicles.backInService')} detail={t('vehicles.onCase.lifted')} />
  ) : (
    <StateCard state={state} />
  );
}

/** For staff, the way from a case to its vehicle's screen. */
export function VehicleLink({ item }: { item: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCan('see_all_cases')) return null;
  return (
    <Button
      mode="tonal"
      icon="truck-outline"
      label={t('vehicles.screen.open', { name: vehicleLabel(item) })}
      onPress={() => navigation.dispatch(StackActions.push('VehicleDetail', { id: item.vehicle_id }))}
    />
  );
}

/** Only staff are told of other cases. */
function whoseStop({ off_road, status, held_by_other_case }: HoldingRow, t: TFunction): string | undefined {
  if (!off_road) return held_by_other_case ? t('vehicles.onCase.other') : undefined;
  const own = t(isClosed(status) ? 'vehicles.onCase.closedHolds' : 'vehicles.onCase.holds');
  return held_by_other_case ? `${own} ${t('vehicles.onCase.alsoOther')}` : own;
}
