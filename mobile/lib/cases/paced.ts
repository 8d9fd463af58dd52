export interface Paced {
  request(): void;
  stop(): void;
}

/**
 * Runs `work` at once when asked, then rests. Requests made meanwhile become one more run. The rest also
 * lasts until the work is done, so that on a slow link one refresh never cuts off the one before it.
 */
export function paced(work: () => Promise<unknown>, restMs: number): Paced {
  let state: 'idle' | 'resting' | 'wanted' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    state = 'resting';
    const rest = new Promise((resolve) => {
      timer = setTimeout(resolve, restMs);
    });
    void Promise.allSettled([work(), rest]).then(() => {
      if (state === 'wanted') run();
      else if (state === 'resting') state = 'idle';
    });
  }

  return {
    request() {
      if (state === 'idle') run();
      else if (state === 'resting') state = 'wanted';
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
