// The phone's link to the server, and the stand-in for expo-network.
export const { nodeFetch } = globalThis as typeof globalThis & { nodeFetch: typeof fetch };

const listeners = new Set<() => void>();
let link = new AbortController();

export const network = {
  /** Also breaks the calls and streams that are under way. */
  goOffline(): void {
    link.abort();
    for (const listener of listeners) listener();
  },
  goOnline(): void {
    if (link.signal.aborted) link = new AbortController();
    for (const listener of listeners) listener();
  },
};

export const phoneFetch: typeof fetch = (url, request) => {
  const signal = request?.signal ? AbortSignal.any([request.signal, link.signal]) : link.signal;
  return nodeFetch(url, { ...request, signal });
};

export function addNetworkStateListener(listener: () => void): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
