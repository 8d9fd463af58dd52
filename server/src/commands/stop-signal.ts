const NPM_RUNS = ['start', 'cli', 'npx'];
const PARENT_CHECK_MS = 250;
const parent = process.ppid;

/** Resolves at SIGINT or SIGTERM. Further ones are ignored, since under npm one Ctrl-C arrives twice. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
    // npm hands SIGTERM to the shell that it runs us in, which may die without passing it on.
    if (NPM_RUNS.includes(process.env.npm_lifecycle_event ?? '')) {
      setInterval(() => process.ppid !== parent && resolve(), PARENT_CHECK_MS).unref();
    }
  });
}
