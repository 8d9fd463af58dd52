import type { ReactElement, ReactNode } from 'react';
import { StopsContext } from '@/lib/vehicles/state';
import { useStops } from '@/store/vehicles/stops';

export function StopsProvider({ children }: { children: ReactNode }): ReactElement {
  return <StopsContext value={useStops()}>{children}</StopsContext>;
}
