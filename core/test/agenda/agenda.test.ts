import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildAgenda, previewOf } from '../../src/agenda/agenda';
import { gapsBetween, otherShowings } from '../../src/agenda/planning';
import { findEntry, indexProgramme } from '../../src/programme/programme';
import { suggest } from '../../src/suggestions/suggest';
import { MINUTE } from '../../src/time/zone';

const at = (clock: string) => Date.parse(`2027-04-06T${clock}:00Z`);
const session = (
  id: string,
  from: string | number,
  to: string | number,
  more = {},
) => ({
  id,
  title: id,
  type: 'symposium',
  chairIds: [],
  speakerIds: [],
  startsAt: typeof from === 'string' ? at(from) : from,
  endsAt: typeof to === 'string' ? at(to) : to,
  ...more,
});
const talk = (id: string, sessionId: string, more = {}) => ({
  id,
  sessionId,
  title: id,
  position: 0,
  speakerIds: [],
  startOffset: null,
  endOffset: null,
  ...more,
});
const programmeOf = (sessions: any[], talks: any[] = []) =>
  indexProgramme({
    sessions,
    talks,
    speakers: [],
    venue: {
      congress: { zone: { offset: 0, transitions: [] } },
      rooms: [],
    } as any,
  });
const agendaOf = (
  sessions: any[],
  talks: any[] = [],
  ids = sessions.map(each => each.id),
) =>
  buildAgenda({
    programme: programmeOf(sessions, talks),
    starredIds: new Set(ids),
  });

test('scenario 13: a long session conflicts with all it holds, and touching ends do not', () => {
  const cards = agendaOf([
    session('A', '09:00', '12:00'),
    session('B', '09:30', '10:00'),
    session('C', '11:00', '11:30'),
    session('D', '12:00', '13:00'),
  ]);
  assert.deepEqual(
    cards.map(card => card.conflicts.map(each => each.cardId)),
    [['B', 'C'], ['A'], ['A'], []],
  );
});

test('scenario 14: the gap between two sessions', () => {
  assert.deepEqual(
    gapsBetween(
      agendaOf([
        session('A', '09:00', '10:30'),
        session('B', '11:15', '12:00'),
      ]),
    ),
    [{ startsAt: at('10:30'), endsAt: at('11:15') }],
  );
});

test("scenario 16: a timed talk's card has the talk's time and its session", () => {
  const [card] = agendaOf(
    [session('S', '10:00', '11:30')],
    [talk('T', 'S', { startOffset: 40 * MINUTE, endOffset: 55 * MINUTE })],
    ['T'],
  );
  assert.deepEqual(
    [card!.startsAt, card!.endsAt, card!.session!.id],
    [at('10:40'), at('10:55'), 'S'],
  );
});

test('a talk without its own time only may clash, before and after starring', () => {
  const programme = programmeOf(
    [session('A', '09:00', '10:00'), session('B', '09:00', '10:00')],
    [talk('T', 'B')],
  );
  const agenda = buildAgenda({ programme, starredIds: new Set(['A']) });
  assert.deepEqual(previewOf(findEntry(programme, 'T')!, agenda).conflicts, [
    { cardId: 'A', certain: false },
  ]);
});

test('posters flag nothing, and are flagged only with under 15 minutes free', () => {
  const flags = (end: string) =>
    agendaOf([
      session('A', '12:00', end),
      session('P', '12:00', '13:30', { type: 'poster' }),
    ]).map(card => [card.conflicts.length, card.squeezed]);
  assert.deepEqual(flags('13:15'), [
    [0, false],
    [0, false],
  ]);
  assert.deepEqual(flags('13:16'), [
    [0, false],
    [0, true],
  ]);
});

test("a speaker's duties appear without stars", () => {
  const programme = programmeOf(
    [
      session('A', '09:00', '10:00', { chairIds: ['me'] }),
      session('P', '12:00', '13:00', { type: 'poster' }),
    ],
    [talk('T', 'P', { speakerIds: ['me'] })],
  );
  const cards = buildAgenda({
    programme,
    starredIds: new Set(),
    speakerIds: ['me'],
  });
  assert.deepEqual(
    cards
      .flatMap(card => card.entries)
      .map(({ duty, timing }) => [duty, timing]),
    [
      ['chairing', 'fixed'],
      ['presenting', 'dropIn'],
    ],
  );
});

test('other showings and suggestions', () => {
  const programme = programmeOf([
    session('A', '09:00', '10:00', { title: 'Sepsis lab' }),
    session('B', '14:00', '15:00', { title: 'SEPSIS lab' }),
    session('C', '16:00', '17:00'),
  ]);
  assert.deepEqual(otherShowings(programme, 'A'), ['B']);
  assert.deepEqual(
    suggest(programme, new Set(['A']), 0, 3).map(each => [
      each.session.id,
      each.reason.kind,
    ]),
    [['B', 'word']],
  );
});

test('conflicts equal a minute-by-minute check of all pairs', () => {
  const spans = fc.array(
    fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 15 })),
    { maxLength: 12 },
  );
  fc.assert(
    fc.property(spans, all => {
      const minutes = all.map(([start, length]) =>
        Array.from({ length }, (_, index) => start + index),
      );
      for (const card of agendaOf(
        all.map(([start, length], index) =>
          session(String(index), start * MINUTE, (start + length) * MINUTE),
        ),
      )) {
        const expected = minutes.flatMap((other, index) =>
          String(index) !== card.id &&
          other.some(minute => minutes[Number(card.id)]!.includes(minute))
            ? String(index)
            : [],
        );
        assert.deepEqual(
          card.conflicts.map(each => each.cardId).sort(),
          expected.sort(),
        );
      }
    }),
    { seed: 13 },
  );
});
