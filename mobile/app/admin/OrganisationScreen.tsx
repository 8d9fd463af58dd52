import { organisationChangeSchema } from '@vehicle-cases/domain';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useTranslation } from '@/lib/i18n';
import { useOrganisation } from '@/store/admin/queries';
import { changeOrganisation } from '@/store/admin/sources';
import { useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';
import { FormScreen } from './FormScreen';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const { org_name, time_zone } = useMembership();
  const organisation = useOrganisation();
  const deviceZone = useCalendars()[0].timeZone;
  return (
    <FormScreen
      title={t('admin.organisation.title')}
      subtitle={t('admin.organisation.about')}
      initial={{
        name: org_name,
        time_zone,
        email_domains: organisation.data?.email_domains.join(', ') ?? '',
      }}
      schema={organisationChangeSchema}
      toInput={(values) => ({
        ...values,
        email_domains: values.email_domains.split(/[\s,;]+/).filter(Boolean),
      })}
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
          <Loaded query={organisation} skeletonRows={1}>
            {() => (
              <TextField
                label={t('admin.field.email_domains')}
                hint={t('access.domainsHint')}
                autoCapitalize="none"
                autoCorrect={false}
                {...form.field('email_domains')}
              />
            )}
          </Loaded>
        </>
      )}
    </FormScreen>
  );
}
