import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import { editProgramme } from '../../server/src/bundle/publish';
import { seedCongress } from '../../server/test/support/seedCongress';
import { startApp } from '../support/browser';
import { star } from '../support/programme';
import { press, session, shown, starOnServer } from './support';

const NOW = '2027-04-06T15:30+02:00';
const app = await startApp({ now: NOW });
after(app.close);

const talk = (title: string, day: number, from: string, to: string) => {
  const { start, end } = session(title, day, from, to);
  return { title, start, end };
};
const SEPSIS = 'Sepsis; new, old\\ and β-lactams';
const { congressId, ids } = await seedCongress(app.server.context, [
  session('Morning', 6, '09:00', '10:30'),
  session('Short course', 6, '10:40', '11:10'),
  session('Late morning', 6, '11:15', '12:00', { track: 'Fungi' }),
  session('Running', 6, '15:20', '16:00'),
  session('Evening', 6, '17:00', '18:00', { room: 'Hall C' }),
  session('Moulds', 6, '18:00', '19:00', { track: 'Fungi' }),
  session('Echo workshop', 7, '10:00', '11:30'),
  session(SEPSIS, 7, '10:30', '11:30'),
  session('Echo workshop', 7, '12:15', '13:00'),
  session('Valves', 8, '10:00', '11:30', {
    talks: [
      talk('Mitral', 8, '10:40', '10:55'),
      talk('Aortic', 8, '11:10', '11:30'),
    ],
  }),
  session('Stroke', 8, '10:00', '10:50'),
  session('Poster hall', 8, '12:00', '13:30', {
    type: 'poster',
    talks: Array.from({ length: 8 }, (_, n) => ({ title: `Study ${n}` })),
  }),
]);
const user = await app.server.member(congressId, 'planner@example.org');
await starOnServer(
  user,
  [
    ...['Morning', 'Late morning', 'Running', 'Evening', 'Echo workshop'],
    ...[SEPSIS, 'Mitral', 'Aortic'],
    ...Array.from({ length: 8 }, (_, n) => `Study ${n}`),
  ].map(title => ids[title]!),
);

const page = await app.open();
await page.clock.setFixedTime(new Date(NOW));
await app.signIn(page, user.email);
await page.getByTestId('congress-row').click();
await page.getByTestId('tab-agenda').click();

const card = (text: string | RegExp) => shown(page, 'agenda-row', text);
const openDay = (index: number) =>
  page.getByTestId('agenda-day').nth(index).click();
const back = () => shown(page, 'back').click();

test('at 15:30 the agenda opens on today, with what is on now and what is next', async () => {
  assert.match(
    await page.getByTestId('now-next').innerText(),
    /^Now\s+Running\s+15:20–16:00 · Hall B\s+Next, in 1 h 30 min\s+Evening\s+17:00–18:00 · Hall C$/i,
  );
  await page.getByTestId('now-next').getByText('Evening').click();
  await shown(page, 'session-summary', 'Evening').waitFor();
  await back();
});

test('scenario 14: both end times and the 45-minute gap show, and the gap opens what fits', async () => {
  await card(/9:00–10:30/).waitFor();
  await card('11:15–12:00').waitFor();
  await shown(page, 'agenda-gap', /^45 min free/).click();
  assert.match(await shown(page, 'gap-row').innerText(), /Short course/);
  await star(shown(page, 'gap-row'));
  await back();
  await card('Short course').waitFor();
  assert.equal(await shown(page, 'agenda-gap', /^45 min/).count(), 0);
});

test('a star taken away in the agenda can be undone', async () => {
  await card('Short course').getByTestId('star').click();
  await card('Short course').waitFor({ state: 'detached' });
  await shown(page, 'undo-bar', 'Removed: Short course').waitFor();
  await press(page, 'Undo');
  await card('Short course').waitFor();
});

test('"For you" gives its reason, and a suggestion is starred in place', async () => {
  const suggestion = shown(page, 'suggestion-row', 'Moulds');
  assert.match(await suggestion.innerText(), /In a track you follow: Fungi/);
  await star(suggestion);
  await card('Moulds').waitFor();
});

test('a conflict is settled by dropping or by switching to another showing, and either is undone', async () => {
  await openDay(1);
  await shown(page, 'clash-count', '1 clash').waitFor();
  await card(SEPSIS)
    .getByRole('button', {
      name: /^10:30–11:30, Sepsis.*, Hall B, Clash, starred$/,
    })
    .waitFor();
  await shown(page, 'agenda-conflict', `Clashes with ${SEPSIS}`).click();
  const settled = page.getByText('These no longer clash.');
  const sepsis = shown(page, 'contender', SEPSIS);
  await sepsis.getByRole('button', { name: 'Drop' }).click();
  await settled.waitFor();
  await sepsis.getByRole('button', { name: 'Undo' }).click();
  await settled.waitFor({ state: 'detached' });
  await press(page, /Switch to .*12:15/);
  await settled.waitFor();
  await press(page, 'Undo');
  await settled.waitFor({ state: 'detached' });
  await press(page, /Switch to .*12:15/);
  await press(page, 'Done');
  await shown(page, 'clash-count', 'No clashes').waitFor();
  await card('12:15–13:00').waitFor();
  assert.equal(await shown(page, 'agenda-row').count(), 2);
});

test("a talk shows its own time under its session's title and room, and posters fold", async () => {
  await openDay(2);
  assert.match(
    await card('Valves').innerText(),
    /^10:40–11:30\s+Valves\s+Hall B\s+10:40–10:55\s+Mitral/,
  );
  const posters = card('Drop in 12:00–13:30').getByTestId('agenda-talk');
  assert.equal(await posters.count(), 3);
  await press(page, 'Show all 8');
  await posters.nth(7).waitFor();
});

test('a hidden agenda waits to be shown, and dropping one talk keeps the other', async () => {
  await page.getByTestId('tab-programme').click();
  await page.getByTestId('day-chip').nth(2).click();
  await star(shown(page, 'programme-row', 'Stroke'));
  assert.equal(await page.getByTestId('agenda-conflict').count(), 0);
  await page.getByTestId('tab-agenda').click();
  await shown(page, 'agenda-conflict', 'Clashes with Stroke').click();
  await shown(page, 'contender', 'Mitral').getByText('Drop').click();
  await press(page, 'Done');
  await card(/^11:10–11:30.*Aortic/).waitFor();
});

async function exported() {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-agenda').click(),
  ]);
  const calendar = new ICAL.Component(
    ICAL.parse(await readFile(await download.path(), 'utf8')),
  );
  return calendar.getAllSubcomponents('vevent').map(component => {
    const { uid, summary, location, startDate, endDate } = new ICAL.Event(
      component,
    );
    const alarm = component.getFirstSubcomponent('valarm')!;
    return {
      uid,
      summary,
      location,
      start: startDate.toJSDate().getTime(),
      end: endDate.toJSDate().getTime(),
      alarm: String(alarm.getFirstPropertyValue('trigger')),
    };
  });
}

test('scenario 22: two showings export two UIDs, a moved session keeps its own, and all reads back', async () => {
  // As on a phone.
  await page.addInitScript('delete Crypto.prototype.randomUUID');
  await page.goto(`${app.url}session/${ids['Echo workshop']}`);
  await star(shown(page, 'session-summary'));
  await back();
  await page.getByTestId('tab-agenda').click();
  const before = await exported();
  const event = (summary: string, day: number, from: string, to: string) => {
    const { start, end } = session(summary, day, from, to);
    const times = { start: Date.parse(start), end: Date.parse(end) };
    return {
      uid: ids[summary],
      summary,
      location: 'Hall B',
      ...times,
      alarm: '-PT15M',
    };
  };
  for (const expected of [
    event('Echo workshop', 7, '10:00', '11:30'),
    event(SEPSIS, 7, '10:30', '11:30'),
    event('Aortic', 8, '11:10', '11:30'),
    event('Poster hall', 8, '12:00', '13:30'),
  ]) {
    assert.deepEqual(
      before.find(({ uid }) => uid === expected.uid),
      expected,
    );
  }
  const showings = before.filter(({ summary }) => summary === 'Echo workshop');
  assert.equal(new Set(showings.map(({ uid }) => uid)).size, 2);

  const moved = event('Echo workshop', 7, '09:00', '11:30');
  await editProgramme(
    app.server.context,
    congressId,
    async ({ db }, touched) => {
      touched.sessions.push(moved.uid!);
      await db
        .updateTable('sessions')
        .set({ startsAt: moved.start })
        .where('id', '=', moved.uid!)
        .execute();
    },
  );
  await page.reload();
  await openDay(1);
  await card(/9:00–11:30/).waitFor();
  assert.deepEqual(
    (await exported()).find(({ uid }) => uid === moved.uid),
    moved,
  );
});
