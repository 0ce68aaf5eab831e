import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session } from '@congress/core/programme/model';
import { talkSpan } from '@congress/core/programme/programme';
import { DownIcon, UpIcon } from '../../../assets/icons';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Heading } from '../../../components/Heading';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { api } from '../../../shared/redux/appStore';
import { useFormat } from '../../../shared/utils/useFormat';
import { joined } from './rows';
import { useChange, useConsole } from './useConsole';

const ARROWS = [
  { direction: 'up', icon: UpIcon, words: 'console.moveUp', step: -1 },
  { direction: 'down', icon: DownIcon, words: 'console.moveDown', step: 1 },
] as const;

/** A session's talks in their order, the cancelled ones last. */
export function Talks({ session }: { session: Session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { programme, item } = useConsole();
  const sessionId = session.id;
  const talks = [...programme.talkById.values()]
    .filter(talk => talk.sessionId === sessionId)
    .sort(
      (a, b) =>
        Number(a.cancelled) - Number(b.cancelled) || a.position - b.position,
    );
  const move = useChange(
    ({ id, direction }: { id: string; direction: 'up' | 'down' }) =>
      api.call('moveTalk', { ...item(id), body: { direction } }),
  );
  return (
    <Card>
      <Heading>{t('console.talks')}</Heading>
      <Failure error={move.error} />
      {talks.map((talk, index) => {
        const { id, title, number, cancelled } = talk;
        const span = talkSpan(talk, session);
        return (
          <View key={id} style={styles.row}>
            <ListRow
              testID="console-talk"
              label={title}
              detail={joined(
                cancelled && t('console.cancelled'),
                span && format.span(span, programme.zone),
                number,
              )}
              onPress={() => navigation.navigate('EditTalk', { id, sessionId })}
              style={styles.talk}
            />
            {!cancelled &&
              ARROWS.map(({ direction, icon, words, step }) => (
                <IconButton
                  key={direction}
                  icon={icon}
                  color="secondary"
                  label={t(words, { title })}
                  disabled={talks[index + step]?.cancelled ?? true}
                  onPress={() => move.mutate({ id, direction })}
                />
              ))}
          </View>
        );
      })}
      <Button
        kind="secondary"
        label={t('console.addTalk')}
        onPress={() => navigation.navigate('EditTalk', { sessionId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  talk: { flexGrow: 1, flexBasis: 200, flexShrink: 1 },
});
