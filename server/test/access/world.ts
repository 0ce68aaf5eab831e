import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { seedCongress } from '../support/seedCongress';
import type { TestServer } from '../support/testServer';

export const IMAGE = PNG.sync.write(new PNG({ width: 4, height: 4 }));
export const DAY = '2027-04-06';

export type World = Awaited<ReturnType<typeof seedWorld>>;

/** A congress with one of everything. Its organizer, `owner`, is party to all that is personal. Every text holds `mark`. */
export async function seedWorld(server: TestServer, mark: string) {
  const { congressId, ids } = await seedCongress(
    server.context,
    [
      {
        title: `${mark} session`,
        start: `${DAY}T09:00Z`,
        end: `${DAY}T10:00Z`,
        room: `${mark} room`,
        speakers: [`${mark} speaker`],
        talks: [{ title: `${mark} talk` }, { title: `${mark} second talk` }],
      },
    ],
    { name: mark, timezone: 'UTC' },
  );
  const params = { congressId };
  const member = (name: string, role: 'organizer' | 'exhibitor') =>
    server.member(congressId, `${mark}-${name}@example.org`, role);
  const owner = await member('owner', 'organizer');
  const deputy = await member('deputy', 'organizer');
  const peer = await member('peer', 'exhibitor');
  const sessionId = ids[`${mark} session`]!;
  const speakerId = ids[`${mark} speaker`]!;

  await owner.call('linkSpeaker', {
    params: { congressId, id: speakerId },
    body: { email: owner.email },
  });
  const file = { query: { name: mark, kind: 'poster' }, upload: IMAGE };
  const level = await owner.call('addLevel', { params, ...file });
  const attachment = await owner.call('addAttachment', {
    params: { congressId, id: sessionId },
    ...file,
  });
  const pin = await owner.call('savePin', {
    params,
    body: {
      levelId: level.id,
      label: mark,
      kind: 'booth',
      roomId: '',
      x: 0,
      y: 0,
    },
  });
  const announcement = await owner.call('postAnnouncement', {
    params,
    body: { title: mark, body: mark },
  });
  const { importId } = await owner.call('uploadImport', {
    params,
    upload: mark,
  });
  const { photoId } = await peer.call('setPhoto', { upload: IMAGE });
  await peer.call('requestConnection', {
    params: { congressId, personId: owner.id },
  });
  const meeting = await peer.call('requestMeeting', {
    body: {
      congressId,
      guestId: owner.id,
      startsAt: `${DAY}T12:00:00Z`,
      durationMin: 15,
      location: mark,
    },
  });
  const conversation = await peer.call('openConversation', {
    body: { congressId, personId: owner.id },
  });
  const device = await peer.connect();
  device.send({
    type: 'message.send',
    conversationId: conversation.id,
    clientId: '1',
    body: mark,
  });
  await device.next('message.ack');
  device.socket.close();

  await deputy.call('blockPerson', { body: { congressId, personId: peer.id } });

  const passkeyId = randomUUID();
  await server.context.write(({ db, now }) =>
    db
      .insertInto('passkeys')
      .values({
        id: passkeyId,
        userId: owner.id,
        credentialId: mark,
        publicKey: mark,
        counter: 0,
        createdAt: now,
      })
      .execute(),
  );
  const ticketOf = async (user: typeof owner) =>
    (await user.call('listCongresses')).congresses[0]!.ticket.id;
  const { id: fileId } = await server.context.db
    .selectFrom('files')
    .select('id')
    .where('congressId', '=', congressId)
    .executeTakeFirstOrThrow();
  const { parts }: any = await owner.call('getBundle', { params });

  /** By the name of the field, or of the path's segment before it. */
  const idsByName: Record<string, string> = {
    congressId,
    sessions: sessionId,
    sessionId,
    entries: sessionId,
    stars: sessionId,
    talks: ids[`${mark} talk`]!,
    rooms: ids[`${mark} room`]!,
    roomId: ids[`${mark} room`]!,
    speakers: speakerId,
    speakerId,
    speakerIds: speakerId,
    chairIds: speakerId,
    attachments: attachment.id,
    levels: level.id,
    levelId: level.id,
    pins: pin.id,
    pinId: pin.id,
    tickets: await ticketOf(deputy),
    ticketId: await ticketOf(owner),
    files: fileId,
    photos: photoId!,
    hash: parts[0].hash,
    importId,
    announcementId: announcement.id,
    personId: peer.id,
    guestId: peer.id,
    meetingId: meeting.id,
    conversationId: conversation.id,
    passkeyId,
  };
  return { mark, congressId, owner, deputy, peer, idsByName };
}
