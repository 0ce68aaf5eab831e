import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { editProgramme } from '../../server/src/bundle/publish';
import { saveUpload } from '../../server/src/files/uploads';
import { seedCongress } from '../../server/test/support/seedCongress';
import { startApp } from '../support/browser';
import { press, session, shown } from './support';

const NOW = '2027-03-01T12:00Z';
const EMAIL = 'speaker@example.org';
const app = await startApp({ now: NOW });
after(app.close);
const { context } = app.server;

const mine = { speakers: ['Jörg Müller'] };
const { congressId, ids } = await seedCongress(context, [
  session('Opening', 6, '09:00', '10:00', { chairs: ['Jörg Müller'] }),
  session('Valves', 6, '10:00', '11:00', {
    talks: [
      { title: 'Mitral repair', number: 'O7', abstract: 'It held.', ...mine },
      { title: 'Aortic', speakers: ['Zoe Adams'] },
    ],
  }),
  session('Poster hall', 6, '10:30', '13:00', {
    type: 'poster',
    talks: [{ title: 'Ten years on', board: 'B4', ...mine }],
  }),
  session('Withdrawn', 6, '14:00', '15:00'),
]);
const slides = await saveUpload(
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
      ownerId: ids['Mitral repair']!,
      fileId: slides.id,
      kind: 'presentation',
      name: 'Slides.pdf',
    })
    .execute();
  await db
    .updateTable('sessions')
    .set({ cancelled: 1 })
    .where('id', '=', ids.Withdrawn!)
    .execute();
  await db
    .updateTable('speakers')
    .set({ email: EMAIL })
    .where('id', '=', ids['Jörg Müller']!)
    .execute();
  touched.talks.push(ids['Mitral repair']!);
  touched.sessions.push(ids.Withdrawn!);
});
await app.server.member(congressId, EMAIL);
const other = await seedCongress(
  context,
  [session('Elsewhere', 7, '09:00', '10:00')],
  { name: 'Other Congress' },
);

const page = await app.open({
  timezoneId: 'Asia/Tokyo',
  permissions: ['clipboard-read', 'clipboard-write'],
});
await page.clock.setSystemTime(new Date(NOW));
const linkTo = (id: string, congress = congressId) =>
  `${app.url}session/${id}?congress=${congress}`;
const summary = (text: string) => shown(page, 'session-summary', text);

test('a link opened signed out, before any sync, leads to its talk after sign-in', async () => {
  const link = linkTo(ids['Mitral repair']!);
  await page.goto(link);
  await app.signIn(page, EMAIL);
  assert.match(
    await summary('Mitral repair').innerText(),
    /during 10:00–11:00\s+Starts Tue,? 6 Apr, 17:00 on your device/,
  );
  await page.getByText('It held.').waitFor();
  await press(page, 'Share the link');
  await page.getByText('Link copied').waitFor();
  assert.equal(await page.evaluate('navigator.clipboard.readText()'), link);
  await shown(page, 'back').click();
  await shown(page, 'programme-row', 'Opening').waitFor();
});

test("a speaker's duties and materials are in the agenda without a star", async () => {
  await page.getByTestId('tab-agenda').click();
  await shown(page, 'agenda-row', /Chairing\s*Opening/).waitFor();
  await shown(
    page,
    'agenda-row',
    /Speaking.*Mitral repair.*Slides\.pdf/,
  ).waitFor();
  await shown(
    page,
    'agenda-row',
    /Drop in.*Presenting\s*Board B4\s*Ten years on/,
  ).waitFor();
  await shown(page, 'clash-count', 'No clashes').waitFor();
  await shown(page, 'zone-hint', 'Vienna').waitFor();
  assert.equal(await shown(page, 'agenda-row').getByTestId('star').count(), 0);
});

test('the faculty is listed by family name and searched, each with their sessions and talks', async () => {
  await page.getByTestId('tab-people').click();
  await page.getByTestId('tab-faculty').click();
  await shown(page, 'speaker-row', 'Müller').waitFor();
  assert.match(
    await shown(page, 'speaker-row').first().innerText(),
    /Zoe Adams\s+Aortic/,
  );
  await page.getByTestId('faculty-search').fill('mueller');
  await shown(page, 'speaker-row', 'Adams').waitFor({ state: 'detached' });
  await shown(page, 'speaker-row', 'Müller').click();
  await page.getByText('In the programme (3)').waitFor();
  await shown(page, 'appearance-row', /Opening.*Chair/).waitFor();
  await shown(page, 'appearance-row', 'Ten years on')
    .getByRole('button')
    .click();
  await summary('Board B4').waitFor();
});

test('a link to what is cancelled, unknown or in a congress without a ticket says so', async () => {
  await page.goto(linkTo(ids.Withdrawn!));
  await summary('Cancelled').waitFor();
  assert.equal(await summary('Cancelled').getByTestId('star').count(), 0);
  await page.goto(linkTo(randomUUID()));
  await page.getByText('Not in this programme').waitFor();
  await page.goto(linkTo(other.ids.Elsewhere!, other.congressId));
  await page.getByText('you hold no ticket for').waitFor();
});

test("a link switches congress, also with a ticket newer than the device's list, and back", async () => {
  await app.server.ticket(other.congressId, EMAIL);
  await page.goto(linkTo(other.ids.Elsewhere!, other.congressId));
  await summary('Elsewhere').waitFor();
  await shown(page, 'back').click();
  await page.getByRole('heading', { name: 'Other Congress' }).waitFor();
  await page.goto(linkTo(ids.Opening!));
  await summary('Opening').waitFor();
});
