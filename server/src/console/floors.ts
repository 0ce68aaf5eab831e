import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { LevelFields, PinFields } from '@congress/core/console/fields';
import { editProgramme } from '../bundle/publish';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { deleteUpload } from '../files/uploads';
import { checkUnchanged } from './conflicts';
import { rowOf, targetOf, type Item } from './rows';
import { editWithUpload } from './uploads';

export const addLevel = (
  context: Context,
  congressId: string,
  name: string,
  plan: Readable,
) =>
  editWithUpload(
    context,
    plan,
    { congressId, accept: 'image' },
    async (db, fileId) => {
      const last = await db
        .selectFrom('levels')
        .select('position')
        .where('congressId', '=', congressId)
        .orderBy('position', 'desc')
        .executeTakeFirst();
      const id = randomUUID();
      await db
        .insertInto('levels')
        .values({
          id,
          congressId,
          name,
          fileId,
          position: (last?.position ?? -1) + 1,
        })
        .execute();
      return { id };
    },
  );

export const renameLevel = (
  context: Context,
  item: Item,
  { name, was }: LevelFields,
) =>
  editProgramme(context, item.congressId, async ({ db }) => {
    checkUnchanged(was, await rowOf(db, 'levels', item));
    await db
      .updateTable('levels')
      .set({ name })
      .where('id', '=', item.id)
      .execute();
  });

export async function replaceLevelPlan(
  context: Context,
  item: Item,
  plan: Readable,
) {
  const old = await editWithUpload(
    context,
    plan,
    { congressId: item.congressId, accept: 'image' },
    async (db, fileId) => {
      const level = await rowOf(db, 'levels', item);
      await db
        .updateTable('levels')
        .set({ fileId })
        .where('id', '=', level.id)
        .execute();
      return level;
    },
  );
  await deleteUpload(context, old.fileId);
}

/** Exhibitors whose pin is gone, or is a booth no longer, have no booth. */
const releaseBooths = (db: Db, congressId: string) =>
  db
    .updateTable('tickets')
    .set({ boothPinId: null })
    .where('congressId', '=', congressId)
    .where('boothPinId', 'is not', null)
    .where(
      'boothPinId',
      'not in',
      db
        .selectFrom('pins')
        .select('id')
        .where('congressId', '=', congressId)
        .where('kind', '=', 'booth'),
    )
    .execute();

export async function deleteLevel(context: Context, item: Item) {
  const { fileId } = await editProgramme(
    context,
    item.congressId,
    async ({ db }) => {
      const level = await rowOf(db, 'levels', item);
      await db.deleteFrom('levels').where('id', '=', level.id).execute();
      await releaseBooths(db, item.congressId);
      return level;
    },
  );
  await deleteUpload(context, fileId);
}

export async function placePin(
  db: Db,
  congressId: string,
  { was, ...fields }: PinFields,
) {
  const { id, old } = await targetOf(db, 'pins', congressId, fields.id);
  checkUnchanged(was, old);
  await rowOf(db, 'levels', { congressId, id: fields.levelId });
  const roomId = fields.kind === 'room' ? fields.roomId : null;
  if (roomId) {
    await rowOf(db, 'rooms', { congressId, id: roomId });
    await db
      .deleteFrom('pins')
      .where('roomId', '=', roomId)
      .where('id', '!=', id)
      .execute();
  }
  const columns = { ...fields, id, congressId, roomId };
  await (
    old
      ? db.updateTable('pins').set(columns).where('id', '=', id)
      : db.insertInto('pins').values(columns)
  ).execute();
  if (old?.kind === 'booth') {
    await releaseBooths(db, congressId);
  }
  return { id };
}

export const savePin = (
  context: Context,
  congressId: string,
  fields: PinFields,
) =>
  editProgramme(context, congressId, ({ db }) =>
    placePin(db, congressId, fields),
  );

export const deletePin = (context: Context, item: Item) =>
  editProgramme(context, item.congressId, async ({ db }) => {
    const { id } = await rowOf(db, 'pins', item);
    await db.deleteFrom('pins').where('id', '=', id).execute();
    await releaseBooths(db, item.congressId);
  });
