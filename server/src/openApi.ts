import { z } from 'zod';
import {
  refusalBody,
  refusalStatus,
  routes,
} from '@congress/core/contract/api';
import { clientEvent, serverEvent } from '@congress/core/contract/events';
import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  SOCKET_UNAUTHORIZED,
} from '@congress/core/contract/paths';
import type { Access, Route } from '@congress/core/contract/route';

const WHO: Record<Access, string> = {
  public: 'Open to anyone.',
  user: 'Needs a sign-in, and a valid ticket for any congress whose data it touches.',
  member: 'Needs a valid ticket for the congress.',
  organizer: "Needs an organizer's ticket for the congress.",
};

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const described = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema: node }) {
      // The format says the same in one word.
      if (node.format) {
        delete node.pattern;
      }
      // A later release may add fields to a reply.
      if (node.additionalProperties === false) {
        delete node.additionalProperties;
      }
    },
  });
  delete described.$schema;
  return described;
}

const asJson = (schema: object) => ({ 'application/json': { schema } });

function parametersOf(fields: z.ZodType | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = fields
    ? jsonSchema(fields, 'input')
    : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, upload }: Route) {
  const content = body
    ? asJson(jsonSchema(body, 'input'))
    : upload && { 'application/octet-stream': {} };
  return content && { required: true, content };
}

function successOf({ response, download }: Route) {
  const content = response
    ? asJson(jsonSchema(response, 'output'))
    : download && { [download]: {} };
  return { [content ? 200 : 204]: { description: 'Done.', content } };
}

const operationOf = (operationId: string, route: Route) => ({
  operationId,
  summary: route.summary,
  description: WHO[route.access],
  security: route.access === 'public' ? [] : [{ accessToken: [] }],
  parameters: [
    ...parametersOf(route.params, 'path'),
    ...parametersOf(route.query, 'query'),
  ],
  requestBody: requestBodyOf(route),
  responses: {
    ...successOf(route),
    '4XX': { $ref: '#/components/responses/Refusal' },
  },
});

/** The contract as an OpenAPI 3.1 description. */
export function describeApi(version: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = operationOf(name, route);
  }
  const codes = Object.entries(refusalStatus).map(
    ([code, status]) => `\`${code}\` (${status})`,
  );
  return {
    openapi: '3.1.0',
    info: {
      title: 'Conference Congress',
      version,
      description: `Events travel over a WebSocket at \`${SOCKET_PATH}\`, one JSON object a frame: see the schemas ClientEvent and ServerEvent. Offer the subprotocols \`${SOCKET_PROTOCOL}\` and the access token. The close code ${SOCKET_UNAUTHORIZED} means that the token is wrong or has expired.`,
    },
    paths,
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
      },
      responses: {
        Refusal: {
          description: `\`code\` names the cause: ${codes.join(', ')}.`,
          content: asJson(jsonSchema(refusalBody, 'output')),
        },
      },
      schemas: {
        ClientEvent: jsonSchema(clientEvent, 'input'),
        ServerEvent: jsonSchema(serverEvent, 'output'),
      },
    },
  };
}
