import { randomUUID } from 'node:crypto';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import { HOUR, MINUTE, SECOND } from '@congress/core/time/zone';
import type { Context, Transaction } from '../context';
import { insertAll } from '../database/insertAll';
import type { Mail, Mailer } from './mailer';

const AT_ONCE = 8;
/** How long a process has to send a mail before another may. */
const LEASE = 2 * MINUTE;

/** Stores mail with the change that causes it; a running server sends it. */
export const queueMail = ({ db, now }: Transaction, mails: readonly Mail[]) =>
  insertAll(
    db,
    'mailQueue',
    mails.map(mail => ({ ...mail, id: randomUUID(), dueAt: now, attempts: 0 })),
  );

async function leaseDueMail(context: Context) {
  const due = await context.db
    .selectFrom('mailQueue')
    .select('id')
    .where('dueAt', '<=', context.now())
    .orderBy('dueAt')
    .limit(AT_ONCE)
    .execute();
  if (due.length === 0) {
    return [];
  }
  return context.write(({ db, now }) =>
    db
      .updateTable('mailQueue')
      .set(row => ({ dueAt: now + LEASE, attempts: row('attempts', '+', 1) }))
      .where(
        'id',
        'in',
        due.map(mail => mail.id),
      )
      .where('dueAt', '<=', now)
      .returningAll()
      .execute(),
  );
}

/** "No such mailbox" is final. Anything else may be our own set-up, which the operator can mend. */
function isUndeliverable(error: unknown) {
  const { command, response } = error as {
    command?: string;
    response?: string;
  };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[0-6]/.test(response ?? '');
}

/** Sends what is due, and throws after the first batch with a failure. That mail is tried again later. */
export async function sendQueuedMail(
  context: Context,
  mailer: Mailer | null,
  stopping: AbortSignal,
) {
  const { PUBLIC_URL } = context.settings;
  const footer = PUBLIC_URL
    ? `\n\n${new URL(WEB_APP_PATH, PUBLIC_URL).href}`
    : '';

  async function deliver({
    id,
    recipient,
    subject,
    body,
    attempts,
  }: Mail & { id: string; attempts: number }) {
    const remove = () =>
      context.write(({ db }) =>
        db.deleteFrom('mailQueue').where('id', '=', id).execute(),
      );
    try {
      await mailer?.send({ recipient, subject, body: body + footer });
    } catch (error) {
      const dueAt = context.now() + Math.min(HOUR, 2 ** attempts * SECOND);
      await (isUndeliverable(error)
        ? remove()
        : context.write(({ db }) =>
            db
              .updateTable('mailQueue')
              .set({ dueAt })
              .where('id', '=', id)
              .execute(),
          ));
      throw error;
    }
    await remove();
  }

  while (!stopping.aborted) {
    const mails = await leaseDueMail(context);
    if (mails.length === 0) {
      return;
    }
    const failure = (await Promise.allSettled(mails.map(deliver))).find(
      outcome => outcome.status === 'rejected',
    );
    if (failure) {
      throw failure.reason;
    }
    if (!mailer) {
      mails.forEach(mail =>
        context.print(
          `No mail went to ${mail.recipient}, because SMTP_URL isn't set.`,
        ),
      );
    }
  }
}
