import { randomUUID } from 'node:crypto';
import type {
  Assertion,
  CreationOptions,
  NewCredential,
  RequestOptions,
} from '@congress/core/contract/passkeys';
import { readProfile } from '../accounts/users';
import { issueTokens } from '../auth/tokens';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/connection';
import { Refusal } from '../refusal';
import { CHALLENGE_LIFETIME, newChallenge, spendChallenge } from './challenges';
import type { RelyingParty } from './relyingParty';

const MOST_PASSKEYS = 20;
const SIGN_IN = 'sign-in';
/** ES256, EdDSA and RS256. */
const ALGORITHMS = [-7, -8, -257];

/** The library is slow to load, so the server starts without it. */
const loadVerifier = () => import('./verify');

function refuse({ message }: { message: string }): never {
  throw new Refusal('passkey_refused', `The passkey was refused. ${message}.`);
}

async function spend(
  context: Context,
  transaction: Transaction,
  purpose: string,
  challenge: string,
) {
  if (!(await spendChallenge(context, transaction, purpose, challenge))) {
    refuse({ message: 'Its challenge is wrong, used or expired' });
  }
}

export const passkeysOf = (db: Db, userId: string) =>
  db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();

function checkRoomForOneMore(held: unknown[]) {
  if (held.length >= MOST_PASSKEYS) {
    throw new Refusal(
      'too_many_passkeys',
      `An account holds at most ${MOST_PASSKEYS} passkeys. Remove one first.`,
      { limit: MOST_PASSKEYS },
    );
  }
}

export async function creationOptions(
  context: Context,
  party: RelyingParty,
  userId: string,
): Promise<CreationOptions> {
  const { email, name } = await readProfile(context, userId);
  const held = await passkeysOf(context.db, userId);
  checkRoomForOneMore(held);
  return {
    challenge: newChallenge(context, userId),
    timeout: CHALLENGE_LIFETIME,
    rp: { id: party.id, name: 'Conference Congress' },
    user: {
      id: Buffer.from(userId).toString('base64url'),
      name: email,
      displayName: name || email,
    },
    pubKeyCredParams: ALGORITHMS.map(alg => ({ type: 'public-key', alg })),
    excludeCredentials: held.map(({ credentialId }) => ({
      type: 'public-key',
      id: credentialId,
    })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  };
}

export async function addPasskey(
  context: Context,
  party: RelyingParty,
  userId: string,
  sent: NewCredential,
) {
  const { verifyNewCredential } = await loadVerifier();
  const { challenge, key } = await verifyNewCredential(party, sent).catch(
    refuse,
  );
  await context.write(async transaction => {
    const { db, now } = transaction;
    await spend(context, transaction, userId, challenge);
    checkRoomForOneMore(await passkeysOf(db, userId));
    const added = await db
      .insertInto('passkeys')
      .values({ ...key, id: randomUUID(), userId, createdAt: now })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      refuse({ message: 'It is registered already' });
    }
  });
}

export const requestOptions = (
  context: Context,
  party: RelyingParty,
): RequestOptions => ({
  challenge: newChallenge(context, SIGN_IN),
  timeout: CHALLENGE_LIFETIME,
  rpId: party.id,
  userVerification: 'required',
});

function known<Row>(passkey: Row | undefined) {
  if (!passkey) {
    throw new Refusal(
      'passkey_unknown',
      'This passkey belongs to no account here. Sign in with a code.',
    );
  }
  return passkey;
}

export async function signInWithPasskey(
  context: Context,
  party: RelyingParty,
  sent: Assertion,
) {
  const stored = known(
    await context.db
      .selectFrom('passkeys')
      .selectAll()
      .where('credentialId', '=', sent.id)
      .executeTakeFirst(),
  );
  const { verifyAssertion } = await loadVerifier();
  const { challenge, counter } = await verifyAssertion(
    party,
    sent,
    stored,
  ).catch(refuse);
  return context.write(async transaction => {
    await spend(context, transaction, SIGN_IN, challenge);
    const { userId } = known(
      await transaction.db
        .updateTable('passkeys')
        .set({ counter, lastUsedAt: transaction.now })
        .where('id', '=', stored.id)
        .returning('userId')
        .executeTakeFirst(),
    );
    return issueTokens(context, transaction, userId);
  });
}
