import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { byId, compareText } from '@congress/core/collections';
import type { Conversation, Message } from '@congress/core/contract/chat';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import type { RootState } from '../types';

export interface Chat extends Conversation {
  /** The latest ones, oldest first. */
  messages: Message[];
  /** The `seq` up to which no message was missed. */
  completeUpTo: number;
}

/** The slice is one stored value, and Android can't read one above 2 MB. */
const STORED_CHARACTERS = 400_000;
const CHARACTERS_AROUND_A_BODY = 260;

const latestFirst = (a: Conversation, b: Conversation) =>
  compareText(b.lastMessage.sentAt, a.lastMessage.sentAt);

export const mergeMessages = (...lists: Message[][]) =>
  [...byId(lists.flat()).values()].sort((a, b) => a.seq - b.seq);

/** Older chats give way to recent ones, down to their last message. */
function keepRecent(chats: Chat[]) {
  let room = STORED_CHARACTERS;
  for (const chat of chats.sort(latestFirst)) {
    const kept = room > 0 ? SOCIAL_LIMITS.messagesPerPage : 1;
    chat.messages.splice(0, chat.messages.length - kept);
    chat.messages.forEach(
      ({ body }) => (room -= body.length + CHARACTERS_AROUND_A_BODY),
    );
  }
}

const unreadIn = ({ messages, person, readByMe }: Chat) =>
  messages.filter(each => each.senderId === person?.id && each.seq > readByMe)
    .length;

interface ChatsState {
  byId: Record<string, Chat>;
  syncedCongresses: Record<string, true>;
}
const initialState: ChatsState = { byId: {}, syncedCongresses: {} };

const slice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    /** `page` is the latest page of messages, if it was fetched. */
    conversationReceived(
      state,
      {
        payload: { conversation, page },
      }: PayloadAction<{ conversation: Conversation; page?: Message[] }>,
    ) {
      const known = state.byId[conversation.id];
      const end = page?.at(-1)?.seq ?? 0;
      const messages = mergeMessages(
        page ?? [],
        conversation.person
          ? (known?.messages.filter(each => each.seq > end) ?? [])
          : [],
        [conversation.lastMessage],
      );
      const chat: Chat = {
        ...conversation,
        messages,
        lastMessage: messages.at(-1) ?? conversation.lastMessage,
        readByMe: Math.max(conversation.readByMe, known?.readByMe ?? 0),
        readByPerson: Math.max(
          conversation.readByPerson,
          known?.readByPerson ?? 0,
        ),
        completeUpTo: page ? end : (known?.completeUpTo ?? 0),
      };
      chat.unread = Math.max(
        unreadIn(chat),
        chat.readByMe > conversation.readByMe ? 0 : chat.unread,
      );
      state.byId[chat.id] = chat;
      keepRecent(Object.values(state.byId));
    },
    conversationsSynced(
      state,
      { payload }: PayloadAction<{ congressId: string; goneIds: string[] }>,
    ) {
      state.syncedCongresses[payload.congressId] = true;
      payload.goneIds.forEach(id => delete state.byId[id]);
    },
    messageReceived(
      state,
      {
        payload: { congressId, person, message },
      }: PayloadAction<
        Pick<Chat, 'congressId' | 'person'> & { message: Message }
      >,
    ) {
      const id = message.conversationId;
      state.byId[id] ??= {
        id,
        congressId,
        person,
        lastMessage: message,
        messages: [],
        unread: 0,
        readByMe: 0,
        readByPerson: 0,
        completeUpTo: 0,
      };
      const chat = state.byId[id];
      if (chat.messages.some(each => each.id === message.id)) {
        return;
      }
      chat.person = person;
      chat.messages = mergeMessages(chat.messages, [message]);
      chat.lastMessage = chat.messages.at(-1) ?? message;
      if (message.senderId === person?.id && message.seq > chat.readByMe) {
        chat.unread++;
      }
      if (message.seq === chat.completeUpTo + 1) {
        chat.completeUpTo++;
      }
      keepRecent(Object.values(state.byId));
    },
    messagesRead(
      state,
      {
        payload,
      }: PayloadAction<{ conversationId: string; byMe: boolean; upTo: number }>,
    ) {
      const chat = state.byId[payload.conversationId];
      const side = payload.byMe ? 'readByMe' : 'readByPerson';
      if (chat && payload.upTo > chat[side]) {
        chat[side] = payload.upTo;
        chat.unread = payload.byMe ? unreadIn(chat) : chat.unread;
      }
    },
  },
});
export const chatsReducer = slice.reducer;
export const {
  conversationReceived,
  conversationsSynced,
  messageReceived,
  messagesRead,
} = slice.actions;

export const selectChats = createSelector(
  (state: RootState) => state.chats.byId,
  (_state: RootState, congressId: string) => congressId,
  (chats, congressId) =>
    Object.values(chats)
      .filter(chat => chat.congressId === congressId)
      .sort(latestFirst),
);

/** What the Conversation route takes. The conversation's id stands in for a deleted account's. */
export const personIdOf = (chat: Conversation) => chat.person?.id ?? chat.id;

export const selectChatWith = (
  state: RootState,
  congressId: string,
  personId: string,
) => selectChats(state, congressId).find(chat => personIdOf(chat) === personId);
