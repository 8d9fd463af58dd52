const lastInLine = new Map<string, Promise<unknown>>();

/** Runs work once all earlier work of the same name has ended. In a browser, that includes other tabs'. */
export function inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  if (locks) return locks.request(name, work);
  const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
  lastInLine.set(name, turn);
  return turn;
}
