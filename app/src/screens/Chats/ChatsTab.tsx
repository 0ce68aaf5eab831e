import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { ChatIcon } from '../../assets/icons';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { selectUnsent } from '../../shared/redux/social/chatActions';
import { selectChats, personIdOf } from '../../shared/redux/social/chats';
import { syncNow } from '../../shared/redux/sync';
import { spacing } from '../../styles/spacing';

export default function ChatsTab() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const congressId = useAppSelector(selectOpenCongressId);
  const chats = useAppSelector(state => selectChats(state, congressId));
  const unsent = useAppSelector(state => selectUnsent(state, congressId));

  const stored = chats.map(chat => ({
    personId: personIdOf(chat),
    person: chat.person,
    unread: chat.unread,
    detail: chat.lastMessage.body,
  }));
  // A first message that is still in the outbox has no conversation yet.
  const beginning = [
    ...new Map(unsent.map(each => [each.person.id, each])).values(),
  ]
    .filter(({ person }) => !stored.some(row => row.personId === person.id))
    .map(({ person, failure }) => ({
      personId: person.id,
      person,
      unread: 0,
      detail: t(failure ? 'chats.states.failed' : 'chats.states.sending'),
    }));

  return (
    <FlashList
      data={[...beginning, ...stored]}
      keyExtractor={row => row.personId}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { personId, person, unread, detail } }) => (
        <ListRow
          testID="chat-row"
          label={person?.name ?? t('people.deleted')}
          detail={preview(detail)}
          left={<PersonAvatar person={person} />}
          right={<Badge count={unread} />}
          onPress={() => navigation.navigate('Conversation', { personId })}
        />
      )}
      refreshing={false}
      onRefresh={() => dispatch(syncNow())}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon={ChatIcon}
          title={t('chats.none')}
          action={{
            label: t('chats.find'),
            onPress: () => navigation.navigate('Home', { tab: 'people' }),
          }}
        />
      }
    />
  );
}

const preview = (body: string) =>
  body.replace(/\s+/g, ' ').replace(/^(.{60}).+/u, '$1…');

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
