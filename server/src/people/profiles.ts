import type { PersonProfile } from '@congress/core/contract/people';
import { findConversationWith } from '../chat/conversations';
import type { Db } from '../database/connection';
import { meetingsBetween } from '../meetings/meetings';
import { found } from '../refusal';
import { connectionState } from './connections';
import { findContact, type Pair } from './contact';

/** Chatted, met or asked to: what lets the user see a hidden person. */
export async function areInTouch(db: Db, pair: Pair) {
  return (
    (await findConversationWith(db, pair))?.begun ||
    (await connectionState(db, pair)) !== 'none' ||
    (await db
      .selectFrom('meetings')
      .select('id')
      .where('congressId', '=', pair.congressId)
      .where(meetingsBetween(pair.userId, pair.personId))
      .executeTakeFirst()) !== undefined
  );
}

/** To anyone who may not see them, a person looks like no one at all. */
export async function seePerson(db: Db, pair: Pair) {
  const contact = await findContact(db, pair);
  const maySee =
    contact &&
    (contact.visible ||
      pair.personId === pair.userId ||
      (await areInTouch(db, pair)));
  return found(maySee ? contact : null, 'person');
}

export async function readPersonProfile(
  db: Db,
  pair: Pair,
): Promise<PersonProfile> {
  const { person, visible, blocked } = await seePerson(db, pair);
  const { pinId, label, ...details } = await db
    .selectFrom('users')
    .innerJoin('tickets', 'tickets.userId', 'users.id')
    .leftJoin('pins', join =>
      join
        .onRef('pins.id', '=', 'tickets.boothPinId')
        .on('pins.kind', '=', 'booth')
        .on('tickets.role', '=', 'exhibitor'),
    )
    .select([
      'tickets.role',
      'users.role as describedRole',
      'users.bio',
      'pins.id as pinId',
      'pins.label',
    ])
    .where('users.id', '=', pair.personId)
    .where('tickets.congressId', '=', pair.congressId)
    .executeTakeFirstOrThrow();
  const open = !blocked && pair.personId !== pair.userId;
  const chatting = (await findConversationWith(db, pair))?.begun ?? false;
  return {
    ...person,
    ...details,
    booth: pinId !== null && label !== null ? { id: pinId, label } : null,
    connection: await connectionState(db, pair),
    blocked,
    canMessage: open && (visible || chatting),
    canRequest: open && visible,
  };
}
