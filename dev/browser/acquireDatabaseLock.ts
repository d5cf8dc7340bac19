const LOCK_NAME = 'yagi.database';

/**
 * expo-sqlite opens its files exclusively, so only one page of an origin can run the app. This
 * sends the previous tab to inactive.html and waits for it to unload. Holding a Web Lock also keeps
 * the page out of the back/forward cache, where its files would stay open.
 */
export function acquireDatabaseLock(): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage('release');
  channel.onmessage = () => location.replace('/inactive.html');
  return new Promise(onAcquired => {
    // The lock is held until the returned promise settles, which it never does.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => onAcquired()));
  });
}
