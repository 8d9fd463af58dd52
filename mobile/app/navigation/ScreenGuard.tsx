import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';
import { ErrorBoundary } from '../frame/ErrorBoundary';

/** A screen that fails takes only itself down, so the tabs and the way back still work. */
export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary escape={<WayBack />}>{children}</ErrorBoundary>;
}

function WayBack(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <Button mode="text" label={t('common.back')} onPress={navigation.goBack} />
  ) : null;
}
