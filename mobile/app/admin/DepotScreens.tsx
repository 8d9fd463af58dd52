import { newDepotSchema } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '@/components/admin/RecordRow';
import { TextField } from '@/components/common/TextField';
import { DEPOTS } from '@/store/admin/sources';
import { useDepots, useVehicles } from '@/store/common/pickers';
import type { ScreenProps } from '../navigation/routes';
import { duplicateNameQuestion } from './duplicate-name-question';
import { FleetEditor, NEW } from './FleetEditor';
import { ListScreen } from './ListScreen';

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
      blank={{ name: '' }}
      valuesOf={({ name }) => ({ name })}
      nameOf={({ name }) => name}
      question={({ name }) => duplicateNameQuestion(depots, id, name, t)}
    >
      {(form) => (
        <TextField
          label={t('admin.field.name')}
          autoFocus={id === NEW}
          onSubmitEditing={form.submit}
          {...form.field('name')}
        />
      )}
    </FleetEditor>
  );
}
