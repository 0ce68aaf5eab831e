import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Person } from '@congress/core/contract/people';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Touchable } from '../../components/Touchable';
import { preview } from '../../shared/utils/preview';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

export interface ChatSummary {
  /** What the Conversation route takes. */
  id: string;
  person: Person | null;
  unread: number;
  /** The last message. */
  body: string;
  isOwn: boolean;
  /** Its time, or the state of one that hasn't gone out. */
  caption: string;
  hasFailure: boolean;
}

export function ChatRow({ chat }: { chat: ChatSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: personId, person, unread, body, isOwn } = chat;
  return (
    <Touchable
      testID="chat-row"
      style={styles.row}
      onPress={() => navigation.navigate('Conversation', { personId })}
    >
      <PersonAvatar person={person} />
      <View style={styles.words}>
        <View style={[styles.line, styles.wrapping]}>
          <AppText
            weight={unread > 0 ? 'bold' : 'medium'}
            numberOfLines={1}
            style={styles.name}
          >
            {person?.name ?? t('people.deleted')}
          </AppText>
          <AppText size={12} color={chat.hasFailure ? 'danger' : 'secondary'}>
            {chat.caption}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            size={14}
            color={unread > 0 ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.words}
          >
            {isOwn ? t('chats.own', { text: preview(body) }) : preview(body)}
          </AppText>
          <Badge count={unread} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1, minWidth: '55%' },
}));
