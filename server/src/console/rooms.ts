import type { RoomFields } from '@congress/core/console/fields';
import { nameKey } from '@congress/core/text/fold';
import { editProgramme } from '../bundle/publish';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { checkUnchanged } from './conflicts';
import { rowOf, targetOf, type Item } from './rows';
import { refuseIfUsed } from './uses';

export const saveRoom = (
  context: Context,
  congressId: string,
  { name, ...fields }: RoomFields,
) =>
  editProgramme(context, congressId, async ({ db }) => {
    const { id, old } = await targetOf(db, 'rooms', congressId, fields.id);
    checkUnchanged(fields.was, old);
    const others = await db
      .selectFrom('rooms')
      .select('name')
      .where('congressId', '=', congressId)
      .where('id', '!=', id)
      .execute();
    if (others.some(room => nameKey(room.name) === nameKey(name))) {
      throw new Refusal('room_exists', `There is a room "${name}" already.`, {
        name,
      });
    }
    if (old) {
      await db
        .updateTable('rooms')
        .set({ name })
        .where('id', '=', id)
        .execute();
      await db
        .updateTable('pins')
        .set({ label: name })
        .where('roomId', '=', id)
        .where('label', '=', old.name)
        .execute();
    } else {
      await db.insertInto('rooms').values({ id, congressId, name }).execute();
    }
    return { id };
  });

/** Cancelled sessions don't hold a room back. They lose it. */
export const deleteRoom = (context: Context, item: Item) =>
  editProgramme(context, item.congressId, async ({ db }, touched) => {
    const { id, congressId, name } = await rowOf(db, 'rooms', item);
    const uses = await db
      .selectFrom('sessions')
      .select(['id', 'title', 'cancelled'])
      .where('congressId', '=', congressId)
      .where('roomId', '=', id)
      .orderBy('startsAt')
      .execute();
    refuseIfUsed(name, uses);
    await db
      .updateTable('sessions')
      .set(row => ({ roomId: null, revision: row('revision', '+', 1) }))
      .where('congressId', '=', congressId)
      .where('roomId', '=', id)
      .execute();
    touched.sessions.push(...uses.map(use => use.id));
    await db.deleteFrom('pins').where('roomId', '=', id).execute();
    await db.deleteFrom('rooms').where('id', '=', id).execute();
  });
