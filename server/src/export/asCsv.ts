import { setImmediate as letOthersRun } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { inChunks } from '@congress/core/collections';
import {
  calendarDayOf,
  clockTime,
  HOUR,
  instantAt,
  midnightUtc,
  toIso,
  wallClock,
  MINUTE,
} from '@congress/core/time/zone';
import { zoneOf } from '../congresses/zone';
import type { Habits } from '../import/habits';
import { sessionType, typeChoices } from '../import/plan/sessionType';
import type { SpeakerRow } from '../import/plan/stored';
import { writeList, writeNames } from '../import/sheet/people';
import { FORMULA } from '../import/sheet/rows';
import type { Exported } from './exportProgramme';

const SESSION_HEADERS = [
  'Session code',
  'Session title',
  'Date',
  'Start',
  'End',
  'Room',
  'Type',
  'Track',
];
const CHAIR_HEADERS = [
  'Chairs',
  'Chair affiliations',
  'Chair emails',
  'Chair bios',
];
const TALK_HEADERS = [
  'Talk number',
  'Talk title',
  'Talk start',
  'Talk end',
  'Board',
];
const SPEAKER_HEADERS = ['Speakers', 'Affiliations', 'Emails', 'Bios'];
const HEADERS = [
  ...SESSION_HEADERS,
  ...CHAIR_HEADERS,
  ...TALK_HEADERS,
  ...SPEAKER_HEADERS,
  'Abstract',
  'App type',
  'Session id',
  'Talk id',
];

const SESSIONS_AT_A_TIME = 10;

const written = (rows: unknown[][], bom = false) =>
  Buffer.from(
    stringify(rows, {
      bom,
      record_delimiter: 'windows',
      // Where a spreadsheet expects another separator, an unquoted one would start a new cell.
      quoted_match: /[;\t\r\n]/,
      cast: { string: cell => (FORMULA.test(cell) ? `'${cell}` : cell) },
    }),
  );

const blanks = (headers: string[]) => headers.map(() => null);

const peopleCells = (people: SpeakerRow[]) => [
  writeNames(people.map(person => person.name)),
  ...(['affiliation', 'email', 'bio'] as const).map(field =>
    writeList(people.map(person => person[field])),
  ),
];

/** A row for each talk. A session's own speakers and abstract are on a row with no talk. */
export async function asCsv({ congress, sessions }: Exported, habits: Habits) {
  const zone = zoneOf(congress);
  const types = typeChoices(habits.types);

  function rowsOf(session: Exported['sessions'][number]) {
    const date = calendarDayOf(session.startsAt, zone);
    /** The clock's time where that is enough, else the whole instant. */
    function time(instant: number) {
      const sinceMidnight = wallClock(instant, zone) - midnightUtc(date);
      const isPlain =
        sinceMidnight >= 0 &&
        sinceMidnight < 24 * HOUR &&
        sinceMidnight % MINUTE === 0 &&
        instantAt(date, sinceMidnight, zone) === instant &&
        wallClock(instant + HOUR, zone) !== wallClock(instant, zone);
      return isPlain ? clockTime(instant, zone) : toIso(instant);
    }
    const talkTime = (offset: number | null) =>
      offset === null ? null : time(session.startsAt + offset);
    const { code, title, room, type, typeLabel, track } = session;
    const shared = [
      ...[
        code,
        title,
        date,
        time(session.startsAt),
        time(session.endsAt),
        room,
        typeLabel,
        track,
      ],
      ...peopleCells(session.chairs),
    ];
    const follows = [types, undefined].every(
      choices => sessionType(typeLabel, title, choices) === type,
    );
    const keys = [follows ? null : type, session.id];

    const own = [
      ...shared,
      ...blanks(TALK_HEADERS),
      ...peopleCells(session.speakers),
      session.abstract,
      ...keys,
      null,
    ];
    const needsOwnRow =
      session.talks.length === 0 ||
      session.speakers.length > 0 ||
      session.abstract;
    return [
      ...(needsOwnRow ? [own] : []),
      ...session.talks.map(talk => [
        ...shared,
        ...[
          talk.number,
          talk.title,
          talkTime(talk.startOffset),
          talkTime(talk.endOffset),
          talk.board,
        ],
        ...peopleCells(talk.speakers),
        talk.abstract,
        ...keys,
        talk.id,
      ]),
    ];
  }

  const pieces = [written([HEADERS], true)];
  for (const chunk of inChunks(sessions, SESSIONS_AT_A_TIME)) {
    pieces.push(written(chunk.flatMap(rowsOf)));
    await letOthersRun();
  }
  return Buffer.concat(pieces);
}
