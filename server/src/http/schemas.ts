import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Compiling waits for a route's first request, to keep the server's start quick. */
function onFirstUse<Result>(make: () => (data: unknown) => Result) {
  let made: ReturnType<typeof make> | undefined;
  return (data: unknown) => (made ??= make())(data);
}

/** Checks requests and replies against the contract. A reply loses every field that it doesn't declare. */
export function checkSchemas(fastify: FastifyInstance) {
  fastify.setValidatorCompiler<z.ZodType>(route =>
    onFirstUse(() =>
      validatorCompiler({ ...route, schema: z.compile(route.schema) }),
    ),
  );
  fastify.setSerializerCompiler<z.ZodType>(({ schema }) =>
    onFirstUse(() => {
      const compiled = z.compile(schema);
      return reply => JSON.stringify(compiled.parse(reply));
    }),
  );
}
