import { gunzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** Sends JSON that was compressed once for all who ask for it. */
export function sendGzippedJson(reply: FastifyReply, gzipped: Buffer) {
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(gunzipSync(gzipped));
}
