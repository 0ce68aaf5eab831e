import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  contendersWith,
  gapsBetween,
  nowAndNext,
  suggestionsFor,
  talksThatWouldClash,
  whatFits,
} from '../../src/agenda/planning';
import { switchesFor } from '../../src/agenda/showings';
import { at, clock, plan, session, timed } from './support';

const POSTERS = { type: 'poster' };

test('gaps lie between what takes up time, also between the timed talks of one session', () => {
  const { cards } = plan(
    [
      session('A', '09:00', '10:30'),
      session('B', '11:15', '13:00', {
        talks: [timed('B1', 0, 15), timed('B2', 25, 30), timed('B3', 90, 105)],
      }),
      session('P', '08:00', '14:00', POSTERS),
    ],
    ['A', 'B1', 'B2', 'B3', 'P'],
  );
  assert.deepEqual(
    gapsBetween(cards).map(gap => [clock(gap.startsAt), clock(gap.endsAt)]),
    [
      ['10:30', '11:15'],
      ['11:45', '12:45'],
    ],
  );
  assert.deepEqual(gapsBetween(cards.filter(card => card.id === 'P')), []);
});

test('a day that starts with posters has a gap from their end', () => {
  const { cards } = plan([
    session('P', '11:00', '12:00', POSTERS),
    session('A', '16:00', '17:00'),
  ]);
  assert.deepEqual(gapsBetween(cards), [
    { startsAt: at('12:00'), endsAt: at('16:00') },
  ]);
});

test('a gap fits whole sessions, timed talks of longer ones, and posters open for 15 minutes', () => {
  const { programme } = plan([
    session('Exact', '10:00', '11:00', { talks: [timed('Inside', 0, 10)] }),
    session('Long', '09:00', '12:00', {
      talks: [timed('Early', 50, 70), timed('Fits', 70, 90), { title: 'When' }],
    }),
    session('Open', '10:45', '13:00', POSTERS),
    session('Opens late', '10:46', '13:00', POSTERS),
    session('Withdrawn', '10:00', '10:30', { cancelled: true }),
  ]);
  assert.deepEqual(
    whatFits(programme, { startsAt: at('10:00'), endsAt: at('11:00') }),
    { sessions: ['Exact'], talks: ['Fits'], posters: ['Open'] },
  );
});

test('now and next follow single talks, and put duties before stars and stars before posters', () => {
  const { cards } = plan(
    [
      session('Posters', '08:00', '12:00', POSTERS),
      session('S', '09:00', '11:00', {
        talks: [timed('First', 0, 15), timed('Last', 105, 120)],
      }),
      session('Keynote', '14:00', '15:00'),
      session('Mine', '14:00', '16:00', { chairIds: ['me'] }),
      session('Withdrawn', '13:00', '14:00', { cancelled: true }),
    ],
    ['Posters', 'First', 'Last', 'Keynote', 'Withdrawn'],
    { speakerIds: ['me'] },
  );
  assert.deepEqual(
    ['09:05', '09:15', '12:00', '14:00', '16:00'].map(time => {
      const { now, next } = nowAndNext(cards, at(time));
      return [now?.id, next?.id];
    }),
    [
      ['First', 'Last'],
      ['Posters', 'Last'],
      [undefined, 'Mine'],
      ['Mine', undefined],
      [undefined, undefined],
    ],
  );
});

test('only the talks in the way are sides of a conflict, or are said to clash if starred', () => {
  const { programme, cards } = plan(
    [
      session('A', '09:00', '09:40'),
      session('B', '09:00', '11:00', {
        talks: [
          timed('B1', 0, 20),
          timed('B2', 20, 40),
          timed('B3', 40, 60),
          timed('B4', 60, 80),
        ],
      }),
    ],
    ['A', 'B1', 'B3'],
  );
  assert.deepEqual(
    contendersWith('B', cards).map(visit => visit.id),
    ['B1', 'A'],
  );
  assert.deepEqual(
    talksThatWouldClash(
      programme.sessionById.get('B')!,
      programme.talksBySession.get('B')!,
      cards,
    ),
    ['B2'],
  );
});

function switchesOf(
  agenda: ReturnType<typeof plan>,
  id: string,
  now = '08:00',
) {
  const card = agenda.cards.find(each =>
    each.entries.some(entry => entry.id === id),
  )!;
  const entry = card.entries.find(each => each.id === id)!;
  return switchesFor(agenda.programme, agenda.cards, { card, entry }, at(now));
}

test('a session switches to a showing still to come, a free one first, and takes its starred talks along', () => {
  const agenda = plan(
    [
      session('Echo lab', '07:00', '08:00', { id: 'over' }),
      session('Echo lab', '09:00', '10:00', { talks: [{ title: 'Views' }] }),
      session('Echo lab', '12:00', '13:00', { id: 'taken' }),
      session('ECHO  Lab', '15:00', '16:00', {
        talks: [{ title: 'Views', id: 'views again' }],
      }),
      session('Lunch', '12:00', '13:00'),
    ],
    ['Echo lab', 'Views', 'Lunch'],
  );
  assert.deepEqual(switchesOf(agenda, 'Echo lab'), [
    {
      out: ['Echo lab', 'Views'],
      in: ['ECHO  Lab', 'views again'],
      startsAt: at('15:00'),
      clashes: false,
    },
    { out: ['Echo lab'], in: ['taken'], startsAt: at('12:00'), clashes: true },
  ]);
});

test('a talk switches by its number, unless that is just its place in each session', () => {
  const talk = (title: string, number: string, speaker: string) => ({
    title,
    number,
    speakers: [speaker],
  });
  const agenda = plan(
    [
      session('Oral', '09:00', '10:00', {
        talks: [talk('Paper', 'O12', 'Ana'), talk('Other', '2', 'Ben')],
      }),
      session('Later', '12:00', '13:00', {
        talks: [talk('Paper, again', 'O12', 'Ana'), talk('Third', '2', 'Cy')],
      }),
    ],
    ['Paper', 'Other'],
  );
  assert.deepEqual(
    switchesOf(agenda, 'Paper').map(each => each.in),
    [['Paper, again']],
  );
  assert.deepEqual(switchesOf(agenda, 'Other'), []);
});

test('suggestions name their reason, put what is free first, and leave out repeats and the past', () => {
  const liked = { track: 'Fungi', speakers: ['Ana'] };
  const { programme, cards } = plan(
    [
      session('Candida in patients', '10:00', '11:00', liked),
      session('Candida in patients', '16:00', '17:00', { id: 'repeat' }),
      session('Candida at dawn', '07:00', '08:00', liked),
      session('Candida meanwhile', '10:00', '11:00', liked),
      session('Moulds', '12:00', '13:00', { track: 'Fungi' }),
      session('Keynote', '13:00', '14:00', { speakers: ['Ana'] }),
      session('Older patients', '14:00', '15:00'),
      session('Cases', '15:00', '16:00', { talks: [{ title: 'CANDIDA now' }] }),
    ],
    ['Candida in patients'],
  );
  const at9 = suggestionsFor(programme, cards, '2027-04-06', at('09:00'));
  assert.deepEqual(
    at9.map(({ session: { id }, reason }) => [id, reason.kind, reason.value]),
    [
      ['Keynote', 'speaker', 'Ana'],
      ['Moulds', 'track', 'Fungi'],
      ['Cases', 'word', 'Candida'],
    ],
  );
  assert.deepEqual(suggestionsFor(programme, [], '2027-04-06', 0), []);
});
