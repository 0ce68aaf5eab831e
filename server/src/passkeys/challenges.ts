import { randomUUID } from 'node:crypto';
import { MINUTE } from '@congress/core/time/zone';
import { keyedHash } from '../auth/keyedHash';
import type { Context, Transaction } from '../context';
import { takeQuota } from '../database/quotas';

export const CHALLENGE_LIFETIME = 5 * MINUTE;

const sealed = (
  context: Context,
  purpose: string,
  expiresAt: string,
  nonce: string,
) =>
  Buffer.from(
    [
      expiresAt,
      nonce,
      keyedHash(context, 'challenge', purpose, expiresAt, nonce),
    ].join('.'),
  ).toString('base64url');

/** Signed and not stored, so that asking for challenges, which anyone may, fills no table. */
export const newChallenge = (context: Context, purpose: string) =>
  sealed(
    context,
    purpose,
    String(context.now() + CHALLENGE_LIFETIME),
    randomUUID(),
  );

/** True once for a challenge that was made for `purpose` and hasn't expired. */
export async function spendChallenge(
  context: Context,
  { db, now }: Transaction,
  purpose: string,
  challenge: string,
) {
  const [expiresAt = '', nonce = ''] = Buffer.from(challenge, 'base64url')
    .toString()
    .split('.');
  const key = keyedHash(context, 'spent', challenge);
  const genuine = sealed(context, purpose, expiresAt, nonce);
  return (
    // Hashes are compared, so that the time taken says nothing of the signature.
    key === keyedHash(context, 'spent', genuine) &&
    Number(expiresAt) > now &&
    takeQuota(db, { key, limit: 1, resetsAt: Number(expiresAt) }, now)
  );
}
