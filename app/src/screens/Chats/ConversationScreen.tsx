import { useTranslation } from 'react-i18next';
import { GiftedChat } from 'react-native-gifted-chat';
import type { Message } from '@congress/core/contract/chat';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import {
  selectUnsent,
  type Unsent,
} from '../../shared/redux/social/chatActions';
import { selectChatWith, type Chat } from '../../shared/redux/social/chats';
import { usePerson } from '../../shared/utils/usePeople';
import ProfileIcon from 'lucide-react-native/icons/circle-user';
import { Bubble, type Line } from './Bubble';
import { Composer } from './Composer';
import { useHistory, useReading } from './useConversation';

const ME = { _id: 'me' };
const THEM = { _id: 'them' };
const nothing = () => null;
const renderMessage = ({ currentMessage }: { currentMessage: Line }) => (
  <Bubble line={currentMessage} />
);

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

export default function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { personId } = route.params;
  const congressId = useAppSelector(selectOpenCongressId);
  const chat = useAppSelector(state =>
    selectChatWith(state, congressId, personId),
  );
  const unsent = useAppSelector(state =>
    selectUnsent(state, congressId),
  ).filter(each => each.person.id === personId);
  const profile = usePerson(personId, !chat);
  const person = chat ? chat.person : (unsent[0]?.person ?? profile.data);
  const { messages, earlier, loadEarlier } = useHistory(chat);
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
      <Failure error={earlier.error} />
      {person === undefined ? (
        <QueryState query={profile}>{nothing}</QueryState>
      ) : (
        <GiftedChat<Line>
          messages={linesOf(messages, unsent, chat)}
          user={ME}
          renderMessage={renderMessage}
          renderDay={nothing}
          isDayAnimationEnabled={false}
          renderInputToolbar={nothing}
          // Screen already makes room for the keyboard.
          keyboardAvoidingViewProps={{ enabled: false }}
          loadEarlierMessagesProps={{
            isAvailable: Boolean(loadEarlier),
            isLoading: earlier.isPending,
            onPress: loadEarlier ?? nothing,
          }}
          renderLoadEarlier={({ onPress, isLoading }) => (
            <Button
              kind="plain"
              label={t('chats.earlier')}
              busy={isLoading}
              onPress={onPress}
            />
          )}
        />
      )}
      {person && <Composer person={person} />}
    </Screen>
  );
}
