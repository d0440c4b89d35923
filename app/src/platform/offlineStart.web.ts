/** Has the browser keep the app's files, and asks it not to evict the queue. Both need HTTPS or localhost. */
export function keepAppForOfflineStart() {
  if (!window.isSecureContext || __DEV__) return;
  // It fails without a signal, and is tried again at the next start.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
  navigator.storage?.persist?.();
}
