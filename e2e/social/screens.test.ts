import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { REPOSITORY } from '../../server/test/support/programmes';
import { seedCongress } from '../../server/test/support/seedCongress';
import { goOffline, openFromMenu, startApp } from '../support/browser';

let app: Awaited<ReturnType<typeof startApp>>;
let congressId: string;
let ana: Page;
let ben: Page;
before(async () => {
  app = await startApp();
  const start = Date.now() + 3 * 86_400_000;
  ({ congressId } = await seedCongress(app.server.context, [
    { title: 'Opening', start, end: start + 60_000 },
  ]));
  await app.server.member(congressId, 'ana@example.org', 'attendee', {
    name: 'Ana Ruiz',
  });
  await app.server.member(congressId, 'ben@example.org', 'attendee', {
    name: 'Ben Müller',
    affiliation: 'Charité',
  });
  [ana, ben] = await Promise.all([
    app.enter('ana@example.org'),
    app.enter('ben@example.org'),
  ]);
});
after(() => app.close());

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openBensProfile() {
  await ana.goto(app.url);
  await ana.getByTestId('tab-people').click();
  await ana.getByTestId('people-search').fill('muller');
  await ana.getByTestId('person-row').click();
}

test('a meeting is requested from a profile, accepted, and listed as upcoming', async () => {
  await openBensProfile();
  await press(ana, 'Request meeting');
  await ana.getByLabel('Place or booth').fill('Foyer');
  await press(ana, 'Send request');
  await openFromMenu(ben, 'Meetings');
  await press(ben, 'Accept');
  await ben.getByTestId('meeting-row').waitFor({ state: 'detached' });
  await ben.getByTestId('meetings-upcoming').click();
  assert.match(
    await ben.getByTestId('meeting-row').innerText(),
    /Ana Ruiz.*7:00–0?7:30.*Foyer/s,
  );
});

test('acceptance 8: a first message written offline shows Sending, then Sent, then Read', async () => {
  await openBensProfile();
  await press(ana, 'Message');
  await ana.getByTestId('message-input').fill(' <b>hello</b> ');
  await goOffline(ana);
  await ana.getByTestId('message-send').click();
  const state = (text: string) =>
    ana.getByTestId('message').getByText(text).waitFor();
  await state('Sending');
  await ana.context().setOffline(false);
  await state('Sent');
  await ben.goto(app.url);
  await ben.getByTestId('tab-chats').click();
  await ben.getByTestId('chat-row').click();
  assert.match(
    (await ben.getByTestId('message').textContent())!,
    /^ <b>hello<\/b> /,
  );
  await state('Read');
});

test('an announcement is unread in the Info center until it is opened', async () => {
  const organizer = await app.server.member(
    congressId,
    'olga@example.org',
    'organizer',
  );
  await organizer.call('postAnnouncement', {
    params: { congressId },
    body: { title: 'Hall B is closed', body: 'Use Hall C.', pinned: true },
  });
  await ben.goto(app.url);
  await openFromMenu(ben, 'InfoCenter');
  await press(ben, 'Unread, Hall B is closed');
  await ben.getByText('Unread').waitFor({ state: 'detached' });
  assert.match(
    await ben.getByTestId('announcement-row').innerText(),
    /Pinned.*Use Hall C/s,
  );
});

test('an organizer sets a photo and publishes an announcement', async () => {
  const organizer = await app.server.member(
    congressId,
    'otto@example.org',
    'organizer',
  );
  const page = await app.enter(organizer.email, {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await openFromMenu(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByText('Edit profile').click();
  await press(page, 'Choose photo');
  await (await chooser).setFiles(join(REPOSITORY, 'app/public/icon-192.png'));
  await page.locator('img[src^="blob:"]').waitFor({ state: 'attached' });
  assert.ok((await organizer.call('getProfile')).photoId);
  await page.goto(app.url);
  await openFromMenu(page, 'Console');
  await page.getByText('Announcements', { exact: true }).click();
  await page.getByLabel('Title', { exact: true }).fill('Welcome');
  await page.getByLabel('Text', { exact: true }).fill('Doors open at eight.');
  await page.getByTestId('announcement-pinned').click();
  await press(page, 'Publish');
  await page
    .getByRole('button', { name: 'Delete' })
    .locator('..')
    .filter({ hasText: 'Welcome' })
    .waitFor();
  const { announcements } = await organizer.call('listAnnouncements', {
    params: { congressId },
  });
  assert.equal(
    announcements.find(each => each.title === 'Welcome')?.pinned,
    true,
  );
});
