import type { MeetingAction } from '@congress/core/social/meetings';
import type { Feature } from '../http/feature';
import { actOnMeeting, ownMeeting, requestMeeting } from './actions';
import { withdrawMeetingMail } from './mail';
import { listMeetings } from './meetings';

export const meetingFeature: Feature = ({
  context,
  route,
  gate,
  hub,
  inBackground,
}) => {
  async function act(
    action: MeetingAction,
    { userId, params }: { userId: string; params: { meetingId: string } },
    overlapConfirmed?: boolean,
  ) {
    const meeting = await ownMeeting(context.db, params.meetingId, userId);
    await gate.admit(userId, meeting.congressId);
    return context.write(transaction =>
      actOnMeeting(transaction, meeting, userId, action, { overlapConfirmed }),
    );
  }

  route('listMeetings', async ({ userId, query }) => ({
    meetings: await listMeetings(context.db, query.congressId, userId),
  }));
  route('requestMeeting', ({ userId, body }) =>
    context.write(transaction => requestMeeting(transaction, userId, body)),
  );
  route('acceptMeeting', call =>
    act('accept', call, call.query.overlap === 'confirmed'),
  );
  route('declineMeeting', call => act('decline', call));
  route('cancelMeeting', call => act('cancel', call));

  context.events.subscribe(({ audience, event }) => {
    if (
      event.type === 'meeting.changed' &&
      !event.meeting.changedByMe &&
      'userId' in audience
    ) {
      hub.whenReceived(audience.userId, () =>
        inBackground('Withdrawing a mail', () =>
          withdrawMeetingMail(context, event.meeting),
        ),
      );
    }
  });
};
