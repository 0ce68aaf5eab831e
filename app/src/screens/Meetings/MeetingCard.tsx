import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import type { MeetingAction } from '@congress/core/social/meetings';
import { calendarDayOf } from '@congress/core/time/zone';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { confirm } from '../../components/confirm';
import { Refused } from '../../network/errors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { actOnMeeting } from '../../shared/redux/social/meetingActions';
import type { TimedMeeting } from '../../shared/redux/social/meetings';
import { describeError } from '../../shared/utils/describeError';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';

export function MeetingCard({ meeting }: { meeting: TimedMeeting }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  const { id, person, status, incoming, location, note } = meeting;

  async function perform(action: MeetingAction) {
    const question = {
      title: t('meetings.cancelQuestion'),
      confirmLabel: t('meetings.cancel'),
      destructive: true,
    };
    if (action === 'cancel' && !(await confirm(question))) {
      return;
    }
    try {
      await dispatch(actOnMeeting(id, action));
    } catch (refusal) {
      if (!(
        refusal instanceof Refused && refusal.code === 'meeting_overlaps'
      )) {
        throw refusal;
      }
      if (
        await confirm({
          title: describeError(t, refusal),
          confirmLabel: t('meetings.acceptAnyway'),
        })
      ) {
        await dispatch(actOnMeeting(id, action, 'confirmed'));
      }
    }
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: perform });

  return (
    <Card testID="meeting-row" style={styles.card}>
      <AppText size={18} weight="bold">
        {person?.name ?? t('people.deleted')}
      </AppText>
      {zone && (
        <AppText weight="medium">
          {format.day(calendarDayOf(meeting.startsAt, zone))},{' '}
          {format.span(meeting, zone)}
        </AppText>
      )}
      {location ? <AppText color="secondary">{location}</AppText> : null}
      {note ? <AppText selectable>{note}</AppText> : null}
      <Failure error={error} />
      {status === 'declined' || status === 'cancelled' ? (
        <AppText color="danger">{t(`meetings.news.${status}`)}</AppText>
      ) : incoming && status === 'pending' ? (
        <>
          <Button
            label={t('people.accept')}
            disabled={isPending}
            onPress={() => mutate('accept')}
          />
          <Button
            kind="plain"
            label={t('people.decline')}
            disabled={isPending}
            onPress={() => mutate('decline')}
          />
        </>
      ) : (
        <Button
          kind="danger"
          label={t('meetings.cancel')}
          disabled={isPending}
          onPress={() => mutate('cancel')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
