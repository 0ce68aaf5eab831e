import { compareText } from '@congress/core/collections';
import type { SessionFields } from '@congress/core/console/fields';
import { addDays, HOUR, toIso } from '@congress/core/time/zone';
import { readKnowledge } from '../../server/src/assistant/knowledge';
import { DEMO_ACCOUNTS } from '../../server/src/demo/accounts';
import { seedDemoCongress } from '../../server/src/demo/seedDemoCongress';
import type { SizeName } from '../../server/src/demo/sizes';
import type {
  TestServer,
  TestUser,
} from '../../server/test/support/testServer';

const LONG_NAME = 'Maximiliane Hohenberg-Wittelsbach de la Cruz y Villanueva';
const LONG_AFFILIATION =
  'Universitätsklinikum Schleswig-Holstein, Institut für Transfusionsmedizin';

export type World = Awaited<ReturnType<typeof seedWorld>>;

async function chat(congressId: string, from: TestUser, to: TestUser) {
  const { id } = await from.call('openConversation', {
    body: { congressId, personId: to.id },
  });
  for (const [sender, body] of [
    [from, 'Have you got ten minutes after the plenary, about the registry?'],
    [to, 'Yes, at the coffee stand.'],
    [from, 'See you there.'],
  ] as const) {
    const line = await sender.connect();
    line.send({
      type: 'message.send',
      conversationId: id,
      clientId: body,
      body,
    });
    await line.next('message.ack');
    line.socket.close();
  }
}

/** The demo congress, which starts today, with something to show on each of its speaker's screens. */
export async function seedWorld(server: TestServer, size: SizeName) {
  const { context } = server;
  const startDate = toIso(context.now()).slice(0, 10);
  const { congressId } = await seedDemoCongress(context, { size, startDate });
  const params = { congressId };
  const { programme } = await readKnowledge(context.db, congressId);
  const account = ({ email, name }: typeof DEMO_ACCOUNTS.speaker) =>
    server.user(email, { name });
  const speaker = await account(DEMO_ACCOUNTS.speaker);
  const exhibitor = await account(DEMO_ACCOUNTS.exhibitor);
  const organizer = await account(DEMO_ACCOUNTS.organizer);
  const peer = await server.member(congressId, 'peer@example.org', 'attendee', {
    name: LONG_NAME,
    affiliation: LONG_AFFILIATION,
  });
  const nuisance = await server.member(congressId, 'nuisance@example.org');

  // In the order of their codes, since ids, which break the programme's ties, differ in each run.
  const sessions = programme.sessions.toSorted(
    (a, b) => a.startsAt - b.startsAt || compareText(a.code!, b.code!),
  );
  const ofType = (type: string) =>
    sessions.filter(session => session.type === type);
  const [keynote] = ofType('plenary');
  const [posters] = ofType('poster');
  const [session, rival] = sessions.filter(
    each => each.startsAt === sessions[0]!.startsAt,
  );
  const evening = sessions.findLast(
    each => each.startsAt < session!.startsAt + 12 * HOUR,
  )!;
  const [lecture] = programme.talksBySession.get(keynote!.id)!;
  const [poster] = programme.talksBySession.get(posters!.id)!;
  for (const { id } of [session!, rival!, evening, poster!]) {
    await speaker.call('putStar', { params: { id } });
  }

  const meet = (host: TestUser, guest: TestUser, hour: number) =>
    host.call('requestMeeting', {
      body: {
        congressId,
        guestId: guest.id,
        startsAt: `${addDays(startDate, 1)}T${hour}:00:00Z`,
        durationMin: 30,
        location: 'Example Diagnostics',
        note: 'About the multicentre registry.',
      },
    });
  await meet(peer, speaker, 10);
  await meet(speaker, exhibitor, 11);
  const { id: meetingId } = await meet(exhibitor, speaker, 12);
  await speaker.call('acceptMeeting', { params: { meetingId } });
  await peer.call('requestConnection', {
    params: { congressId, personId: speaker.id },
  });
  await speaker.call('blockPerson', {
    body: { congressId, personId: nuisance.id },
  });
  await chat(congressId, peer, speaker);

  async function edit(id: string, changes: Partial<SessionFields>) {
    const read = await organizer.call('getSessionFields', {
      params: { congressId, id },
    });
    await organizer.call('saveSession', {
      params,
      body: { ...read, ...changes },
    });
  }
  await edit(rival!.id, { roomId: session!.roomId! });

  return {
    congressId,
    personId: peer.id,
    session: session!,
    posters: posters!,
    lecture: lecture!,
    poster: poster!,
    pin: programme.venue.pins.find(pin => pin.roomId === session!.roomId)!,
    async revokeAttendee() {
      const { tickets } = await organizer.call('listTickets', {
        params,
        query: { q: DEMO_ACCOUNTS.attendee.email },
      });
      await organizer.call('revokeTicket', {
        params: { congressId, id: tickets[0]!.id },
      });
    },
    moveStarredSession: () =>
      edit(evening.id, { start: '19:00', end: '20:30' }),
  };
}
