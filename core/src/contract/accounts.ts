import { z } from 'zod';
import { LIMITS } from '../limits';
import { email, id, language, requiredText, role, text } from './fields';
import type { Refusals, Routes } from './route';

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

export const signInCode = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`), 'code');

export const profileFields = z.object({
  name: requiredText(LIMITS.nameLength),
  /** Describes the person and grants nothing. */
  role,
  affiliation: text(LIMITS.nameLength),
  bio: text(LIMITS.bioLength),
  language,
  visible: z.boolean(),
});

export const profile = z.object({
  id,
  email: z.string(),
  /** Empty until Profile setup is done. */
  name: z.string(),
  role,
  affiliation: z.string(),
  bio: z.string(),
  language,
  visible: z.boolean(),
  photoId: id.nullable(),
  canCreateCongress: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

const refreshBody = z.object({ refreshToken: z.string().max(200) });

export const accountRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Says that the server is up.',
    response: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Sends a sign-in code to an e-mail address.',
    body: z.object({ email, language: language.optional() }),
    response: z.object({ delivery: z.enum(['mail', 'terminal']) }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Trades a sign-in code for tokens.',
    body: z.object({ email, code: signInCode }),
    response: tokens,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary:
      'Trades a refresh token for new tokens. The old one works until its successor is used.',
    body: refreshBody,
    response: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'Revokes a refresh token.',
    body: refreshBody,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: "The signed-in user's profile.",
    response: profile,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Changes the given fields of the profile.',
    body: profileFields.partial(),
    response: profile,
  },
} as const satisfies Routes;

export const accountRefusals = {
  code_wrong: 400,
  code_expired: 400,
  too_many_codes: 429,
  too_many_tries: 429,
  refresh_refused: 401,
  /** Not a 5xx, which the app takes for being offline. */
  mail_failed: 424,
} as const satisfies Refusals;
