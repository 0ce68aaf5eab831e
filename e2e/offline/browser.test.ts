import assert from 'node:assert/strict';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { after, test, type TestContext } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually } from '../../server/test/support/client';
import { REPOSITORY } from '../../server/test/support/programmes';
import { scratchFolder } from '../../server/test/support/scratch';
import { seedCongress } from '../../server/test/support/seedCongress';
import { goOffline, startApp } from '../support/browser';

// A copy, because one test publishes a new version of the app.
const webRoot = scratchFolder();
cpSync(join(REPOSITORY, 'app/dist'), webRoot, { recursive: true });
const app = await startApp({ webRoot });
after(() => app.close());

const { congressId } = await seedCongress(
  app.server.context,
  ['Sepsis', 'Stroke'].map((title, index) => ({
    title,
    room: 'Hall A',
    start: `2099-04-06T1${index}:00:00Z`,
    end: `2099-04-06T1${index}:45:00Z`,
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
});

test("two tabs lose none of each other's stars", async t => {
  const { page, starsOnServer } = await enter(t, 'tabs@example.org');
  const other = await page.context().newPage();
  await other.goto(app.url);
  await other.getByTestId('programme-row').first().waitFor();
  await goOffline(page);
  await star(page, 0);
  await lastSync(page, 'waiting').waitFor();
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
