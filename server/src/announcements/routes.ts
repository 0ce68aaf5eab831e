import { cached } from '../cached';
import type { Feature } from '../http/feature';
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
      Buffer.from(
        JSON.stringify({
          announcements: await listAnnouncements(context.db, congressId),
        }),
      ),
    { max: 100 },
  );
  context.events.subscribe(({ audience, event }) => {
    if (event.type.startsWith('announcement.') && 'congressId' in audience) {
      replies.forget(audience.congressId);
    }
  });

  route('listAnnouncements', async ({ params, reply }) =>
    reply
      .type('application/json; charset=utf-8')
      .send(await replies.get(params.congressId)),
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
