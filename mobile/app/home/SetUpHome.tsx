import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useMembership } from '@/store/session';
import { ScreenFrame } from '../frame/ScreenFrame';

/** An organisation without vehicles can have no cases, so its admin has one thing to do. */
export function SetUpHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const openAdmin = (): void => navigation.navigate('Admin');
  return (
    <ScreenFrame
      title={t('common.tabs.Home')}
      subtitle={org_name}
      footer={<Button icon="cog" label={t('admin.title')} onPress={openAdmin} />}
    >
      <EmptyCard
        icon="car-multiple"
        title={t('admin.setup.vehicle.title')}
        hint={t('home.setUpHint')}
        action={{ label: t('home.setUpAction'), onPress: openAdmin }}
      />
    </ScreenFrame>
  );
}
