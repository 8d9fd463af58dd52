import type { Me } from '@vehicle-cases/domain';
import { useEffect, useState } from 'react';
import { entryAddress } from '@/lib/device/addresses';
import { switchOrganisation } from '../session/account';

/** A link in a mail to someone with several organisations names one. True while the session is moving to it. */
export function useSwitchToLinked(me: Me | null): boolean {
  const [linked, setLinked] = useState(() => /[?&]org=([\w-]+)/.exec(entryAddress() ?? '')?.[1]);
  const other = me?.memberships.find(
    ({ id, org_id }) => org_id === linked && id !== me.membership?.id,
  )?.org_id;
  useEffect(() => {
    if (other) switchOrganisation(other).catch(() => setLinked(undefined));
  }, [other]);
  return other !== undefined;
}
