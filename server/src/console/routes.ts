import { buffer } from 'node:stream/consumers';
import type { Feature } from '../http/feature';
import { issueTickets, revokeTicket } from '../tickets/tickets';
import { createCongress, updateCongress } from './congress';
import { setCancelled } from './entries';
import {
  addLevel,
  deleteLevel,
  deletePin,
  renameLevel,
  replaceLevelPlan,
  savePin,
} from './floors';
import { deleteRoom, saveRoom } from './rooms';
import { readSessionFields, saveSession } from './sessions';
import {
  deleteSpeaker,
  linkSpeaker,
  readSpeakerFields,
  saveSpeaker,
  setSpeakerPhoto,
} from './speakers';
import { moveTalk, readTalkFields, saveTalk } from './talks';
import { listTickets, matchFaculty } from './ticketList';
import { addAttachment, deleteAttachment } from './uploads';

export const consoleFeature: Feature = ({ context, route }) => {
  const { db } = context;

  route('createCongress', ({ userId, body }) =>
    createCongress(context, userId, body),
  );
  route('updateCongress', ({ params, body }) =>
    updateCongress(context, params.congressId, body),
  );

  route('getSessionFields', ({ params }) => readSessionFields(db, params));
  route('saveSession', ({ params, body }) =>
    saveSession(context, params.congressId, body),
  );
  route('getTalkFields', ({ params }) => readTalkFields(db, params));
  route('saveTalk', ({ params, body }) =>
    saveTalk(context, params.congressId, body),
  );
  route('moveTalk', ({ params, body }) =>
    moveTalk(context, params, body.direction),
  );
  route('setCancelled', ({ params, body }) =>
    setCancelled(context, params, body.cancelled),
  );
  route('addAttachment', ({ params, query, upload }) =>
    addAttachment(context, params, query, upload),
  );
  route('deleteAttachment', ({ params }) => deleteAttachment(context, params));

  route('saveRoom', ({ params, body }) =>
    saveRoom(context, params.congressId, body),
  );
  route('deleteRoom', ({ params }) => deleteRoom(context, params));
  route('getSpeakerFields', ({ params }) => readSpeakerFields(db, params));
  route('saveSpeaker', ({ params, body }) =>
    saveSpeaker(context, params.congressId, body),
  );
  route('linkSpeaker', ({ params, body }) =>
    linkSpeaker(context, params, body.email),
  );
  route('setSpeakerPhoto', ({ params, upload }) =>
    setSpeakerPhoto(context, params, upload),
  );
  route('removeSpeakerPhoto', ({ params }) => setSpeakerPhoto(context, params));
  route('deleteSpeaker', ({ params }) => deleteSpeaker(context, params));

  route('addLevel', ({ params, query, upload }) =>
    addLevel(context, params.congressId, query.name, upload),
  );
  route('renameLevel', ({ params, body }) =>
    renameLevel(context, params, body),
  );
  route('replaceLevelPlan', ({ params, upload }) =>
    replaceLevelPlan(context, params, upload),
  );
  route('deleteLevel', ({ params }) => deleteLevel(context, params));
  route('savePin', ({ params, body }) =>
    savePin(context, params.congressId, body),
  );
  route('deletePin', ({ params }) => deletePin(context, params));

  route('listTickets', ({ params, query }) =>
    listTickets(db, params.congressId, query),
  );
  route('issueTickets', ({ params, body }) =>
    context.write(transaction =>
      issueTickets(transaction, { ...body, ...params }),
    ),
  );
  route('revokeTicket', ({ params }) =>
    context.write(transaction =>
      revokeTicket(transaction, params.congressId, params.id),
    ),
  );
  route('matchFaculty', async ({ params }) => ({
    speakers: await matchFaculty(db, params),
  }));

  // These two load their libraries on first use, to keep the server's start quick.
  route('getQrCodes', async ({ params, query, reply }) => {
    const { qrCodesPdf } = await import('./qrCodes');
    const pdf = await buffer(await qrCodesPdf(db, params.congressId, query));
    return reply.type('application/pdf').send(pdf);
  });
  route('exportProgramme', async ({ params: { congressId }, reply }) => {
    const { exportCsv } = await import('./exportCsv');
    const sheet = await exportCsv(db, congressId);
    return reply.type('text/csv; charset=utf-8').send(sheet);
  });
};
