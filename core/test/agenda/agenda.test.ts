import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { previewOf } from '../../src/agenda/agenda';
import { clashesById } from '../../src/agenda/conflicts';
import { countClashes } from '../../src/agenda/planning';
import { findEntry } from '../../src/programme/programme';
import { wantedReminders } from '../../src/reminders/reminders';
import { MINUTE } from '../../src/time/zone';
import { at, clock, plan, session, timed } from './support';

const BOTH_ON = { sessions: true, meetings: true };

test('scenario 13: a long session conflicts with all it holds, and touching ends do not', () => {
  const { cards } = plan([
    session('A', '09:00', '12:00'),
    session('B', '09:30', '10:00'),
    session('C', '11:00', '11:30'),
    session('D', '12:00', '13:00'),
  ]);
  assert.deepEqual(
    cards.map(card => card.conflicts.map(each => each.cardId)),
    [['B', 'C'], ['A'], ['A'], []],
  );
  assert.deepEqual(countClashes(cards), { certain: 2, possible: 0 });
});

test("scenario 16: a timed talk has its own time and reminder, and its session's title and room", () => {
  const agenda = plan(
    [
      session('S', '10:00', '11:30', {
        roomId: 'Hall B',
        talks: [timed('T', 40, 55)],
      }),
    ],
    ['T'],
  );
  const { startsAt, session: holder } = agenda.cards[0]!;
  assert.deepEqual([clock(startsAt), holder!.title], ['10:40', 'S']);
  assert.deepEqual(
    wantedReminders([agenda], BOTH_ON, 0).map(reminder => [
      clock(reminder.at),
      reminder.items[0].place,
    ]),
    [['10:25', 'Hall B']],
  );
});

test('before starring, a session would clash, a talk without a time only may, and a poster lacks time', () => {
  const { programme, cards } = plan(
    [
      session('A', '09:00', '10:00', { talks: [{ title: 'Own' }] }),
      session('B', '09:00', '10:00', { talks: [{ title: 'T' }] }),
      session('P', '09:00', '10:10', { type: 'poster' }),
    ],
    ['A'],
  );
  assert.deepEqual(
    ['B', 'T', 'Own', 'P'].map(id => {
      const { clash, squeezed } = previewOf(findEntry(programme, id)!, cards);
      return [clash, squeezed];
    }),
    [
      ['certain', false],
      ['possible', false],
      [null, false],
      [null, true],
    ],
  );
});

test('posters flag nothing, and are flagged only with under 15 minutes free', () => {
  const flags = (end: string) =>
    plan([
      session('A', '12:00', end),
      session('P', '12:00', '13:30', { type: 'poster' }),
      session('Q', '12:00', '13:30', { type: 'poster' }),
    ]).cards.map(card => card.clash ?? card.squeezed);
  assert.deepEqual(flags('13:15'), [false, false, false]);
  assert.deepEqual(flags('13:16'), [false, true, true]);
});

test("a speaker's duties need no star, get reminders, and are fixed unless they are a poster", () => {
  const me = { speakers: ['me'] };
  const agenda = plan(
    [
      session('Chaired', '09:00', '10:00', { chairIds: ['me'], ...me }),
      session('Oral', '09:30', '11:00', { talks: [{ title: 'Talk', ...me }] }),
      session('Posters', '10:00', '13:00', {
        type: 'poster',
        talks: [{ title: 'Poster', ...me }, { title: 'Not mine' }],
      }),
    ],
    [],
    { speakerIds: ['me'] },
  );
  assert.deepEqual(
    agenda.cards
      .flatMap(card => card.entries)
      .map(({ id, duty, timing, clash }) => [id, duty, timing, clash]),
    [
      ['Chaired', 'chairing', 'fixed', 'certain'],
      ['Talk', 'speaking', 'fixed', 'certain'],
      ['Poster', 'presenting', 'dropIn', null],
    ],
  );
  assert.deepEqual(
    wantedReminders([agenda], BOTH_ON, 0).map(reminder => clock(reminder.at)),
    ['08:45', '09:15', '09:45'],
  );
});

const span = (latest: number) =>
  fc.tuple(fc.nat(latest), fc.integer({ min: 1, max: 40 }));
const rarely = fc.nat(5).map(number => number === 0);
const sessions = fc.array(
  fc.record({
    time: span(120),
    poster: rarely,
    cancelled: rarely,
    starred: fc.boolean(),
    talks: fc.array(
      fc.record({ time: fc.option(span(20)), cancelled: rarely }),
      {
        maxLength: 3,
      },
    ),
  }),
  { maxLength: 8 },
);
const minutesOf = (start: number, length: number) =>
  Array.from({ length }, (_, index) => start + index);
const instants = ([start, length]: [number, number]) => ({
  startsAt: at('09:00') + start * MINUTE,
  endsAt: at('09:00') + (start + length) * MINUTE,
});

test('conflicts equal a minute-by-minute check of all pairs of stars and meetings', () => {
  const property = fc.property(
    sessions,
    fc.array(span(120), { maxLength: 2 }),
    (all, meetings) => {
      const stars = all.flatMap(({ time, talks, ...whole }, number) => {
        const card = `S${number}`;
        const entry = (
          id: string,
          minutes: number[],
          sure: boolean,
          off: boolean,
        ) => ({
          id,
          card,
          sure,
          poster: whole.poster,
          minutes: off || whole.cancelled ? [] : minutes,
        });
        return [
          ...(whole.starred
            ? [entry(card, minutesOf(...time), true, false)]
            : []),
          ...talks.map(({ time: own, cancelled }, index) =>
            entry(
              `${card}.${index}`,
              own ? minutesOf(time[0] + own[0], own[1]) : minutesOf(...time),
              own !== null,
              cancelled,
            ),
          ),
        ];
      });
      const busy = [
        ...stars.filter(star => !star.poster),
        ...meetings.map((time, number) => ({
          id: `M${number}`,
          card: `M${number}`,
          sure: true,
          minutes: minutesOf(...time),
        })),
      ];
      const pairs = new Map<string, boolean>();
      const marks = new Map<string, string>();
      for (const one of busy) {
        for (const other of busy) {
          if (
            one.card !== other.card &&
            one.minutes.some(minute => other.minutes.includes(minute))
          ) {
            const sure = one.sure && other.sure;
            const pair = `${one.card} ${other.card}`;
            pairs.set(pair, pairs.get(pair) || sure);
            for (const id of [one.id, one.card]) {
              marks.set(id, sure ? 'certain' : (marks.get(id) ?? 'possible'));
            }
          }
        }
      }
      const taken = new Set(busy.flatMap(one => (one.sure ? one.minutes : [])));
      const squeezed = stars.filter(
        ({ poster, minutes }) =>
          poster &&
          minutes.filter(minute => !taken.has(minute)).length <
            Math.min(15, minutes.length),
      );

      const { cards } = plan(
        all.map(({ time, poster, cancelled, talks }, number) => ({
          title: `S${number}`,
          type: poster ? 'poster' : 'oral',
          cancelled,
          ...instants(time),
          talks: talks.map(({ time: own, ...talk }, index) => ({
            ...(own && timed('', own[0], own[0] + own[1])),
            ...talk,
            title: `S${number}.${index}`,
          })),
        })),
        stars.map(star => star.id),
        {
          meetings: meetings.map((time, number) => ({
            id: `M${number}`,
            personName: '',
            location: '',
            ...instants(time),
          })),
        },
      );
      assert.deepEqual(
        new Map(
          cards.flatMap(card =>
            card.conflicts.map(each => [
              `${card.id} ${each.cardId}`,
              each.certain,
            ]),
          ),
        ),
        pairs,
      );
      assert.deepEqual(clashesById(cards), marks);
      assert.deepEqual(
        new Set(cards.filter(card => card.squeezed).map(card => card.id)),
        new Set(squeezed.map(star => star.card)),
      );
      const { certain, possible } = countClashes(cards);
      assert.equal(certain + possible, pairs.size / 2);
    },
  );
  fc.assert(property, { seed: 13, numRuns: 300 });
});
