// Lets the browser build start with no signal. scripts/build-web.mjs puts BUILD in front of this.
/* global BUILD */
const CACHE = `field-notices-${BUILD.id}`;

self.addEventListener('install', (event) => {
  const requests = BUILD.paths.map((path) => new Request(path, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlderBuilds = async () => {
    const older = (await caches.keys()).filter((name) => name !== CACHE);
    await Promise.all(older.map((name) => caches.delete(name)));
  };
  event.waitUntil(dropOlderBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin) return;
  const path = decodeURIComponent(pathname);
  if (!BUILD.paths.includes(path)) return;
  const stored = () => caches.match(path, { cacheName: CACHE, ignoreVary: true });
  // Every other file has its hash in its name, so only the page itself can be out of date.
  const freshPage = async () => {
    const page = await fetch(event.request).catch(() => undefined);
    return page?.ok ? page : stored();
  };
  event.respondWith(
    path === '/' ? freshPage() : stored().then((file) => file ?? fetch(event.request)),
  );
});
