/** The API itself said no. The app translates `errors.CODE`, filled from `details`. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    message: string = code,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** No usable answer: no network, a timeout, a 5xx or a captive portal's page. Worth trying again. */
export class Unreachable extends Error {
  constructor(message = 'The server is unreachable.') {
    super(message);
  }
}

/** Our own server answered, with a 5xx or a cut reply. Other requests may still work. */
export class BadAnswer extends Unreachable {}

/** A refusal of the write itself. One that only lacks a sign-in stays queued for the next. */
export const isFinalRefusal = (error: unknown): error is Refused =>
  error instanceof Refused && error.status !== 401;
