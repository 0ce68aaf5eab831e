import { sql } from 'kysely';
import type { Person } from '@congress/core/contract/people';
import type { Db } from '../database/connection';
import { prepared } from '../database/prepared';
import { found, Refusal } from '../refusal';

/** The signed-in user, and the member of a congress whom they are dealing with. */
export interface Pair {
  congressId: string;
  userId: string;
  personId: string;
}

export const PERSON_COLUMNS = [
  'users.id',
  'users.name',
  'users.affiliation',
  'users.photoId',
] as const;

/** The same, for a left join beside a table with an `id` of its own. */
export const JOINED_PERSON_COLUMNS = [
  'users.id as personId',
  'users.name',
  'users.affiliation',
  'users.photoId',
] as const;

export const joinedPerson = (row: {
  personId: string | null;
  name: string | null;
  affiliation: string | null;
  photoId: string | null;
}): Person | null =>
  row.personId === null
    ? null
    : {
        id: row.personId,
        name: row.name ?? '',
        affiliation: row.affiliation ?? '',
        photoId: row.photoId,
      };

/** Of a row's two user columns, the one that isn't the user. */
export const otherThan = (userId: string, first: string, second: string) =>
  sql<string>`case when ${sql.ref(first)} = ${userId} then ${sql.ref(second)} else ${sql.ref(first)} end`;

const peopleWithId = prepared((db, userId: string) =>
  db.selectFrom('users').select(PERSON_COLUMNS).where('id', '=', userId),
);

export const readPerson = async (db: Db, userId: string) =>
  found((await peopleWithId(db, userId))[0], 'person');

const contactRows = prepared(
  (db, congressId: string, userId: string, personId: string) => {
    const block = (from: string, to: string) =>
      db
        .selectFrom('blocks')
        .select('blocks.userId')
        .where('blocks.userId', '=', from)
        .where('blocks.personId', '=', to);
    return db
      .selectFrom('users')
      .innerJoin('tickets', 'tickets.userId', 'users.id')
      .select([
        ...PERSON_COLUMNS,
        'visible',
        block(userId, personId).as('block'),
      ])
      .where('users.id', '=', personId)
      .where('tickets.congressId', '=', congressId)
      .where('tickets.status', '!=', 'revoked')
      .where(({ not, exists }) => not(exists(block(personId, userId))));
  },
);

/** The person, if their ticket holds and they haven't blocked the user. */
export async function findContact(
  db: Db,
  { congressId, userId, personId }: Pair,
) {
  const [row] = await contactRows(db, congressId, userId, personId);
  if (!row) {
    return undefined;
  }
  const { visible, block: blockedBy, ...person } = row;
  return { person, visible: visible === 1, blocked: blockedBy !== null };
}

/** Refuses unless the user may write to the person. Hidden people take only what is `ongoing`. */
export async function reach(db: Db, pair: Pair, { ongoing = false } = {}) {
  if (pair.personId === pair.userId) {
    throw new Refusal('invalid', "You can't send that to yourself.");
  }
  const contact = await findContact(db, pair);
  if (contact?.blocked) {
    throw new Refusal(
      'person_blocked',
      'You have blocked this person. Unblock them first.',
    );
  }
  if (!contact || !(contact.visible || ongoing)) {
    throw unreachable();
  }
  return contact.person;
}

export const unreachable = () =>
  new Refusal('person_unreachable', "This person can't be reached.");

const lockPerson = prepared((db, userId: string) =>
  db
    .updateTable('users')
    .set(row => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', userId),
);

/** Holds other changes between these people back until the transaction ends. A fixed order avoids deadlocks. */
export async function lockPeople(db: Db, ...userIds: string[]) {
  for (const userId of userIds.sort()) {
    await lockPerson(db, userId);
  }
}
