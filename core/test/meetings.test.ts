import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  openDays,
  openStarts,
  slotFault,
  suggestedStart,
} from '../src/social/meetings';
import { clockTime, HOUR, MINUTE, toIso } from '../src/time/zone';

// Vienna, whose clocks go forward in the night between the two days.
const zone = {
  name: 'Europe/Vienna',
  offset: HOUR,
  transitions: [{ at: Date.parse('2027-03-28T01:00Z'), offset: 2 * HOUR }],
};
const congress = { startDate: '2027-03-27', endDate: '2027-03-28', zone };

test('the form offers 07:00 to 21:45 on each day, and the server would take every one', () => {
  for (const day of openDays(congress, 0)) {
    const starts = openStarts(day, congress, 0);
    assert.deepEqual(
      [
        starts.length,
        clockTime(starts[0]!, zone),
        clockTime(starts.at(-1)!, zone),
      ],
      [60, '07:00', '21:45'],
    );
    for (const startsAt of starts) {
      assert.equal(
        slotFault({ startsAt, endsAt: startsAt + 45 * MINUTE }, congress, 0),
        null,
      );
    }
  }
  assert.equal(openDays(congress, 0).length, 2);
});

test('the suggested start is mid-morning, or the next one that leaves time to write', () => {
  for (const [now, start] of [
    ['2027-03-01T12:00Z', '2027-03-27T09:00'],
    ['2027-03-27T12:59Z', '2027-03-27T13:15'],
    ['2027-03-27T20:40Z', '2027-03-27T20:45'],
    ['2027-03-27T20:45Z', '2027-03-28T08:00'],
    ['2027-03-28T19:45Z', undefined],
  ]) {
    const suggested = suggestedStart(congress, Date.parse(now!));
    assert.equal(suggested && toIso(suggested).slice(0, 16), start, now);
  }
});
