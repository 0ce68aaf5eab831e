import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type {
  Assertion,
  NewCredential,
} from '@congress/core/contract/passkeys';
import type { PasskeyTables } from '../database/tables/passkeys';
import type { RelyingParty } from './relyingParty';

type StoredKey = Pick<
  PasskeyTables['passkeys'],
  'credentialId' | 'publicKey' | 'counter'
>;

/** The caller checks the challenge, in the transaction that spends it. */
const expectations = <Sent extends NewCredential | Assertion>(
  party: RelyingParty,
  sent: Sent,
) => ({
  response: {
    ...sent,
    rawId: sent.id,
    type: 'public-key' as const,
    clientExtensionResults: {},
  },
  expectedChallenge: decodeClientDataJSON(sent.response.clientDataJSON)
    .challenge,
  expectedOrigin: party.origins,
  expectedRPID: party.id,
});

/** Checking a certificate chain would have the server fetch addresses that the sender wrote into it. */
function hasCertificates({ response }: NewCredential) {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.attestationObject),
  );
  return (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c') !== undefined
  );
}

export async function verifyNewCredential(
  party: RelyingParty,
  sent: NewCredential,
) {
  if (hasCertificates(sent)) {
    throw new Error('It has an attestation, and none was asked for');
  }
  const expected = expectations(party, sent);
  const { registrationInfo } = await verifyRegistrationResponse(expected);
  if (registrationInfo?.credential.id !== sent.id) {
    throw new Error('Its signature or id is wrong');
  }
  const { publicKey, counter } = registrationInfo.credential;
  return {
    challenge: String(expected.expectedChallenge),
    key: {
      credentialId: sent.id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      counter,
    } satisfies StoredKey,
  };
}

export async function verifyAssertion(
  party: RelyingParty,
  sent: Assertion,
  { credentialId, publicKey, counter }: StoredKey,
) {
  const expected = expectations(party, sent);
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    credential: {
      id: credentialId,
      publicKey: isoBase64URL.toBuffer(publicKey),
      counter,
    },
  });
  if (!verified) {
    throw new Error('Its signature is wrong');
  }
  return {
    challenge: String(expected.expectedChallenge),
    counter: authenticationInfo.newCounter,
  };
}
