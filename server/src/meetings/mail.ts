import type { Meeting } from '@congress/core/contract/meetings';
import type { Language } from '@congress/core/people';
import { slotOf } from '@congress/core/social/meetings';
import { SECOND } from '@congress/core/time/zone';
import type { Context, Transaction } from '../context';
import { MEETING_WORDS } from './mailText';

/**
 * Every change queues a mail that waits this long. Whichever server process sees the
 * recipient's device receive the event withdraws it, so no process needs to know who is online.
 */
const MAIL_DELAY = 10 * SECOND;

/** Begins with the person whom the mail names, so that deleting their account finds it. */
export const mailIdPrefix = (personId: string) => `meeting:${personId}:`;
const mailId = ({ person, id, status }: Meeting) =>
  `${mailIdPrefix(person?.id ?? '')}${id}:${status}`;

function wordMail(
  meeting: Meeting,
  {
    language,
    name,
    timezone,
  }: { language: Language; name: string; timezone: string },
) {
  const words = MEETING_WORDS[language];
  const { startsAt, endsAt } = slotOf(meeting);
  const when = new Intl.DateTimeFormat(language, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: timezone,
  }).formatRange(startsAt, endsAt);
  const facts = [
    [words.person, meeting.person?.name],
    [words.when, `${when} (${timezone})`],
    [words.where, meeting.location],
    [words.note, meeting.status === 'pending' && meeting.note],
  ]
    .filter(([, value]) => value)
    .map(fact => fact.join(' '));
  const subject = `${words.subject[meeting.status]} – ${name}`;
  return {
    subject,
    body: [subject, facts.join('\n'), words.next].join('\n\n'),
  };
}

export async function queueMeetingMail(
  { db, now }: Transaction,
  userId: string,
  meeting: Meeting,
) {
  const holder = await db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .innerJoin('congresses', 'congresses.id', 'tickets.congressId')
    .select(['users.email', 'language', 'congresses.name', 'timezone'])
    .where('tickets.userId', '=', userId)
    .where('congressId', '=', meeting.congressId)
    .where('status', '!=', 'revoked')
    .executeTakeFirst();
  if (holder && slotOf(meeting).endsAt > now) {
    await db
      .insertInto('mailQueue')
      .values({
        id: mailId(meeting),
        recipient: holder.email,
        ...wordMail(meeting, holder),
        dueAt: now + MAIL_DELAY,
        attempts: 0,
      })
      .execute();
  }
}

export const withdrawMeetingMail = (context: Context, meeting: Meeting) =>
  context.write(({ db }) =>
    db.deleteFrom('mailQueue').where('id', '=', mailId(meeting)).execute(),
  );
