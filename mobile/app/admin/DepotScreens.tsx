import { newDepotSchema } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { ClosedDatesField } from '@/components/admin/ClosedDatesField';
import { RecordRow } from '@/components/admin/RecordRow';
import { WeekField } from '@/components/admin/WeekField';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { fromTypedWeek, toTypedWeek, type TypedWeek } from '@/lib/admin/typed-hours';
import { useTranslation } from '@/lib/i18n';
import { DEPOTS } from '@/store/admin/sources';
import { useDepots, useSlaHours, useVehicles } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { duplicateNameQuestion } from './duplicate-name-question';
import { FleetEditor, NEW } from './FleetEditor';
import { ListScreen } from './ListScreen';

const BLANK = { name: '', opening_hours: null as TypedWeek | null, closed_dates: [] as string[] };

export function DepotsScreen({ navigation }: ScreenProps<'Depots'>): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles().data;
  const size = (id: string): string | undefined =>
    vehicles &&
    t('admin.depots.vehicles', {
      count: vehicles.filter(({ depot_id, active }) => active && depot_id === id).length,
    });
  const open = (id: string): void => navigation.navigate('Depot', { id });
  return (
    <ListScreen
      topic="depots"
      source={DEPOTS}
      add={{ label: t('admin.depots.add'), onPress: () => open(NEW) }}
      renderRow={({ id, name, active }) => (
        <RecordRow title={name} detail={size(id)} active={active} onPress={() => open(id)} />
      )}
    />
  );
}

export function DepotScreen({ route }: ScreenProps<'Depot'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const { data: depots = [] } = useDepots();
  return (
    <FleetEditor
      id={id}
      source={DEPOTS}
      schema={newDepotSchema}
      blank={BLANK}
      valuesOf={({ name, opening_hours, closed_dates }) => ({
        name,
        opening_hours: opening_hours && toTypedWeek(opening_hours),
        closed_dates,
      })}
      toInput={(typed) => ({
        ...typed,
        opening_hours: typed.opening_hours && fromTypedWeek(typed.opening_hours),
      })}
      nameOf={({ name }) => name}
      question={({ name }) => duplicateNameQuestion(depots, id, name, t)}
    >
      {(form) => (
        <>
          <TextField
            label={t('admin.field.name')}
            autoFocus={id === NEW}
            onSubmitEditing={form.submit}
            {...form.field('name')}
          />
          <WeekField {...form.field('opening_hours')} />
          <ClosedDatesField {...form.field('closed_dates')} />
          {(form.values.opening_hours || form.values.closed_dates.length > 0) && <CountedHoursNote />}
        </>
      )}
    </FleetEditor>
  );
}

/** Which deadlines the hours bear on. */
function CountedHoursNote(): ReactElement | null {
  const { t } = useTranslation();
  const zone = useMembership().time_zone;
  const counted = useSlaHours().data?.opening_hours_for;
  if (!counted) return null;
  const severities = counted.map((severity) => t(`common.severity.${severity}`)).join(', ');
  return (
    <Notice
      tone="blue"
      message={severities ? t('admin.hours.counted', { zone, severities }) : t('admin.hours.notCounted')}
    />
  );
}
