import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@congress/core/collections';
import { ChatIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { SyncedList } from '../../components/SyncedList';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { selectUnsent } from '../../shared/redux/social/chatActions';
import { personIdOf, selectChats } from '../../shared/redux/social/chats';
import { ChatRow, type ChatSummary } from './ChatRow';
import { useSentTime } from './useSentTime';

/** Chats with a message in the outbox come first. A first message has no conversation yet. */
function useSummaries(): ChatSummary[] {
  const { t } = useTranslation();
  const sentTime = useSentTime({ brief: true });
  const congressId = useAppSelector(selectOpenCongressId);
  const chats = useAppSelector(state => selectChats(state, congressId));
  const unsent = groupBy(
    useAppSelector(state => selectUnsent(state, congressId)),
    each => each.person.id,
  );
  const waiting = [...unsent].flatMap(([id, messages]) => {
    const chat = chats.find(each => each.person?.id === id);
    const hasFailure = messages.some(each => each.failure);
    return messages.slice(-1).map(({ person, body }) => ({
      id,
      person: chat?.person ?? person,
      unread: chat?.unread ?? 0,
      body,
      isOwn: true,
      caption: t(hasFailure ? 'chats.states.failed' : 'chats.states.sending'),
      hasFailure,
    }));
  });
  const stored = chats.map(chat => ({
    id: personIdOf(chat),
    person: chat.person,
    unread: chat.unread,
    body: chat.lastMessage.body,
    isOwn: chat.lastMessage.senderId !== chat.person?.id,
    caption: sentTime(Date.parse(chat.lastMessage.sentAt)),
    hasFailure: false,
  }));
  return [...waiting, ...stored.filter(({ id }) => !unsent.has(id))];
}

export default function ChatsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKnown = useAppSelector(
    state => selectOpenCongressId(state) in state.chats.syncedCongresses,
  );
  return (
    <SyncedList
      isKnown={isKnown}
      data={useSummaries()}
      renderItem={({ item }) => <ChatRow chat={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={ChatIcon}
          title={t('chats.none')}
          message={t('chats.noneHint')}
          action={{
            label: t('chats.find'),
            onPress: () => navigation.navigate('Home', { tab: 'people' }),
          }}
        />
      }
    />
  );
}
