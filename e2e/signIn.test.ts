import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@congress/core/time/zone';
import { seedCongress } from '../server/test/support/seedCongress';
import { startApp } from './support/browser';

const app = await startApp();
after(app.close);

test('acceptance 1: the picker is empty until the organizer issues a ticket', async () => {
  const { congressId } = await seedCongress(app.server.context, [
    { title: 'Opening', start: '2027-04-06T07:00Z', end: '2027-04-06T08:00Z' },
  ]);
  const page = await app.open();
  await app.signIn(page, 'new@example.org');
  await page.getByTestId('continue').click();
  await page.getByText('Fill this in.').waitFor();
  await page.getByTestId('name-input').fill('New Delegate');
  await page.getByTestId('continue').click();
  await page
    .getByText('No congress yet — ask the organizer for your ticket')
    .waitFor();

  await app.server.ticket(congressId, 'new@example.org');
  await page.getByTestId('congress-row').click();
  assert.match(await page.getByTestId('programme-row').innerText(), /Opening/);
  await page.context().close();
});

test("a wrong and an expired code are named, in the device's language", async () => {
  const page = await app.open({ locale: 'de-AT' });
  await page.getByTestId('email-input').fill('slow@example.org');
  await page.getByTestId('continue').click();
  await page.getByTestId('code-input').fill('0000 0000');
  await page.getByTestId('continue').click();
  assert.match(await page.getByRole('alert').innerText(), /Code ist falsch/);

  app.server.advanceClock(11 * MINUTE);
  await page
    .getByTestId('code-input')
    .fill(app.server.lastCodeFor('slow@example.org')!);
  await page.getByTestId('continue').click();
  await page.getByText('Der Code ist abgelaufen').waitFor();
});
