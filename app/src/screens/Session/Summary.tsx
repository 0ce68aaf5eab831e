import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session, Talk } from '@congress/core/programme/model';
import {
  roomNameOf,
  talkSpan,
  type Programme,
} from '@congress/core/programme/programme';
import { programmeDayOf } from '@congress/core/time/zone';
import { ForwardIcon, MapIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { StarButton } from '../../components/StarButton';
import { differsFromDevice } from '../../shared/utils/differsFromDevice';
import { typeName } from '../../shared/utils/typeName';
import { useFormat } from '../../shared/utils/useFormat';
import { useOpen } from '../../shared/utils/useOpen';
import { spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';

export interface EntryProps {
  programme: Programme;
  session: Session;
  talk: Talk | null;
}

/** What, when and where. */
export function Summary({ programme, session, talk }: EntryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = useOpen();
  const forward = <ForwardIcon size={20} color={useColors().secondary} />;
  const { zone } = programme;
  const { id, title } = talk ?? session;
  const cancelled = session.cancelled || talk?.cancelled;
  const ownSpan = talk ? talkSpan(talk, session) : session;
  const span = ownSpan ?? session;
  const time = format.span(span, zone);
  const number = talk ? talk.number : session.code;
  const room = roomNameOf(programme, session);
  const pin =
    room && programme.venue.pins.find(one => one.roomId === session.roomId);
  return (
    <Card testID="session-summary">
      <View style={styles.head}>
        <AppText
          role="heading"
          size={20}
          weight="bold"
          selectable
          style={[styles.title, cancelled && styles.struck]}
        >
          {title}
        </AppText>
        <StarButton id={id} title={title} />
      </View>
      <View style={styles.pills}>
        {cancelled && <Pill tone="danger" label={t('entry.cancelled')} />}
        {number && <Pill label={number} />}
        {talk?.board && (
          <Pill label={t('entry.board', { board: talk.board })} />
        )}
        <Pill
          tone="plain"
          label={typeName(t, session.typeLabel ?? session.type)}
        />
        {session.track && <Pill tone="plain" label={session.track} />}
      </View>
      <AppText weight="medium" color="link">
        {format.longDay(programmeDayOf(session.startsAt, zone))}
        {' · '}
        {ownSpan ? time : t('entry.during', { time })}
      </AppText>
      {differsFromDevice(span.startsAt, zone) && (
        <AppText size={14} color="secondary">
          {t('session.onDevice', {
            time: format.deviceDayAndTime(span.startsAt),
          })}
        </AppText>
      )}
      {pin ? (
        <ListRow
          testID="session-room"
          icon={MapIcon}
          label={room}
          detail={t('session.showOnPlan')}
          right={forward}
          onPress={() =>
            navigation.navigate('Floorplan', {
              roomId: session.roomId ?? undefined,
            })
          }
        />
      ) : (
        room && <AppText weight="medium">{room}</AppText>
      )}
      {talk && (
        <ListRow
          label={session.title}
          detail={t('session.whole')}
          right={forward}
          onPress={() => open('Session', session.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, paddingTop: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
