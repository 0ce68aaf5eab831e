import { LIMITS } from '@congress/core/limits';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { accountFor } from '../accounts/users';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/connection';
import { returnQuota, takeQuota, type Quota } from '../database/quotas';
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

const isUsedUp = async ({ db, now }: Transaction, { key, limit }: Quota) =>
  (await db
    .selectFrom('quotas')
    .select('used')
    .where('key', '=', key)
    .where('used', '>=', limit)
    .where('resetsAt', '>', now)
    .executeTakeFirst()) !== undefined;

/** Past the cap on an IP address's mail to strangers, a stranger gets no code, and the same answer as anyone. */
export const createCode = (context: Context, email: string, ip: string) =>
  context.write(async transaction => {
    const { db, now } = transaction;
    const hourly = (kind: string, subject: string, limit: number) => ({
      key: keyedHash(context, kind, subject),
      limit,
      resetsAt: now + HOUR,
    });
    if (!(await takeQuota(db, hourly('codes', email, CODES_AN_HOUR), now))) {
      throw new Refusal(
        'too_many_codes',
        `This address has had ${CODES_AN_HOUR} codes within an hour. Use one of them, or try again later.`,
      );
    }
    const strangers = hourly('strangers', ip, STRANGERS_AN_HOUR_PER_IP);
    const isPastCap = await isUsedUp(transaction, strangers);
    const known =
      context.settings.ORGANIZER_EMAILS.includes(email) ||
      (await isKnown(db, email));
    if (!known && !(await takeQuota(db, strangers, now))) {
      return { code: null, isPastCap: true };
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
    return { code, isPastCap };
  });

/** A code that couldn't be mailed doesn't count, or a short outage would lock its address out for an hour. */
export const withdrawCode = (
  context: Context,
  email: string,
  code: string | null,
) =>
  context.write(async ({ db }) => {
    await returnQuota(db, keyedHash(context, 'codes', email));
    if (code) {
      await db
        .deleteFrom('signInCodes')
        .where('hash', '=', keyedHash(context, email, code))
        .execute();
    }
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
