import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { routes, type Api, type RouteName } from '@congress/core/contract/api';
import type {
  ParsedInput,
  Route,
  RouteOutput,
} from '@congress/core/contract/route';
import { openCongressIds, type Gate, type Membership } from '../auth/gate';
import { bearerTokenIn } from '../auth/tokens';
import { Refusal } from '../refusal';

type Call<R extends Route> = ParsedInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R['access'] extends 'public' ? unknown : { userId: string }) &
  (R['access'] extends 'member' | 'organizer'
    ? { membership: Membership }
    : unknown) &
  (R extends { upload: true } ? { upload: Readable } : unknown);

type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<RouteOutput<R> | FastifyReply>;

export type AddRoute = <Name extends RouteName>(
  name: Name,
  handler: Handler<Api[Name]>,
) => void;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    membership: Membership | null;
  }
}

const congressIdIn = (input: unknown) =>
  (input as { congressId?: string } | undefined)?.congressId;

/** Only what the route declares counts, or a stray `?congressId=` could vouch for another congress. */
const placeOfCongressId = (route: Route) =>
  (['query', 'body'] as const).find(place => {
    const schema = route[place];
    return schema instanceof z.ZodObject && 'congressId' in schema.shape;
  });

const schemaOf = ({ params, query, body, response }: Route) => ({
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  ...(response && { response: { 200: response } }),
});

export function createRouter(fastify: FastifyInstance, gate: Gate) {
  const unserved = new Set(Object.keys(routes));
  fastify.decorateRequest('userId', '').decorateRequest('membership', null);

  /** Someone with one congress needn't name it in a query or a body. */
  const assumeCongress =
    (place: 'query' | 'body') => async (request: FastifyRequest) => {
      const input = request[place];
      if (input && typeof input === 'object' && !('congressId' in input)) {
        const ids = openCongressIds(
          (await gate.membershipsOf(request.userId)) ?? [],
        );
        Object.assign(input, ids.length === 1 && { congressId: ids[0] });
      }
    };

  const route: AddRoute = (name, handler) => {
    const definition: Route = routes[name];
    const { access } = definition;
    const place = placeOfCongressId(definition);
    unserved.delete(name);
    const admit = ({ userId }: FastifyRequest, congressId = '') =>
      access === 'member' || access === 'organizer'
        ? gate.admit(userId, congressId, access)
        : null;
    /** Runs before the body is read, so an outsider's is never parsed. */
    async function guard(request: FastifyRequest) {
      const bearer = await gate.identify(bearerTokenIn(request.headers));
      request.userId = bearer.userId;
      const congressId = congressIdIn(request.params);
      request.membership =
        congressId === undefined ? null : await admit(request, congressId);
    }
    fastify.route({
      method: definition.method,
      url: definition.path,
      schema: schemaOf(definition),
      onRequest: access === 'public' ? [] : guard,
      preValidation: place ? assumeCongress(place) : [],
      async handler(request, reply) {
        const { params, query, body, userId } = request;
        const membership =
          request.membership ??
          (await admit(request, place && congressIdIn(request[place])));
        if (definition.upload && body !== request.raw) {
          throw new Refusal(
            'invalid',
            "Send the file's bytes as application/octet-stream.",
          );
        }
        if (!definition.response && !definition.download) {
          reply.code(204);
        }
        const call = {
          params,
          query,
          body,
          upload: body,
          userId,
          membership,
          request,
          reply,
        };
        return (
          (await handler(call as unknown as Parameters<typeof handler>[0])) ??
          (reply.sent ? reply : reply.send())
        );
      },
    });
  };

  return { route, unserved };
}
