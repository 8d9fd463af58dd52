import type { ComponentType, ReactElement } from 'react';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { useTranslation } from '@/lib/i18n';
import { ScreenFrame } from '../frame/ScreenFrame';
import type * as DeferredScreens from './deferred-screens';
import { useDeferredScreens } from './use-deferred-screens';

type Screens = typeof DeferredScreens;

/** Stands in for a screen of `deferred-screens.ts`, so that opening the app neither fetches nor runs its code. */
export function deferredScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  return ((props: object) => <DeferredScreen name={name} props={props} />) as Screens[Name];
}

function DeferredScreen({ name, props }: { name: keyof Screens; props: object }): ReactElement {
  const { t } = useTranslation();
  const { screens, retry } = useDeferredScreens();
  if (screens) {
    const Screen = screens[name] as ComponentType;
    return <Screen {...props} />;
  }
  return (
    <ScreenFrame title={t('common.appName')}>
      {retry ? <ErrorCard message={t('common.frame.notFetched')} onRetry={retry} /> : <Skeleton />}
    </ScreenFrame>
  );
}
