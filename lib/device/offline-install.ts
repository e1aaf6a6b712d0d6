/** Keeps the exported app, and the user's data, in this browser. Browsers allow both only over HTTPS. */
export function installForOfflineUse(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Where a browser refuses, the app still works while there is a connection, and asks again at its next start.
  navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`).catch(console.warn);
  // Firefox alone would show a prompt.
  if (!navigator.userAgent.includes('Firefox/')) navigator.storage.persist().catch(console.warn);
}
