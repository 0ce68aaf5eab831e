import { createSelector, nanoid } from '@reduxjs/toolkit';
import type { ServerEvent } from '@congress/core/contract/events';
import type { Person } from '@congress/core/contract/people';
import { askForNotifications, notify } from '../alerts/notify';
import { enqueue, selectOutbox, type OutboxEntry } from '../outbox';
import type { AppThunk, RootState } from '../types';
import { hasGap } from './chat';
import {
  conversationsListed,
  messageReceived,
  messagesRead,
  pagesReceived,
  selectChats,
  selectChatWith,
} from './chats';

export const MESSAGE_KIND = 'message';

interface Draft {
  congressId: string;
  person: Person;
  body: string;
}

/** Messages in the outbox, oldest first. One with a `failure` was refused. */
export const selectUnsent = createSelector(
  selectOutbox,
  (_state: RootState, congressId: string) => congressId,
  (outbox, congressId) =>
    outbox
      .filter(entry => entry.kind === MESSAGE_KIND)
      .map(({ id, failure, payload }) => ({
        id,
        failure,
        ...(payload as Draft),
      }))
      .filter(each => each.congressId === congressId),
);
export type Unsent = ReturnType<typeof selectUnsent>[number];

/** Resolves once the message is on disk. A failed message's `id` queues it again. */
export const sendMessage =
  (
    { congressId, person, body }: Draft,
    id = nanoid(),
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    // The caller may hold a whole profile, which has no place in the queue.
    const { name, affiliation, photoId } = person;
    await dispatch(
      enqueue({
        id,
        kind: MESSAGE_KIND,
        payload: {
          congressId,
          person: { id: person.id, name, affiliation, photoId },
          body,
        },
      }),
    );
    void dispatch(askForNotifications());
  };

export const deliverMessage =
  ({ id: clientId, payload }: OutboxEntry): AppThunk<Promise<unknown>> =>
  async (_dispatch, getState, { api, socket }) => {
    const { congressId, person, body } = payload as Draft;
    const { id: conversationId } =
      selectChatWith(getState(), congressId, person.id) ??
      (await api.call('openConversation', {
        body: { congressId, personId: person.id },
      }));
    return socket.request({
      type: 'message.send',
      conversationId,
      clientId,
      body,
    });
  };

/** Offline, the next sync tells the server. */
export const markRead =
  (conversationId: string, upTo: number): AppThunk =>
  (dispatch, _getState, { socket }) => {
    dispatch(messagesRead({ conversationId, byMe: true, upTo }));
    socket.send({ type: 'message.read', conversationId, upTo });
  };

const notifyIfUnread =
  (conversationId: string): AppThunk =>
  (dispatch, getState) => {
    const { chats, chatOnScreen } = getState();
    const chat = chats.byId[conversationId];
    if (chat?.person && chat.unread > 0 && chat.person.id !== chatOnScreen) {
      const { congressId, person, messages } = chat;
      const theirs = messages.filter(each => each.senderId === person.id);
      void dispatch(
        notify({
          id: `chat/${conversationId}`,
          kind: 'chat',
          title: person.name,
          body: theirs.at(-1)?.body ?? '',
          target: {
            congressId,
            route: 'Conversation',
            params: { personId: person.id },
          },
        }),
      );
    }
  };

/** Only so many fetch their history ahead. An older chat fetches it when opened. */
const RECENT_CHATS = 20;

const closeGaps =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const chats = selectChats(getState(), congressId);
    const older = chats.slice(RECENT_CHATS).filter(hasGap);
    dispatch(pagesReceived(older.map(chat => [chat.lastMessage])));
    for (const { id } of chats.slice(0, RECENT_CHATS).filter(hasGap)) {
      const { messages } = await api.call('listMessages', {
        params: { conversationId: id },
        query: {},
      });
      dispatch(pagesReceived([messages]));
    }
  };

export const syncChats =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { api, coalesce }) =>
    coalesce(`chats/${congressId}`, async () => {
      // A chat that begins while we wait may not be listed yet, and must stay.
      const knownIds = selectChats(getState(), congressId).map(chat => chat.id);
      const { conversations } = await api.call('listConversations', {
        query: { congressId },
      });
      const listed = new Set(conversations.map(each => each.id));
      const goneIds = knownIds.filter(id => !listed.has(id));
      const before = getState().chats;
      dispatch(conversationsListed({ congressId, conversations, goneIds }));
      for (const { id, lastMessage, readByMe } of conversations) {
        const known = before.byId[id];
        if (known && known.readByMe > readByMe) {
          dispatch(markRead(id, known.readByMe));
        }
        const isNews = lastMessage.seq > (known?.lastMessage.seq ?? 0);
        if (isNews && before.syncedCongresses[congressId]) {
          dispatch(notifyIfUnread(id));
        }
      }
      await dispatch(closeGaps(congressId));
    });

export const receiveMessage =
  (
    event: Extract<ServerEvent, { type: 'message.new' }>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { conversationId, senderId } = event.message;
    dispatch(messageReceived(event));
    if (senderId === event.person.id) {
      dispatch(notifyIfUnread(conversationId));
    }
    const chat = getState().chats.byId[conversationId];
    if (chat && hasGap(chat)) {
      await dispatch(syncChats(event.congressId));
    }
  };
