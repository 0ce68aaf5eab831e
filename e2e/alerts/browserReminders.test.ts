import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@congress/core/time/zone';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import { goOffline, startApp } from '../support/browser';
import { row, star } from '../support/programme';

const app = await startApp({ now: '2027-04-06T07:00Z' });
after(app.close);

const TITLES = ['List', 'Grid', 'Detail', 'Result', 'Tablet'];
const START = Date.parse('2027-04-06T08:00Z');
const { congressId, ids } = await seedCongress(
  app.server.context,
  TITLES.map((title, index) => ({
    title,
    room: `Hall ${index}`,
    start: START + index * MINUTE,
    end: START + 90 * MINUTE,
  })),
);
const user = await app.server.member(congressId, 'delegate@example.org');

const page = await app.open({ permissions: ['notifications'] });
const context = page.context();
await context.clock.install({ time: app.server.context.now() });
// As in Chrome on Android, only the service worker may show a notification.
await context.addInitScript(`
  window.Notification = new Proxy(Notification, { construct() { throw new TypeError('Illegal constructor'); } });
  window.shown = [];
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
    return showNotification.call(this, title, options).then(() => shown.push(title));
  };
`);
await page.reload();
await app.signIn(page, user.email);
await page.getByTestId('congress-row').click();

test('scenario 10: a star from the list, grid, detail, a search result or another device gives one reminder', async () => {
  await star(row(page, 'List'));
  await row(page, 'Detail').click();
  await star(
    page
      .getByTestId('session-summary')
      .locator('xpath=ancestor::*[.//*[@data-testid="star"]][1]'),
  );
  await page.getByTestId('back').click();
  await page.getByTestId('programme-view').click();
  await star(page.getByTestId('grid-cell').filter({ hasText: 'Grid' }));
  await page.getByTestId('programme-search').fill('Result');
  await star(row(page, 'Result').filter({ visible: true }));
  await user.call('putStar', { params: { id: ids.Tablet! } });
  await page.getByTestId('tab-agenda').click();
  await page
    .getByTestId('agenda-row')
    .filter({ hasText: 'Tablet' })
    .first()
    .waitFor();
  await goOffline(page);

  await page.clock.runFor(MINUTE / 60);
  await page.clock.fastForward(
    START - 10 * MINUTE - (await page.evaluate<number>('Date.now()')),
  );
  const shown = () => page.evaluate<string[]>('shown');
  await eventually(async () => (await shown()).length >= TITLES.length);
  assert.deepEqual((await shown()).sort(), [...TITLES].sort());
});

test("a tap on the service worker's notification opens its session", async () => {
  // Only a person can make a trusted event, so the worker's `waitUntil` and `focus` refuse.
  await context.serviceWorkers()[0]!
    .evaluate(`registration.getNotifications().then(all => {
    const notification = all.find(each => each.title === 'Tablet');
    dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  })`);
  await page.waitForURL(`**/${ids.Tablet}*`);
});
