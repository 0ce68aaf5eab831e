import type { SessionFields, TalkFields } from '@congress/core/console/fields';
import type { Zone } from '@congress/core/programme/model';
import {
  addDays,
  calendarDayOf,
  clockTime,
  HOUR,
  instantAt,
} from '@congress/core/time/zone';
import { editProgramme } from '../bundle/publish';
import { zoneOf } from '../congresses/zone';
import type { Context } from '../context';
import { flag } from '../database/columns';
import type { Db } from '../database/connection';
import { findCongress } from '../import/importFile';
import { idList } from '../import/plan/stored';
import { newQrCode } from '../randomCode';
import { Refusal } from '../refusal';
import { widenDates } from './congress';
import { entryTableOf, orNull, rowOf, targetOf, type Item } from './rows';

const zoneOfCongress = async (db: Db, congressId: string) =>
  zoneOf(await findCongress(db, congressId));

/** A time left as it was keeps its instant, which may have seconds or lie in a repeated hour. */
const instantOf = (date: string, time: string, zone: Zone, was?: number) =>
  was !== undefined &&
  calendarDayOf(was, zone) === date &&
  clockTime(was, zone) === time
    ? was
    : instantAt(date, Date.parse(`1970-01-01T${time}Z`), zone);

const editConflict = () =>
  new Refusal(
    'edit_conflict',
    'Someone else changed this since you read it, so nothing was saved.',
  );

function checkOrder(start: number | null, end: number | null) {
  if (start !== null && end !== null && end < start) {
    throw new Refusal('end_before_start', 'The end is before the start.');
  }
}

async function speakerList(db: Db, congressId: string, ids: string[]) {
  for (const id of ids) {
    await rowOf(db, 'speakers', { congressId, id });
  }
  return JSON.stringify([...new Set(ids)]);
}

async function entryColumns(
  db: Db,
  congressId: string,
  fields: SessionFields | TalkFields,
  old: { revision: number } | null,
) {
  if (old && old.revision !== fields.revision) {
    throw editConflict();
  }
  return {
    title: fields.title,
    abstract: orNull(fields.abstract),
    speakerIds: await speakerList(db, congressId, fields.speakerIds),
    revision: (old?.revision ?? 0) + 1,
  };
}

export async function readSessionFields(
  db: Db,
  item: Item,
): Promise<SessionFields> {
  const row = await rowOf(db, 'sessions', item);
  const zone = await zoneOfCongress(db, item.congressId);
  const date = calendarDayOf(row.startsAt, zone);
  const endDate = calendarDayOf(row.endsAt, zone);
  return {
    id: row.id,
    revision: row.revision,
    title: row.title,
    type: row.type,
    code: row.code ?? '',
    typeLabel: row.typeLabel ?? '',
    track: row.track ?? '',
    roomId: row.roomId ?? '',
    abstract: row.abstract ?? '',
    date,
    endDate: endDate === date ? '' : endDate,
    start: clockTime(row.startsAt, zone),
    end: clockTime(row.endsAt, zone),
    chairIds: idList(row.chairIds),
    speakerIds: idList(row.speakerIds),
  };
}

export const saveSession = (
  context: Context,
  congressId: string,
  fields: SessionFields,
) =>
  editProgramme(context, congressId, async ({ db }, touched) => {
    const { id, old } = await targetOf(db, 'sessions', congressId, fields.id);
    const zone = await zoneOfCongress(db, congressId);
    const room = fields.roomId
      ? await rowOf(db, 'rooms', { congressId, id: fields.roomId })
      : null;
    const columns = {
      ...(await entryColumns(db, congressId, fields, old)),
      type: fields.type,
      code: orNull(fields.code),
      typeLabel: orNull(fields.typeLabel),
      track: orNull(fields.track),
      roomId: room?.id ?? null,
      startsAt: instantOf(fields.date, fields.start, zone, old?.startsAt),
      endsAt: instantOf(
        fields.endDate || fields.date,
        fields.end,
        zone,
        old?.endsAt,
      ),
      chairIds: await speakerList(db, congressId, fields.chairIds),
    };
    checkOrder(columns.startsAt, columns.endsAt);
    await (
      old
        ? db.updateTable('sessions').set(columns).where('id', '=', id)
        : db.insertInto('sessions').values({
            ...columns,
            id,
            congressId,
            qrCode: newQrCode(),
            cancelled: 0,
          })
    ).execute();
    await widenDates(db, congressId);
    touched.sessions.push(id);
    return { id };
  });

export async function readTalkFields(db: Db, item: Item): Promise<TalkFields> {
  const row = await rowOf(db, 'talks', item);
  const session = await rowOf(db, 'sessions', { ...item, id: row.sessionId });
  const zone = await zoneOfCongress(db, item.congressId);
  const time = (offset: number | null) =>
    offset === null ? '' : clockTime(session.startsAt + offset, zone);
  return {
    id: row.id,
    revision: row.revision,
    title: row.title,
    sessionId: row.sessionId,
    sessionStart: session.startsAt,
    number: row.number ?? '',
    board: row.board ?? '',
    abstract: row.abstract ?? '',
    start: time(row.startOffset),
    end: time(row.endOffset),
    speakerIds: idList(row.speakerIds),
  };
}

/** A time long before the session's start is one after midnight. */
function offsetOf(
  time: string,
  startsAt: number,
  zone: Zone,
  was: number | null = null,
) {
  if (time === '') {
    return null;
  }
  if (was !== null && clockTime(startsAt + was, zone) === time) {
    return was;
  }
  const date = calendarDayOf(startsAt, zone);
  const offset = instantOf(date, time, zone) - startsAt;
  return offset < -12 * HOUR
    ? instantOf(addDays(date, 1), time, zone) - startsAt
    : offset;
}

async function nextPosition(db: Db, sessionId: string) {
  const last = await db
    .selectFrom('talks')
    .select('position')
    .where('sessionId', '=', sessionId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.position ?? -1) + 1;
}

export const saveTalk = (
  context: Context,
  congressId: string,
  fields: TalkFields,
) =>
  editProgramme(context, congressId, async ({ db }, touched) => {
    const { id, old } = await targetOf(db, 'talks', congressId, fields.id);
    const {
      id: sessionId,
      startsAt,
      endsAt,
    } = await rowOf(db, 'sessions', {
      congressId,
      id: fields.sessionId,
    });
    const zone = await zoneOfCongress(db, congressId);
    const inPlace = old?.sessionId === sessionId ? old : null;
    if (inPlace && (fields.sessionStart ?? startsAt) !== startsAt) {
      throw editConflict();
    }
    const columns = {
      ...(await entryColumns(db, congressId, fields, old)),
      sessionId,
      position: inPlace?.position ?? (await nextPosition(db, sessionId)),
      number: orNull(fields.number),
      board: orNull(fields.board),
      startOffset: offsetOf(fields.start, startsAt, zone, inPlace?.startOffset),
      endOffset: offsetOf(fields.end, startsAt, zone, inPlace?.endOffset),
    };
    const { startOffset, endOffset } = columns;
    checkOrder(startOffset, endOffset);
    if (
      startOffset !== null &&
      startOffset !== inPlace?.startOffset &&
      (startOffset < 0 || startsAt + startOffset > endsAt)
    ) {
      const span = `${clockTime(startsAt, zone)}–${clockTime(endsAt, zone)}`;
      throw new Refusal(
        'talk_outside_session',
        `The talk must start during its session, ${span}.`,
        { span },
      );
    }
    await (
      old
        ? db.updateTable('talks').set(columns).where('id', '=', id)
        : db
            .insertInto('talks')
            .values({ ...columns, id, congressId, cancelled: 0 })
    ).execute();
    touched.talks.push(id);
    return { id };
  });

export const setCancelled = (
  context: Context,
  item: Item,
  cancelled: boolean,
) =>
  editProgramme(context, item.congressId, async ({ db }, touched) => {
    const table = await entryTableOf(db, item);
    await db
      .updateTable(table)
      .set(row => ({
        cancelled: flag(cancelled),
        revision: row('revision', '+', 1),
      }))
      .where('id', '=', item.id)
      .execute();
    await widenDates(db, item.congressId);
    touched[table].push(item.id);
  });
