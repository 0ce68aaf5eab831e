import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reconcile, wantedReminders } from '../src/reminders/reminders';
import { MINUTE } from '../src/time/zone';

const meeting = {
  id: 'm',
  personName: 'Ada',
  location: 'Booth 4',
  startsAt: 60 * MINUTE,
};
const agendas: any = [
  {
    programme: { venue: { congress: { id: 'c' } } },
    cards: [{ meeting, entries: [] }],
  },
];
const dueAt = (now: number, meetings = true) =>
  wantedReminders(agendas, { sessions: !meetings, meetings }, now).map(
    ({ at }) => at,
  );

test('a meeting is reminded of 15 minutes ahead, by its own switch', () => {
  assert.deepEqual(dueAt(0), [45 * MINUTE]);
  assert.deepEqual(dueAt(60 * MINUTE), []);
  assert.deepEqual(dueAt(0, false), []);
});

const notice = { id: 'a', at: 45 * MINUTE, body: 'Hall A' };
const NOTHING = { cancel: [], schedule: [] };

test('an alarm that is late may still ring, unless it has become wrong', () => {
  const held = [{ notice, isTrusted: true }];
  const now = 50 * MINUTE;
  assert.deepEqual(dueAt(now), [notice.at]);
  assert.deepEqual(reconcile([notice], held, now), NOTHING);
  assert.deepEqual(reconcile([notice], [], now), NOTHING);
  for (const wanted of [[], [{ ...notice, body: 'Hall B' }]]) {
    assert.deepEqual(reconcile(wanted, held, now), {
      cancel: ['a'],
      schedule: [],
    });
  }
});

test('a star exactly 15 minutes before the start sets nothing', () => {
  assert.deepEqual(reconcile([notice], [], notice.at), NOTHING);
  assert.deepEqual(reconcile([notice], [], notice.at - 1).schedule, [notice]);
});

test('an alarm that the system may have dropped is scheduled again', () => {
  assert.deepEqual(reconcile([notice], [{ notice, isTrusted: false }], 0), {
    cancel: [],
    schedule: [notice],
  });
});
