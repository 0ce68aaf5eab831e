import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { saveUpload } from '../../server/src/files/uploads';
import { editProgramme } from '../../server/src/bundle/publish';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import { goOffline, openFromMenu, startApp } from '../support/browser';
import { importedCongress } from './support';

const app = await startApp({ now: '2027-04-06T07:00Z' });
after(app.close);
const { context } = app.server;

const SEPSIS = 'Sepsis,2027-04-06,10:00,11:30,Hall B';
const ECHO = 'Echo,2027-04-06,12:00,13:00,Hall C';
const { congressId, ids, reimport } = await importedCongress(app.server, [
  SEPSIS,
  ECHO,
]);
const file = await saveUpload(
  context,
  Readable.from([Buffer.from('%PDF-1.4\n%%EOF\n')]),
  { congressId, accept: 'document' },
);
await editProgramme(context, congressId, async ({ db }, touched) => {
  await db
    .insertInto('attachments')
    .values({
      id: randomUUID(),
      congressId,
      ownerId: ids.Sepsis,
      fileId: file.id,
      kind: 'presentation',
      name: 'Slides.pdf',
    })
    .execute();
  touched.sessions.push(ids.Sepsis);
});
const user = await app.server.member(congressId, 'delegate@example.org');

const page = await app.open();
await page.context().clock.install({ time: context.now() });
// Headless Chromium shows no notifications, so this stands in for the browser's.
await page.addInitScript(`
  window.shown = [];
  window.Notification = class {
    static permission = localStorage.permission ?? 'default';
    static async requestPermission() { this.permission = localStorage.permission = 'granted'; }
    constructor(title, options) { shown.push(Object.assign(this, { title }, options)); }
    close() {}
  };
`);
await page.reload();
await app.signIn(page, user.email);
await page.getByTestId('congress-row').click();
await page.getByTestId('star').first().click();

const see = (text: string | RegExp) =>
  page.getByText(text).locator('visible=true').first().waitFor();
const press = (name: string | RegExp) =>
  page.getByRole('button', { name }).locator('visible=true').first().click();
const shownTitles = () =>
  page.evaluate<string[]>('shown.map(each => each.title)');

test('a move marks its agenda card until the Changes screen has shown it', async () => {
  await page.getByTestId('tab-agenda').click();
  await reimport([
    SEPSIS.replace('10:00', '10:30').replace('Hall B', 'Hall A'),
    'Breakfast,2027-04-06,07:00,08:00,Foyer',
  ]);
  await page.getByTestId('change-mark').waitFor();
  await page.getByTestId('change-mark').click();
  const rows = page.getByTestId('change-row');
  await rows.nth(2).waitFor();
  assert.match(
    await rows.first().innerText(),
    /Moved[^]*Sepsis\nNow: .*10:30–11:30, Hall A\nWas: 10:00–11:30, Hall B/,
  );
  assert.deepEqual(await shownTitles(), ['Your agenda changed']);
  await press('Back');
  await page.getByTestId('change-mark').waitFor({ state: 'detached' });
});

test('an attachment waits for the network, and is kept once the agenda is downloaded', async () => {
  await goOffline(page);
  await page.goto(`${app.url}session/${ids.Sepsis}`);
  await see(/Available when online/);
  await page.context().setOffline(false);
  await page.goto(app.url);
  await page.getByTestId('tab-agenda').click();
  await press('Download 1 file (0.1 MB)');
  await page.getByTestId('download-files').waitFor({ state: 'detached' });
  await goOffline(page);
  await page.goto(`${app.url}session/${ids.Sepsis}`);
  await see(/Saved on this device/);
  await page.context().setOffline(false);
  await page.goto(app.url);
});

test('a reminder shows while the app is open, and a tap opens its session in its congress', async () => {
  const other = await seedCongress(
    context,
    [{ title: 'Gout', start: '2027-05-01T08:00Z', end: '2027-05-01T09:00Z' }],
    { name: 'Other Congress' },
  );
  await app.server.ticket(other.congressId, user.email);
  await openFromMenu(page, 'CongressPicker');
  await page
    .getByTestId('congress-row')
    .filter({ hasText: 'Other Congress' })
    .click();
  await see('Gout');
  await openFromMenu(page, 'Settings');
  await see('In a browser, reminders come only while the app is open.');
  assert.deepEqual(await shownTitles(), []);
  await page.clock.fastForward(
    Date.parse('2027-04-06T08:16Z') -
      (await page.evaluate<number>('Date.now()')),
  );
  await eventually(async () => (await shownTitles()).includes('Sepsis'));
  await page.evaluate('shown[0].onclick()');
  await page.waitForURL(`**/session/${ids.Sepsis}`);
  await see('Slides.pdf');
  await press('Back');
  await see('Test Congress');
});

test('Settings frees space, saves visibility, switches reminders off and signs out', async () => {
  await openFromMenu(page, 'Settings');
  await press('Remove downloaded files');
  await page.getByTestId('confirm').click();
  await see('No presentations or posters are saved on this device.');
  await page.getByRole('switch', { name: 'Sessions' }).click();
  await page.getByRole('switch', { name: /^Visible/ }).click();
  await page
    .getByRole('switch', { name: /^Visible/, checked: false })
    .waitFor();
  assert.equal((await user.call('getProfile')).visible, false);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await see('Erinnerungen an Sitzungen sind ausgeschaltet.');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm').click();
  await page.getByTestId('email-input').waitFor();
});
