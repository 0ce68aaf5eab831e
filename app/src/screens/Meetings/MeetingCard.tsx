import { useTranslation } from 'react-i18next';
import { calendarDayOf } from '@congress/core/time/zone';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { Pill } from '../../components/Pill';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import type { TimedMeeting } from '../../shared/redux/social/meetings';
import { useFormat } from '../../shared/utils/useFormat';
import { PersonRow } from '../People/PersonRow';
import { useMeetingAction } from './useMeetingAction';

export const isOpen = ({ status }: TimedMeeting) =>
  status === 'pending' || status === 'accepted';

export function MeetingCard({ meeting }: { meeting: TimedMeeting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  const { person, status, incoming, location, note } = meeting;
  const { mutate, isPending, error } = useMeetingAction(meeting);
  return (
    <Card testID="meeting-row">
      {!isOpen(meeting) && (
        <Pill tone="danger" label={t(`meetings.news.${status}`)} />
      )}
      {status === 'pending' && !incoming && (
        <Pill tone="plain" label={t('meetings.waiting')} />
      )}
      {zone && (
        <AppText size={18} weight="bold">
          {format.day(calendarDayOf(meeting.startsAt, zone))},{' '}
          {format.span(meeting, zone)}
        </AppText>
      )}
      {location ? <AppText color="secondary">{location}</AppText> : null}
      {person ? (
        <PersonRow person={person} />
      ) : (
        <AppText weight="medium">{t('people.deleted')}</AppText>
      )}
      {note ? <AppText selectable>{note}</AppText> : null}
      <Failure error={error} />
      {incoming && status === 'pending' ? (
        <ButtonRow>
          <Button
            kind="secondary"
            label={t('people.decline')}
            disabled={isPending}
            onPress={() => mutate('decline')}
          />
          <Button
            label={t('people.accept')}
            disabled={isPending}
            onPress={() => mutate('accept')}
          />
        </ButtonRow>
      ) : (
        isOpen(meeting) && (
          <Button
            kind="danger"
            label={t('meetings.cancel')}
            disabled={isPending}
            onPress={() => mutate('cancel')}
          />
        )
      )}
    </Card>
  );
}
