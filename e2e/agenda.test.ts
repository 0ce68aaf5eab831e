import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import { editProgramme } from '../server/src/bundle/publish';
import { seedCongress } from '../server/test/support/seedCongress';
import { startApp } from './support/browser';

const app = await startApp();
after(app.close);

const session = (title: string, from: string, to: string) => ({
  title,
  room: 'Hall B',
  start: `2024-04-06T${from}+02:00`,
  end: `2024-04-06T${to}+02:00`,
});
const { congressId, ids } = await seedCongress(app.server.context, [
  session('Echo workshop', '10:00', '11:30'),
  session('Sepsis; new, old', '10:30', '11:30'),
  session('Short course', '11:45', '12:00'),
  session('Echo workshop', '12:15', '13:00'),
]);
await app.server.member(congressId, 'planner@example.org');
const page = await app.enter('planner@example.org');
const rows = page.getByTestId('agenda-row');

async function exported() {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-agenda').click(),
  ]);
  const calendar = new ICAL.Component(
    ICAL.parse(await readFile(await download.path(), 'utf8')),
  );
  return calendar.getAllSubcomponents('vevent').map(component => {
    const { uid, summary, startDate } = new ICAL.Event(component);
    const alarm = String(
      component
        .getFirstSubcomponent('valarm')!
        .getFirstPropertyValue('trigger'),
    );
    return { uid, summary, start: startDate.toJSDate().toISOString(), alarm };
  });
}

test('a conflict is settled by switching to another showing, and undone', async () => {
  for (const index of [0, 1]) {
    await page
      .getByTestId('programme-row')
      .filter({ hasText: ['10:00', '10:30'][index] })
      .getByTestId('star')
      .click();
  }
  await page.getByTestId('tab-agenda').click();
  await rows.getByText('Clashes with Sepsis; new, old').click();
  await page.getByRole('button', { name: /Switch to .*12:15/ }).click();
  await rows.getByText('12:15–13:00').waitFor();
  assert.equal(await page.getByTestId('agenda-conflict').count(), 0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByTestId('agenda-conflict').nth(1).waitFor();
  await page.getByRole('button', { name: /Switch to .*12:15/ }).click();
  await page.getByRole('button', { name: 'Close' }).click();
});

test('a gap opens what fits in it', async () => {
  await page.getByText('45 min free').click();
  assert.match(await page.getByTestId('gap-row').innerText(), /Short course/);
  await page.getByRole('button', { name: 'Close' }).click();
});

test('scenario 22: two showings export two UIDs, and a moved session keeps its own', async () => {
  await page.goto(`${app.url}session/${ids['Echo workshop']}`);
  await page.getByTestId('star').filter({ visible: true }).first().click();
  await page.getByTestId('back').click();
  await page.getByTestId('tab-agenda').click();
  await rows.nth(2).waitFor();
  const before = await exported();
  assert.deepEqual(
    before.map(({ summary, start, alarm }) => [summary, start, alarm]),
    [
      ['Echo workshop', '2024-04-06T08:00:00.000Z', '-PT15M'],
      ['Sepsis; new, old', '2024-04-06T08:30:00.000Z', '-PT15M'],
      ['Echo workshop', '2024-04-06T10:15:00.000Z', '-PT15M'],
    ],
  );
  assert.equal(new Set(before.map(event => event.uid)).size, 3);

  await editProgramme(
    app.server.context,
    congressId,
    async ({ db }, touched) => {
      touched.sessions.push(ids['Echo workshop']!);
      await db
        .updateTable('sessions')
        .set({ startsAt: Date.parse('2024-04-06T07:00Z') })
        .where('id', 'in', touched.sessions)
        .execute();
    },
  );
  await page.reload();
  await rows
    .getByText(/9:00–11:30/)
    .first()
    .waitFor();
  assert.deepEqual((await exported())[0], {
    ...before[0],
    start: '2024-04-06T07:00:00.000Z',
  });
});
