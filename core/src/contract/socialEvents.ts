import { z } from 'zod';
import { LIMITS } from '../limits';
import { announcement } from './announcements';
import { clientId, message } from './chat';
import { id, requiredText } from './fields';
import { meeting } from './meetings';
import { person } from './people';

/** An event with a `congressId` reaches only those whose ticket for it still holds. */
export const socialServerEvents = [
  /** Goes to both members. `person` is the receiver's counterpart. */
  z.object({ type: z.literal('message.new'), congressId: id, person, message }),
  /** The message is stored. It follows that message's `message.new`. */
  z.object({ type: z.literal('message.ack'), clientId: z.string(), id }),
  z.object({
    type: z.literal('message.read'),
    congressId: id,
    conversationId: id,
    readerId: id,
    upTo: z.number(),
  }),
  z.object({ type: z.literal('meeting.changed'), congressId: id, meeting }),
  z.object({
    type: z.literal('announcement.new'),
    congressId: id,
    announcement,
  }),
  z.object({
    type: z.literal('announcement.changed'),
    congressId: id,
    announcement,
  }),
  z.object({ type: z.literal('announcement.removed'), congressId: id, id }),
  /** A connection or a block changed, or a contact deleted their account. */
  z.object({ type: z.literal('contacts.changed') }),
] as const;

export const socialClientEvents = [
  /** Sending the same `clientId` again stores nothing new, and is acknowledged again. */
  z.object({
    type: z.literal('message.send'),
    conversationId: id,
    clientId,
    body: requiredText(LIMITS.messageLength),
  }),
  /** The user has read up to this `seq`, or without it everything. */
  z.object({
    type: z.literal('message.read'),
    conversationId: id,
    upTo: z.int32().optional(),
  }),
] as const;
