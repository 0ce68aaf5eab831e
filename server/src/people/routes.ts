import { saveUpload, sendUpload } from '../files/uploads';
import type { Feature } from '../http/feature';
import { found } from '../refusal';
import { block, listBlocked, unblock } from './blocks';
import { setBooth } from './booths';
import {
  answerConnection,
  listConnections,
  requestConnection,
} from './connections';
import { editOwnFaculty, facultyAccount, ownFacultyEntry } from './faculty';
import { readPersonProfile, seePerson } from './profiles';
import { searchPeople } from './search';

export const peopleFeature: Feature = ({ context, route }) => {
  const { db, write } = context;

  route('searchPeople', ({ userId, query }) =>
    searchPeople(context, userId, query),
  );
  route('getPerson', ({ userId, params }) =>
    readPersonProfile(db, { ...params, userId }),
  );
  route('getPhoto', async ({ userId, params, reply }) => {
    const photo = found(
      await db
        .selectFrom('users')
        .innerJoin('files', 'files.id', 'users.photoId')
        .select(['files.id', 'mime', 'sizeBytes', 'users.id as personId'])
        .where('photoId', '=', params.fileId)
        .executeTakeFirst(),
      'person',
    );
    await seePerson(db, { ...params, userId, personId: photo.personId });
    return sendUpload(context, reply, photo);
  });
  route('setBooth', ({ userId, params, body }) =>
    write(transaction =>
      setBooth(transaction, params.congressId, userId, body.pinId),
    ),
  );

  route('getFacultyAccount', async ({ userId, params }) => ({
    personId: await facultyAccount(db, { ...params, userId }),
  }));
  route('updateOwnFaculty', ({ userId, params, body }) =>
    editOwnFaculty(
      context,
      { ...params, userId },
      {
        name: body.name,
        affiliation: body.affiliation === '' ? null : body.affiliation,
        bio: body.bio === '' ? null : body.bio,
      },
    ),
  );
  route('setOwnFacultyPhoto', async ({ userId, params, upload }) => {
    const access = { ...params, userId };
    await ownFacultyEntry(db, access);
    const file = await saveUpload(context, upload, {
      congressId: params.congressId,
      accept: 'image',
    });
    await editOwnFaculty(context, access, { photoId: file.id });
  });
  route('removeOwnFacultyPhoto', ({ userId, params }) =>
    editOwnFaculty(context, { ...params, userId }, { photoId: null }),
  );

  route('listConnections', async ({ userId, params }) => ({
    connections: await listConnections(db, params.congressId, userId),
  }));
  route('requestConnection', ({ userId, params }) =>
    write(transaction => requestConnection(transaction, { ...params, userId })),
  );
  route('acceptConnection', ({ userId, params }) =>
    write(transaction =>
      answerConnection(transaction, { ...params, userId }, 'accepted'),
    ),
  );
  route('declineConnection', ({ userId, params }) =>
    write(transaction =>
      answerConnection(transaction, { ...params, userId }, 'declined'),
    ),
  );

  route('listBlocks', async ({ userId }) => ({
    people: await listBlocked(db, userId),
  }));
  route('blockPerson', ({ userId, body }) =>
    write(transaction => block(transaction, { ...body, userId })),
  );
  route('unblockPerson', ({ userId, params }) =>
    write(transaction => unblock(transaction, userId, params.personId)),
  );
};
