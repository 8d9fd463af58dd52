import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useLiveUpdates } from '@/store/cases/live-updates';
import { usePickersKeptReady } from '@/store/common/pickers';
import { useDeferredScreensPrefetch } from './use-deferred-screens';

/** Long enough for a slow phone to draw the answers. */
const PAINT_MS = 300;
/** On a weak signal the lists for a report matter more than the first screen's speed. */
const LONGEST_WAIT_MS = 3000;

/** Follows changes and fetches what later screens need, once the first screen has had its answers and drawn them. */
export function Prefetch(): ReactElement {
  const [isDue, setDue] = useState(false);
  return isDue ? <Fetching /> : <Waiting onDue={setDue} />;
}

function Waiting({ onDue }: { onDue: (isDue: true) => void }): null {
  const isBusy = useIsFetching() > 0;
  useEffect(() => {
    const timer = setTimeout(() => onDue(true), isBusy ? LONGEST_WAIT_MS : PAINT_MS);
    return () => clearTimeout(timer);
  }, [isBusy, onDue]);
  return null;
}

function Fetching(): null {
  // An opened stream has all that is on screen fetched again, so nothing is missed by waiting.
  useLiveUpdates();
  usePickersKeptReady();
  useDeferredScreensPrefetch();
  return null;
}
