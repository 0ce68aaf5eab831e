import type { SessionFields, TalkFields } from '@congress/core/console/fields';
import type { Zone } from '@congress/core/programme/model';
import { calendarDayOf, clockTime, instantAt } from '@congress/core/time/zone';
import { editProgramme } from '../bundle/publish';
import { zoneOf } from '../congresses/zone';
import type { Context } from '../context';
import { flag } from '../database/columns';
import type { Db } from '../database/connection';
import { findCongress } from '../import/importFile';
import { Refusal } from '../refusal';
import { editConflict } from './conflicts';
import { widenDates } from './congress';
import { entryTableOf, orNull, rowOf, type Item } from './rows';

// What sessions and talks have in common.

export const zoneOfCongress = async (db: Db, congressId: string) =>
  zoneOf(await findCongress(db, congressId));

/** A time left as it was keeps its instant, which may have seconds or lie in a repeated hour. */
export const instantOf = (
  date: string,
  time: string,
  zone: Zone,
  was?: number,
) =>
  was !== undefined &&
  calendarDayOf(was, zone) === date &&
  clockTime(was, zone) === time
    ? was
    : instantAt(date, Date.parse(`1970-01-01T${time}Z`), zone);

export function checkOrder(start: number | null, end: number | null) {
  if (start !== null && end !== null && end < start) {
    throw new Refusal('end_before_start', 'The end is before the start.');
  }
}

export async function speakerList(db: Db, congressId: string, ids: string[]) {
  for (const id of ids) {
    await rowOf(db, 'speakers', { congressId, id });
  }
  return JSON.stringify([...new Set(ids)]);
}

export async function entryColumns(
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
