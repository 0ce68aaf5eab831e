import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { meetingRequest } from '@congress/core/contract/meetings';
import type { PersonProfile } from '@congress/core/contract/people';
import type { Venue } from '@congress/core/programme/model';
import { MEETING_DURATIONS, slotFault } from '@congress/core/social/meetings';
import {
  toIso,
  instantAt,
  daysFromTo,
  calendarDayOf,
  MINUTE,
  HOUR,
} from '@congress/core/time/zone';
import { MeetingIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { Loading } from '../../components/Loading';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { selectProfile } from '../../shared/redux/account';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { requestMeeting } from '../../shared/redux/social/meetingActions';
import { toast } from '../../shared/services/toast';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';
import { useFormat } from '../../shared/utils/useFormat';
import { useMinute } from '../../shared/utils/useMinute';
import { usePerson } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';

const STEP = 15 * MINUTE;
const FIRST_START = 7 * HOUR;
const STARTS_A_DAY = (15 * HOUR) / STEP;

/** Every quarter of an hour from 07:00 to 21:45 on the congress days that is still ahead. */
const openStarts = (congress: Venue['congress'], now: number) =>
  daysFromTo(congress.startDate, congress.endDate)
    .flatMap(day =>
      Array.from({ length: STARTS_A_DAY }, (_, index) =>
        instantAt(day, FIRST_START + index * STEP, congress.zone),
      ),
    )
    .filter(
      startsAt =>
        !slotFault({ startsAt, endsAt: startsAt + STEP }, congress, now),
    );

function RequestForm({
  guest,
  congress,
  starts,
}: {
  guest: PersonProfile;
  congress: Venue['congress'];
  starts: number[];
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const format = useFormat();
  const { zone } = congress;
  const me = usePerson(useAppSelector(selectProfile)?.id ?? '').data;
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(meetingRequest),
    defaultValues: {
      congressId: congress.id,
      guestId: guest.id,
      startsAt: toIso(starts[0] ?? 0),
      durationMin: 30,
      location: '',
      note: '',
    },
  });
  const send = useMutation({
    mutationFn: (body: Parameters<typeof requestMeeting>[0]) =>
      dispatch(requestMeeting(body)),
  });
  useDiscardGuard(
    Boolean(watch('location') || watch('note')) && !send.isSuccess,
  );
  useEffect(() => {
    if (send.isSuccess) {
      toast(t('people.states.sent'));
      navigation.goBack();
    }
  }, [send.isSuccess, navigation, t]);

  const dayOf = (instant: number) => calendarDayOf(instant, zone);
  const day = dayOf(Date.parse(watch('startsAt')));
  const startsOn = (wanted: string) =>
    starts.filter(start => dayOf(start) === wanted);
  const booths = [guest.booth, me?.booth].flatMap(booth => booth ?? []);
  return (
    <>
      <AppText size={18} weight="bold">
        {t('meetings.with', { name: guest.name })}
      </AppText>
      <Choice<string>
        label={t('meetings.day')}
        value={day}
        options={[...new Set(starts.map(dayOf))].map(value => ({
          value,
          label: format.day(value),
        }))}
        onChange={chosen =>
          setValue('startsAt', toIso(startsOn(chosen)[0] ?? 0))
        }
      />
      <View>
        <AppText size={14} weight="medium">
          {t('meetings.time', { zone: zone.name })}
        </AppText>
        <View style={styles.edgeToEdge}>
          <ChipRow key={day}>
            {startsOn(day).map(start => (
              <Chip
                key={start}
                role="radio"
                label={format.time(start, zone)}
                selected={toIso(start) === watch('startsAt')}
                onPress={() => setValue('startsAt', toIso(start))}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <FormChoice
        control={control}
        name="durationMin"
        label={t('meetings.duration')}
        options={MEETING_DURATIONS.map(value => ({
          value,
          label: t('meetings.minutes', { minutes: value }),
        }))}
      />
      <FormText
        control={control}
        name="location"
        label={t('meetings.location')}
      />
      {booths.map(({ label }, index) => (
        <Button
          key={index}
          kind="plain"
          label={t('people.booth', { label })}
          onPress={() => setValue('location', label, { shouldValidate: true })}
        />
      ))}
      <FormText
        control={control}
        name="note"
        label={t('meetings.note')}
        multiline
      />
      <Failure error={send.error} />
      <Button
        label={t('meetings.send')}
        busy={send.isPending}
        onPress={handleSubmit(body => send.mutate(body))}
      />
    </>
  );
}

export default function MeetingRequestScreen({
  route,
}: ScreenProps<'MeetingRequest'>) {
  const { t } = useTranslation();
  const now = useMinute();
  const congress = useAppSelector(selectProgramme)?.venue.congress;
  const starts = congress ? openStarts(congress, now) : [];
  return (
    <Screen scroll title={t('meetings.request')}>
      <QueryState query={usePerson(route.params.personId)}>
        {guest =>
          !congress ? (
            <Loading />
          ) : starts.length > 0 ? (
            <RequestForm guest={guest} congress={congress} starts={starts} />
          ) : (
            <EmptyState icon={MeetingIcon} title={t('meetings.over')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
});
