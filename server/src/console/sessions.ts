import type { SessionFields } from '@congress/core/console/fields';
import { calendarDayOf, clockTime } from '@congress/core/time/zone';
import { editProgramme } from '../bundle/publish';
import { zoneOf } from '../congresses/zone';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { findCongress } from '../import/importFile';
import { idList } from '../import/plan/stored';
import { newQrCode } from '../randomCode';
import { checkNearCongress, widenDates } from './congress';
import {
  checkOrder,
  entryColumns,
  instantOf,
  speakerList,
  zoneOfCongress,
} from './entries';
import { orNull, rowOf, targetOf, type Item } from './rows';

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
    const congress = await findCongress(db, congressId);
    const zone = zoneOf(congress);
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
    if (columns.endsAt !== old?.endsAt || columns.startsAt !== old.startsAt) {
      checkNearCongress(congress, [fields.date, fields.endDate || fields.date]);
    }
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
