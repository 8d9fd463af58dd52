import { ApiRefusal, ApiUnreachable, createHttpCaseApi } from '@vehicle-cases/client';
import { create } from 'zustand';
import { SERVER_URL } from '@/lib/device/addresses';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { queryClient } from '../query/query-client';
import { syncServerTime } from './clock';

const RECHECK_MS = 3000;

export const useConnection = create(() => ({ offline: false, trial: false }));

const probe = createHttpCaseApi({ baseUrl: SERVER_URL, token: () => null, onServerTime: syncServerTime });
let checking: Promise<boolean> | null = null;
let answers = 0;

export function useOffline(): boolean {
  return useConnection((connection) => connection.offline);
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => before.offline && !now.offline && listener());
}

/** Asks the server whether it is there. One call can fail alone, so only this says "Offline". */
export function checkConnection(): Promise<boolean> {
  checking ??= askServer().finally(() => (checking = null));
  return checking;
}

export function markOnline(): void {
  answers += 1;
  if (!useConnection.getState().offline) return;
  useConnection.setState({ offline: false });
  void queryClient.invalidateQueries();
}

export function watchConnection(): () => void {
  void checkConnection();
  const timer = setInterval(() => {
    if (useConnection.getState().offline) void checkConnection();
  }, RECHECK_MS);
  const stopListening = onResumeOrNetworkChange(() => void checkConnection());
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

async function askServer(): Promise<boolean> {
  const answersBefore = answers;
  try {
    const { trial } = await probe.health();
    useConnection.setState({ trial });
  } catch (error) {
    // A probe can time out long after the link came back, as a later answer to another call shows.
    const outdated = error instanceof ApiUnreachable && error.reason === 'timeout' && answers > answersBefore;
    if (!(error instanceof ApiRefusal) && !outdated) {
      useConnection.setState({ offline: true });
      return false;
    }
  }
  markOnline();
  return true;
}
