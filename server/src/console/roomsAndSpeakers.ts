import type { SpeakerFields } from '@congress/core/console/fields';
import { nameKey } from '@congress/core/text/fold';
import { editProgramme } from '../bundle/publish';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/connection';
import { idList } from '../import/plan/stored';
import { Refusal } from '../refusal';
import { orNull, rowOf, targetOf, type Item } from './rows';

const NAMED_USES = 5;

function refuseIfUsed(
  name: string,
  uses: { title: string; cancelled: number }[],
) {
  const live = uses.filter(use => !use.cancelled);
  if (live.length > 0) {
    const titles =
      live
        .slice(0, NAMED_USES)
        .map(use => use.title)
        .join('; ') + (live.length > NAMED_USES ? '; …' : '');
    throw new Refusal(
      'in_use',
      `"${name}" is in use (${live.length}): ${titles}`,
      { name, total: live.length, titles },
    );
  }
}

export const saveRoom = (
  context: Context,
  congressId: string,
  { name, ...fields }: { id?: string; name: string },
) =>
  editProgramme(context, congressId, async ({ db }) => {
    const { id, old } = await targetOf(db, 'rooms', congressId, fields.id);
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

async function announceLink(
  { db, emit }: Transaction,
  before: string | null,
  after: string | null,
) {
  if (before !== after) {
    const emails = [before, after].filter(email => email !== null);
    const accounts = await db
      .selectFrom('users')
      .select('id')
      .where('email', 'in', emails)
      .execute();
    accounts.forEach(({ id }) =>
      emit({ userId: id }, { type: 'access.changed' }),
    );
  }
}

export async function readSpeakerFields(
  db: Db,
  item: Item,
): Promise<SpeakerFields> {
  const { id, name, affiliation, bio, email } = await rowOf(
    db,
    'speakers',
    item,
  );
  return {
    id,
    name,
    affiliation: affiliation ?? '',
    bio: bio ?? '',
    email: email ?? '',
  };
}

export const saveSpeaker = (
  context: Context,
  congressId: string,
  fields: SpeakerFields,
) =>
  editProgramme(context, congressId, async (transaction, touched) => {
    const { db } = transaction;
    const { id, old } = await targetOf(db, 'speakers', congressId, fields.id);
    const columns = {
      name: fields.name,
      affiliation: orNull(fields.affiliation),
      bio: orNull(fields.bio),
      email: orNull(fields.email),
    };
    await (
      old
        ? db.updateTable('speakers').set(columns).where('id', '=', id)
        : db.insertInto('speakers').values({ ...columns, id, congressId })
    ).execute();
    await announceLink(transaction, old?.email ?? null, columns.email);
    touched.speakers.push(id);
    return { id };
  });

export const linkSpeaker = (context: Context, item: Item, email: string) =>
  editProgramme(context, item.congressId, async transaction => {
    const old = await rowOf(transaction.db, 'speakers', item);
    await transaction.db
      .updateTable('speakers')
      .set({ email: orNull(email) })
      .where('id', '=', item.id)
      .execute();
    await announceLink(transaction, old.email, orNull(email));
  });

/** Cancelled entries don't hold a speaker back. They lose the name. */
export const deleteSpeaker = (context: Context, item: Item) =>
  editProgramme(context, item.congressId, async (transaction, touched) => {
    const { db } = transaction;
    const { id, congressId, name, email } = await rowOf(db, 'speakers', item);
    const columns = [
      'id',
      'title',
      'cancelled',
      'revision',
      'speakerIds',
    ] as const;
    const sessions = await db
      .selectFrom('sessions')
      .select([...columns, 'chairIds'])
      .where('congressId', '=', congressId)
      .where(row =>
        row('speakerIds', 'like', `%${id}%`).or('chairIds', 'like', `%${id}%`),
      )
      .execute();
    const talks = await db
      .selectFrom('talks')
      .select(columns)
      .where('congressId', '=', congressId)
      .where('speakerIds', 'like', `%${id}%`)
      .execute();
    refuseIfUsed(name, [...sessions, ...talks]);

    const without = (list: string) =>
      JSON.stringify(idList(list).filter(each => each !== id));
    for (const row of sessions) {
      await db
        .updateTable('sessions')
        .set({
          speakerIds: without(row.speakerIds),
          chairIds: without(row.chairIds),
          revision: row.revision + 1,
        })
        .where('id', '=', row.id)
        .execute();
      touched.sessions.push(row.id);
    }
    for (const row of talks) {
      await db
        .updateTable('talks')
        .set({
          speakerIds: without(row.speakerIds),
          revision: row.revision + 1,
        })
        .where('id', '=', row.id)
        .execute();
      touched.talks.push(row.id);
    }
    await db.deleteFrom('speakers').where('id', '=', id).execute();
    await announceLink(transaction, email, null);
    touched.speakers.push(id);
  });
