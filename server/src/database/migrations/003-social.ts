import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { ownedBy, primary, required, type ColumnTypes } from '../columns';

/** The row stays, for the other person in it, when this user is deleted. */
const formerUser = (column: ColumnDefinitionBuilder) =>
  column.references('users.id').onDelete('set null');

const INDEXES: Record<string, [table: string, ...columns: string[]]> = {
  // For people search. With congressId first, SQLite would scan a congress to find one holder.
  directory: ['users', 'visible', 'searchText', 'id'],
  ticketsByRole: ['tickets', 'role', 'congressId', 'userId'],
  usersByPhoto: ['users', 'photoId'],
  connectionsByReceiver: ['connections', 'toId', 'congressId'],
  blocksByPerson: ['blocks', 'personId'],
  meetingsByHost: ['meetings', 'hostId'],
  meetingsByGuest: ['meetings', 'guestId'],
  conversationMembersByPerson: ['conversationMembers', 'personId'],
  announcementsByCongress: ['announcements', 'congressId'],
  pushDevicesByUser: ['pushDevices', 'userId'],
};

export async function createSocial(
  { schema }: Kysely<unknown>,
  { key }: ColumnTypes,
) {
  await schema
    .createTable('connections')
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('fromId', key, ownedBy('users'))
    .addColumn('toId', key, ownedBy('users'))
    .addColumn('status', 'text', required)
    .addPrimaryKeyConstraint('oneRequestEach', ['fromId', 'congressId', 'toId'])
    .execute();
  await schema
    .createTable('blocks')
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('personId', key, ownedBy('users'))
    .addPrimaryKeyConstraint('oneBlockEach', ['userId', 'personId'])
    .execute();
  await schema
    .createTable('meetings')
    .addColumn('id', key, primary)
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('hostId', key, formerUser)
    .addColumn('guestId', key, formerUser)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('location', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('changedBy', 'text', required)
    .execute();
  await schema
    .createTable('conversations')
    .addColumn('id', key, primary)
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('lastSeq', 'integer', required)
    .execute();
  await schema
    .createTable('conversationMembers')
    .addColumn('conversationId', key, ownedBy('conversations'))
    .addColumn('congressId', key, required)
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('personId', key, formerUser)
    .addColumn('readUpTo', 'integer', required)
    .addPrimaryKeyConstraint('oneRowPerMember', ['conversationId', 'userId'])
    .addUniqueConstraint('oneConversationEach', [
      'userId',
      'congressId',
      'personId',
    ])
    .execute();
  await schema
    .createTable('messages')
    .addColumn('id', key, primary)
    .addColumn('conversationId', key, ownedBy('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', key, ownedBy('users'))
    .addColumn('clientId', key, required)
    .addColumn('body', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addUniqueConstraint('messagesInOrder', ['conversationId', 'seq'])
    .addUniqueConstraint('messagesOnce', [
      'senderId',
      'conversationId',
      'clientId',
    ])
    .execute();
  await schema
    .createTable('announcements')
    .addColumn('id', key, primary)
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('pinned', 'integer', required)
    .addColumn('push', 'integer', required)
    .addColumn('publishedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('pushDevices')
    .addColumn('installationId', key, primary)
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('platform', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('registeredAt', 'bigint', required)
    .execute();
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
