import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { buildAgenda } from '@congress/core/agenda/agenda';
import { readKnowledge } from '../server/src/assistant/knowledge';
import { importFile } from '../server/src/import/importFile';
import {
  needsRealProgrammes,
  realProgramme,
} from '../server/test/support/programmes';
import type { TestUser } from '../server/test/support/testServer';
import { shown, starOnServer } from './agenda/support';
import { goOffline, startApp } from './support/browser';
import { row, star, starred } from './support/programme';

let app: Awaited<ReturnType<typeof startApp>>;
before(async () => {
  app = await startApp();
});
after(() => app.close());

async function enter(file: string, timezone?: string) {
  const email = `${file}@example.org`;
  const { congressId } = await importFile(
    app.server.context,
    realProgramme(file),
    { timezone },
  );
  const user = await app.server.member(congressId!, email);
  return { congressId: congressId!, user, page: await app.enter(email) };
}

const find = (page: Page, query: string) =>
  page.getByTestId('programme-search').fill(query);

async function showsConflict(page: Page, titles: string[]) {
  await page.getByTestId('tab-agenda').click();
  for (const title of titles) {
    await page
      .getByTestId('agenda-row')
      .filter({ hasText: title })
      .filter({ hasText: /clash|conflict|overlap/i })
      .first()
      .waitFor();
  }
  assert.equal(await page.getByTestId('agenda-row').count(), 2);
}

/** Stars two sessions that overlap, one from its detail, and finds them again offline. */
async function plan(page: Page, first: string, second: string) {
  await find(page, first);
  await star(row(page, first));
  await find(page, second);
  await row(page, second).getByRole('button').click();
  await page.getByTestId('clashes').getByText(first).waitFor();
  await star(page.getByTestId('session-summary'));
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await showsConflict(page, [first, second]);

  await goOffline(page);
  await page.reload();
  await showsConflict(page, [first, second]);
  assert.match(
    await page.getByTestId('last-sync').first().innerText(),
    /\d:\d\d/,
  );
  await page.getByTestId('tab-programme').click();
  await find(page, second);
  await starred(row(page, second)).waitFor();
}

/** Stars 30 posters and 25 talks on Candida, which mostly fall on ECCMID's second day. */
async function followTopic(page: Page, user: TestUser, congressId: string) {
  const { programme } = await readKnowledge(app.server.context.db, congressId);
  const onTopic = (posters: boolean) =>
    programme.sessions
      .filter(session => (session.type === 'poster') === posters)
      .flatMap(session => programme.talksBySession.get(session.id) ?? [])
      .filter(talk => /candid/i.test(talk.title))
      .map(talk => talk.id);
  const ids = [...onTopic(true).slice(0, 30), ...onTopic(false).slice(0, 25)];
  assert.equal(ids.length, 55);
  const cards = buildAgenda({ programme, starredIds: new Set(ids) });
  assert.ok(cards.length < 20, 'One card a session keeps the agenda short.');
  assert.deepEqual(
    cards.filter(
      card => card.session!.type === 'poster' && (card.clash || card.squeezed),
    ),
    [],
  );

  await starOnServer(user, ids);
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto(`${app.url}?tab=agenda`);
  await shown(page, 'agenda-day').nth(1).click();
  const posters = shown(page, 'agenda-row', /Drop in.*Show all 2\d/);
  await posters.waitFor();
  assert.equal(await posters.getByTestId('agenda-talk').count(), 3);
  assert.doesNotMatch(await posters.innerText(), /clash/i);
}

test(
  'a delegate plans ECCMID 2025, and keeps the plan offline',
  needsRealProgrammes,
  async () => {
    const { page, user, congressId } = await enter(
      'eccmid-2025.csv',
      'Europe/Vienna',
    );
    await find(page, 'presterl');
    await row(page, 'Screening for MDR GNR').waitFor();
    await find(page, 'EW001');
    await page.getByText('Sessions (1)').waitFor();
    await row(page, 'Surgical site infections: principles')
      .getByText('Educational Session')
      .waitFor();
    await plan(
      page,
      'Surgical site infections: principles and practice in the era of multidrug resistance',
      'Demystifying pharmacokinetics',
    );
    await page.context().setOffline(false);
    await followTopic(page, user, congressId);
    await page.context().close();
  },
);

test(
  'a delegate plans FOSDEM 2026, and keeps the plan offline',
  needsRealProgrammes,
  async () => {
    const { page } = await enter('fosdem-2026-final.xml');
    await plan(page, 'Evolving Git for the next decade', 'KDE at 30');
    await page.context().close();
  },
);

test(
  'scenario 17: offline, a word from an abstract never opened finds its MIDL paper',
  needsRealProgrammes,
  async () => {
    const { page } = await enter('midl-2023.csv', 'America/Chicago');
    await find(page, 'magnification');
    await row(page, 'magnification').waitFor();
    await goOffline(page);
    await page.reload();
    await find(page, 'magnification');
    await row(page, 'magnification').getByRole('button').click();
    assert.match(
      await page.getByTestId('session-summary').innerText(),
      /12 July/,
    );
    await page.getByRole('heading', { name: 'Abstract' }).waitFor();
    await page.context().close();
  },
);
