import { byId, compareText } from '@congress/core/collections';
import type { Conversation, Message } from '@congress/core/contract/chat';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { STORED_CHARACTERS, storedSize } from './storedSize';

/** A conversation as the device keeps it. */
export interface Chat extends Conversation {
  /** The latest ones, oldest first. */
  messages: Message[];
  /** The `seq` up to which no message was missed. */
  completeUpTo: number;
}

export type Arrival = Pick<Chat, 'congressId' | 'person'> & {
  message: Message;
};

export const latestFirst = (a: Conversation, b: Conversation) =>
  compareText(b.lastMessage.sentAt, a.lastMessage.sentAt);

export const mergeMessages = (...lists: Message[][]) =>
  [...byId(lists.flat()).values()].sort((a, b) => a.seq - b.seq);

export const hasGap = (chat: Chat) => chat.completeUpTo < chat.lastMessage.seq;

/** Counts only what is stored, so the server may know of more. */
const unreadIn = ({ messages, person, readByMe }: Chat) =>
  messages.filter(each => each.senderId === person?.id && each.seq > readByMe)
    .length;

function withMessages(chat: Chat, ...lists: Message[][]): Chat {
  const messages = mergeMessages(...lists);
  let { completeUpTo } = chat;
  for (const { seq } of messages) {
    completeUpTo += seq === completeUpTo + 1 ? 1 : 0;
  }
  const lastMessage = messages.at(-1) ?? chat.lastMessage;
  const next = { ...chat, messages, lastMessage, completeUpTo };
  return { ...next, unread: Math.max(chat.unread, unreadIn(next)) };
}

/** Takes in the server's list entry, which may be older than what the socket has brought since. */
export function withSummary(known: Chat | undefined, summary: Conversation) {
  const readByMe = Math.max(summary.readByMe, known?.readByMe ?? 0);
  const deletedId = summary.person ? undefined : known?.person?.id;
  return withMessages(
    {
      ...summary,
      messages: [],
      completeUpTo: known?.completeUpTo ?? 0,
      unread: readByMe > summary.readByMe ? 0 : summary.unread,
      readByMe,
      readByPerson: Math.max(summary.readByPerson, known?.readByPerson ?? 0),
    },
    known?.messages.filter(each => each.senderId !== deletedId) ?? [],
    [summary.lastMessage],
  );
}

/** The latest page takes the place of all before its end, which closes any gap. */
export function withPage(chat: Chat, page: Message[]) {
  const end = page.at(-1)?.seq ?? 0;
  return withMessages(
    { ...chat, completeUpTo: end },
    page,
    chat.messages.filter(each => each.seq > end),
  );
}

export function withArrival(
  known: Chat | undefined,
  { congressId, person, message }: Arrival,
) {
  const chat = known ?? {
    id: message.conversationId,
    congressId,
    person,
    lastMessage: message,
    unread: 0,
    readByMe: 0,
    readByPerson: 0,
    messages: [],
    completeUpTo: 0,
  };
  if (chat.messages.some(each => each.id === message.id)) {
    return chat;
  }
  const isUnread =
    message.senderId === person?.id && message.seq > chat.readByMe;
  return withMessages(
    { ...chat, person, unread: chat.unread + Number(isUnread) },
    chat.messages,
    [message],
  );
}

export function withRead(chat: Chat, byMe: boolean, upTo: number): Chat {
  if (!byMe) {
    return { ...chat, readByPerson: Math.max(upTo, chat.readByPerson) };
  }
  const read = { ...chat, readByMe: upTo };
  return upTo > chat.readByMe ? { ...read, unread: unreadIn(read) } : chat;
}

const withLatest = (chat: Chat, count: number) =>
  chat.messages.length > count
    ? { ...chat, messages: chat.messages.slice(-count) }
    : chat;

const sizes = new WeakMap<Chat, number>();
function sizeOf(chat: Chat) {
  const size = sizes.get(chat) ?? storedSize(chat);
  sizes.set(chat, size);
  return size;
}

/** Each keeps a page of messages while there is room. Older chats give way, down to their last message. */
export function withinStorage(chats: Chat[]) {
  const kept = chats
    .map(chat => withLatest(chat, SOCIAL_LIMITS.messagesPerPage))
    .sort(latestFirst);
  let excess = kept.reduce(
    (sum, chat) => sum + sizeOf(chat),
    -STORED_CHARACTERS,
  );
  return kept.reverse().map((chat, index) => {
    const isLatest = index === kept.length - 1;
    const cut = excess > 0 && !isLatest ? withLatest(chat, 1) : chat;
    excess -= sizeOf(chat) - sizeOf(cut);
    return cut;
  });
}
