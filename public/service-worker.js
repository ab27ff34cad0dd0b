// Keeps the whole web app on the device, so that tickets open with no network. It never touches the API.
/* global OFFLINE, importScripts */
importScripts('/offline-files.js');

const CACHE = `forthway-${OFFLINE.version}`;
const SHELL = '/';
/** One bar of signal is worse than none, as a request hangs instead of failing. */
const PATIENCE_MS = 3000;
const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}[.@]/;

async function keptCopy(path) {
  return (await caches.open(CACHE)).match(path, { ignoreVary: true });
}

async function keptFirst(request, path) {
  return (await keptCopy(path)) ?? fetch(request);
}

async function networkFirst(request, path) {
  const fresh = fetch(request);
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, null));
  const response = await Promise.race([fresh.catch(() => null), patience]);
  if (response && response.status < 500) return response;
  return (await keptCopy(path)) ?? fresh;
}

/** The page's headers follow the server's settings, which change between releases. */
async function renewHeaders() {
  const [fresh, kept] = await Promise.all([fetch(SHELL, { cache: 'no-cache' }), keptCopy(SHELL)]);
  if ((await fresh.clone().text()) === (await kept?.text())) await (await caches.open(CACHE)).put(SHELL, fresh);
}

// A new release waits until the old one's tabs have closed, since they may still load the old one's files.
self.addEventListener('install', (event) => {
  const requests = [SHELL, ...OFFLINE.files].map(
    (path) => new Request(path, { cache: NAMED_BY_CONTENT.test(path) ? 'default' : 'no-cache' }),
  );
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(requests)));
});

self.addEventListener('activate', (event) => {
  async function takeOver() {
    const stale = (await caches.keys()).filter((name) => name.startsWith('forthway-') && name !== CACHE);
    await Promise.all(stale.map((name) => caches.delete(name)));
    await self.clients.claim();
  }
  event.waitUntil(takeOver());
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname: encoded } = new URL(request.url);
  const pathname = decodeURIComponent(encoded);
  if (request.method !== 'GET' || origin !== self.location.origin) return;

  // The app opens from the device at once. The browser looks for a new release meanwhile, and the next visit has it.
  const answer = self.registration.waiting && !NAMED_BY_CONTENT.test(pathname) ? networkFirst : keptFirst;
  if (request.mode === 'navigate' && OFFLINE.screens.includes(pathname.split('/')[1])) {
    event.respondWith(answer(request, SHELL));
    event.waitUntil(renewHeaders().catch(() => undefined));
  } else if (OFFLINE.files.includes(pathname)) {
    event.respondWith(answer(request, pathname));
  }
});
