import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';

const KEY = 'interrupted';

/** What was on screen when the server ended a session, for the same member in the same role to go on with. */
export interface Interrupted {
  access: string;
  values: [name: string, value: unknown][];
}

const onScreen = new Map<string, unknown>();
let resumed = new Map<string, unknown>();

/** State that outlives a session which the server ends. Only one component at a time may use a name. */
export function useResumableState<Value>(
  name: string | null,
  initial: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(() =>
    name !== null && resumed.has(name) ? (resumed.get(name) as Value) : initial,
  );
  useEffect(() => {
    if (name === null) return;
    resumed.delete(name);
    onScreen.set(name, value);
    return () => void onScreen.delete(name);
  }, [name, value]);
  return [value, setValue];
}

export function whatIsOnScreen(access: string): Interrupted {
  return { access, values: [...onScreen] };
}

export function readInterrupted(): Interrupted | null {
  return readJson(cacheStorage, KEY);
}

export function storeInterrupted(interrupted: Interrupted | null): void {
  resumed = new Map();
  if (interrupted) writeJson(cacheStorage, KEY, interrupted);
}

/** For when it is known who has signed in. What was someone else's is dropped. */
export function resumeInterrupted(access: string): void {
  const interrupted = readInterrupted();
  cacheStorage.removeItem(KEY);
  resumed = new Map(interrupted?.access === access ? interrupted.values : []);
}
