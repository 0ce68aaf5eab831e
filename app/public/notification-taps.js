/* eslint-env serviceworker */
// Part of the service worker. Chrome on Android shows notifications only through it.

async function bringUp(target) {
  const [open] = await clients.matchAll({ type: 'window' });
  const app = open ?? (await clients.openWindow(self.registration.scope));
  // A page that is still loading gets the message once its scripts have run.
  app?.postMessage({ type: 'notificationTapped', target });
  await open?.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(bringUp(event.notification.data));
});
