import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from './routes';

export function UnavailableScreen({ navigation }: ScreenProps<'Unavailable'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('common.frame.unavailable')}>
      <EmptyCard
        icon="sign-direction-remove"
        title={t('common.frame.unavailableTitle')}
        hint={t('common.frame.unavailableHint')}
        action={{
          label: t('common.frame.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </ScreenFrame>
  );
}
