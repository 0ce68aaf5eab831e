import { z } from 'zod';
import { congressParams, id, instant, requiredText } from './fields';
import { person } from './people';
import type { Routes } from './route';

/** The sender's own name for a write, which makes repeating it harmless. */
export const clientId = requiredText(100);

export const message = z.object({
  id,
  conversationId: id,
  senderId: id,
  clientId: z.string(),
  /** Counts from 1 within the conversation. */
  seq: z.number(),
  body: z.string(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

/** A conversation as one of its two members sees it. */
export const conversation = z.object({
  id,
  congressId: id,
  /** The other member. Null once their account is deleted. */
  person: person.nullable(),
  lastMessage: message,
  unread: z.number(),
  /** The `seq` up to which the user has read. */
  readByMe: z.number(),
  /** The `seq` up to which the other member has read. */
  readByPerson: z.number(),
});
export type Conversation = z.infer<typeof conversation>;

export const chatRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'member',
    summary:
      "The user's conversations in a congress, latest first, without those of people they blocked.",
    query: congressParams,
    response: z.object({ conversations: z.array(conversation) }),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    access: 'member',
    summary:
      'The id of the conversation with a member, for `message.send`. It is listed once it has a message.',
    body: congressParams.extend({ personId: id }),
    response: z.object({ id }),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access: 'user',
    summary:
      'The latest page of messages, or the page before the `seq` in `before`, oldest first.',
    params: z.object({ conversationId: id }),
    query: z.object({
      before: z.coerce.number<number>().pipe(z.int32()).optional(),
    }),
    response: z.object({ messages: z.array(message), hasEarlier: z.boolean() }),
  },
} as const satisfies Routes;
