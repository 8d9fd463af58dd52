import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { NowContext } from '@/lib/common/now';
import { StopsContext } from '@/lib/vehicles/state';
import { useNow } from '@/store/api/clock';
import { useStops } from '@/store/vehicles/stops';

/** The stopped vehicles, and the time that they and the rows of cases are shown by. */
export function StopsProvider({ children }: { children: ReactNode }): ReactElement {
  // Deferred, so that a tick does not hold up a scroll or a tap.
  const now = useDeferredValue(useNow());
  return (
    <NowContext value={now}>
      <StopsContext value={useStops()}>{children}</StopsContext>
    </NowContext>
  );
}
