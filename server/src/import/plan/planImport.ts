import { randomUUID } from 'node:crypto';
import { byId } from '@congress/core/collections';
import type { Zone } from '@congress/core/programme/model';
import { newQrCode } from '../../randomCode';
import { slotName, type Problems } from '../problems';
import type { SessionRecord } from '../records';
import { matchSessions } from './matchSessions';
import { baselineOf, merge, type FieldGroups, type Merging } from './merge';
import { planRooms } from './planRooms';
import { planSpeakers } from './planSpeakers';
import { planTalks } from './planTalks';
import { sessionType, type TypeChoices } from './sessionType';
import {
  idList,
  type RoomRow,
  type Rows,
  type SessionRow,
  type SpeakerRow,
} from './stored';

const FIELDS: FieldGroups<SessionRow> = [
  ['title', 'title'],
  ['code', 'code'],
  ['time', 'startsAt', 'endsAt'],
  ['room', 'roomId'],
  ['type', 'type'],
  ['typeLabel', 'typeLabel'],
  ['track', 'track'],
  ['chairs', 'chairIds'],
  ['speakers', 'speakerIds'],
  ['abstract', 'abstract'],
  [null, 'cancelled'],
];

const newSession = (congressId: string): SessionRow => ({
  id: randomUUID(),
  congressId,
  qrCode: newQrCode(),
  title: '',
  code: null,
  type: 'symposium',
  typeLabel: null,
  track: null,
  roomId: null,
  startsAt: 0,
  endsAt: 0,
  chairIds: '[]',
  speakerIds: '[]',
  abstract: null,
  cancelled: 0,
  revision: 0,
  imported: null,
});

/** Measured on the last import where there is one, so that a console edit of the end doesn't read as the file's. */
function endFor(record: SessionRecord, row: SessionRow) {
  if (!record.isEndAssumed) {
    return record.endsAt;
  }
  const { startsAt = 0, endsAt = 0 } = baselineOf(row) ?? row;
  return endsAt > startsAt
    ? record.startsAt + (endsAt - startsAt)
    : record.endsAt;
}

export interface Planning {
  congressId: string;
  zone: Zone;
  stored: Rows;
  pinnedRoomIds: Set<string | null>;
  types: TypeChoices;
  preferFile: boolean;
  problems: Problems;
}

/**
 * Adds the file's rooms or people that are in use. Those that an earlier import added go once nothing
 * refers to them, unless `isWanted`.
 */
function withNamed<Row extends RoomRow | SpeakerRow>(
  stored: Row[],
  inFile: Map<string, Row>,
  used: Set<string | null>,
  isWanted: (row: Row) => boolean,
) {
  const storedIds = new Set(stored.map(row => row.id));
  return stored
    .filter(
      row =>
        inFile.has(row.id) ||
        used.has(row.id) ||
        row.imported === null ||
        isWanted(row),
    )
    .map(row => inFile.get(row.id) ?? row)
    .concat(
      [...inFile.values()].filter(
        ({ id }) => !storedIds.has(id) && used.has(id),
      ),
    );
}

export type Plan = ReturnType<typeof planImport>;

/** Works out the programme after an import, without touching the database. */
export function planImport(
  records: SessionRecord[],
  {
    congressId,
    zone,
    stored,
    pinnedRoomIds,
    types,
    preferFile,
    problems,
  }: Planning,
) {
  const merging: Merging = { preferFile, collisions: [] };
  const rooms = planRooms(congressId, records, stored.rooms, merging);
  const people = planSpeakers(
    congressId,
    records,
    stored.speakers,
    merging,
    problems,
  );
  const { idsOf } = people;

  const repeats = new Map<string, number>();
  const given = records.map(record => {
    const alike = `${slotName(record.startsAt, record.room)} ${record.title}`;
    const repeat = repeats.get(alike);
    repeats.set(alike, (repeat ?? 0) + 1);
    return {
      ...record,
      record,
      repeat,
      guid: record.guid || undefined,
      sourceId: record.sourceId || undefined,
      roomId: rooms.idOf(record.room),
      chairIds: idsOf(record.chairs),
      speakerIds: idsOf(record.speakers),
      people: () =>
        [
          record.chairs,
          record.speakers,
          ...(record.talks ?? []).map(talk => talk.speakers),
        ]
          .map(idsOf)
          .flatMap(idList),
    };
  });
  const matches =
    stored.sessions.length > 0 ? matchSessions(given, stored, zone) : [];

  const left = byId(stored.sessions);
  const recordById = new Map<string, SessionRecord>();
  const sessions = given.map(
    ({ guid, sourceId, repeat, record, ...values }, index) => {
      const row = left.get(matches[index] ?? '') ?? newSession(congressId);
      left.delete(row.id);
      recordById.set(row.id, record);
      const label =
        record.typeLabel === undefined
          ? (baselineOf(row)?.typeLabel ?? null)
          : record.typeLabel;
      const type = record.type ?? sessionType(label, record.title, types);
      return merge<SessionRow>(
        row,
        { ...values, type, endsAt: endFor(record, row), cancelled: 0 },
        FIELDS,
        merging,
        {
          ...(guid && guid !== row.id && { guid }),
          ...(sourceId && { sourceId }),
          repeat,
        },
      );
    },
  );
  const roomById = byId(stored.rooms);
  for (const row of left.values()) {
    const last = baselineOf(row);
    const room = roomById.get(last?.roomId ?? '');
    const slot = slotName(last?.startsAt ?? 0, room && baselineOf(room)?.name);
    const dropped =
      last &&
      !problems.wasSkipped([
        row.id,
        last.guid,
        last.sourceId,
        last.code,
        last.title,
        row.title,
        slot,
      ]);
    sessions.push(
      dropped ? merge(row, { cancelled: 1 }, FIELDS, merging) : row,
    );
  }

  const talks = planTalks(recordById, stored.talks, {
    congressId,
    merging,
    problems,
    idsOf,
  });
  const usedPeople = new Set(
    [
      ...sessions.map(row => row.chairIds),
      ...[...sessions, ...talks].map(row => row.speakerIds),
    ].flatMap(idList),
  );
  const after: Rows = {
    sessions,
    talks,
    rooms: withNamed(
      stored.rooms,
      rooms.rows,
      new Set(sessions.map(row => row.roomId)),
      row => pinnedRoomIds.has(row.id),
    ),
    speakers: withNamed(stored.speakers, people.rows, usedPeople, row => {
      const last = baselineOf(row);
      return Boolean(
        row.photoId || (row.email && !last?.email) || (row.bio && !last?.bio),
      );
    }),
  };
  return {
    before: stored,
    after,
    collisions: merging.collisions,
    /** Also those that only the file's side of a collision names. */
    named: [
      ...stored.rooms,
      ...stored.speakers,
      ...rooms.rows.values(),
      ...people.rows.values(),
    ],
  };
}
