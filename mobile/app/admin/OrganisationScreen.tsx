import { organisationChangeSchema } from '@vehicle-cases/domain';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { changeOrganisation } from '@/store/admin/sources';
import { useMembership } from '@/store/session';
import { FormScreen } from './FormScreen';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const { org_name, time_zone } = useMembership();
  const deviceZone = useCalendars()[0].timeZone;
  return (
    <FormScreen
      title={t('admin.organisation.title')}
      subtitle={t('admin.organisation.about')}
      initial={{ name: org_name, time_zone }}
      schema={organisationChangeSchema}
      save={(_, { edited }) => changeOrganisation(edited)}
    >
      {(form) => (
        <>
          <TextField label={t('admin.field.name')} {...form.field('name')} />
          <TextField
            label={t('admin.field.time_zone')}
            hint={t('admin.organisation.zoneHint')}
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('time_zone')}
          />
          {deviceZone && deviceZone !== form.values.time_zone && (
            <Button
              mode="outlined"
              icon="crosshairs-gps"
              label={t('admin.organisation.useDeviceZone', { zone: deviceZone })}
              onPress={() => form.field('time_zone').onChange(deviceZone)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
