import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import { Refusal } from '../refusal';

const SELF = "'self'";

/** Serves the app's web build from `root`. */
export async function serveWebApp(fastify: FastifyInstance, root: string) {
  const prefix = WEB_APP_PATH.slice(0, -1);
  fastify.get('/', (_request, reply) => reply.redirect(WEB_APP_PATH));
  fastify.get(prefix, (_request, reply) => reply.redirect(WEB_APP_PATH));
  await fastify.register(
    async scope => {
      await scope.register(helmet, {
        // TLS and its headers are the reverse proxy's; a trial on a local network has none.
        strictTransportSecurity: false,
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: [SELF],
            scriptSrc: [SELF],
            styleSrc: [SELF, "'unsafe-inline'"],
            imgSrc: [SELF, 'blob:', 'data:'],
            fontSrc: [SELF, 'data:'],
            connectSrc: [SELF, 'blob:'],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            frameAncestors: ["'none'"],
          },
        },
      });
      scope.addHook('onSend', async (request, reply) => {
        const isHashed =
          request.url.startsWith(`${WEB_APP_PATH}assets/`) &&
          reply.statusCode < 400;
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      });
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
      });
      // Any other address is a link into the app.
      scope.setNotFoundHandler((request, reply) => {
        if (!request.headers.accept?.includes('text/html')) {
          throw new Refusal('not_found', 'There is no such file.');
        }
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
