import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import type { MeetingAction } from '@congress/core/social/meetings';
import { confirm } from '../../components/confirm';
import { Refused } from '../../network/errors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { actOnMeeting } from '../../shared/redux/social/meetingActions';
import {
  selectMeetings,
  type TimedMeeting,
} from '../../shared/redux/social/meetings';
import { useFormat } from '../../shared/utils/useFormat';

/** Acts on a meeting, asking first before a cancellation and before an overlap. */
export function useMeetingAction({ id, congressId }: TimedMeeting) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  const meetings = useAppSelector(state => selectMeetings(state, congressId));

  const confirmCancelling = () =>
    confirm({
      title: t('meetings.cancelQuestion'),
      confirmLabel: t('meetings.cancel'),
      cancelLabel: t('meetings.keep'),
      destructive: true,
    });

  function confirmOverlap({ details }: Refused) {
    const other = meetings.find(each => each.id === details.meetingId);
    return confirm({
      title: t('errors.meeting_overlaps'),
      message:
        other &&
        zone &&
        `${t('meetings.with', { name: other.person?.name })}, ${format.span(other, zone)}`,
      confirmLabel: t('meetings.acceptAnyway'),
    });
  }

  return useMutation({
    async mutationFn(action: MeetingAction) {
      if (action === 'cancel' && !(await confirmCancelling())) {
        return;
      }
      await dispatch(actOnMeeting(id, action)).catch(async (error: unknown) => {
        if (!(error instanceof Refused && error.code === 'meeting_overlaps')) {
          throw error;
        }
        if (await confirmOverlap(error)) {
          await dispatch(actOnMeeting(id, action, 'confirmed'));
        }
      });
    },
  });
}
