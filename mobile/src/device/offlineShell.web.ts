export function keepAppOffline(): void {
  // Browsers offer service workers only over HTTPS and on loopback. Without one the app needs a network to open.
  if ('serviceWorker' in navigator)
    navigator.serviceWorker.register('/app/serviceWorker.js').catch(() => undefined);
}
