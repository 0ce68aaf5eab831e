import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import { HOUR, MINUTE, SECOND } from '@congress/core/time/zone';
import type { Context, Transaction } from '../context';
import { insertAll } from '../database/insertAll';
import type { Mail, Mailer, MailFailure } from './mailer';

const SENT_AT_ONCE = 8;
const DROPPED_AT_ONCE = 500;
/** How long a process has to send a mail before another may. */
const LEASE = 2 * MINUTE;

/** Stores mail with the change that causes it; a running server sends it. */
export const queueMail = ({ db, now }: Transaction, mails: readonly Mail[]) =>
  insertAll(
    db,
    'mailQueue',
    mails.map(mail => ({ ...mail, id: randomUUID(), dueAt: now, attempts: 0 })),
  );

async function leaseDueMail(context: Context, count: number) {
  const due = await context.db
    .selectFrom('mailQueue')
    .select('id')
    .where('dueAt', '<=', context.now())
    .orderBy('dueAt')
    .limit(count)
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

type Leased = Awaited<ReturnType<typeof leaseDueMail>>;

/** Removes the mails, but for those in `retried`, which wait twice as long after each try. */
const settle = (context: Context, mails: Leased, retried: Leased = []) =>
  context.write(async ({ db, now }) => {
    for (const { id, attempts } of retried) {
      await db
        .updateTable('mailQueue')
        .set({ dueAt: now + Math.min(HOUR, 2 ** attempts * SECOND) })
        .where('id', '=', id)
        .execute();
    }
    const done = mails.filter(mail => !retried.includes(mail));
    if (done.length > 0) {
      await db
        .deleteFrom('mailQueue')
        .where(
          'id',
          'in',
          done.map(mail => mail.id),
        )
        .execute();
    }
  });

async function send(context: Context, mailer: Mailer, mails: Leased) {
  const { PUBLIC_URL } = context.settings;
  const footer = PUBLIC_URL
    ? `\n\n${new URL(WEB_APP_PATH, PUBLIC_URL).href}`
    : '';
  const failures = await Promise.all(
    mails.map(mail =>
      mailer.send({ ...mail, body: mail.body + footer }).then(
        () => null,
        (failure: MailFailure) => failure,
      ),
    ),
  );
  await settle(
    context,
    mails,
    mails.filter((_mail, index) => failures[index]?.isFinal === false),
  );
  const failure = failures.find(Boolean);
  if (failure) {
    throw failure;
  }
}

async function drop(context: Context, mails: Leased) {
  await settle(context, mails);
  const others = mails.length > 1 ? ` and ${mails.length - 1} more` : '';
  context.print(
    `No mail went to ${mails[0]?.recipient}${others}, because SMTP_URL isn't set.`,
  );
}

/** Sends what is due, and throws after the first batch with a failure. That mail is tried again later. */
export async function sendQueuedMail(
  context: Context,
  mailer: Mailer | null,
  stopping: AbortSignal,
) {
  while (!stopping.aborted) {
    const mails = await leaseDueMail(
      context,
      mailer ? SENT_AT_ONCE : DROPPED_AT_ONCE,
    );
    if (mails.length === 0) {
      return;
    }
    await (mailer ? send(context, mailer, mails) : drop(context, mails));
    // SQLite never waits, so without this no request would be answered until the queue is empty.
    await setImmediate();
  }
}
