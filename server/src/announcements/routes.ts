import { gzipSync } from 'node:zlib';
import { MINUTE } from '@congress/core/time/zone';
import { cached } from '../cached';
import type { Feature } from '../http/feature';
import { sendGzippedJson } from '../http/gzippedJson';
import {
  deleteAnnouncement,
  listAnnouncements,
  postAnnouncement,
  updateAnnouncement,
} from './announcements';

export const announcementFeature: Feature = ({ context, route }) => {
  // Every device asks at every sync, and all get the same bytes.
  const replies = cached(
    async congressId =>
      gzipSync(
        JSON.stringify({
          announcements: await listAnnouncements(context.db, congressId),
        }),
      ),
    { max: 100, ttl: 10 * MINUTE },
  );
  context.events.subscribe(({ audience, event }) => {
    if (event.type.startsWith('announcement.') && 'congressId' in audience) {
      replies.forget(audience.congressId);
    }
  });

  route('listAnnouncements', async ({ params, reply }) =>
    sendGzippedJson(reply, await replies.get(params.congressId)),
  );
  route('postAnnouncement', ({ params, body }) =>
    context.write(transaction =>
      postAnnouncement(transaction, params.congressId, body),
    ),
  );
  route('updateAnnouncement', ({ params, body }) =>
    context.write(transaction => updateAnnouncement(transaction, params, body)),
  );
  route('deleteAnnouncement', ({ params }) =>
    context.write(transaction => deleteAnnouncement(transaction, params)),
  );
};
