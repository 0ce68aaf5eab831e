import { resolve } from 'node:path';
import { z } from 'zod';
import { email } from '@congress/core/contract/fields';
import { Refusal } from './refusal';

const list = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform(value => value.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const address = (protocol: RegExp, example: string) =>
  z
    .url({ protocol, error: `must be an address such as ${example}` })
    .optional();

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user@host/database',
    )
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().default('Conference Congress <congress@localhost>'),
  PUBLIC_URL: address(/^https?$/, 'https://congress.example.org'),
  TRUST_PROXY: list(z.string()),
  ORGANIZER_EMAILS: list(
    z
      .string()
      .refine(
        value => email.safeParse(value).success,
        'must list e-mail addresses',
      )
      .pipe(email),
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  ASSISTANT_URL: address(/^https?$/, 'http://127.0.0.1:11434/v1'),
  ASSISTANT_MODEL: z.string().optional(),
  APPLE_APP_IDS: list(
    z
      .string()
      .regex(
        /^\w{10}\.[\w.-]+$/,
        'must list ids such as TEAMID1234.org.example.app',
      ),
  ),
  ANDROID_PACKAGE: z.string().default('org.conferencecongress.app'),
  ANDROID_CERT_SHA256: list(
    z
      .string()
      .regex(
        /^([\da-f]{2}:){31}[\da-f]{2}$/i,
        'must list fingerprints such as AB:CD:…',
      ),
  ),
});

export type Settings = z.output<typeof environment> & { dataDir: string };

export function readSettings(
  dataDir: string,
  variables: NodeJS.ProcessEnv,
): Settings {
  const given = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== ''),
  );
  const result = environment.safeParse(given);
  if (!result.success) {
    const faults = result.error.issues.map(
      issue =>
        `The setting ${String(issue.path[0])} is wrong: ${issue.message}.`,
    );
    throw new Refusal('invalid', faults.join('\n'));
  }
  return { ...result.data, dataDir: resolve(dataDir) };
}
