import type { RefusalCode } from '@congress/core/contract/api';

/** A "no" that names its cause. Routes answer with it; commands print it and exit non-zero. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function found<Value>(
  value: Value | undefined | null,
  what: string,
): Value {
  if (value === undefined || value === null) {
    throw new Refusal('not_found', `There is no such ${what}.`);
  }
  return value;
}

export function tooLarge(limit: number) {
  const megabytes = Math.round(limit / 2 ** 20);
  return new Refusal(
    'too_large',
    `The file is larger than the limit of ${megabytes} MB.`,
    { megabytes },
  );
}
