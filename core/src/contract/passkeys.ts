import { z } from 'zod';
import { tokens } from './accounts';
import { id, instant } from './fields';
import type { Refusals, Routes } from './route';

const bytes = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/);
const credentialId = bytes(1400);
const publicKey = z.literal('public-key');
const required = z.literal('required');

/** WebAuthn's own JSON, cut down to what both the browser and the phones take. */
const creationOptions = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
  attestation: z.literal('none'),
});
export type CreationOptions = z.infer<typeof creationOptions>;

const requestOptions = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rpId: z.string(),
  userVerification: required,
});
export type RequestOptions = z.infer<typeof requestOptions>;

const newCredential = z.object({
  id: credentialId,
  response: z.object({
    clientDataJSON: bytes(4000),
    attestationObject: bytes(20_000),
  }),
});
export type NewCredential = z.infer<typeof newCredential>;

const assertion = z.object({
  id: credentialId,
  response: z.object({
    clientDataJSON: bytes(4000),
    authenticatorData: bytes(4000),
    signature: bytes(4000),
  }),
});
export type Assertion = z.infer<typeof assertion>;

const passkey = z.object({
  id,
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkey>;

export const passkeyRoutes = {
  listPasskeys: {
    method: 'GET',
    path: '/me/passkeys',
    access: 'user',
    summary: "The user's passkeys, oldest first.",
    response: z.object({ passkeys: z.array(passkey) }),
  },
  startPasskey: {
    method: 'POST',
    path: '/me/passkeys/options',
    access: 'user',
    summary: 'What the device needs to create a passkey.',
    response: creationOptions,
  },
  addPasskey: {
    method: 'POST',
    path: '/me/passkeys',
    access: 'user',
    summary: 'Registers the passkey that the device created.',
    body: newCredential,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:passkeyId',
    access: 'user',
    summary: 'Removes a passkey.',
    params: z.object({ passkeyId: id }),
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    summary: 'A challenge for a passkey to sign. It works once.',
    response: requestOptions,
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey',
    access: 'public',
    summary: 'Trades a signed challenge for tokens.',
    body: assertion,
    response: tokens,
  },
} as const satisfies Routes;

export const passkeyRefusals = {
  passkeys_unavailable: 409,
  passkey_refused: 400,
  passkey_unknown: 400,
  too_many_passkeys: 409,
} as const satisfies Refusals;
