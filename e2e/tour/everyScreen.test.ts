import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { REPOSITORY } from '../../server/test/support/programmes';
import { axeFaults, layoutFaults } from './inspect';
import { nameOf } from './stops';
import { arrive, startTour } from './tour';

const SMALL_GERMAN_PHONE = {
  viewport: { width: 320, height: 640 },
  locale: 'de-DE',
};
const SOURCE = join(REPOSITORY, 'app/src');
const source = (path: string) => readFileSync(join(SOURCE, path), 'utf8');

const tour = await startTour({ now: '2030-04-06T06:20:00Z' });
after(tour.close);

test('the tour has a stop at every route and every sheet', () => {
  const stops = tour.legs.flatMap(([, leg]) => leg);
  const files = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' });
  const routes = files
    .filter(path => /^routes.(names|\w+Routes)\.ts$/.test(path))
    .flatMap(path => source(path).match(/(?<=^ +)[A-Z]\w+(?=:)/gm) ?? []);
  assert.deepEqual(new Set(stops.map(stop => stop.route)), new Set(routes));

  const sheets = files
    .filter(path => path.endsWith('.tsx') && /<Sheet\s/.test(source(path)))
    .map(path => basename(path, '.tsx'));
  assert.deepEqual(
    new Set(stops.flatMap(stop => stop.sheet ?? [])),
    new Set(sheets),
  );
});

test('the inspection finds faults that are planted for it', async () => {
  const page = await tour.start('newcomer', SMALL_GERMAN_PHONE);
  await page.getByTestId('email-input').waitFor();
  const planted = `
    <button style="width: 30px; height: 44px"></button>
    <div dir="auto" style="color: #999; background: #fff">signIn.missing</div>
    <div dir="auto" style="width: 20px; overflow: hidden; white-space: pre">Far too wide</div>
    <div dir="auto" style="height: 4px; overflow: hidden">Too tall</div>
    <div>Bare</div>`.replace(/\n */g, '');
  await page.evaluate(
    `document.querySelector('[data-testid=email-input]').insertAdjacentHTML('afterend', ${JSON.stringify(planted)})`,
  );
  const faults = [
    ...(await layoutFaults(page, 'de')),
    ...(await axeFaults(page)),
  ];
  assert.deepEqual(
    faults.map(fault => fault.split(':')[0]),
    [
      'no label',
      'target 30 x 44',
      'raw key',
      'overflows sideways',
      'clipped',
      'text outside a Text, which a phone refuses',
      'button-name',
      'color-contrast',
      'in dark, color-contrast',
    ],
  );
  await page.context().close();
});

for (const [visitor, stops] of tour.legs) {
  test(`the ${visitor}'s screens are accessible and whole, at 320 wide in German`, async t => {
    const page = await tour.start(visitor, SMALL_GERMAN_PHONE);
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    for (const stop of stops) {
      await t.test(nameOf(stop), async () => {
        await arrive(page, stop, visitor);
        faults.push(...(await layoutFaults(page, 'de')));
        faults.push(...(await axeFaults(page)));
        assert.deepEqual(faults.splice(0), []);
      });
    }
    await page.context().close();
  });
}
