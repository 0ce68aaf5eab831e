import type { Feature } from '../http/feature';
import { listConversations, memberOf, openConversation } from './conversations';
import { listMessages, markRead, storeMessage } from './messages';

export const chatFeature: Feature = ({ context, route, gate, hub }) => {
  const { db, write } = context;

  async function admit(conversationId: string, userId: string) {
    const member = await memberOf(db, conversationId, userId);
    await gate.admit(userId, member.congressId);
    return member;
  }

  route('listConversations', async ({ userId, query }) => ({
    conversations: await listConversations(db, query.congressId, userId),
  }));
  route('openConversation', async ({ userId, body }) => ({
    id: await write(transaction =>
      openConversation(transaction, { ...body, userId }),
    ),
  }));
  route('listMessages', async ({ userId, params, query }) => {
    await admit(params.conversationId, userId);
    return listMessages(db, params.conversationId, query.before);
  });

  hub.on('message.send', async (sent, { userId, reply }) => {
    const member = await admit(sent.conversationId, userId);
    const { event, repeated } = await write(transaction =>
      storeMessage(transaction, member, sent),
    );
    if (repeated) {
      reply(event);
    }
    reply({
      type: 'message.ack',
      clientId: sent.clientId,
      id: event.message.id,
    });
  });
  hub.on('message.read', async ({ conversationId, upTo }, { userId }) => {
    const member = await admit(conversationId, userId);
    await write(transaction => markRead(transaction, member, upTo));
  });
};
