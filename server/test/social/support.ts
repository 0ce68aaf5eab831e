import type { Role } from '@congress/core/people';
import { revokeTicket } from '../../src/tickets/tickets';
import { seedCongress } from '../support/seedCongress';
import { startTestServer, type TestUser } from '../support/testServer';

export const on = (meeting: { id: string }) => ({
  params: { meetingId: meeting.id },
});

/** A server whose clock stands the day before a two-day congress in Vienna. */
export async function startCongress() {
  const server = await startTestServer({ now: '2027-04-05T10:00:00Z' });
  const { congressId, ids } = await seedCongress(
    server.context,
    [
      {
        title: 'Opening',
        start: '2027-04-06T07:00Z',
        end: '2027-04-06T08:00Z',
        speakers: ['Dr Faculty'],
      },
    ],
    { endDate: '2027-04-07' },
  );
  let count = 0;
  const member = (name: string, role?: Role, profile = {}) =>
    server.member(congressId, `member${++count}@example.org`, role, {
      name,
      ...profile,
    });
  const invite = (host: TestUser, guest: TestUser, fields = {}) =>
    host.call('requestMeeting', {
      body: {
        congressId,
        guestId: guest.id,
        startsAt: '2027-04-06T09:00:00Z',
        durationMin: 30,
        location: 'Foyer',
        ...fields,
      },
    });
  async function chat(user: TestUser, person: TestUser) {
    const { id } = await user.call('openConversation', {
      body: { congressId, personId: person.id },
    });
    const socket = await user.connect();
    const say = (body: string, clientId = body) =>
      socket.send({ type: 'message.send', conversationId: id, clientId, body });
    return { ...socket, id, say };
  }
  async function revoke(user: TestUser, id = congressId) {
    const { congresses } = await user.call('listCongresses');
    const { ticket } = congresses.find(each => each.id === id)!;
    await server.context.write(transaction =>
      revokeTicket(transaction, id, ticket.id),
    );
  }
  return {
    revoke,
    server,
    congressId,
    ids,
    member,
    invite,
    chat,
    two: async () => [await member('Ana'), await member('Ben')] as const,
    about: (person: TestUser) => ({
      params: { congressId, personId: person.id },
    }),
  };
}
