import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, ScrollView } from 'react-native';
import { MeetingIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import {
  selectMeetings,
  type TimedMeeting,
} from '../../shared/redux/social/meetings';
import { useMinute } from '../../shared/utils/useMinute';
import { spacing } from '../../styles/spacing';
import { MeetingCard } from './MeetingCard';

const LISTS = ['incoming', 'outgoing', 'upcoming'] as const;
type List = (typeof LISTS)[number];

const listOf = ({ status, incoming }: TimedMeeting): List =>
  status === 'accepted' ? 'upcoming' : incoming ? 'incoming' : 'outgoing';

export default function MeetingsScreen() {
  const { t } = useTranslation();
  const now = useMinute();
  const congressId = useAppSelector(selectOpenCongressId);
  const meetings = useAppSelector(state =>
    selectMeetings(state, congressId),
  ).filter(
    meeting =>
      meeting.endsAt > now ||
      (meeting.incoming && meeting.status === 'pending'),
  );
  const [list, setList] = useState<List>(() => {
    const open = meetings
      .filter(({ status }) => status === 'pending' || status === 'accepted')
      .map(listOf);
    return (
      (['incoming', 'upcoming', 'outgoing'] as const).find(each =>
        open.includes(each),
      ) ?? 'incoming'
    );
  });
  const shown = meetings.filter(meeting => listOf(meeting) === list);
  return (
    <Screen title={t('menu.Meetings')}>
      <Tabs<List>
        value={list}
        onChange={setList}
        options={LISTS.map(value => ({
          value,
          label: t(`meetings.lists.${value}`),
          testID: `meetings-${value}`,
        }))}
      />
      <ScrollView contentContainerStyle={styles.list}>
        {shown.map(meeting => (
          <MeetingCard key={meeting.id} meeting={meeting} />
        ))}
        {shown.length === 0 && (
          <EmptyState
            icon={MeetingIcon}
            title={t('meetings.none')}
            message={t('meetings.noneHint')}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, gap: spacing.md },
});
