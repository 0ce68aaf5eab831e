import type { FastifyInstance } from 'fastify';

export function readBodies(fastify: FastifyInstance) {
  // An upload stays a stream, unread until its caller has been admitted.
  fastify.addContentTypeParser(
    'application/octet-stream',
    (_request, stream, done) => done(null, stream),
  );
  // Many scripts declare JSON on every call, also on those with no body.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}
