import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, SECOND } from '@congress/core/time/zone';
import type { Context } from '../context';
import { sendQueuedMail } from '../mail/queue';
import type { Feature } from './feature';

/** Only server processes read stored events, within a second. Devices catch up through the routes. */
const EVENTS_KEPT = HOUR;
const EVENTS_AT_A_TIME = 1000;

/** Oldest first and a few at a time, so that other writes hardly wait. */
async function dropOldEvents(context: Context) {
  for (let more = true; more; await letOthersRun()) {
    const { numDeletedRows } = await context.write(({ db, now }) =>
      db
        .deleteFrom('events')
        .where(
          'seq',
          'in',
          db
            .selectFrom('events')
            .select('seq')
            .orderBy('seq')
            .limit(EVENTS_AT_A_TIME),
        )
        .where('createdAt', '<', now - EVENTS_KEPT)
        .executeTakeFirstOrThrow(),
    );
    more = numDeletedRows > 0;
  }
}

export async function dropExpiredRows(context: Context) {
  await dropOldEvents(context);
  await context.write(async ({ db, now }) => {
    await db
      .deleteFrom('parts')
      .where('replacedAt', '<', now - DAY)
      .execute();
    await db
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', now - DAY)
      .execute();
    await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
    await db.deleteFrom('quotas').where('resetsAt', '<', now).execute();
  });
}

export const housekeeping: Feature = ({
  context,
  mailer,
  every,
  inBackground,
}) => {
  context.connection.onAnnouncement(() =>
    inBackground('Reading events', context.events.catchUp),
  );
  every(SECOND, 'Reading events', context.events.catchUp);
  every(SECOND, 'Sending mail', stopping =>
    sendQueuedMail(context, mailer, stopping),
  );
  every(5 * MINUTE, 'Dropping expired rows', () => dropExpiredRows(context));
};
