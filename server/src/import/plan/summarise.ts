import { byId, groupBy } from '@congress/core/collections';
import type { ImportCollision } from '@congress/core/contract/imports';
import type { Zone } from '@congress/core/programme/model';
import { nameKey } from '@congress/core/text/fold';
import {
  calendarDayOf,
  clockTime,
  MINUTE,
  programmeDayOf,
  toIso,
} from '@congress/core/time/zone';
import { shorten } from '../tidy';
import { differs, type Collision } from './merge';
import type { Plan } from './planImport';
import { sessionType, type TypeChoices } from './sessionType';
import { idList, type Rows, type SessionRow } from './stored';

const MOST_LISTED = 200;

const iso = (instant: number) => toIso(instant).replace('.000Z', 'Z');

/** What attendees see: sessions in order of time, and the talks in them. */
function liveRows(rows: Rows) {
  const sessions = byId(
    rows.sessions
      .filter(row => !row.cancelled)
      .sort((a, b) => a.startsAt - b.startsAt),
  );
  const talks = byId(
    rows.talks.filter(row => !row.cancelled && sessions.has(row.sessionId)),
  );
  return { sessions, talks };
}

function compare<Row extends { id: string }>(
  before: Map<string, Row>,
  after: Map<string, Row>,
) {
  return {
    added: [...after.values()].filter(row => !before.has(row.id)),
    removed: [...before.values()].filter(row => !after.has(row.id)),
    changed: [...after.values()].flatMap(row => {
      const old = before.get(row.id);
      return old && differs(old, row) ? { old, row } : [];
    }),
  };
}

function describe(
  { title, field, inConsole, inFile }: Collision,
  nameOf: (id: string) => string,
  zone: Zone,
): ImportCollision {
  function asText([value, end]: Collision['inFile']) {
    if (field === 'time' && typeof value === 'number') {
      // A talk's times count from its session's start.
      const isTalk = Math.abs(value) < 366 * 24 * 60 * MINUTE;
      const show = (time: number) =>
        isTalk ? `+${time / MINUTE} min` : clockTime(time, zone);
      const times = [value, end]
        .flatMap(time => (typeof time === 'number' ? show(time) : []))
        .join('–');
      return isTalk ? times : `${calendarDayOf(value, zone)} ${times}`;
    }
    const text = String(value ?? '');
    if (field === 'chairs' || field === 'speakers') {
      return idList(text).map(nameOf).join('; ');
    }
    return field === 'room' || field === 'session' ? nameOf(text) : text;
  }
  return {
    title,
    field,
    inConsole: shorten(asText(inConsole), 300),
    inFile: shorten(asText(inFile), 300),
  };
}

/** The part of the report that follows from the plan. */
export function summarise(plan: Plan, zone: Zone, types: TypeChoices) {
  const [before, after] = [liveRows(plan.before), liveRows(plan.after)];
  const sessions = compare(before.sessions, after.sessions);
  const talks = compare(before.talks, after.talks);
  const live = [...after.sessions.values()];
  const moved = sessions.changed.filter(
    ({ old, row }) =>
      old.startsAt !== row.startsAt ||
      old.endsAt !== row.endsAt ||
      old.roomId !== row.roomId,
  );

  const names = new Map([
    ...plan.named.map(({ id, name }) => [id, name] as const),
    ...plan.after.sessions.map(({ id, title }) => [id, title] as const),
  ]);
  const slotOf = ({ startsAt, endsAt, roomId }: SessionRow) => ({
    startsAt: iso(startsAt),
    endsAt: iso(endsAt),
    room: names.get(roomId ?? '') ?? null,
  });
  const listed = (row: SessionRow) => ({ title: row.title, ...slotOf(row) });

  const imported = [...before.sessions.values()].filter(
    row => row.imported !== null,
  );
  const emptiedDays = [
    ...groupBy(imported, row => programmeDayOf(row.startsAt, zone)),
  ]
    .filter(([, rows]) => rows.every(row => !after.sessions.has(row.id)))
    .map(([day]) => day);
  const labelled = groupBy(
    live.filter(row => row.typeLabel),
    row => nameKey(row.typeLabel ?? ''),
  );

  return {
    sessions: live.length,
    talks: after.talks.size,
    rooms: new Set(live.flatMap(row => row.roomId ?? [])).size,
    speakers: new Set(
      [
        ...live.map(row => row.chairIds),
        ...[...live, ...after.talks.values()].map(row => row.speakerIds),
      ].flatMap(idList),
    ).size,
    firstStart: live[0] ? iso(live[0].startsAt) : null,
    lastEnd: live[0]
      ? iso(live.reduce((last, row) => Math.max(last, row.endsAt), -Infinity))
      : null,
    added: sessions.added.length,
    removed: sessions.removed.length,
    moved: moved.length,
    edited: sessions.changed.filter(({ old, row }) =>
      differs(old, row, 'startsAt', 'endsAt', 'roomId'),
    ).length,
    talksAdded: talks.added.length,
    talksRemoved: talks.removed.length,
    talksEdited: talks.changed.length,
    speakersEdited: compare(
      byId(plan.before.speakers),
      byId(plan.after.speakers),
    ).changed.length,
    changes: {
      added: sessions.added.slice(0, MOST_LISTED).map(listed),
      removed: sessions.removed.slice(0, MOST_LISTED).map(listed),
      moved: moved
        .slice(0, MOST_LISTED)
        .map(({ old, row }) => ({ ...listed(row), from: slotOf(old) })),
    },
    emptiedDays,
    needsConfirmation:
      sessions.removed.length > before.sessions.size / 4 ||
      talks.removed.length > before.talks.size / 4 ||
      emptiedDays.length > 0,
    collisions: plan.collisions.map(collision =>
      describe(collision, id => names.get(id) ?? '', zone),
    ),
    types: [...labelled.values()]
      .map(rows => {
        const label = rows[0]?.typeLabel ?? '';
        return {
          label,
          type: sessionType(label, '', types),
          sessions: rows.length,
        };
      })
      .sort((a, b) => b.sessions - a.sessions),
  };
}
