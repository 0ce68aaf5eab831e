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
  assert.deepEqual(dueAt(45 * MINUTE - 1), [45 * MINUTE]);
  assert.deepEqual(dueAt(45 * MINUTE), []);
  assert.deepEqual(dueAt(0, false), []);
});

test('an alarm that is late may still ring, until its session starts', () => {
  const held = [{ id: 'a', notice: { id: 'a', at: MINUTE } }];
  assert.deepEqual(reconcile([], held, 0).cancel, ['a']);
  assert.deepEqual(reconcile([], held, 5 * MINUTE).cancel, []);
  assert.deepEqual(reconcile([], held, 16 * MINUTE).cancel, ['a']);
});

test('an alarm that the system may have dropped is scheduled again', () => {
  const wanted = [{ id: 'a', at: MINUTE }];
  assert.deepEqual(reconcile(wanted, [{ id: 'a', notice: null }], 0), {
    cancel: [],
    schedule: wanted,
  });
});
