import { hash, randomUUID } from 'node:crypto';

/** The same text always gives the same UUID. */
export const derivedId = (text: string) =>
  hash('sha256', text).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-a$4-$5',
  );

/** The id of the row that a request makes. With a `clientId`, a repeat of the request names the same row. */
export const idForRequest = (scope: string, request: { clientId?: string }) =>
  request.clientId ? derivedId(JSON.stringify([scope, request])) : randomUUID();
