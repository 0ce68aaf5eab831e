import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { eventually } from '../server/test/support/client';
import { seedCongress } from '../server/test/support/seedCongress';
import { openFromMenu, startApp } from './support/browser';

const app = await startApp({ env: { ORGANIZER_EMAILS: 'olga@example.org' } });
after(app.close);
const { server } = app;
const { db } = server.context;
const { congressId } = await seedCongress(server.context, [], {
  startDate: '2099-04-06',
  endDate: '2099-04-06',
});
const organizer = await server.member(
  congressId,
  'olga@example.org',
  'organizer',
);
const attendee = await server.member(congressId, 'ann@example.org');
const page = await app.enter(organizer.email);
await openFromMenu(page, 'Console');

const IMAGE = PNG.sync.write(new PNG({ width: 40, height: 20 }));
const SHEET = `Session title,Date,Kick-off,End,Room
Valves,2099-04-06,09:00,10:00,Hall A
Stents,2099-04-06,10:30,11:30,Hall A`;

const shown = (testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
const button = (name: string | RegExp) => page.getByRole('button', { name });
const field = (name: string) =>
  page.getByRole('textbox', { name, exact: true });
const valves = () =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('title', '=', 'Valves')
    .executeTakeFirstOrThrow();

async function choose(
  trigger: ReturnType<Page['locator']>,
  name: string,
  buffer: Buffer,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

async function save() {
  await shown('save').click();
  await shown('console-search').waitFor();
}

async function previewSheet() {
  await shown('console-import').click();
  await choose(shown('choose-file'), 'programme.csv', Buffer.from(SHEET));
}

async function applyImport() {
  await shown('apply-import').click();
  await shown('import-done').waitFor();
  await shown('back').click();
}

test("an organizer imports and moves a session, an agenda follows, and the old file doesn't undo it", async () => {
  await previewSheet();
  await button(/^Kick-off/).click();
  await button('Start, or time range').click();
  assert.match(await shown('import-counts').innerText(), /Sessions added: 2/);
  await applyImport();

  const { id } = await valves();
  await attendee.call('putStar', { params: { id } });
  const phone = await app.enter(attendee.email);
  await phone.getByTestId('tab-agenda').click();
  await phone.getByTestId('agenda-row').filter({ hasText: '9:00' }).waitFor();

  await shown('console-sessions').click();
  await shown('console-search').fill('valv');
  await button(/^Valves/).click();
  await field('Start').fill('11:00');
  await shown('save').click();
  await page.getByText('The end is before the start.').waitFor();
  await field('End').fill('12:00');

  const params = { congressId, id };
  const read = await organizer.call('getSessionFields', { params });
  await organizer.call('saveSession', {
    params,
    body: { ...read, track: 'Structural' },
  });
  await shown('save').click();
  await page.getByText(/someone else changed this/).waitFor();
  await save();
  await button(/^Valves, Double-booked/).waitFor();
  await shown('back').click();

  await previewSheet();
  await applyImport();
  const { startsAt, track } = await valves();
  assert.deepEqual(
    [startsAt, track],
    [Date.parse('2099-04-06T09:00Z'), 'Structural'],
  );
  await phone.getByTestId('agenda-row').filter({ hasText: '11:00' }).waitFor();
});

test('a pin is placed by tapping the plan', async () => {
  await shown('console-levels').click();
  await shown('add').click();
  await field('Name').fill('Ground floor');
  await choose(button(/^Choose the plan/), 'plan.png', IMAGE);
  await save();
  await button('Ground floor').click();
  await button('Add a pin').click();
  await shown('plan').waitFor();
  const { width, height } = (await shown('plan').boundingBox())!;
  await shown('plan').click({ position: { x: width / 4, y: height * 0.8 } });
  await page.getByRole('radio', { name: 'Booth' }).click();
  await field('Name').fill('B12');
  await shown('save').click();
  const pin = await eventually(() =>
    db.selectFrom('pins').selectAll().executeTakeFirst(),
  );
  assert.ok(Math.hypot(pin.x - 0.25, pin.y - 0.8) < 0.02);
  await button('B12, Booth').waitFor();
  await shown('back').click();
  await shown('console-search').waitFor();
  await shown('back').click();
});

test('a pasted list gets tickets, and one is revoked', async () => {
  await shown('console-tickets').click();
  await shown('add').click();
  await field('E-mail addresses').fill(
    'Eva <eva@example.org>\nmax@example.org',
  );
  await save();
  await button(/^max@example.org/).click();
  await button('Revoke').click();
  await button(/^max@example.org, Revoked/).waitFor();
  await shown('back').click();
});

test('a talk is added to a session, and a file attached', async () => {
  await shown('console-sessions').click();
  await button(/^Stents/).click();
  await button('Add a talk or poster').click();
  await field('Poster board').fill('B7');
  await field('Title').fill('Late results');
  await shown('save').click();
  await button('Late results').waitFor();
  await choose(button('Attach a poster'), 'results.png', IMAGE);
  await button('Remove results.png').waitFor();
  await save();
  await shown('back').click();
});

test('the QR codes are saved as a PDF', async () => {
  await shown('console-qrCodes').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Save the PDF').click(),
  ]);
  const bytes = Buffer.concat(
    await (await download.createReadStream()).toArray(),
  );
  assert.match(bytes.toString('latin1'), /^%PDF[^]*\/Count 2\b/);
});

test('a congress is created from the picker', async () => {
  await shown('back').click();
  await shown('console-qrCodes').waitFor();
  await shown('back').click();
  await openFromMenu(page, 'CongressPicker');
  await shown('create-congress').click();
  await field('Name').fill('Lung Days');
  await field('First day').fill('2099-06-01');
  await field('Last day').fill('2099-06-02');
  await field("The venue's time zone").fill('Europe/Madrid');
  await shown('save').click();
  await shown('congress-row').filter({ hasText: 'Lung Days' }).waitFor();
});
