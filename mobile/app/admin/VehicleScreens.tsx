import { newVehicleSchema, typedRegistration, type Vehicle } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADMIN_ICONS } from '@/components/admin/icons';
import { RecordRow } from '@/components/admin/RecordRow';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { StopLine } from '@/components/vehicles/StopLine';
import { typedNumber } from '@/lib/admin/typed-number';
import { useTranslation } from '@/lib/i18n';
import { dotted, makeAndModel, vehicleLabel } from '@/lib/vehicles/name';
import { lastVehicleDepot, rememberVehicleDepot } from '@/store/admin/last-depot';
import { VEHICLES } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import type { Form } from '@/store/common/form';
import { useDepotName, useDepots, useVehicles } from '@/store/common/pickers';
import { useVehicleExport } from '@/store/spreadsheets/export';
import type { ScreenProps } from '../navigation/routes';
import { DepotField } from './DepotField';
import { FleetEditor, NEW } from './FleetEditor';
import { ListScreen } from './ListScreen';
import { similarVehicleQuestion } from './similar-vehicle-question';

type Values = Record<'registration' | 'fleet_number' | 'make' | 'model' | 'year', string> & {
  depot_id: string | null;
};

const REMEMBERING_DEPOT: typeof VEHICLES = {
  ...VEHICLES,
  async create(values, attempt) {
    const vehicle = await VEHICLES.create(values, attempt);
    rememberVehicleDepot(vehicle.depot_id);
    return vehicle;
  },
};

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  const depotName = useDepotName();
  const needsDepot = useDepots().data?.length === 0;
  const open = (id: string): void => navigation.navigate('Vehicle', { id });
  const addDepot = { label: t('admin.depots.add'), onPress: () => navigation.navigate('Depot', { id: NEW }) };
  const depotFirst = {
    icon: ADMIN_ICONS.depots,
    title: t('admin.setup.depot.title'),
    hint: t('admin.setup.depot.hint'),
  };
  return (
    <ListScreen
      topic="vehicles"
      source={VEHICLES}
      empty={needsDepot ? depotFirst : undefined}
      add={needsDepot ? addDepot : { label: t('admin.vehicles.add'), onPress: () => open(NEW) }}
      tools={<FileButtons onImport={() => navigation.navigate('ImportVehicles')} />}
      renderRow={(vehicle) => (
        <RecordRow
          title={vehicleLabel(vehicle)}
          detail={dotted(makeAndModel(vehicle), vehicle.year, depotName(vehicle.depot_id))}
          active={vehicle.active}
          onPress={() => open(vehicle.id)}
        >
          <StopLine id={vehicle.id} />
        </RecordRow>
      )}
    />
  );
}

function FileButtons({ onImport }: { onImport: () => void }): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { start, busy } = useVehicleExport();
  return (
    <View style={styles.fileButtons}>
      <Button mode="text" icon="file-table-outline" label={t('spreadsheets.import')} onPress={onImport} />
      <Button
        mode="text"
        icon="tray-arrow-down"
        label={t('spreadsheets.export')}
        busy={busy}
        disabled={offline}
        onPress={start}
      />
    </View>
  );
}

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>): ReactElement {
  const { t } = useTranslation();
  const depots = useDepots().data?.filter(({ active }) => active);
  const { data: fleet = [] } = useVehicles();
  const likelyDepot = depots?.length === 1 ? depots[0] : depots?.find(({ id }) => id === lastVehicleDepot());
  const addDepot = { label: t('admin.depots.add'), onPress: () => navigation.navigate('Depot', { id: NEW }) };
  return (
    <FleetEditor
      id={route.params.id}
      source={REMEMBERING_DEPOT}
      schema={newVehicleSchema}
      blank={{
        registration: '',
        fleet_number: '',
        depot_id: likelyDepot?.id ?? null,
        make: '',
        model: '',
        year: '',
      }}
      valuesOf={valuesOf}
      nameOf={vehicleLabel}
      question={({ registration }) => similarVehicleQuestion(fleet, route.params.id, registration, t)}
      toInput={toInput}
    >
      {(form) => (
        <>
          {depots?.length === 0 && (
            <Notice tone="amber" message={t('admin.setup.depot.hint')} action={addDepot} />
          )}
          <Fields form={form} isNew={route.params.id === NEW} />
        </>
      )}
    </FleetEditor>
  );
}

function Fields({ form, isNew }: { form: Form<Values>; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const registration = typedRegistration(form.values.registration);
  return (
    <>
      <TextField
        label={t('admin.field.registration')}
        hint={
          registration === form.values.registration
            ? undefined
            : t('admin.vehicles.savedAs', { registration })
        }
        autoFocus={isNew}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('registration')}
      />
      <TextField
        label={t('admin.vehicles.fleetNumber')}
        autoCorrect={false}
        {...form.field('fleet_number')}
      />
      <DepotField {...form.field('depot_id')} />
      <TextField label={t('admin.vehicles.make')} autoCorrect={false} {...form.field('make')} />
      <TextField label={t('admin.vehicles.model')} autoCorrect={false} {...form.field('model')} />
      <TextField
        label={t('admin.vehicles.year')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.field('year')}
      />
    </>
  );
}

function valuesOf({ registration, fleet_number, depot_id, make, model, year }: Vehicle): Values {
  return { registration, fleet_number: fleet_number ?? '', depot_id, make, model, year: String(year ?? '') };
}

function toInput(values: Values): unknown {
  const year = values.year.trim() === '' ? null : typedNumber(values.year);
  return { ...values, registration: typedRegistration(values.registration), year };
}

const styles = StyleSheet.create({ fileButtons: { flexDirection: 'row', flexWrap: 'wrap' } });
