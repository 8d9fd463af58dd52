import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useDepots, useHasNoVehicles } from '@/store/common/pickers';
import { useCan, useMembership } from '@/store/session';
import { ScreenFrame } from './ScreenFrame';

/** An organisation without vehicles can have no cases, so a screen of cases says what an admin must add first. */
export function FleetRequired({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return useHasNoVehicles() ? <SetUpScreen title={title} /> : children;
}

function SetUpScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const administers = useCan('administer');
  const missing = useDepots().data?.length === 0 ? 'depot' : 'vehicles';
  const openAdmin = (): void => navigation.navigate('Admin');
  return (
    <ScreenFrame
      title={title}
      subtitle={org_name}
      footer={administers && <Button icon="cog" label={t('admin.title')} onPress={openAdmin} />}
    >
      {administers ? (
        <EmptyCard
          icon="car-multiple"
          title={t('admin.setup.vehicle.title')}
          hint={t('home.setUpHint')}
          action={{ label: t('home.setUpAction'), onPress: openAdmin }}
        />
      ) : (
        <EmptyCard icon="car-multiple" title={t('home.noFleet.title')} hint={t(`home.noFleet.${missing}`)} />
      )}
    </ScreenFrame>
  );
}
