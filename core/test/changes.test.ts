import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareProgrammes, kindsOf } from '../src/changes/changes';
import { addToLog, LOG_LENGTH } from '../src/changes/log';
import { indexProgramme } from '../src/programme/programme';

const programme = (sessions: object[], talks: object[] = [], hall = 'Hall A') =>
  indexProgramme({
    venue: {
      congress: { zone: { name: 'UTC', offset: 0, transitions: [] } },
      rooms: [
        { id: 'a', name: hall },
        { id: 'b', name: 'Hall B' },
      ],
    },
    sessions: sessions.map(fields => ({
      id: 's',
      title: 'Sepsis',
      startsAt: 100,
      endsAt: 200,
      roomId: 'a',
      cancelled: false,
      ...fields,
    })),
    talks: talks.map(fields => ({
      id: 't',
      sessionId: 's',
      title: 'Fluids',
      startOffset: 10,
      endOffset: 20,
      cancelled: false,
      ...fields,
    })),
    speakers: [],
  } as any);

const base = programme([{}], [{}]);
const changesTo = (after: typeof base) =>
  compareProgrammes(base, after).map(
    change => `${change.id} ${kindsOf(change)}`,
  );

test('a talk that only follows its session is not a change of its own', () => {
  assert.deepEqual(changesTo(programme([{ startsAt: 110 }], [{}])), [
    's moved',
  ]);
  assert.deepEqual(changesTo(programme([{ cancelled: true }], [{}])), [
    's cancelled',
  ]);
  assert.deepEqual(
    changesTo(
      programme([{}, { id: 'new' }], [{}, { id: 'u', sessionId: 'new' }]),
    ),
    ['new added'],
  );
});

test('talks are added, moved, renamed and cancelled', () => {
  assert.deepEqual(
    changesTo(programme([{}], [{ startOffset: 5, title: 'X' }, { id: 'u' }])),
    ['t moved,renamed', 'u added'],
  );
  assert.deepEqual(changesTo(programme([{}], [{ cancelled: true }])), [
    't cancelled',
  ]);
});

test('another room is a move, and another name for the room is not', () => {
  assert.deepEqual(changesTo(programme([{ roomId: 'b' }], [{}])), ['s moved']);
  assert.deepEqual(changesTo(programme([{}], [{}], 'Main Hall')), []);
});

test('the log compares with what the user last knew', () => {
  const [first, second, third] = [100, 110, 120].map(startsAt =>
    programme([{ startsAt }]),
  );
  const own = new Set(['s']);
  const once = addToLog([], compareProgrammes(first, second), own, 1);
  const next = compareProgrammes(second, third);
  assert.equal(addToLog(once, next, own, 2)[0].before?.startsAt, 100);
  const seen = once.map(row => ({ ...row, seen: true }));
  assert.equal(addToLog(seen, next, own, 2)[0].before?.startsAt, 110);
  assert.deepEqual(
    addToLog(once, compareProgrammes(second, first), own, 2),
    [],
  );
});

test("a long log keeps the user's own changes", () => {
  const many = Array.from({ length: 900 }, (_, index) => ({ id: `${index}` }));
  const changes = compareProgrammes(programme([]), programme(many));
  const log = addToLog([], changes, new Set(['899']), 1);
  assert.equal(log.length, LOG_LENGTH);
  assert.equal(log[0].id, '899');
});
