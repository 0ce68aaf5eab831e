import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { beats, mend, tap } from '../src/stars/merge';
import { DAY, HOUR } from '../src/time/zone';

const SYNCED = 1000 * DAY;
const TAPPED = SYNCED + HOUR;
const BACK = SYNCED + 2 * HOUR;

/** The stamp of a tap, by how far the clock was ahead at the last sync, at the tap and on return. */
const stamp = (atSync: number, atTap: number, onReturn: number) =>
  mend(
    tap(true, undefined, TAPPED + atTap, {
      serverTime: SYNCED,
      offset: -atSync,
    }),
    { serverTime: BACK, offset: -onReturn },
  ).changedAt;

test('a tap is dated rightly by a clock that is wrong, or reset before or after it', () => {
  for (const error of [DAY, -DAY, -TAPPED]) {
    assert.equal(stamp(error, error, error), TAPPED);
    assert.equal(stamp(0, error, error), TAPPED);
    assert.equal(stamp(0, 0, error), TAPPED);
  }
});

test('a tap that no reading dates is put at the nearest possible time', () => {
  assert.equal(stamp(0, DAY, 0), BACK);
  assert.equal(stamp(0, -DAY, 0), SYNCED);
});

test('whatever the clock does, a tap beats the record that it replaces', () => {
  const time = fc.integer({ min: 0, max: 100 });
  const reading = fc.record({
    serverTime: time,
    offset: fc.integer({ min: -100, max: 100 }),
  });
  fc.assert(
    fc.property(
      time,
      time,
      reading,
      reading,
      (changedAt, shown, before, after) => {
        const replaced = { starred: true, changedAt, status: 'sent' as const };
        return beats(
          mend(tap(false, replaced, shown, before), after),
          replaced,
        );
      },
    ),
    { seed: 1 },
  );
});

test('starred wins a tie', () => {
  const [star, unstar] = [true, false].map(starred => ({
    starred,
    changedAt: 1,
  }));
  assert.ok(beats(star!, unstar));
  assert.ok(!beats(unstar!, star));
});
