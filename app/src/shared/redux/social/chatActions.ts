import { createSelector, nanoid } from '@reduxjs/toolkit';
import type { Conversation } from '@congress/core/contract/chat';
import type { ServerEvent } from '@congress/core/contract/events';
import type { Person } from '@congress/core/contract/people';
import { askForNotifications, notify } from '../alerts/notify';
import { enqueue, selectOutbox, type OutboxEntry } from '../outbox';
import type { AppThunk, RootState } from '../types';
import {
  conversationReceived,
  conversationsSynced,
  messageReceived,
  messagesRead,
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
    await dispatch(
      enqueue({
        id,
        kind: MESSAGE_KIND,
        payload: { congressId, person, body },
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

const catchUp =
  (conversation: Conversation, quietly: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const { id, person, lastMessage, readByMe } = conversation;
    const known = getState().chats.byId[id];
    const isComplete =
      known &&
      known.completeUpTo >= lastMessage.seq &&
      known.person?.id === person?.id;
    if (known && known.readByMe > readByMe) {
      dispatch(markRead(id, known.readByMe));
    }
    if (isComplete && !person) {
      return;
    }
    const page = isComplete
      ? undefined
      : (
          await api.call('listMessages', {
            params: { conversationId: id },
            query: {},
          })
        ).messages;
    const unreadBefore = getState().chats.byId[id]?.unread ?? 0;
    dispatch(conversationReceived({ conversation, page }));
    if (!quietly && conversation.unread > unreadBefore) {
      dispatch(notifyIfUnread(id));
    }
  };

export const syncChats =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { api, coalesce }) =>
    coalesce(`chats/${congressId}`, async () => {
      const quietly = !getState().chats.syncedCongresses[congressId];
      const before = selectChats(getState(), congressId).map(chat => chat.id);
      const { conversations } = await api.call('listConversations', {
        query: { congressId },
      });
      const listed = new Set(conversations.map(each => each.id));
      const goneIds = before.filter(id => !listed.has(id));
      dispatch(conversationsSynced({ congressId, goneIds }));
      for (const conversation of conversations) {
        await dispatch(catchUp(conversation, quietly));
      }
    });

export const receiveMessage =
  (
    event: Extract<ServerEvent, { type: 'message.new' }>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { conversationId, senderId, seq } = event.message;
    dispatch(messageReceived(event));
    if (senderId === event.person.id) {
      dispatch(notifyIfUnread(conversationId));
    }
    if ((getState().chats.byId[conversationId]?.completeUpTo ?? 0) < seq) {
      await dispatch(syncChats(event.congressId));
    }
  };
