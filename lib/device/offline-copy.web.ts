/** Browsers allow a service worker only over HTTPS and on localhost. */
export function opensOffline(): boolean {
  return !__DEV__ && 'serviceWorker' in navigator;
}

export function keepAppOffline(): void {
  if (!opensOffline()) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
