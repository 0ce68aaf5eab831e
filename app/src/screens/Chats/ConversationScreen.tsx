import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { useNavigation } from '@react-navigation/native';
import type { Message } from '@congress/core/contract/chat';
import { ChatIcon, ProfileIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import {
  selectUnsent,
  type Unsent,
} from '../../shared/redux/social/chatActions';
import type { Chat } from '../../shared/redux/social/chat';
import { selectChatWith } from '../../shared/redux/social/chats';
import { usePerson } from '../../shared/utils/usePeople';
import { Bubble, type Line } from './Bubble';
import { Composer } from './Composer';
import { useHistory, useReading } from './useConversation';

const ME = { _id: 'me' };
const THEM = { _id: 'them' };
const nothing = () => null;
const renderMessage = ({
  currentMessage: { text, createdAt, state, unsent },
}: {
  currentMessage: Line;
}) => <Bubble {...{ text, createdAt, state, unsent }} />;

/** Newest first, as the list wants them. */
function linesOf(
  messages: Message[],
  unsent: Unsent[],
  chat: Chat | undefined,
): Line[] {
  const stored = messages.map(({ id, body, sentAt, senderId, seq }): Line => {
    const isTheirs = senderId === chat?.person?.id;
    const ownState = seq <= (chat?.readByPerson ?? 0) ? 'read' : 'sent';
    return {
      _id: id,
      text: body,
      createdAt: Date.parse(sentAt),
      user: isTheirs ? THEM : ME,
      state: isTheirs ? null : ownState,
    };
  });
  const waiting = unsent
    .filter(({ id }) => !messages.some(each => each.clientId === id))
    .map((each): Line => ({
      _id: each.id,
      text: each.body,
      createdAt: 0,
      user: ME,
      state: each.failure ? 'failed' : 'sending',
      unsent: each,
    }));
  return [...stored, ...waiting].reverse();
}

function Conversation({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<Line>>(null);
  const congressId = useAppSelector(selectOpenCongressId);
  const chat = useAppSelector(state =>
    selectChatWith(state, congressId, personId),
  );
  const unsent = useAppSelector(state =>
    selectUnsent(state, congressId),
  ).filter(each => each.person.id === personId);
  const profile = usePerson(personId, !chat);
  const current = chat ? chat.person : (unsent[0]?.person ?? profile.data);
  // Between one source and the next, the composer and its text must stay.
  const [person, setPerson] = useState(current);
  if (current !== undefined && current !== person) {
    setPerson(current);
  }
  const { messages, earlier, loadEarlier } = useHistory(chat);
  const lines = linesOf(messages, unsent, chat);
  useReading(personId, chat);
  return (
    <Screen
      title={person === null ? t('people.deleted') : (person?.name ?? '')}
      action={
        person && (
          <IconButton
            icon={ProfileIcon}
            label={t('people.profile')}
            onPress={() => navigation.navigate('Person', { id: personId })}
          />
        )
      }
    >
      <SyncBanner />
      {lines.length === 0 ? (
        <QueryState query={profile}>
          {({ blocked }) => (
            <EmptyState
              icon={ChatIcon}
              title={t(blocked ? 'people.blockedByYou' : 'chats.empty')}
            />
          )}
        </QueryState>
      ) : (
        <GiftedChat<Line>
          messages={lines}
          user={ME}
          // The library's types name the list's component here, but it hands over the instance.
          messagesContainerRef={list as never}
          renderMessage={renderMessage}
          listProps={{ windowSize: 5 }}
          renderDay={nothing}
          isDayAnimationEnabled={false}
          // Its own toolbar trims what it sends.
          renderInputToolbar={nothing}
          // Screen already makes room for the keyboard.
          keyboardAvoidingViewProps={{ enabled: false }}
          loadEarlierMessagesProps={{
            isAvailable: Boolean(loadEarlier),
            isLoading: earlier.isPending,
            onPress: loadEarlier ?? nothing,
          }}
          renderLoadEarlier={({ onPress, isLoading }) => (
            <>
              <Failure error={earlier.error} />
              <Button
                kind="plain"
                label={t('chats.earlier')}
                busy={isLoading}
                onPress={onPress}
              />
            </>
          )}
        />
      )}
      {person && (
        <Composer
          person={person}
          onSend={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      {person === null && <Banner message={t('chats.gone')} />}
    </Screen>
  );
}

/** A notification can point this screen at someone else, who must not get what was typed. */
export default function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>) {
  return <Conversation key={params.personId} personId={params.personId} />;
}
