import { newVehicleSchema, typedRegistration, type Vehicle } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ADMIN_ICONS } from '@/components/admin/icons';
import { RecordRow } from '@/components/admin/RecordRow';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { StopLine } from '@/components/vehicles/StopLine';
import { typedNumber } from '@/lib/admin/typed-number';
import { VEHICLES } from '@/store/admin/sources';
import type { Form } from '@/store/common/form';
import { useDepotName, useDepots } from '@/store/common/pickers';
import type { ScreenProps } from '../navigation/routes';
import { DepotField } from './DepotField';
import { FleetEditor, NEW } from './FleetEditor';
import { ListScreen } from './ListScreen';

type Values = Record<'registration' | 'make' | 'model' | 'year', string> & { depot_id: string | null };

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
      renderRow={({ id, registration, make, model, year, depot_id, active }) => (
        <RecordRow
          title={registration}
          detail={[`${make} ${model}`, year, depotName(depot_id)].filter(Boolean).join(' · ')}
          active={active}
          onPress={() => open(id)}
        >
          <StopLine id={id} />
        </RecordRow>
      )}
    />
  );
}

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>): ReactElement {
  const { t } = useTranslation();
  const depots = useDepots().data?.filter(({ active }) => active);
  const onlyDepot = depots?.length === 1 ? depots[0] : undefined;
  const addDepot = { label: t('admin.depots.add'), onPress: () => navigation.navigate('Depot', { id: NEW }) };
  return (
    <FleetEditor
      id={route.params.id}
      source={VEHICLES}
      schema={newVehicleSchema}
      blank={{ registration: '', depot_id: onlyDepot?.id ?? null, make: '', model: '', year: '' }}
      valuesOf={valuesOf}
      nameOf={({ registration }) => registration}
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
      <DepotField {...form.field('depot_id')} />
      <TextField label={t('admin.field.make')} autoCorrect={false} {...form.field('make')} />
      <TextField label={t('admin.field.model')} autoCorrect={false} {...form.field('model')} />
      <TextField
        label={t('admin.vehicles.year')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.field('year')}
      />
    </>
  );
}

function valuesOf({ registration, depot_id, make, model, year }: Vehicle): Values {
  return { registration, depot_id, make, model, year: String(year ?? '') };
}

function toInput(values: Values): unknown {
  const year = values.year.trim() === '' ? null : typedNumber(values.year);
  return { ...values, registration: typedRegistration(values.registration), year };
}
