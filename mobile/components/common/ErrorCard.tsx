import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { EmptyCard } from './EmptyCard';

interface Props {
  message: string;
  onRetry: () => unknown;
  title?: string;
}

export function ErrorCard({ message, onRetry, title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyCard
        icon="alert-circle-outline"
        tone="red"
        title={title ?? t('common.errors.notLoaded')}
        hint={message}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
