import assert from 'node:assert/strict';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { after, test, type TestContext } from 'node:test';
import type { Page, Route } from 'playwright-core';
import type { Manifest } from '@congress/core/programme/parts';
import { eventually } from '../../server/test/support/client';
import { REPOSITORY } from '../../server/test/support/programmes';
import { scratchFolder } from '../../server/test/support/scratch';
import { seedCongress } from '../../server/test/support/seedCongress';
import { goOffline, openFromMenu, startApp } from '../support/browser';
import { row, starred } from '../support/programme';
import { WORDY_SESSIONS } from './support';

// A copy, because one test publishes a new version of the app.
const webRoot = scratchFolder();
cpSync(join(REPOSITORY, 'app/dist'), webRoot, { recursive: true });
const app = await startApp({
  webRoot,
  args: ['--no-proxy-server', '--host-resolver-rules=MAP venue.test 127.0.0.1'],
});
after(() => app.close());

const { congressId, ids } = await seedCongress(
  app.server.context,
  [
    ['Sepsis', '06', 'Fluids come first.'],
    ['Stroke', '06', 'Time is brain.'],
    ['Heart', '10', 'Amyloidosis is often missed.'],
  ].map(([title, day, abstract], index) => ({
    title: title!,
    abstract,
    room: 'Hall A',
    start: `2099-04-${day}T1${index}:00:00Z`,
    end: `2099-04-${day}T1${index}:45:00Z`,
  })),
);

async function enter(t: TestContext, email: string) {
  const user = await app.server.member(congressId, email);
  const page = await app.enter(email);
  t.after(() => page.context().close());
  await lastSync(page, 'Last synced').waitFor();
  await page.getByTestId('programme-row').first().waitFor();
  await eventually(
    () =>
      page.evaluate(
        "navigator.serviceWorker.controller?.state === 'activated'",
      ),
    'the service worker',
    45_000,
  );
  const starsOnServer = async () =>
    (await user.call('listStars', { params: { congressId } })).stars.length;
  return { page, starsOnServer };
}

const lastSync = (page: Page, text: string) =>
  page.getByTestId('last-sync').filter({ hasText: text, visible: true });
const star = (page: Page, index: number) =>
  page.getByTestId('star').nth(index).click();

test('acceptance 4: Programme and My Agenda show offline, with the last-sync time', async t => {
  const { page } = await enter(t, 'offline@example.org');
  await goOffline(page);
  await star(page, 1);
  await lastSync(page, '1 change waiting').waitFor();
  await page.reload();
  await page
    .getByTestId('programme-row')
    .filter({ hasText: 'Sepsis' })
    .waitFor();
  await page.getByTestId('sync-failure').filter({ visible: true }).waitFor();
  assert.match(await lastSync(page, 'Last synced').innerText(), /\d:\d\d/);
  await page.getByTestId('tab-agenda').click();
  assert.match(await page.getByTestId('agenda-row').innerText(), /Stroke/);
  assert.match(
    await lastSync(page, 'Last synced').last().innerText(),
    /\d:\d\d/,
  );

  await t.test(
    'scenario 17: a day and an abstract never opened show, and search finds a word in it',
    async () => {
      await page.getByTestId('tab-programme').click();
      await page
        .getByTestId('day-chip')
        .filter({ visible: true })
        .last()
        .click();
      await row(page, 'Heart').waitFor();
      await page.getByTestId('programme-search').fill('brain');
      await row(page, 'Stroke').click();
      await page.waitForURL(`**/${ids.Stroke}*`);
      await page
        .getByText('Time is brain.')
        .filter({ visible: true })
        .waitFor();
    },
  );

  await t.test('signing out warns of the star that was not sent', async () => {
    await page.getByTestId('back').click();
    await openFromMenu(page, 'Settings');
    await page.getByTestId('sign-out').click();
    await page.getByText(/1 change hasn.t reached the server/).waitFor();
  });
});

test("two tabs lose none of each other's stars", async t => {
  const { page, starsOnServer } = await enter(t, 'tabs@example.org');
  const other = await page.context().newPage();
  await other.goto(app.url);
  await other.getByTestId('programme-row').first().waitFor();
  await goOffline(page);
  await star(page, 0);
  await lastSync(page, 'waiting').waitFor();
  await starred(row(other, 'Sepsis')).waitFor();
  await star(other, 1);
  await lastSync(other, '2 changes waiting').waitFor();
  await other.close();
  await page.reload();
  await lastSync(page, '2 changes waiting').waitFor();
  await page.context().setOffline(false);
  await eventually(
    async () => (await starsOnServer()) === 2,
    'both stars',
    45_000,
  );

  await t.test('a sign-out in one tab ends the other too', async () => {
    const second = await page.context().newPage();
    await second.goto(app.url);
    await row(second, 'Sepsis').waitFor();
    await openFromMenu(page, 'Settings');
    await page.getByTestId('sign-out').click();
    await page.getByTestId('confirm').click();
    await second.getByTestId('email-input').waitFor();
    await app.server.member(congressId, 'next@example.org');
    await app.signIn(second, 'next@example.org');
    await page.getByTestId('congress-row').click();
    await lastSync(page, 'Last synced').waitFor();
    await row(page, 'Sepsis').waitFor();
    assert.equal(await starred(page.locator('body')).count(), 0);
  });
});

test('a first download shows its progress, and the list before the abstracts', async t => {
  const wordy = await seedCongress(app.server.context, WORDY_SESSIONS);
  const user = await app.server.member(wordy.congressId, 'first@example.org');
  const { parts } = (await user.call('getBundle', {
    params: { congressId: wordy.congressId },
  })) as Manifest;
  const page = await app.open({ serviceWorkers: 'block' });
  t.after(() => page.context().close());
  const last = new Promise<Route>(resolve =>
    page.route(`**/parts/${parts.at(-1)!.hash}`, resolve),
  );
  await app.signIn(page, user.email);
  await page.getByTestId('congress-row').click();
  const banner = page.getByTestId('sync-progress');
  assert.match(await banner.innerText(), /programme… [1-9]\d%/);
  await row(page, 'Topic').waitFor();
  await (await last).continue();
  await banner.waitFor({ state: 'detached' });
});

test("without HTTPS the app works, and says that it won't open offline", async t => {
  const user = await app.server.member(congressId, 'plain@example.org');
  const page = await app.browser.newPage({ locale: 'en-GB' });
  t.after(() => page.close());
  await page.goto(app.url.replace('localhost', 'venue.test'));
  await app.signIn(page, user.email);
  await page.getByTestId('congress-row').click();
  await star(page, 0);
  await eventually(
    async () =>
      (await user.call('listStars', { params: { congressId } })).stars.length,
  );
  const notice = page.getByRole('status').filter({ hasText: 'needs HTTPS' });
  await notice.getByRole('button', { name: 'Close' }).click();
  await notice.waitFor({ state: 'detached' });
});

test('an app update waits for Reload, and keeps a queued star', async t => {
  const { page, starsOnServer } = await enter(t, 'update@example.org');
  await page.context().route('**/stars/*', route => route.abort());
  await star(page, 0);
  await lastSync(page, '1 change waiting').waitFor();
  appendFileSync(join(webRoot, 'sw.js'), '\n// A new version.');
  await page.evaluate(
    'navigator.serviceWorker.ready.then(r => r.update()).then(() => {})',
  );
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Reload' }).click(),
  ]);
  await lastSync(page, '1 change waiting').waitFor();
  assert.equal(await page.getByTestId('app-update').count(), 0);
  assert.equal(await starsOnServer(), 0);
  await page.context().unrouteAll();
  await page.reload();
  await eventually(starsOnServer);
});

test('scenario 18: a server that never answers delays nothing, and the retry banner follows', async t => {
  const { page } = await enter(t, 'silent@example.org');
  await page.context().route(/\/(auth|congresses|me|health)\b/, () => {});
  await page.reload();
  await page.getByTestId('programme-row').first().waitFor();
  const banner = page.getByTestId('sync-failure');
  assert.equal(await banner.count(), 0);
  await banner.waitFor();
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await banner.getByRole('button').click();
  await banner.waitFor({ state: 'detached' });
});
