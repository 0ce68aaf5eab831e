import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { jwtVerify, SignJWT } from 'jose';
import type { Tokens } from '@congress/core/contract/accounts';
import { DAY, MINUTE, SECOND } from '@congress/core/time/zone';
import type { Context, Transaction } from '../context';
import { Refusal } from '../refusal';
import { keyedHash } from './keyedHash';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 90 * DAY;

export interface Bearer {
  userId: string;
  expiresAt: number;
}

export const bearerTokenIn = ({ authorization }: IncomingHttpHeaders) =>
  authorization?.replace(/^Bearer /i, '');

export const signAccessToken = (context: Context, userId: string) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(Math.floor((context.now() + ACCESS_LIFETIME) / SECOND))
    .sign(context.secret);

export function accessTokenReader(context: Context) {
  const key = webcrypto.subtle.importKey(
    'raw',
    new Uint8Array(context.secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );
  return async (token: string): Promise<Bearer> => {
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(
      token,
      await key,
      {
        algorithms: ['HS256'],
        currentDate: new Date(context.now()),
      },
    );
    return { userId: payload.sub, expiresAt: payload.exp * SECOND };
  };
}

/** A family is one sign-in's chain of refresh tokens. */
export async function issueTokens(
  context: Context,
  { db, now }: Transaction,
  userId: string,
  parent?: { hash: string; familyId: string },
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({
      hash: keyedHash(context, refreshToken),
      parentHash: parent?.hash ?? null,
      familyId: parent?.familyId ?? randomUUID(),
      userId,
      expiresAt: now + REFRESH_LIFETIME,
    })
    .execute();
  return { accessToken: await signAccessToken(context, userId), refreshToken };
}

export const rotateTokens = (context: Context, refreshToken: string) =>
  context.write(async transaction => {
    const { db, now } = transaction;
    // An update, for the row lock: a sign-out at the same moment must not miss the successor.
    const used = await db
      .updateTable('refreshTokens')
      .set({ parentHash: null })
      .where('hash', '=', keyedHash(context, refreshToken))
      .where('expiresAt', '>', now)
      .returningAll()
      .executeTakeFirst();
    if (!used) {
      throw new Refusal(
        'refresh_refused',
        'This sign-in has ended. Sign in again.',
      );
    }
    // The token and its successors stay, because the reply may get lost.
    await db
      .deleteFrom('refreshTokens')
      .where('familyId', '=', used.familyId)
      .where('hash', '!=', used.hash)
      .where('parentHash', 'is distinct from', used.hash)
      .execute();
    return issueTokens(context, transaction, used.userId, used);
  });

export const revokeTokens = (context: Context, refreshToken: string) =>
  context.write(async ({ db }) => {
    const revoked = await db
      .deleteFrom('refreshTokens')
      .where('hash', '=', keyedHash(context, refreshToken))
      .returning('familyId')
      .executeTakeFirst();
    if (revoked) {
      await db
        .deleteFrom('refreshTokens')
        .where('familyId', '=', revoked.familyId)
        .execute();
    }
  });
