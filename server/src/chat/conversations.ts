import { randomUUID } from 'node:crypto';
import type { Conversation, Message } from '@congress/core/contract/chat';
import { toIso } from '@congress/core/time/zone';
import type { Transaction } from '../context';
import type { Db, Tables } from '../database/connection';
import { prepared } from '../database/prepared';
import {
  JOINED_PERSON_COLUMNS,
  joinedPerson,
  lockPeople,
  reach,
  type Pair,
} from '../people/contact';
import { found } from '../refusal';

export type Member = Tables['conversationMembers'];

export const messageOf = (row: Tables['messages']): Message => ({
  id: row.id,
  conversationId: row.conversationId,
  senderId: row.senderId,
  clientId: row.clientId,
  seq: row.seq,
  body: row.body,
  sentAt: toIso(row.sentAt),
});

const membersNamed = prepared((db, conversationId: string, userId: string) =>
  db
    .selectFrom('conversationMembers')
    .selectAll()
    .where(where => where.and({ conversationId, userId })),
);

/** Another's conversation looks like no conversation at all. */
export const memberOf = async (
  db: Db,
  conversationId: string,
  userId: string,
) => found((await membersNamed(db, conversationId, userId))[0], 'conversation');

export async function findConversationWith(db: Db, pair: Pair) {
  const row = await db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .select(['conversations.id', 'lastSeq'])
    .where('member.congressId', '=', pair.congressId)
    .where('member.userId', '=', pair.userId)
    .where('member.personId', '=', pair.personId)
    .executeTakeFirst();
  return row && { id: row.id, begun: row.lastSeq > 0 };
}

export async function openConversation({ db }: Transaction, pair: Pair) {
  const { congressId, userId, personId } = pair;
  await lockPeople(db, userId, personId);
  const existing = await findConversationWith(db, pair);
  if (existing) {
    return existing.id;
  }
  await reach(db, pair);
  const conversationId = randomUUID();
  await db
    .insertInto('conversations')
    .values({ id: conversationId, lastSeq: 0, congressId })
    .execute();
  const member = { conversationId, congressId, readUpTo: 0 };
  await db
    .insertInto('conversationMembers')
    .values([
      { ...member, userId, personId },
      { ...member, userId: personId, personId: userId },
    ])
    .execute();
  return conversationId;
}

const conversationsIn = prepared((db, congressId: string, userId: string) =>
  db
    .selectFrom('conversationMembers as mine')
    .where('mine.userId', '=', userId)
    .where('mine.congressId', '=', congressId)
    .innerJoin('messages as last', join =>
      join
        .onRef('last.conversationId', '=', 'mine.conversationId')
        .on('last.seq', '=', ({ selectFrom }) =>
          selectFrom('messages')
            .select(({ fn }) => fn.max('messages.seq').as('seq'))
            .whereRef('messages.conversationId', '=', 'mine.conversationId'),
        ),
    )
    .leftJoin('conversationMembers as theirs', join =>
      join
        .onRef('theirs.conversationId', '=', 'mine.conversationId')
        .onRef('theirs.userId', '=', 'mine.personId'),
    )
    .leftJoin('users', 'users.id', 'mine.personId')
    .leftJoin('blocks', join =>
      join
        .onRef('blocks.userId', '=', 'mine.userId')
        .onRef('blocks.personId', '=', 'mine.personId'),
    )
    .selectAll('last')
    .select(({ selectFrom }) => [
      ...JOINED_PERSON_COLUMNS,
      'mine.readUpTo as readByMe',
      'theirs.readUpTo as readByPerson',
      selectFrom('messages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('messages.conversationId', '=', 'mine.conversationId')
        .whereRef('messages.seq', '>', 'mine.readUpTo')
        .whereRef('messages.senderId', '!=', 'mine.userId')
        .as('unread'),
    ])
    .where('blocks.userId', 'is', null)
    .orderBy('last.sentAt', 'desc'),
);

export async function listConversations(
  db: Db,
  congressId: string,
  userId: string,
): Promise<Conversation[]> {
  const rows = await conversationsIn(db, congressId, userId);
  return rows.map(row => ({
    id: row.conversationId,
    congressId,
    person: joinedPerson(row),
    lastMessage: messageOf(row),
    unread: row.unread ?? 0,
    readByMe: row.readByMe,
    readByPerson: row.readByPerson ?? 0,
  }));
}
