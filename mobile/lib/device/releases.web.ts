import { APP_URL } from './addresses.web';

const SCRIPT = `${APP_URL}service-worker.js`;
const RETRY_MS = 1000;
const QUIET_MS = 10_000;
const LOOK_EVERY_MS = 15 * 60_000;
const INPUT_EVENTS = ['pointerdown', 'keydown', 'wheel'];
const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=radio])';

// It is missing where the page is not served over HTTPS or from this machine.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
let isOutdated = false;
let isWithdrawn = false;

/**
 * Has the service worker keep the app's files, and reloads the page once it holds a later release and nothing
 * would be lost. Each tab decides for itself.
 */
export function followReleases(canReload: () => boolean): () => void {
  if (!workers) return () => undefined;
  const stopped = new AbortController();
  const { signal } = stopped;
  let lastInput = -Infinity;

  function askIfOutdated(): void {
    // A script that an extension has added is in no release, and would have the page reload for ever.
    const own = [...document.scripts].map(({ src }) => src).filter((src) => src.startsWith(APP_URL));
    workers?.controller?.postMessage(own);
  }

  function reloadIfFree(): void {
    const isQuiet = document.hidden || performance.now() - lastInput > QUIET_MS;
    if (!isOutdated || !isQuiet || hasOpenInput() || !canReload()) return;
    clearInterval(reloading);
    location.reload();
  }

  for (const type of INPUT_EVENTS) {
    addEventListener(type, () => (lastInput = performance.now()), { capture: true, passive: true, signal });
  }
  workers.addEventListener('controllerchange', askIfOutdated, { signal });
  workers.addEventListener('message', () => (isOutdated = true), { signal });
  const reloading = setInterval(reloadIfFree, RETRY_MS);
  const looking = setInterval(lookForRelease, LOOK_EVERY_MS);
  askIfOutdated();
  lookForRelease();
  return () => {
    stopped.abort();
    clearInterval(looking);
    clearInterval(reloading);
  };
}

/** It also registers the worker, which a failed first install leaves undone. Any failure waits for the next look. */
export function lookForRelease(): void {
  // Chromium would bring back the worker that was just removed, as long as a page still uses it.
  if (isWithdrawn) return;
  workers
    ?.register(SCRIPT, { scope: '/' })
    .then((registration) => registration.update())
    .catch(leaveIfWithdrawn)
    .catch(() => undefined);
}

/** A browser keeps a worker that the server no longer has, as after a restore of 0.1.0, and with it the old app. */
async function leaveIfWithdrawn(): Promise<void> {
  if (!workers?.controller) return;
  const { status, headers } = await fetch(SCRIPT, { method: 'HEAD' });
  // Some proxies answer 404 while the server is away.
  if (status !== 404 || !headers.has('X-Server-Time')) return;
  isWithdrawn = true;
  await (await workers.getRegistration())?.unregister();
  isOutdated = true;
}

function hasOpenInput(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>(TEXT_FIELDS)];
  return document.querySelector('[aria-modal=true]') !== null || fields.some(({ value }) => value !== '');
}
