// Valid requests for every route, built from the OpenAPI description, so that a new route needs no entry here.
import type { RouteName } from '@congress/core/contract/api';
import { describeApi } from '../../src/openApi';
import type { Input } from '../support/client';
import { DAY, IMAGE, type World } from './world';

/** For fields that take more than any text. */
const VALUES: Record<string, unknown> = {
  date: DAY,
  startDate: DAY,
  endDate: DAY,
  start: '09:00',
  end: '10:00',
  startsAt: `${DAY}T14:00:00Z`,
  timezone: 'UTC',
  email: 'someone@example.org',
  emails: ['someone@example.org'],
};

const isId = (schema: any): boolean =>
  schema.format === 'uuid' ||
  [schema.items, ...(schema.anyOf ?? [])].some(each => each && isId(each));

const anyValue = (schema: any) =>
  schema.enum?.[0] ??
  {
    string: 'Text',
    boolean: false,
    number: 1,
    integer: 1,
    array: [],
    object: {},
  }[schema.type as string];

interface Field {
  place: 'params' | 'query' | 'body';
  name: string;
  required: boolean;
  schema: any;
}

function fieldsOf({ parameters, requestBody }: any): Field[] {
  const body = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map((each: any) => ({
      ...each,
      place: each.in === 'path' ? 'params' : 'query',
    })),
    ...Object.entries(body?.properties ?? {}).map(([name, schema]) => ({
      place: 'body',
      name,
      schema,
      required: body.required?.includes(name) || name === 'revision',
    })),
  ];
}

function describeRoute(path: string, method: string, operation: any) {
  const fields = fieldsOf(operation);
  const idFields = fields.filter(
    field => field.place === 'params' || isId(field.schema),
  );
  const { content = {} } = operation.requestBody ?? {};

  function idFor({ name, schema }: Field, { idsByName }: World) {
    const segment = path.split(`/{${name}}`)[0]!.split('/').at(-1)!;
    const id = idsByName[name] ?? idsByName[segment];
    if (!id) {
      throw new Error(`The test's world has no ${name} for ${path}. Add one.`);
    }
    return schema.type === 'array' ? [id] : id;
  }

  return {
    name: operation.operationId as RouteName,
    method,
    /** The fields that name something. */
    idNames: idFields.map(field => field.name),
    successStatus: Number(Object.keys(operation.responses)[0]),
    /** A request whose ids each come from the world that `worldFor` picks for their field. */
    input(worldFor: (field: string) => World): Input {
      const input: any = {
        ...(content['application/json'] && { body: {} }),
        ...(content['application/octet-stream'] && { upload: IMAGE }),
      };
      for (const field of fields) {
        const { place, name, schema, required } = field;
        if (idFields.includes(field)) {
          (input[place] ??= {})[name] = idFor(field, worldFor(name));
        } else if (required) {
          (input[place] ??= {})[name] = VALUES[name] ?? anyValue(schema);
        }
      }
      return input;
    },
  };
}

export const ROUTES = Object.entries(describeApi('0').paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
      describeRoute(path, method, operation),
    ),
);
export type WalkedRoute = (typeof ROUTES)[number];
