import { useState, type ComponentType, type ReactElement } from 'react';
import { forgetEntryAddress } from '@/lib/device/addresses';
import { useMembership } from '@/store/session';
import { StopsProvider } from '../vehicles/StopsProvider';
import { AppStack } from './AppStack';
import { memberLinking } from './linking';
import { Stack } from './navigators';
import { canBeWide, PaneLayout } from './PaneLayout';
import { Prefetch } from './Prefetch';
import { RoleTabs } from './RoleTabs';
import { screensFor, SERVICES } from './topics';
import { UnavailableScreen } from './UnavailableScreen';

export function MemberNavigator(): ReactElement {
  const { role } = useMembership();
  const [hasPanes] = useState(canBeWide);
  return (
    <StopsProvider>
      {SERVICES.map((Service, place) => (
        <Service key={place} />
      ))}
      <AppStack
        linking={memberLinking(role)}
        onReady={forgetEntryAddress}
        layout={hasPanes ? (stack) => <PaneLayout {...stack} /> : undefined}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {screensFor(role).map(({ name, component }) => (
          // `ScreenEntry` has already matched each component with its name.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
        <Stack.Screen name="Unavailable" component={UnavailableScreen} />
      </AppStack>
      <Prefetch />
    </StopsProvider>
  );
}
