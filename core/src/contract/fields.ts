import { z } from 'zod';
import { LANGUAGES, ROLES } from '../people';
import { codePointLength } from '../text/length';

// A field's message is a key under `validation` in the app's language files.

const STORABLE = /^(?:[^\0\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

/** Text kept exactly as typed. */
export const text = (maxLength: number) =>
  z
    .string()
    .refine(value => codePointLength(value) <= maxLength, {
      error: 'tooLong',
      abort: true,
    })
    .refine(value => STORABLE.test(value), 'badCharacters')
    // For the OpenAPI description, which can't see into a refinement.
    .meta({ maxLength });

export const requiredText = (maxLength: number) =>
  text(maxLength).refine(value => value.trim() !== '', 'required');

export const id = z.uuid();
export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date();
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'tooLong')
  .regex(z.regexes.html5Email, 'email');
export const language = z.enum(LANGUAGES);
export const role = z.enum(ROLES);
export const congressParams = z.object({ congressId: id });

/** A server's address as people type or paste it, reduced to its origin. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^(https?:\/\/)?[a-z\d.-]+(:\d+)?(\/\S*)?$/, 'server')
  .transform(typed =>
    typed.replace(
      /^(https?:\/\/)?([^/]+).*$/,
      (_all, scheme = 'https://', host) => scheme + host,
    ),
  );
