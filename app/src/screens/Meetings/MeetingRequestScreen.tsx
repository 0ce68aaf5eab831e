import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  meetingRequest,
  type MeetingRequest,
} from '@congress/core/contract/meetings';
import type { PersonProfile } from '@congress/core/contract/people';
import type { Day, Instant, Venue } from '@congress/core/programme/model';
import {
  MEETING_DURATIONS,
  openDays,
  suggestedStart,
} from '@congress/core/social/meetings';
import { toIso } from '@congress/core/time/zone';
import { MapIcon, MeetingIcon } from '../../assets/icons';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { Heading } from '../../components/Heading';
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
import { useMinute } from '../../shared/utils/useMinute';
import { usePerson } from '../../shared/utils/usePeople';
import { BoothSheet, boothsOf } from '../People/BoothSheet';
import { StartChoice } from './StartChoice';

interface Parties {
  guest: PersonProfile;
  venue: Venue;
}

/** Either side's own booth takes one tap, and any other is in the sheet. */
function BoothButtons({
  guest,
  venue,
  onChoose,
}: Parties & { onChoose(booth: { label: string }): void }) {
  const { t } = useTranslation();
  const me = usePerson(useAppSelector(selectProfile)?.id ?? '').data;
  const [isChoosing, setChoosing] = useState(false);
  const booths = boothsOf(venue);
  const theirs = booths.filter(({ id }) =>
    [guest.booth?.id, me?.booth?.id].includes(id),
  );
  return booths.length === 0 ? null : (
    <>
      <ButtonRow>
        {theirs.map(booth => (
          <Button
            key={booth.id}
            kind="secondary"
            label={t('people.booth', { label: booth.label })}
            onPress={() => onChoose(booth)}
          />
        ))}
        <Button
          kind="secondary"
          icon={MapIcon}
          testID="choose-booth"
          label={t('people.chooseBooth')}
          onPress={() => setChoosing(true)}
        />
      </ButtonRow>
      {isChoosing && (
        <BoothSheet
          venue={venue}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function RequestForm({
  guest,
  venue,
  days,
  now,
}: Parties & { days: Day[]; now: Instant }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { congress } = venue;
  const [defaultValues] = useState<MeetingRequest>(() => ({
    congressId: congress.id,
    guestId: guest.id,
    startsAt: toIso(suggestedStart(congress, now) ?? now),
    durationMin: 30,
    location: '',
    note: '',
    clientId: nanoid(),
  }));
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(meetingRequest),
    defaultValues,
  });
  const send = useMutation({
    mutationFn: (body: MeetingRequest) => dispatch(requestMeeting(body)),
  });
  useDiscardGuard(
    Boolean(watch('location') || watch('note')) && !send.isSuccess,
  );
  useEffect(() => {
    if (send.isSuccess) {
      toast(t('meetings.sent'));
      navigation.goBack();
    }
  }, [send.isSuccess, navigation, t]);
  return (
    <>
      <Heading>{t('meetings.with', { name: guest.name })}</Heading>
      <StartChoice
        congress={congress}
        days={days}
        now={now}
        value={Date.parse(watch('startsAt'))}
        onChange={start => setValue('startsAt', toIso(start))}
      />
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
      <BoothButtons
        guest={guest}
        venue={venue}
        onChoose={({ label }) =>
          setValue('location', label, { shouldValidate: true })
        }
      />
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
  const venue = useAppSelector(selectProgramme)?.venue;
  const days = venue ? openDays(venue.congress, now) : [];
  return (
    <Screen scroll title={t('meetings.request')}>
      <QueryState query={usePerson(route.params.personId)}>
        {guest =>
          !venue ? (
            <Loading />
          ) : days.length > 0 ? (
            <RequestForm guest={guest} venue={venue} days={days} now={now} />
          ) : (
            <EmptyState
              icon={MeetingIcon}
              title={t('meetings.over')}
              message={t('meetings.overHint')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
