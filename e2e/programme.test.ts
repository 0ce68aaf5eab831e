import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually } from '../server/test/support/client';
import {
  seedCongress,
  type SessionSeed,
} from '../server/test/support/seedCongress';
import { startApp } from './support/browser';
import { row, star, starred } from './support/programme';

let app: Awaited<ReturnType<typeof startApp>>;
before(async () => {
  app = await startApp();
});
after(() => app.close());

let people = 0;

/** Opens a congress of these sessions on a device whose clock starts at `now`. */
async function openAt(
  now: string,
  sessions: SessionSeed[],
  { timezone = 'Europe/Vienna', timezoneId = timezone } = {},
) {
  const email = `delegate${++people}@example.org`;
  const { congressId } = await seedCongress(app.server.context, sessions, {
    timezone,
  });
  app.server.advanceClock(Date.parse(now) - app.server.context.now());
  await app.server.member(congressId, email);
  const page = await app.open({ timezoneId });
  await page.clock.setSystemTime(new Date(now));
  await app.signIn(page, email);
  await page.getByTestId('congress-row').click();
  await page.getByTestId('tab-programme').waitFor();
  return page;
}

const slot = (day: number, hour: number) => ({
  start: Date.UTC(2027, 3, day, hour - 2),
  end: Date.UTC(2027, 3, day, hour - 1),
});

const scrollTop = (page: Page) =>
  page
    .getByTestId('programme-row')
    .first()
    .evaluate(element => {
      let top = 0;
      for (let at: Element | null = element; at; at = at.parentElement) {
        top += at.scrollTop;
      }
      return top;
    });

test('scenario 2: a Los Angeles congress keeps its days and times on a device in Tokyo', async () => {
  const page = await openAt(
    '2027-03-01T12:00Z',
    [
      { title: 'First', start: '2027-04-06T23:00Z', end: '2027-04-07T00:00Z' },
      { title: 'Second', start: '2027-04-07T16:00Z', end: '2027-04-07T17:00Z' },
    ],
    { timezone: 'America/Los_Angeles', timezoneId: 'Asia/Tokyo' },
  );
  assert.match(await row(page, 'First').innerText(), /16:00–17:00/);
  assert.deepEqual(
    (await page.getByTestId('day-chip').allInnerTexts()).map(
      text => text.match(/\d+/)![0],
    ),
    ['6', '7'],
  );
  assert.match(
    await page.getByTestId('zone-hint').innerText(),
    /Los Angeles.* 16 h ahead/,
  );
  assert.equal(await page.getByTestId('programme-view').count(), 0);
  await page.context().close();
});

test('scenario 7: a star keeps day, filter and scroll position, and shows in grid, search and detail', async () => {
  const page = await openAt(
    '2027-03-18T12:00Z',
    Array.from({ length: 48 }, (_, n) => ({
      title: `Topic ${n + 10}`,
      track: n % 4 < 2 ? 'Fungi' : 'Viruses',
      room: `Hall ${n % 4}`,
      ...slot(6 + (n % 2), 9 + Math.floor(n / 4)),
    })),
  );
  // Vienna's clocks change between today and the congress.
  assert.match(await row(page, 'Topic 10').innerText(), /^0?9:00–10:00/);
  await row(page, 'Topic 20').evaluate(element => element.scrollIntoView());
  assert.ok((await scrollTop(page)) > 0);
  await page.getByTestId('day-chip').nth(1).click();
  await row(page, 'Topic 11').waitFor();
  assert.equal(await scrollTop(page), 0);
  await page.getByTestId('filters').click();
  await page.getByRole('checkbox', { name: 'Fungi, 12' }).click();
  await page.getByTestId('filters-done').click();
  const target = row(page, 'Topic 31');
  await target.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await target.getByTestId('star').hover();
  const top = await scrollTop(page);
  await star(target);
  assert.ok(top > 0);
  assert.equal(await scrollTop(page), top);
  assert.equal(await page.getByTestId('active-filter').innerText(), 'Fungi');
  assert.ok(await page.getByTestId('day-chip').nth(1).isChecked());

  // So do a look at the session, and at another tab.
  await target.getByRole('button').click();
  await page.getByTestId('session-summary').waitFor();
  await page.getByTestId('back').click();
  await page.getByTestId('tab-agenda').click();
  await page.getByTestId('agenda-row').waitFor();
  await page.getByTestId('tab-programme').click();
  await starred(target).waitFor();
  assert.equal(await scrollTop(page), top);

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByTestId('programme-view').click();
  await star(page.getByTestId('grid-cell').filter({ hasText: 'Topic 11' }));
  await page.getByTestId('programme-search').fill('topic 11');
  await starred(row(page, 'Topic 11')).waitFor();
  await page.getByTestId('programme-search').fill('topic 13');
  await row(page, 'Topic 13').getByRole('button').click();
  assert.match(
    await page.getByTestId('clashes').innerText(),
    /Clashes with Topic 11/,
  );
  await star(page.getByTestId('session-summary'));
  await page.context().close();
});

test('scenario 15: at 15:30 the list opens at the running session, and hiding the past keeps it', async () => {
  const page = await openAt('2027-04-07T13:30Z', [
    { title: 'Yesterday', ...slot(6, 9) },
    ...Array.from({ length: 20 }, (_, n) => ({
      title: `Morning ${n}`,
      ...slot(7, 9),
    })),
    {
      title: 'Running',
      room: 'Hall',
      start: '2027-04-07T13:20Z',
      end: '2027-04-07T14:00Z',
    },
  ]);
  await row(page, 'Running').getByText('On now').waitFor();
  assert.equal(await page.getByTestId('programme-row').count(), 1);
  await page.getByRole('button', { name: 'Show 20 earlier sessions' }).click();
  await row(page, 'Morning 0').waitFor();
  await page.getByTestId('filters').click();
  await page.getByRole('switch', { name: 'Hide past' }).click();
  await page.getByTestId('filters-done').click();
  await row(page, 'Running').getByText('On now').waitFor();
  assert.equal(await page.getByTestId('programme-row').count(), 1);
  assert.equal(await page.getByText('earlier sessions').count(), 0);
  await page.getByTestId('programme-view').click();
  await page.getByTestId('now-line').waitFor();
  await page.context().close();
});

test('the last day of a long congress opens in view, with its clashes marked in list and grid', async () => {
  const page = await openAt('2027-04-12T06:00Z', [
    ...[6, 7, 8, 9, 10, 11].map(day => ({ title: 'Past', ...slot(day, 9) })),
    { title: 'First choice', room: 'Hall', ...slot(12, 9) },
    { title: 'Second choice', room: 'Hall', ...slot(12, 9) },
  ]);
  const today = page.getByRole('radio', { name: 'Today', checked: true });
  await eventually(async () => (await today.boundingBox())!.x < 330);
  await star(row(page, 'First choice'));
  await star(row(page, 'Second choice'));
  const spoken = (name: RegExp) => page.getByRole('button', { name }).waitFor();
  await spoken(/9:00–10:00 · Hall, First choice, Clash, .*starred$/);
  await page.getByTestId('programme-view').click();
  await spoken(/9:00–10:00, First choice, Clash, Hall, starred$/);
  const cells = await page.getByTestId('grid-cell').all();
  const [left, right] = await Promise.all(cells.map(one => one.boundingBox()));
  assert.ok(left!.x + left!.width <= right!.x);
  await page.context().close();
});

test('scenario 20: a programme with no sessions says so', async () => {
  const page = await openAt('2027-03-18T12:00Z', []);
  await page.getByText('No sessions yet').waitFor();
  assert.equal(await page.getByTestId('day-chip').count(), 0);
  await page.context().close();
});

test('a poster is found within its session, and its author in the faculty', async () => {
  const page = await openAt('2027-03-18T12:00Z', [
    {
      title: 'Poster hall',
      type: 'poster',
      ...slot(6, 12),
      talks: Array.from({ length: 172 }, (_, n) => ({
        title: `Study ${n}`,
        board: `B${n}`,
        speakers: [n === 150 ? 'Jörg Müller' : `Author ${n}`],
        abstract: n === 150 ? 'Candidaemia in newborns.' : 'Nothing new.',
      })),
    },
  ]);
  await row(page, 'Poster hall').getByRole('button').click();
  await page.getByTestId('session-search').fill('candidemia');
  await page
    .getByTestId('talk-row')
    .filter({ hasText: 'Candidaemia in newborns' })
    .getByRole('button')
    .click();
  await page.getByTestId('speaker-row').click();
  assert.match(
    await page.getByTestId('appearance-row').innerText(),
    /Board B150\s+Study 150/,
  );
  await page.context().close();
});

test('a screen whose code does not arrive says so, and the rest goes on', async () => {
  const { congressId } = await seedCongress(app.server.context, [
    { title: 'Opening', ...slot(6, 9) },
  ]);
  app.server.advanceClock(Date.now() - app.server.context.now());
  await app.server.member(congressId, 'patchy@example.org');
  const page = await app.enter('patchy@example.org', {
    serviceWorkers: 'block',
  });
  await page.route('**/ChatsTab-*', route => route.abort());
  await page.getByTestId('tab-chats').click();
  await page.getByText('This screen can’t be shown').waitFor();
  await page.getByTestId('tab-programme').click();
  await star(row(page, 'Opening'));

  await page.unrouteAll();
  await page.getByTestId('tab-chats').click();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText(/^No (chats|conversations)/).waitFor();
  await page.context().close();
});

test('a filter that is ticked on and off again and again leaves the list whole', async () => {
  const page = await openAt(
    '2027-01-10T09:00Z',
    Array.from({ length: 48 }, (_, n) => ({
      title: `Topic ${n + 10}`,
      track: n % 16 === 0 ? 'Fungi' : 'Viruses',
      ...slot(6, 9 + Math.floor(n / 6)),
    })),
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.getByTestId('filters').click();
  await page.getByRole('checkbox', { name: 'Fungi, 3' }).evaluate(async box => {
    // A list redraws itself 400 ms after a change. Some of these ticks land just before that.
    for (let pause = 360; pause <= 520; pause += 5) {
      (box as HTMLElement).click();
      await new Promise(resolve => setTimeout(resolve, pause));
    }
  });
  await page.getByTestId('filters-done').click();
  await row(page, 'Topic 42').waitFor();
  assert.equal(await page.getByTestId('programme-row').count(), 3);
  await page.context().close();
});

test('the grid opens on sessions, even where a distant room starts hours earlier', async () => {
  const page = await openAt('2027-03-18T12:00Z', [
    { title: 'Morning run', room: 'Park', ...slot(6, 5) },
    ...[1, 2, 3, 4].map(n => ({
      title: `Lecture ${n}`,
      room: `Hall ${n}`,
      ...slot(6, 14),
    })),
    { title: 'Dinner', room: 'Hall 1', ...slot(6, 21) },
  ]);
  await page.getByTestId('programme-view').click();
  const lecture = page
    .getByTestId('grid-cell')
    .filter({ hasText: 'Lecture 1' });
  await eventually(async () => (await lecture.boundingBox())!.y < 400);
  await page.context().close();
});
