import type { ColumnField } from '@congress/core/contract/imports';
import { SESSION_TYPES } from '@congress/core/programme/model';
import type { Problems } from '../problems';
import type { SessionRecord, TalkRecord } from '../records';
import { joinTexts } from '../tidy';
import { hasOwnTime, type Group, type ScheduledRow } from './grouping';
import { readPeople, type PeopleCells } from './people';
import type { Cells } from './rows';
import type { slotReader } from './slots';

const orNull = (cell: string | undefined) => (cell === '' ? null : cell);

const textOf = ({ abstract, description }: Cells) =>
  (abstract ?? description) === undefined
    ? undefined
    : joinTexts(abstract, description);

function speakerCells(cells: Cells): PeopleCells | undefined {
  const { speakers, firstName, lastName } = cells;
  // Beside "First name", a plain "Name" is the family name.
  const parts =
    firstName === undefined
      ? [speakers ?? lastName]
      : [firstName, lastName ?? speakers];
  const names =
    speakers && lastName !== undefined ? speakers : parts.join(' ').trim();
  return (speakers ?? firstName ?? lastName) === undefined
    ? undefined
    : {
        names,
        affiliation: cells.affiliations,
        email: cells.emails,
        bio: cells.bios,
      };
}

const chairCells = (cells: Cells): PeopleCells | undefined =>
  cells.chairs === undefined
    ? undefined
    : {
        names: cells.chairs,
        affiliation: cells.chairAffiliations,
        email: cells.chairEmails,
        bio: cells.chairBios,
      };

/** A talk's row says nothing of its session's own speakers, unless they have a column. */
function sessionSpeakerCells(cells: Cells): PeopleCells | undefined {
  if (cells.sessionSpeakers || (cells.sessionSpeakers === '' && cells.talk)) {
    return { names: cells.sessionSpeakers };
  }
  const own = speakerCells(cells);
  return cells.talk
    ? own && { names: '' }
    : (own ?? (cells.sessionSpeakers === '' ? { names: '' } : undefined));
}

function peopleIn(
  rows: ScheduledRow[],
  pick: (cells: Cells) => PeopleCells | undefined,
  problems: Problems,
) {
  const seen = new Set<string>();
  const lists = rows.flatMap(({ cells, place }) => {
    const list = pick(cells);
    const key = `${list?.names}\0${list?.affiliation}`;
    if (!list || seen.has(key)) {
      return [];
    }
    seen.add(key);
    return [
      list.names ? readPeople(list, fault => problems.add(place, fault)) : [],
    ];
  });
  return lists.length > 0 ? lists.flat() : undefined;
}

/** Rows that repeat a numbered talk list its speakers one by one. */
function talkRows(rows: ScheduledRow[]) {
  const talks: [ScheduledRow, ...ScheduledRow[]][] = [];
  for (const row of rows.filter(({ cells }) => cells.talk)) {
    const last = talks.at(-1);
    const repeats =
      (row.cells.number || row.cells.talkId) &&
      (['talk', 'number', 'talkId', 'start', 'talkStart'] as const).every(
        field => row.cells[field] === last?.[0].cells[field],
      );
    if (last && repeats) {
      last.push(row);
    } else {
      talks.push([row]);
    }
  }
  return talks;
}

interface Table {
  slotOf: ReturnType<typeof slotReader>;
  /** Whether the sheet gives talks times of their own. If not, it leaves their times as they are. */
  timesTalks: boolean;
  problems: Problems;
}

export function toRecord(
  group: Group,
  { slotOf, timesTalks, problems }: Table,
): SessionRecord {
  const { rows, startsAt, endsAt } = group;
  const lead = rows[0] as ScheduledRow;
  const first = (field: ColumnField) =>
    orNull((rows.find(({ cells }) => cells[field]) ?? lead).cells[field]);

  function timeOf(row: ScheduledRow): Pick<TalkRecord, 'startsAt' | 'endsAt'> {
    const { cells, slot, place } = row;
    if (!cells.talkStart) {
      if (hasOwnTime(row, group)) {
        return { startsAt: slot.startsAt, endsAt: slot.endsAt };
      }
      return timesTalks ? { startsAt: null, endsAt: null } : {};
    }
    const own = slotOf(cells, 'talk', slot);
    if ('fault' in own || own.startsAt < startsAt || own.startsAt > endsAt) {
      const value = 'fault' in own ? own.value : undefined;
      problems.add(
        { ...place, title: cells.talk },
        { fault: 'bad_talk_time', value: value ?? cells.talkStart },
      );
      return {};
    }
    return { startsAt: own.startsAt, endsAt: own.endsAt };
  }

  const talks = talkRows(rows).map((together): TalkRecord => {
    const [row] = together;
    const { cells } = row;
    return {
      place: row.place,
      guid: orNull(cells.talkId),
      title: cells.talk ?? '',
      number: orNull(cells.number),
      board: orNull(cells.board),
      abstract: orNull(textOf(cells)),
      speakers: peopleIn(together, speakerCells, problems),
      ...timeOf(row),
    };
  });
  const ownTexts = rows.flatMap(({ cells }) =>
    cells.talk ? [] : (textOf(cells) ?? []),
  );
  const abstract =
    first('sessionAbstract') ||
    (ownTexts.find(Boolean) ?? ownTexts[0] ?? first('sessionAbstract'));
  const appType = first('appType')?.toLowerCase();
  const hasTalks = lead.cells.talk !== undefined;
  return {
    place: { ...lead.place, title: lead.cells.session },
    guid: first('id') ?? (hasTalks ? undefined : first('talkId')),
    code: hasTalks
      ? first('code')
      : (first('code') ?? first('number') ?? first('code')),
    title: lead.cells.session ?? '',
    type: SESSION_TYPES.find(type => type === appType),
    typeLabel: first('type'),
    track: first('track'),
    room: first('room'),
    abstract: abstract === '' ? null : abstract,
    startsAt,
    endsAt,
    chairs: peopleIn(rows, chairCells, problems),
    speakers: peopleIn(rows, sessionSpeakerCells, problems),
    talks: hasTalks ? talks : undefined,
  };
}
