import { gzipSync } from 'node:zlib';
import { cached } from '../cached';
import type { Feature } from '../http/feature';
import { sendGzippedJson } from '../http/gzippedJson';
import { found } from '../refusal';

/** Short, so that a command's import shows at once, before its event is polled. */
const MANIFEST_TTL_MS = 50;
const PARTS_IN_MEMORY = 400;

export const bundleFeature: Feature = ({ context: { db, events }, route }) => {
  const manifests = cached(
    async congressId => {
      const { programmeVersion: version, manifest } = await db
        .selectFrom('congresses')
        .select(['programmeVersion', 'manifest'])
        .where('id', '=', congressId)
        .executeTakeFirstOrThrow();
      return {
        version,
        gzipped: gzipSync(
          `{"unchanged":false,"version":${version},"parts":${manifest}}`,
        ),
      };
    },
    { max: 100, ttl: MANIFEST_TTL_MS },
  );
  events.subscribe(
    ({ event }) =>
      event.type === 'programme.changed' && manifests.forget(event.congressId),
  );

  const parts = cached(
    async key => {
      const [congressId = '', hash = ''] = key.split('/');
      const part = await db
        .selectFrom('parts')
        .select('gzipped')
        .where('congressId', '=', congressId)
        .where('hash', '=', hash)
        .executeTakeFirst();
      return found(part, 'part').gzipped;
    },
    { max: PARTS_IN_MEMORY },
  );

  route('getBundle', async ({ params, query, reply }) => {
    const { version, gzipped } = await manifests.get(params.congressId);
    return query.since === version
      ? { unchanged: true, version }
      : sendGzippedJson(reply, gzipped);
  });

  route('getPart', async ({ params, reply }) =>
    sendGzippedJson(
      reply,
      await parts.get(`${params.congressId}/${params.hash}`),
    ),
  );
};
