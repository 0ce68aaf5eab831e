import type { Installation } from './types';

// Browsers offer service workers only over HTTPS and on localhost.
const worksOffline = 'serviceWorker' in navigator;
const listeners = new Set<() => void>();
let update: ServiceWorker | null = null;

function watchForUpdates(registration: ServiceWorkerRegistration) {
  function check() {
    if (registration.waiting) {
      update = registration.waiting;
      listeners.forEach(listener => listener());
    }
  }
  const follow = () =>
    registration.installing?.addEventListener('statechange', check);
  registration.addEventListener('updatefound', follow);
  follow();
  check();
  // An installed app may stay open for the whole congress.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      registration.update().catch(() => {});
    }
  });
}

if (worksOffline) {
  void navigator.serviceWorker.ready.then(watchForUpdates);
}

export const installation: Installation = {
  worksOffline,
  keepData() {
    navigator.storage?.persist().catch(() => {});
  },
  isUpdateWaiting: () => update !== null,
  onUpdateWaiting(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  applyUpdate() {
    const reload = () => window.location.reload();
    if (update?.state === 'installed') {
      navigator.serviceWorker.addEventListener('controllerchange', reload);
      update.postMessage({ type: 'SKIP_WAITING' });
    } else {
      // Another tab has applied it.
      reload();
    }
  },
};
