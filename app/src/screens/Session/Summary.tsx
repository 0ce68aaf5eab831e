import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session, Talk } from '@congress/core/programme/model';
import { phaseOf } from '@congress/core/programme/phase';
import {
  roomNameOf,
  talkSpan,
  type Programme,
} from '@congress/core/programme/programme';
import { programmeDayOf } from '@congress/core/time/zone';
import { ClockIcon, ListIcon, PinIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { factsLine } from '../../shared/utils/cardWords';
import { deviceLead } from '../../shared/utils/format';
import { typeName } from '../../shared/utils/typeName';
import { useFormat } from '../../shared/utils/useFormat';
import { useMinute } from '../../shared/utils/useMinute';
import { useOpen } from '../../shared/utils/useOpen';
import { spacing } from '../../styles/spacing';
import { Attendance } from './Attendance';
import { Fact } from './Fact';

export interface EntryProps {
  programme: Programme;
  session: Session;
  talk: Talk | null;
}

/** What, when and where. */
export function Summary(entry: EntryProps) {
  const { programme, session, talk } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = useOpen();
  const now = useMinute();
  const { zone } = programme;
  const cancelled = session.cancelled || talk?.cancelled;
  const ownSpan = talk ? talkSpan(talk, session) : session;
  const span = ownSpan ?? session;
  const time = format.span(span, zone);
  const number = talk ? talk.number : session.code;
  const room = roomNameOf(programme, session);
  const { roomId } = session;
  const isOnPlan = programme.venue.pins.some(pin => pin.roomId === roomId);
  return (
    <Card testID="session-summary" style={styles.card}>
      <View style={styles.pills}>
        {cancelled && <Pill tone="danger" label={t('entry.cancelled')} />}
        {!cancelled && ownSpan && phaseOf(ownSpan, now) === 'running' && (
          <Pill label={t('entry.now')} />
        )}
        {number && <Pill label={number} />}
        {talk?.board && (
          <Pill label={t('entry.board', { board: talk.board })} />
        )}
        <Pill
          tone="plain"
          label={typeName(t, session.typeLabel ?? session.type)}
        />
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          size={20}
          weight="bold"
          selectable
          style={cancelled && styles.struck}
        >
          {(talk ?? session).title}
        </AppText>
        {session.track && (
          <AppText size={14} color="secondary">
            {session.track}
          </AppText>
        )}
      </View>
      <View>
        <Fact
          icon={ClockIcon}
          text={factsLine(
            format.longDay(programmeDayOf(session.startsAt, zone)),
            ownSpan ? time : t('entry.during', { time }),
          )}
          detail={
            deviceLead(span.startsAt, zone) !== 0 &&
            t('session.onDevice', {
              time: format.deviceDayAndTime(span.startsAt),
            })
          }
        />
        {roomId && room && (
          <Fact
            testID="session-room"
            icon={PinIcon}
            text={room}
            detail={isOnPlan && t('session.showOnPlan')}
            onPress={
              isOnPlan
                ? () => navigation.navigate('Floorplan', { roomId })
                : undefined
            }
          />
        )}
        {talk && (
          <Fact
            testID="whole-session"
            icon={ListIcon}
            text={session.title}
            detail={t('session.whole')}
            onPress={() => open('Session', session.id)}
          />
        )}
      </View>
      <Attendance {...entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
