import {
  createSelector,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Conversation, Message } from '@congress/core/contract/chat';
import type { RootState } from '../types';
import {
  latestFirst,
  withArrival,
  withinStorage,
  withPage,
  withRead,
  withSummary,
  type Arrival,
  type Chat,
} from './chat';
import { unlessEqual } from './storedSize';

interface ChatsState {
  byId: Record<string, Chat>;
  syncedCongresses: Record<string, true>;
}
const initialState: ChatsState = { byId: {}, syncedCongresses: {} };

/** Works on plain values, since drafts of every stored message would be slow. */
function update(
  state: ChatsState,
  change: (known: ChatsState['byId']) => Chat[],
) {
  const known = current(state).byId;
  const all = { ...known };
  change(known).forEach(
    chat => (all[chat.id] = unlessEqual(known[chat.id], chat)),
  );
  for (const chat of withinStorage(Object.values(all))) {
    if (chat !== known[chat.id]) {
      state.byId[chat.id] = chat;
    }
  }
}

interface Listing {
  congressId: string;
  conversations: Conversation[];
  goneIds: string[];
}

const slice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    conversationsListed(state, { payload }: PayloadAction<Listing>) {
      state.syncedCongresses[payload.congressId] = true;
      payload.goneIds.forEach(id => delete state.byId[id]);
      update(state, known =>
        payload.conversations.map(each => withSummary(known[each.id], each)),
      );
    },
    /** Each is the latest messages of one conversation. */
    pagesReceived(state, { payload: pages }: PayloadAction<Message[][]>) {
      update(state, known =>
        pages.flatMap(page => {
          const chat = page[0] && known[page[0].conversationId];
          return chat ? withPage(chat, page) : [];
        }),
      );
    },
    messageReceived(state, { payload }: PayloadAction<Arrival>) {
      update(state, known => [
        withArrival(known[payload.message.conversationId], payload),
      ]);
    },
    messagesRead(
      state,
      {
        payload,
      }: PayloadAction<{ conversationId: string; byMe: boolean; upTo: number }>,
    ) {
      update(state, ({ [payload.conversationId]: chat }) =>
        chat ? [withRead(chat, payload.byMe, payload.upTo)] : [],
      );
    },
  },
});
export const chatsReducer = slice.reducer;
export const {
  conversationsListed,
  pagesReceived,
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
