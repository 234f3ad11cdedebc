// Lets the web app open and move between screens with no network, as the phone app does.
declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/buildWeb.ts. */
declare const BUILD: { id: string; fetchedAhead: string[]; keptOnUse: string[] };

const SHELL = '/app/';
const FILES = new Set([...BUILD.fetchedAhead, ...BUILD.keptOnUse]);

async function install(): Promise<void> {
  await (await caches.open(BUILD.id)).addAll([SHELL, ...BUILD.fetchedAhead]);
  // A page of the last build may still be open and need its files, so only a first install takes over at once.
  if (!self.registration.active) await self.skipWaiting();
}

async function activate(): Promise<void> {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all([self.clients.claim(), ...older.map((id) => caches.delete(id))]);
}

async function fromCache(path: string): Promise<Response> {
  const cache = await caches.open(BUILD.id);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return kept;
  const fetched = await fetch(path);
  if (fetched.ok) void cache.put(path, fetched.clone());
  return fetched;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate')
    event.respondWith(fetch(event.request).catch(() => fromCache(SHELL)));
  else if (FILES.has(pathname)) event.respondWith(fromCache(pathname));
});

export {};
