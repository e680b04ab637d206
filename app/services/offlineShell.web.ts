/** Installs the service worker of the web build. Browsers allow one only over HTTPS or on localhost. */
export function keepShellOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
