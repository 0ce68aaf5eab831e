import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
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
beforeEach(async () => {
  await page.goto(app.url);
  await openFromMenu(page, 'Console');
});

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

async function previewSheet(sheet = SHEET) {
  await shown('console-import').click();
  await choose(shown('choose-file'), 'programme.csv', Buffer.from(sheet));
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
  assert.match(await shown('import-counts').innerText(), /Sessions\s+Added: 2/);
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
  await button(/^Valves.*Double-booked/).waitFor();
  await shown('back').click();

  await previewSheet();
  await applyImport();
  const { startsAt, track } = await valves();
  assert.deepEqual(
    [startsAt, track],
    [Date.parse('2099-04-06T09:00Z'), 'Structural'],
  );
  await phone.reload();
  await phone.getByTestId('tab-agenda').click();
  await phone.getByTestId('agenda-row').filter({ hasText: '11:00' }).waitFor();
  await phone.context().close();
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
  await button(/^B12.*Booth/).waitFor();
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
  await button(/^max@example.org.*Revoked/).waitFor();
});

test('talks are added and reordered, with a new speaker, and a file is attached', async () => {
  await shown('console-sessions').click();
  await button(/^Stents/).click();
  await button('Add a talk or poster').click();
  await field('Poster board').fill('B7');
  await field('Title').fill('Late results');
  await shown('save').click();
  await button(/^Late results/).waitFor();
  await button('Add a talk or poster').click();
  await field('Title').fill('Early results');
  await button('Add: Speakers').click();
  await button('New speaker').click();
  await field('Name').fill('Eva Müller');
  await shown('save').click();
  await button('Add: Speakers').click();
  await button('Eva Müller').click();
  await shown('save').click();
  await button('Move up: Early results').click();
  await shown('console-talk')
    .first()
    .filter({ hasText: 'Early results' })
    .waitFor();
  assert.deepEqual(await shown('console-talk').allInnerTexts(), [
    'Early results',
    'Late results',
  ]);
  await choose(button('Attach a poster'), 'results.png', IMAGE);
  await button('Remove results.png').waitFor();
  await save();
});

test("a speaker's ticket links the faculty entry, which gets a photo and merges a change made meanwhile", async () => {
  await server.ticket(congressId, 'eva@example.org', 'speaker');
  await shown('console-tickets').click();
  await button(/^eva@example.org.*Speaker/).click();
  await button('Link to Eva Müller').click();
  await button('Unlink from Eva Müller').waitFor();
  await button('Close').click();
  await shown('back').click();

  await shown('console-speakers').click();
  await button('Eva Müller').click();
  await choose(button('Choose photo'), 'eva.png', IMAGE);
  await button('Remove photo').waitFor();
  await server.context.write(change =>
    change.db
      .updateTable('speakers')
      .set({ bio: 'In her own words' })
      .execute(),
  );
  await field('Affiliation').fill('Charité');
  await shown('save').click();
  await page.getByText(/someone else changed this/).waitFor();
  await save();
  assert.deepEqual(
    await db
      .selectFrom('speakers')
      .select(['email', 'bio', 'affiliation'])
      .execute(),
    [
      {
        email: 'eva@example.org',
        bio: 'In her own words',
        affiliation: 'Charité',
      },
    ],
  );
});

test("a room's new name outlasts a reload that is called off, and someone else's isn't overwritten unawares", async () => {
  const { id } = await db
    .selectFrom('rooms')
    .select('id')
    .executeTakeFirstOrThrow();
  await shown('console-rooms').click();
  await button('Hall A').click();
  await field('Name').fill('Mozart');
  const [warning] = await Promise.all([
    page.waitForEvent('dialog'),
    page.evaluate('setTimeout(() => location.reload())'),
  ]);
  await warning.dismiss();
  await organizer.call('saveRoom', {
    params: { congressId },
    body: { id, name: 'Haydn' },
  });
  await shown('save').click();
  await page.getByText(/someone else changed this/).waitFor();
  await save();
  await button('Mozart').waitFor();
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

test('an import asks for the order of day and month and for the first day, and takes a corrected type', async () => {
  const imported = (title: string) =>
    db
      .selectFrom('sessions')
      .select(['startsAt', 'type'])
      .where('title', '=', title)
      .executeTakeFirst();
  async function applyAnyway() {
    await shown('apply-import').click();
    await shown('confirm').or(shown('import-done')).waitFor();
    if (await shown('confirm').isVisible()) {
      await shown('confirm').click();
    }
    await shown('import-done').waitFor();
    await shown('back').click();
  }

  await previewSheet(
    'Session,Date,Start,End,Type\nGrafts,04/05/2099,09:00,10:00,Debate\nPatches,04/06/2099,09:00,10:00,Lecture',
  );
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByText(/4 May/).waitFor();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await button(/^Debate/).click();
  await button('Workshop').click();
  await button('Debate (1), Workshop').waitFor();
  await applyAnyway();
  assert.deepEqual(await imported('Grafts'), {
    startsAt: Date.parse('2099-04-05T07:00Z'),
    type: 'workshop',
  });

  await previewSheet('Session,Start,End\nShunts,09:00,10:00');
  await field('First day').fill('soon');
  await button('Continue').click();
  await page.getByText('Write a date such as').waitFor();
  await field('First day').fill('8.4.2099');
  await button('Continue').click();
  await applyAnyway();
  assert.equal(
    (await imported('Shunts'))?.startsAt,
    Date.parse('2099-04-08T07:00Z'),
  );
});

test('a congress is created from the picker', async () => {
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
