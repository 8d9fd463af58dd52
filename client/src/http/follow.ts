import type { StreamListener } from './stream';

// A change must show within 5 s, and that includes the time that the fetch takes.
const POLL_MS = 4000;
const FIRST_RECONNECT_MS = 1000;
const LAST_RECONNECT_MS = 30_000;

export type OpenStream = (listener: StreamListener, stop: AbortSignal) => Promise<void>;

export interface Follower extends Omit<StreamListener, 'onOpen' | 'onGap'> {
  /** Anything may have changed, the member's own role included: after a gap, and every 4 s without a stream. */
  onRefetch(): void;
}

/** Keeps a stream open, and polls whenever it is down. Gives a function that stops it. */
export function followCases(open: OpenStream, follower: Follower): () => void {
  const stopped = new AbortController();
  let poll: ReturnType<typeof setInterval> | undefined;
  let reconnect: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function stopPolling(): void {
    clearInterval(poll);
    poll = undefined;
  }

  function onOpen(): void {
    failures = 0;
    stopPolling();
    follower.onRefetch();
  }

  function onDown(): void {
    if (stopped.signal.aborted) return;
    // The server ends a stream when access changes, so the first loss is worth an immediate look.
    if (poll === undefined) follower.onRefetch();
    poll ??= setInterval(follower.onRefetch, POLL_MS);
    // Jitter keeps a restarted server from getting every phone back in the same instant.
    const longest = Math.min(FIRST_RECONNECT_MS * 2 ** failures++, LAST_RECONNECT_MS);
    reconnect = setTimeout(connect, longest * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    poll ??= setInterval(follower.onRefetch, POLL_MS);
    open({ ...follower, onOpen, onGap: follower.onRefetch }, stopped.signal).then(onDown, onDown);
  }

  connect();
  return () => {
    stopped.abort();
    stopPolling();
    clearTimeout(reconnect);
  };
}
