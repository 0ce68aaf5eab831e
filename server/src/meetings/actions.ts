import type { MeetingRequest } from '@congress/core/contract/meetings';
import { LIMITS } from '@congress/core/limits';
import {
  MEETING_ACTIONS,
  slotFault,
  slotOf,
  type MeetingAction,
  type Slot,
} from '@congress/core/social/meetings';
import { addDays, calendarDayOf, instantAt } from '@congress/core/time/zone';
import { zoneOf } from '../congresses/zone';
import type { Transaction } from '../context';
import type { Db } from '../database/connection';
import { takeQuota } from '../database/quotas';
import { idForRequest } from '../derivedId';
import { lockPeople, reach, type Pair } from '../people/contact';
import { found, Refusal } from '../refusal';
import {
  announceMeeting,
  counterpartOf,
  meetingsOf,
  moveMeeting,
  readMeeting,
  type MeetingRow,
} from './meetings';

export const meetingQuotaPrefix = (userId: string) => `meetings:${userId}:`;

const inPast = () => new Refusal('meeting_in_past', 'That time has passed.');

async function admitRequest({ db, now }: Transaction, pair: Pair, slot: Slot) {
  const { congressId, userId } = pair;
  const congress = await db
    .selectFrom('congresses')
    .select(['startDate', 'endDate', 'timezone'])
    .where('id', '=', congressId)
    .executeTakeFirstOrThrow();
  const zone = zoneOf(congress);
  const fault = slotFault(slot, { ...congress, zone }, now);
  if (fault === 'meeting_in_past') {
    throw inPast();
  }
  if (fault) {
    throw new Refusal(
      fault,
      `A meeting must lie within the congress dates, ${congress.startDate} to ${congress.endDate}.`,
    );
  }
  await reach(db, pair);

  const limit = LIMITS.meetingRequestsPerDay;
  const quota = {
    key: meetingQuotaPrefix(userId) + congressId,
    limit,
    resetsAt: instantAt(addDays(calendarDayOf(now, zone), 1), 0, zone),
  };
  if (!(await takeQuota(db, quota, now))) {
    throw new Refusal(
      'too_many_meetings',
      `You have sent today's ${limit} meeting requests. Try again tomorrow.`,
      { limit },
    );
  }
}

const findMeeting = (db: Db, meetingId: string, userId: string) =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('id', '=', meetingId)
    .where(meetingsOf(userId))
    .executeTakeFirst();

export async function requestMeeting(
  transaction: Transaction,
  userId: string,
  request: MeetingRequest,
) {
  const { db } = transaction;
  const { congressId, guestId, location, note = '' } = request;
  const id = idForRequest(userId, request);
  await lockPeople(db, userId, guestId);
  const earlier = await findMeeting(db, id, userId);
  if (earlier) {
    return readMeeting(db, earlier, userId);
  }
  const slot = slotOf(request);
  await admitRequest(
    transaction,
    { congressId, userId, personId: guestId },
    slot,
  );
  const row: MeetingRow = {
    id,
    congressId,
    hostId: userId,
    guestId,
    ...slot,
    location,
    note,
    status: 'pending',
    changedBy: 'host',
  };
  await db.insertInto('meetings').values(row).execute();
  await announceMeeting(transaction, row);
  return readMeeting(db, row, userId);
}

/** Another's meeting looks like no meeting at all. */
export const ownMeeting = async (db: Db, meetingId: string, userId: string) =>
  found(await findMeeting(db, meetingId, userId), 'meeting');

async function refuseOverlap(db: Db, row: MeetingRow, userId: string) {
  const overlapping = await db
    .selectFrom('meetings')
    .select('id')
    .where(meetingsOf(userId))
    .where('status', '=', 'accepted')
    .where('startsAt', '<', row.endsAt)
    .where('endsAt', '>', row.startsAt)
    .executeTakeFirst();
  if (overlapping) {
    throw new Refusal(
      'meeting_overlaps',
      'This meeting overlaps an accepted one. To accept it anyway, add ?overlap=confirmed.',
      { meetingId: overlapping.id },
    );
  }
}

/** Repeating an action that has taken effect changes nothing and succeeds, since replies get lost. */
export async function actOnMeeting(
  transaction: Transaction,
  meeting: MeetingRow,
  userId: string,
  action: MeetingAction,
  { overlapConfirmed = false } = {},
) {
  const { db, now } = transaction;
  const { guestOnly, to } = MEETING_ACTIONS[action];
  if (guestOnly && meeting.guestId !== userId) {
    throw new Refusal('forbidden', `Only the guest can ${action} a meeting.`);
  }
  await lockPeople(db, userId, counterpartOf(meeting, userId) ?? userId);
  const row = await ownMeeting(db, meeting.id, userId);
  if (action === 'accept' && row.status === 'pending' && row.hostId) {
    if (row.endsAt <= now) {
      throw inPast();
    }
    const pair = { congressId: row.congressId, userId, personId: row.hostId };
    await reach(db, pair, { ongoing: true });
    if (!overlapConfirmed) {
      await refuseOverlap(db, row, userId);
    }
  }
  const outcome =
    row.status === to
      ? row
      : await moveMeeting(transaction, row, userId, action);
  if (!outcome) {
    throw new Refusal(
      'meeting_closed',
      `This meeting is already ${row.status}.`,
    );
  }
  return readMeeting(db, outcome, userId);
}
