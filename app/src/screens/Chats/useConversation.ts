import { useEffect, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import type { Message } from '@congress/core/contract/chat';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { mergeMessages, type Chat } from '../../shared/redux/social/chat';
import { markRead } from '../../shared/redux/social/chatActions';
import { chatLeft, chatShown } from '../../shared/redux/social/chatOnScreen';
import { selectOffline } from '../../shared/redux/sync';
import { useInForeground } from '../../shared/utils/useInForeground';

/** While the conversation is in front of the user, its messages count as read. */
export function useReading(personId: string, chat: Chat | undefined) {
  const dispatch = useAppDispatch();
  const isReading = useInForeground('background');
  useEffect(() => {
    if (isReading) {
      dispatch(chatShown(personId));
      return () => void dispatch(chatLeft(personId));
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
    chat,
    messages: chat?.messages ?? [],
    atStart: false,
  });
  if (history.chat !== chat) {
    const stored = chat?.messages ?? [];
    // What the store lets go of stays on screen, unless that would leave a gap or a deleted account's words.
    const joins =
      history.chat?.person?.id === chat?.person?.id &&
      history.messages.some(each => each.id === stored[0]?.id);
    setHistory({
      chat,
      messages: joins ? mergeMessages(history.messages, stored) : stored,
      atStart: joins && history.atStart,
    });
  }
  const earlier = useMutation({
    mutationFn: ({ conversationId, seq }: Message) =>
      api.call('listMessages', {
        params: { conversationId },
        query: { before: seq },
      }),
    onSuccess: (page, next) =>
      setHistory(old =>
        old.messages.some(each => each.id === next.id)
          ? {
              ...old,
              messages: mergeMessages(page.messages, old.messages),
              atStart: !page.hasEarlier,
            }
          : old,
      ),
  });
  const { messages, atStart } = history;
  const first = messages[0];
  const oldest = first && first.seq > 1 && !atStart ? first : undefined;

  // An older chat has only its last message on the device.
  const isOffline = useAppSelector(selectOffline);
  const isThin = messages.length < SOCIAL_LIMITS.messagesPerPage;
  const { mutate, isIdle } = earlier;
  useEffect(() => {
    if (oldest && isThin && isIdle && !isOffline) {
      mutate(oldest);
    }
  }, [oldest, isThin, isIdle, isOffline, mutate]);

  return { messages, earlier, loadEarlier: oldest && (() => mutate(oldest)) };
}
