import type { z } from 'zod';

/**
 * Who may call a route. `member` and `organizer` are checked against the `congressId`
 * in the route's path, query or body.
 */
export type Access = 'public' | 'user' | 'member' | 'organizer';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request's body is a file's bytes, sent as `application/octet-stream`. */
  upload?: true;
  /** A JSON reply. A route with neither this nor `download` answers 204. */
  response?: z.ZodType;
  /** The media type of a reply that is a file. */
  download?: string;
}

export type Routes = Record<string, Route>;

/** Why the API can say no, each with its HTTP status. The app translates `errors.CODE`. */
export type Refusals = Record<string, number>;

type Field = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = {
  [Key in Field & keyof R]: z.input<R[Key]>;
};
export type ParsedInput<R extends Route> = {
  [Key in Field & keyof R]: z.output<R[Key]>;
};
export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;
