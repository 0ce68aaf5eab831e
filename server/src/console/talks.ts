import type { TalkFields } from '@congress/core/console/fields';
import type { Zone } from '@congress/core/programme/model';
import {
  addDays,
  calendarDayOf,
  clockTime,
  HOUR,
} from '@congress/core/time/zone';
import { editProgramme } from '../bundle/publish';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { idList } from '../import/plan/stored';
import { Refusal } from '../refusal';
import { editConflict } from './conflicts';
import { checkOrder, entryColumns, instantOf, zoneOfCongress } from './entries';
import { orNull, rowOf, targetOf, type Item } from './rows';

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

/** Cancelled talks keep their place, and are passed over. */
export const moveTalk = (
  context: Context,
  item: Item,
  direction: 'up' | 'down',
) =>
  editProgramme(context, item.congressId, async ({ db }, touched) => {
    const { id, sessionId } = await rowOf(db, 'talks', item);
    const talks = await db
      .selectFrom('talks')
      .select(['id', 'position'])
      .where('sessionId', '=', sessionId)
      .where(row => row('cancelled', '=', 0).or('id', '=', id))
      .orderBy('position')
      .orderBy('id')
      .execute();
    const from = talks.findIndex(talk => talk.id === id);
    const to = from + (direction === 'up' ? -1 : 1);
    if (!talks[to]) {
      return;
    }
    const moved = talks
      .toSpliced(from, 1)
      .toSpliced(to, 0, ...talks.slice(from, from + 1));
    // An import may have left two talks at one position, which a plain swap wouldn't part.
    let position = -1;
    for (const [index, talk] of moved.entries()) {
      position = Math.max(position + 1, talks[index]?.position ?? 0);
      if (position !== talk.position) {
        await db
          .updateTable('talks')
          .set({ position })
          .where('id', '=', talk.id)
          .execute();
        touched.talks.push(talk.id);
      }
    }
  });
