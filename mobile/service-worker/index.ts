// Keeps one release of the web app's files in the browser. No answer of the API is ever stored here.
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-service-worker.ts. */
declare const RELEASE: { id: string; files: PrecacheEntry[] };

/** Chromium's static routing, which TypeScript's library lacks. */
type InstallEvent = ExtendableEvent & { addRoutes?(rules: object[]): Promise<void> };

const CACHE_PREFIX = 'release-';
const ADDRESS_OF_FILE = /^[^?]*\.[a-z\d]+(\?|$)/i;

// Each release has a cache of its own, so that a page of an earlier one can still load its screens.
const cacheName = CACHE_PREFIX + RELEASE.id;
const precache = new PrecacheController({ cacheName });
precache.addToCacheList(RELEASE.files);

self.addEventListener('install', (event: InstallEvent) => {
  // Calls to the API then never wait for this worker to start.
  void event.addRoutes?.([
    { condition: { urlPattern: '/app/*' }, source: 'fetch-event' },
    { condition: { requestMode: 'cors' }, source: 'network' },
  ]);
  event.waitUntil(precache.install(event).then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// A page names its scripts, and is told if they are those of another release.
self.addEventListener('message', (event) => {
  const isCurrent = (event.data as string[]).every((url) => precache.getCacheKeyForURL(url));
  if (isCurrent) event.waitUntil(dropOtherReleases());
  else event.source?.postMessage('outdated');
});

registerRoute(new NavigationRoute(leadToApp, { allowlist: [/^\/(app)?(\?|$)/] }));
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL('/app/index.html'), {
    allowlist: [/^\/app\//],
    denylist: [ADDRESS_OF_FILE],
  }),
);
registerRoute(new PrecacheRoute(precache));
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/app/'),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

/** The server is asked first, since another program may have taken over the trial's port. */
async function leadToApp({ request }: { request: Request }): Promise<Response> {
  const answer = await fetch(request).catch(() => null);
  return answer && answer.status < 500 ? answer : Response.redirect('/app/');
}

/** Only when the page that has just proved current is the only one, and no later release is arriving. */
async function dropOtherReleases(): Promise<void> {
  const names = await caches.keys();
  const pages = await self.clients.matchAll();
  if (pages.length > 1 || self.registration.installing || self.registration.waiting) return;
  const others = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
  await Promise.all(others.map((name) => caches.delete(name)));
}
