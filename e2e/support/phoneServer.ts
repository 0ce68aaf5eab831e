// The real server for the phone's Jest test, which can't load it itself. It ends with its parent.
import { seedCongress } from '../../server/test/support/seedCongress';
import { startTestServer } from '../../server/test/support/testServer';

const server = await startTestServer();
const { congressId, ids } = await seedCongress(server.context, [
  {
    title: 'Sepsis',
    room: 'Hall A',
    start: '2099-04-06T08:00:00Z',
    end: '2099-04-06T09:00:00Z',
    abstract: 'Fluids come first.',
  },
]);
const { email, accessToken } = await server.member(
  congressId,
  'ada@example.org',
  'organizer',
);
process.on('message', () => process.send!(server.lastCodeFor(email)!));
process.on('disconnect', () => process.exit());
process.send!({ url: server.url, congressId, ids, email, accessToken });
