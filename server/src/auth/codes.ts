import { LIMITS } from '@congress/core/limits';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { accountFor } from '../accounts/users';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { returnQuota, takeQuota } from '../database/quotas';
import { randomCode } from '../randomCode';
import { Refusal } from '../refusal';
import { keyedHash } from './keyedHash';
import { issueTokens } from './tokens';

export const CODE_MINUTES = 10;
const CODES_AN_HOUR = 5;
const WRONG_TRIES_AN_HOUR = 25;
const STRANGERS_AN_HOUR_PER_IP = 500;

async function isKnown(db: Db, email: string) {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .unionAll(db.selectFrom('tickets').select('id').where('email', '=', email))
    .executeTakeFirst();
  return row !== undefined;
}

/** Null past the cap on mail to strangers: the caller sends nothing, and answers as for anyone. */
export const createCode = (context: Context, email: string, ip: string) =>
  context.write(async ({ db, now }) => {
    const take = (kind: string, subject: string, limit: number) =>
      takeQuota(
        db,
        { key: keyedHash(context, kind, subject), limit, resetsAt: now + HOUR },
        now,
      );
    if (!(await take('codes', email, CODES_AN_HOUR))) {
      throw new Refusal(
        'too_many_codes',
        `This address has had ${CODES_AN_HOUR} codes within an hour. Use one of them, or try again later.`,
      );
    }
    const known =
      context.settings.ORGANIZER_EMAILS.includes(email) ||
      (await isKnown(db, email));
    if (!known && !(await take('strangers', ip, STRANGERS_AN_HOUR_PER_IP))) {
      return null;
    }
    const code = randomCode(LIMITS.signInCodeDigits, '0123456789');
    const expiresAt = now + CODE_MINUTES * MINUTE;
    await db
      .insertInto('signInCodes')
      .values({ hash: keyedHash(context, email, code), expiresAt })
      .onConflict(conflict =>
        conflict.column('hash').doUpdateSet({ expiresAt }),
      )
      .execute();
    return code;
  });

export async function redeemCode(
  context: Context,
  email: string,
  code: string,
) {
  // Refusals are returned, not thrown, so that the wrong try is committed.
  const outcome = await context.write(async transaction => {
    const { db, now } = transaction;
    const key = keyedHash(context, 'tries', email);
    if (
      !(await takeQuota(
        db,
        { key, limit: WRONG_TRIES_AN_HOUR, resetsAt: now + HOUR },
        now,
      ))
    ) {
      return new Refusal(
        'too_many_tries',
        'There were too many wrong codes for this address. Try again in an hour.',
      );
    }
    const stored = await db
      .deleteFrom('signInCodes')
      .where('hash', '=', keyedHash(context, email, code))
      .returning('expiresAt')
      .executeTakeFirst();
    if (!stored) {
      return new Refusal(
        'code_wrong',
        'That code is wrong, or was used already.',
      );
    }
    if (stored.expiresAt <= now) {
      return new Refusal(
        'code_expired',
        `That code has expired: codes last ${CODE_MINUTES} minutes. Ask for a new one.`,
      );
    }
    await returnQuota(db, key);
    return issueTokens(
      context,
      transaction,
      await accountFor(transaction, email),
    );
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
