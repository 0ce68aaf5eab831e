import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { LIMITS } from '@congress/core/limits';
import { bundledCommand, startCli } from '../support/cli';
import { apiClient, eventually } from '../support/client';
import { startRelay } from '../support/relay';
import { seedCongress } from '../support/seedCongress';
import { startTestServer, type TestUser } from '../support/testServer';

// The clocks of real processes can't be set, so the congress lies ahead, in a zone where it is about noon.
const tomorrow = Date.now() + 86_400_000;
const hoursPastNoon = new Date().getUTCHours() - 12;
const timezone = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

const setUp = await startTestServer();
const { congressId, ids } = await seedCongress(
  setUp.context,
  [{ title: 'Valves', start: tomorrow, end: tomorrow + 3_600_000 }],
  { timezone, startDate: '2020-01-01', endDate: '2099-01-01' },
);
const params = { congressId };
const olga = await setUp.member(congressId, 'olga@example.org', 'organizer');
const [ada, ben] = [
  await setUp.member(congressId, 'ada@example.org'),
  await setUp.member(congressId, 'ben@example.org'),
];
const { id: conversationId } = await ada.call('openConversation', {
  body: { congressId, personId: ben.id },
});

const database = setUp.env.DATABASE_URL && new URL(setUp.env.DATABASE_URL);
const relay = database
  ? await startRelay(Number(database.port || 5432), database.hostname)
  : undefined;
const command = await bundledCommand();
const serve = (env: Record<string, string | undefined>) =>
  startCli(['serve', '--data', setUp.context.settings.dataDir], {
    command,
    env,
  });
const [one, two] = await Promise.all([
  serve(setUp.env),
  serve(
    relay
      ? {
          DATABASE_URL: Object.assign(new URL(database), {
            host: `127.0.0.1:${relay.port}`,
            search: '?application_name=two',
          }).href,
        }
      : {},
  ),
]);
after(async () => {
  await Promise.all([one.stop(), two.stop()]);
  relay?.close();
  await setUp.close();
});

const at = ({ url }: typeof one, user?: TestUser) =>
  apiClient(url, user?.accessToken);
const onBoth = <Result>(
  count: number,
  request: (server: typeof one, index: number) => Promise<Result>,
) =>
  Promise.all(
    Array.from({ length: count }, (_, n) => request(n % 2 ? one : two, n)),
  );
const message = (body: string) => ({
  type: 'message.send',
  conversationId,
  clientId: body,
  body,
});

async function revoke(server: typeof one, user: TestUser) {
  const [{ ticket }] = (await user.call('listCongresses')).congresses;
  await at(server, olga).call('revokeTicket', {
    params: { congressId, id: ticket.id },
  });
}
const bundleStatus = async (server: typeof one, user: TestUser) =>
  (await at(server, user).send('getBundle', { params })).status;

test('a chat across two servers arrives whole, in one order for both sides', async () => {
  const devices = [await at(one, ada).connect(), await at(two, ben).connect()];
  for (let n = 0; n < 20; n++) {
    devices.forEach((device, side) => device.send(message(`${side}-${n}`)));
  }
  const heard = await Promise.all(
    devices.map(async device => {
      const messages = [];
      while (messages.length < 40) {
        messages.push((await device.next('message.new')).message);
      }
      return messages;
    }),
  );
  assert.deepEqual(heard[0], heard[1]);
  assert.deepEqual(
    heard[0]!.map(each => each.seq),
    Array.from({ length: 40 }, (_, n) => n + 1),
  );
});

test('limits count the requests to both servers together', async () => {
  const granted = async (replies: Promise<Response[]>) => {
    const statuses = (await replies).map(reply => reply.status);
    assert.deepEqual([...new Set(statuses)].sort(), [200, 429]);
    return statuses.filter(status => status === 200).length;
  };
  const body = { email: 'eager@example.org' };
  assert.equal(
    await granted(onBoth(12, on => at(on).send('requestCode', { body }))),
    5,
  );
  assert.equal(
    await granted(
      onBoth(26, (on, n) =>
        at(on, ada).send('requestMeeting', {
          body: {
            congressId,
            guestId: ben.id,
            startsAt: new Date(tomorrow + n * 900_000).toISOString(),
            durationMin: 15,
            location: 'Foyer',
          },
        }),
      ),
    ),
    LIMITS.meetingRequestsPerDay,
  );
  assert.equal(
    await granted(
      onBoth(36, on =>
        at(on, ada).send('askAssistant', {
          body: { congressId, question: 'plenaries' },
        }),
      ),
    ),
    LIMITS.assistantQuestionsPerDay,
  );
});

test("an edit on one server reaches the other's devices, bundle and parts", async () => {
  const device = await at(two, ada).connect();
  const before = await at(two, ada).call('getBundle', { params });
  const fields = await at(one, olga).call('getSessionFields', {
    params: { congressId, id: ids.Valves! },
  });
  await at(one, olga).call('saveSession', {
    params,
    body: { ...fields, title: 'Heart valves' },
  });
  const { version } = await device.next('programme.changed');
  const manifest: any = await at(two, ada).call('getBundle', {
    params,
    query: { since: before.version },
  });
  assert.deepEqual([version, manifest.version], [before.version + 1, version]);
  const { hash } = manifest.parts.find((part: any) =>
    part.name.startsWith('sessions'),
  );
  const part = await at(two, ada).send('getPart', {
    params: { congressId, hash },
  });
  assert.match(await part.text(), /Heart valves/);
});

test('a ticket revoked on one server closes routes and events on the other', async () => {
  const eve = await setUp.member(congressId, 'eve@example.org');
  assert.equal(await bundleStatus(two, eve), 200);
  const [revoked, kept] = [
    await at(two, eve).connect(),
    await at(two, ada).connect(),
  ];
  await revoke(one, eve);
  await at(one, olga).call('postAnnouncement', {
    params,
    body: { title: 'For members', body: 'Only' },
  });
  await kept.next('announcement.new');
  assert.equal(await bundleStatus(two, eve), 403);
  revoked.send({ type: 'ping' });
  await revoked.next('pong');
  assert.deepEqual(
    revoked.received.filter(event => 'congressId' in event),
    [],
  );
});

if (relay) {
  test('a server that loses its database signs nobody out, and catches up when it is back', async () => {
    const max = await setUp.member(congressId, 'max@example.org');
    const newcomer = await setUp.member(congressId, 'new@example.org');
    assert.equal(await bundleStatus(two, max), 200);
    const device = await at(two, ben).connect();

    relay.turn('down');
    for (const reply of [
      await at(two, newcomer).send('getProfile'),
      await at(two).send('refreshTokens', { body: newcomer }),
      await at(two, ben).send('putStar', { params: { id: ids.Valves! } }),
    ]) {
      assert.equal(reply.status, 500);
    }
    const sender = await at(one, ada).connect();
    sender.send(message('Sent during the outage'));
    await sender.next('message.ack');
    await revoke(one, max);

    relay.turn('up');
    const { message: arrived } = await device.next('message.new');
    assert.equal(arrived.body, 'Sent during the outage');
    await eventually(async () => (await bundleStatus(two, max)) === 403);
    await at(two, newcomer).call('putStar', { params: { id: ids.Valves! } });
    await eventually(async () => {
      const { rows } = await sql`
        select from pg_stat_activity
        where datname = current_database() and application_name = 'two' and query like 'listen%'
      `.execute(setUp.context.db);
      return rows.length === 1;
    }, 'the server to listen again');
  });
}

test('when one server is killed, a device that resends on the other loses and doubles nothing', async () => {
  const bodies = Array.from({ length: 40 }, (_, n) => `Burst ${n}`);
  const receiver = await at(two, ben).connect();
  const first = await at(one, ada).connect();
  first.socket.on('error', () => {});
  first.socket.on('message', () => {
    if (first.received.some(event => event.type === 'message.ack')) {
      one.child.kill('SIGKILL');
    }
  });
  bodies.forEach(body => first.send(message(body)));
  await first.closed;

  const acknowledged = first.received.filter(
    event => event.type === 'message.ack',
  );
  const second = await at(two, ada).connect();
  bodies.slice(acknowledged.length).forEach(body => second.send(message(body)));
  second.send(message('The end'));
  const arrived: string[] = [];
  while (arrived.at(-1) !== 'The end') {
    arrived.push((await receiver.next('message.new')).message.body);
  }
  assert.deepEqual(arrived, [...bodies, 'The end']);
});
