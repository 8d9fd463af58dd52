const lastQueued = new Map<string, Promise<unknown>>();

/** Runs work once all earlier work of the same name has ended. In a browser, that includes other tabs'. */
export function withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  if (locks) return locks.request(name, work);
  const result = (lastQueued.get(name) ?? Promise.resolve()).then(work, work);
  lastQueued.set(name, result);
  return result;
}
