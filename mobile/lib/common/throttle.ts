export interface Throttled {
  request(): void;
  stop(): void;
}

/**
 * Runs `work` at once when asked, then waits. Requests made meanwhile become one more run. The wait also
 * lasts until the work is done, so that on a slow link one refresh never cuts off the one before it.
 */
export function throttle(work: () => Promise<unknown>, intervalMs: number): Throttled {
  let state: 'idle' | 'waiting' | 'requested' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    state = 'waiting';
    const interval = new Promise((resolve) => {
      timer = setTimeout(resolve, intervalMs);
    });
    void Promise.allSettled([work(), interval]).then(() => {
      if (state === 'requested') run();
      else if (state === 'waiting') state = 'idle';
    });
  }

  return {
    request() {
      if (state === 'idle') run();
      else if (state === 'waiting') state = 'requested';
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
