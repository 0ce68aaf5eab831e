import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MeetingIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncedList } from '../../components/SyncedList';
import { Tabs } from '../../components/Tabs';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import {
  selectMeetings,
  type TimedMeeting,
} from '../../shared/redux/social/meetings';
import { useMinute } from '../../shared/utils/useMinute';
import { isOpen, MeetingCard } from './MeetingCard';

const LISTS = ['incoming', 'outgoing', 'upcoming'] as const;
type List = (typeof LISTS)[number];

const listOf = ({ status, incoming }: TimedMeeting): List =>
  status === 'accepted' ? 'upcoming' : incoming ? 'incoming' : 'outgoing';

/** The list that holds the meeting asked for, or else the one most worth a look. */
function firstList(meetings: TimedMeeting[], askedId: string | undefined) {
  const asked = meetings.filter(meeting => meeting.id === askedId);
  const lists = (asked.length > 0 ? asked : meetings.filter(isOpen)).map(
    listOf,
  );
  return (
    (['incoming', 'upcoming', 'outgoing'] as const).find(each =>
      lists.includes(each),
    ) ?? 'incoming'
  );
}

function Lists({ askedId }: { askedId: string | undefined }) {
  const { t } = useTranslation();
  const now = useMinute();
  const congressId = useAppSelector(selectOpenCongressId);
  const meetings = useAppSelector(state =>
    selectMeetings(state, congressId),
  ).filter(meeting => meeting.endsAt > now);
  const isKnown = useAppSelector(
    state => congressId in state.meetings.byCongress,
  );
  const [list, setList] = useState(() => firstList(meetings, askedId));
  const shown = meetings.filter(meeting => listOf(meeting) === list);
  return (
    <>
      <Tabs<List>
        value={list}
        onChange={setList}
        options={LISTS.map(value => ({
          value,
          label: t(`meetings.lists.${value}`),
          testID: `meetings-${value}`,
        }))}
      />
      <SyncedList
        isKnown={isKnown}
        key={list}
        data={[...shown.filter(isOpen), ...shown.filter(each => !isOpen(each))]}
        renderItem={({ item }) => <MeetingCard meeting={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={MeetingIcon}
            title={t('meetings.none')}
            message={t('meetings.noneHint')}
          />
        }
      />
    </>
  );
}

export default function MeetingsScreen({ route }: ScreenProps<'Meetings'>) {
  const { t } = useTranslation();
  const askedId = route.params?.id;
  return (
    <Screen title={t('menu.Meetings')}>
      <SyncBanner />
      <Lists key={askedId} askedId={askedId} />
    </Screen>
  );
}
