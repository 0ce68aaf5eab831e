import { useState, useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Message } from '@congress/core/contract/chat';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch } from '../../shared/redux/hooks';
import { markRead } from '../../shared/redux/social/chatActions';
import { chatShown } from '../../shared/redux/social/chatOnScreen';
import { mergeMessages, type Chat } from '../../shared/redux/social/chats';

/** While the conversation is in front of the user, its messages count as read. */
export function useReading(personId: string, chat: Chat | undefined) {
  const dispatch = useAppDispatch();
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  const isReading = useIsFocused() && appState !== 'background';
  useEffect(() => {
    if (isReading) {
      dispatch(chatShown(personId));
      return () => void dispatch(chatShown(null));
    }
  }, [dispatch, isReading, personId]);
  useEffect(() => {
    if (isReading && chat && chat.unread > 0) {
      dispatch(markRead(chat.id, chat.lastMessage.seq));
    }
  }, [dispatch, isReading, chat]);
}

/** The stored messages, and the earlier pages that the user asks for. */
export function useHistory(chat: Chat | undefined) {
  const [history, setHistory] = useState({
    stored: chat?.messages,
    messages: chat?.messages ?? [],
    atStart: false,
  });
  if (history.stored !== chat?.messages) {
    const stored = chat?.messages ?? [];
    // What the store lets go of stays on screen, unless that would leave a gap.
    const joins = history.messages.some(each => each.id === stored[0]?.id);
    setHistory({
      stored: chat?.messages,
      messages: joins ? mergeMessages(history.messages, stored) : stored,
      atStart: joins && history.atStart,
    });
  }
  const first = history.messages[0];
  const earlier = useMutation({
    mutationFn: ({ conversationId, seq }: Message) =>
      api.call('listMessages', {
        params: { conversationId },
        query: { before: seq },
      }),
    onSuccess: page =>
      setHistory(old => ({
        ...old,
        messages: mergeMessages(page.messages, old.messages),
        atStart: !page.hasEarlier,
      })),
  });
  return {
    messages: history.messages,
    earlier,
    loadEarlier:
      first && first.seq > 1 && !history.atStart
        ? () => earlier.mutate(first)
        : undefined,
  };
}
