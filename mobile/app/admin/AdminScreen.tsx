import type { ReactElement } from 'react';
import { ADMIN_ICONS } from '@/components/admin/icons';
import { Button } from '@/components/common/Button';
import { EmptyCard } from '@/components/common/EmptyCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { SETUP_STEPS, useSetupStep, type SetupStep } from '@/store/admin/queries';
import { useOffline } from '@/store/api/connection';
import { useMembership } from '@/store/session';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { NEW } from './FleetEditor';

const GROUPS = [
  {
    name: 'fleet',
    links: [
      ['depots', 'Depots'],
      ['vehicles', 'Vehicles'],
      ['categories', 'Categories'],
    ],
  },
  {
    name: 'people',
    links: [
      ['members', 'Members'],
      ['invites', 'Invites'],
    ],
  },
  {
    name: 'settings',
    links: [
      ['sla', 'Sla'],
      ['organisation', 'Organisation'],
      ['apiKeys', 'ApiKeys'],
      ['log', 'AdminLog'],
    ],
  },
] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation();
  const { org_name } = useMembership();
  const offline = useOffline();
  const step = useSetupStep();
  const begin: Record<SetupStep, () => void> = {
    depot: () => navigation.navigate('Depot', { id: NEW }),
    vehicle: () => navigation.navigate('Vehicle', { id: NEW }),
    invite: () => navigation.navigate('NewInvite'),
  };
  return (
    <ScreenFrame title={t('admin.title')} subtitle={org_name}>
      {step && (
        <Section title={t('admin.setup.step', { step: SETUP_STEPS.indexOf(step) + 1 })}>
          <EmptyCard
            icon={ADMIN_ICONS[`${step}s`]}
            title={t(`admin.setup.${step}.title`)}
            hint={t(`admin.setup.${step}.hint`)}
            action={{
              mode: 'filled',
              icon: 'plus',
              label: t(`admin.${step}s.add`),
              disabled: offline,
              onPress: begin[step],
            }}
          />
          {step !== 'invite' && (
            <Button
              mode="tonal"
              icon="file-table-outline"
              label={t('spreadsheets.title')}
              onPress={() => navigation.navigate('ImportVehicles')}
            />
          )}
        </Section>
      )}
      {GROUPS.map(({ name, links }) => (
        <Section key={name} title={t(`admin.group.${name}`)}>
          {links.map(([topic, screen]) => (
            <ListRow
              key={topic}
              icon={ADMIN_ICONS[topic]}
              title={t(`admin.${topic}.title`)}
              detail={t(`admin.${topic}.about`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Section>
      ))}
    </ScreenFrame>
  );
}
