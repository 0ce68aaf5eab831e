import { randomUUID } from 'node:crypto';
import type { ServerEvent } from '@congress/core/contract/events';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import type { Transaction } from '../context';
import type { Db } from '../database/connection';
import { prepared } from '../database/prepared';
import {
  findContact,
  lockPeople,
  reach,
  readPerson,
  unreachable,
} from '../people/contact';
import { found } from '../refusal';
import { messageOf, type Member } from './conversations';

const PAGE = SOCIAL_LIMITS.messagesPerPage;

type NewMessage = Extract<ServerEvent, { type: 'message.new' }>;

export async function listMessages(
  db: Db,
  conversationId: string,
  before = 2 ** 31 - 1,
) {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(PAGE + 1)
    .execute();
  return {
    messages: rows.slice(0, PAGE).reverse().map(messageOf),
    hasEarlier: rows.length > PAGE,
  };
}

const messagesSentAs = prepared(
  (db, senderId: string, conversationId: string, clientId: string) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where(where => where.and({ senderId, conversationId, clientId })),
);

const countMessage = prepared((db, conversationId: string) =>
  db
    .updateTable('conversations')
    .set(row => ({ lastSeq: row('lastSeq', '+', 1) }))
    .where('id', '=', conversationId)
    .returning('lastSeq'),
);

/** Stores a message once, however often it is sent, and answers the sender's event for it. */
export async function storeMessage(
  { db, now, emit }: Transaction,
  { conversationId, congressId, userId, personId }: Member,
  { clientId, body }: { clientId: string; body: string },
): Promise<{ event: NewMessage; repeated: boolean }> {
  if (!personId) {
    throw unreachable();
  }
  // A resend on a new socket, a block or an account's deletion comes wholly before or after.
  await lockPeople(db, userId, personId);
  const type = 'message.new';

  const [earlier] = await messagesSentAs(db, userId, conversationId, clientId);
  if (earlier) {
    const person = await readPerson(db, personId);
    const message = messageOf(earlier);
    return { event: { type, congressId, person, message }, repeated: true };
  }

  const [counted] = await countMessage(db, conversationId);
  const seq = found(counted, 'conversation').lastSeq;
  const pair = { congressId, userId, personId };
  const person = await reach(db, pair, { ongoing: seq > 1 });
  const row = {
    id: randomUUID(),
    conversationId,
    seq,
    senderId: userId,
    clientId,
    body,
    sentAt: now,
  };
  await db.insertInto('messages').values(row).execute();
  const event = { type, congressId, person, message: messageOf(row) } as const;
  emit({ userId }, event);
  emit(
    { userId: personId },
    { ...event, person: await readPerson(db, userId) },
  );
  return { event, repeated: false };
}

const lastSeqOf = prepared((db, conversationId: string) =>
  db
    .selectFrom('conversations')
    .select('lastSeq')
    .where('id', '=', conversationId),
);

const moveReadMark = prepared(
  (db, conversationId: string, userId: string, upTo: number) =>
    db
      .updateTable('conversationMembers')
      .set({ readUpTo: upTo })
      .where(where => where.and({ conversationId, userId }))
      .where('readUpTo', '<', upTo)
      .returning('readUpTo'),
);

export async function markRead(
  { db, emit }: Transaction,
  { conversationId, congressId, userId, personId }: Member,
  wanted = Infinity,
) {
  const [conversation] = await lastSeqOf(db, conversationId);
  const upTo = Math.min(wanted, found(conversation, 'conversation').lastSeq);
  const [moved] = await moveReadMark(db, conversationId, userId, upTo);
  if (!moved) {
    return;
  }
  const event = {
    type: 'message.read',
    congressId,
    conversationId,
    readerId: userId,
    upTo,
  } as const;
  emit({ userId }, event);
  const contact =
    personId && (await findContact(db, { congressId, userId, personId }));
  if (contact && !contact.blocked) {
    emit({ userId: personId }, event);
  }
}
