import { DAY, HOUR, SECOND } from '@congress/core/time/zone';
import type { Context } from '../context';
import { sendQueuedMail } from '../mail/queue';
import type { Feature } from './feature';

export const dropExpiredRows = (context: Context) =>
  context.write(async ({ db, now }) => {
    await db
      .deleteFrom('parts')
      .where('replacedAt', '<', now - DAY)
      .execute();
    await db
      .deleteFrom('events')
      .where('createdAt', '<', now - DAY)
      .execute();
    await db
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', now - DAY)
      .execute();
    await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
    await db.deleteFrom('quotas').where('resetsAt', '<', now).execute();
  });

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
  every(HOUR, 'Dropping expired rows', () => dropExpiredRows(context));
};
