import type { CongressForm } from '@congress/core/console/fields';
import { addDays, programmeDayOf } from '@congress/core/time/zone';
import { readProfile } from '../accounts/users';
import { editProgramme, publishProgramme } from '../bundle/publish';
import { insertCongress, type CongressFields } from '../congresses/congresses';
import { zoneOf } from '../congresses/zone';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { isZone } from '../import/clock';
import { findCongress } from '../import/importFile';
import { Refusal } from '../refusal';
import { issueTickets } from '../tickets/tickets';
import { checkUnchanged } from './conflicts';

const NEAR_DAYS = 31;

/** The zone's name in its usual capitals, since attendees see it. */
function checkedZone(timezone: string) {
  if (!isZone(timezone)) {
    throw new Refusal(
      'unknown_zone',
      `"${timezone}" isn't a time zone. Give a name such as Europe/Vienna.`,
      { timezone },
    );
  }
  const typed = timezone.toLowerCase();
  return (
    Intl.supportedValuesOf('timeZone').find(
      name => name.toLowerCase() === typed,
    ) ?? timezone
  );
}

/** A slip in a session's month or year would stretch the congress that far. */
export function checkNearCongress(
  { startDate, endDate }: CongressFields,
  dates: string[],
) {
  const date = dates.find(
    each =>
      each < addDays(startDate, -NEAR_DAYS) ||
      each > addDays(endDate, NEAR_DAYS),
  );
  if (date) {
    throw new Refusal(
      'far_date',
      `${date} is over ${NEAR_DAYS} days from the congress's dates. Check it, or change those first.`,
      { date },
    );
  }
}

/** The congress's dates, widened to its first and last session. */
async function coveringDates(
  db: Db,
  congressId: string,
  congress: CongressFields,
) {
  const { first, last } = await db
    .selectFrom('sessions')
    .select(({ fn }) => [
      fn.min<number | null>('startsAt').as('first'),
      fn.max<number | null>('startsAt').as('last'),
    ])
    .where('congressId', '=', congressId)
    .where('cancelled', '=', 0)
    .executeTakeFirstOrThrow();
  const zone = zoneOf(congress);
  let { startDate, endDate } = congress;
  for (const start of [first, last]) {
    const day = start === null ? startDate : programmeDayOf(start, zone);
    startDate = day < startDate ? day : startDate;
    endDate = day > endDate ? day : endDate;
  }
  return { startDate, endDate };
}

export async function widenDates(db: Db, congressId: string) {
  const dates = await coveringDates(
    db,
    congressId,
    await findCongress(db, congressId),
  );
  await db
    .updateTable('congresses')
    .set(dates)
    .where('id', '=', congressId)
    .execute();
}

export async function createCongress(
  context: Context,
  userId: string,
  { name, startDate, endDate, timezone }: CongressForm,
) {
  const { email, canCreateCongress } = await readProfile(context, userId);
  if (!canCreateCongress) {
    throw new Refusal(
      'forbidden',
      'Only an address in ORGANIZER_EMAILS may create a congress.',
    );
  }
  const fields = { name, startDate, endDate, timezone: checkedZone(timezone) };
  return context.write(async transaction => {
    const congressId = await insertCongress(transaction, fields);
    await publishProgramme(transaction, congressId, 'all');
    await issueTickets(transaction, {
      congressId,
      emails: [email],
      role: 'organizer',
      notify: false,
    });
    return { id: congressId };
  });
}

export const updateCongress = (
  context: Context,
  congressId: string,
  { was, ...typed }: CongressForm,
) =>
  editProgramme(context, congressId, async ({ db }) => {
    const old = await findCongress(db, congressId);
    checkUnchanged(was, old);
    const fields = { ...typed, timezone: checkedZone(typed.timezone) };
    const needed = await coveringDates(db, congressId, fields);
    if (
      needed.startDate !== fields.startDate ||
      needed.endDate !== fields.endDate
    ) {
      throw new Refusal(
        'sessions_outside_dates',
        `Sessions lie outside these dates. Use ${needed.startDate} to ${needed.endDate}, or move them first.`,
        needed,
      );
    }
    await db
      .updateTable('congresses')
      .set(fields)
      .where('id', '=', congressId)
      .execute();
    if (fields.timezone !== old.timezone) {
      // Forms that are open hold their times in the old zone.
      for (const table of ['sessions', 'talks'] as const) {
        await db
          .updateTable(table)
          .set(row => ({ revision: row('revision', '+', 1) }))
          .where('congressId', '=', congressId)
          .execute();
      }
    }
  });
