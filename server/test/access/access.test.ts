// Every route is taken to be for organizers alone unless a list here says otherwise. The lists are
// written apart from the contract's own access levels, so a route that is declared too open fails.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes, type RouteName } from '@congress/core/contract/api';
import { clientEvent } from '@congress/core/contract/events';
import { apiClient } from '../support/client';
import { everyRow } from '../support/everyRow';
import { startTestServer, type TestUser } from '../support/testServer';
import { ROUTES, type WalkedRoute } from './requests';
import { DAY, seedWorld, type World } from './world';

const names = (list: string) => list.trim().split(/\s+/) as RouteName[];

const PUBLIC = names(`health requestCode verifyCode refreshTokens signOut
  startPasskeySignIn signInWithPasskey`);
/** These name nothing, and concern the caller's own account. */
const OWN_ACCOUNT =
  names(`getProfile updateProfile setPhoto removePhoto deleteAccount
  listCongresses listBlocks registerDevice listPasskeys startPasskey addPasskey`);
const FOR_MEMBERS =
  names(`getBundle getPart getFile putStar deleteStar listStars
  listAnnouncements searchPeople getPerson getPhoto getFacultyAccount listConnections
  requestConnection listMeetings requestMeeting listConversations openConversation
  askAssistant listAssistantTurns blockPerson`);
const FOR_EXHIBITORS = names('setBooth');
/** An organizer has no more right to these than anyone else. */
const PERSONAL =
  names(`getTicket listMessages acceptMeeting declineMeeting cancelMeeting
  acceptConnection declineConnection updateOwnFaculty setOwnFacultyPhoto removeOwnFacultyPhoto`);
const FOR_ORGANIZER_EMAILS = names('createCongress');
/** Given another's id, these find nothing to do or to tell, and don't refuse. */
const IDLE = names('removePasskey unblockPerson');

const server = await startTestServer({ now: `${DAY}T06:00Z` });
after(server.close);
const ours = await seedWorld(server, 'ours1');
const theirs = await seedWorld(server, 'theirs2');
const { congressId } = ours;

const without = (...lists: RouteName[][]) =>
  ROUTES.filter(({ name }) => !lists.flat().includes(name));
const among = (...lists: RouteName[][]) =>
  ROUTES.filter(({ name }) => lists.flat().includes(name));
const GUARDED = without(PUBLIC, OWN_ACCOUNT);

/** The queues are left out, since they also change by themselves. */
const storedRows = async () =>
  Object.entries(await everyRow(server.context))
    .filter(([table]) => !['events', 'counters', 'mailQueue'].includes(table))
    .flatMap(([table, rows]) => rows.map(row => `${table} ${row}`));

async function changedSince(before: string[]) {
  const now = await storedRows();
  return [...before, ...now].filter(
    row => before.includes(row) !== now.includes(row),
  );
}

type Caller = Pick<TestUser, 'send'>;
interface Attempt {
  route: WalkedRoute;
  worldFor?(field: string): World;
  note?: string;
}
const attempts = (chosen: WalkedRoute[]): Attempt[] =>
  chosen.map(route => ({ route }));

/** Each attempt must be refused with one of `statuses`, tell nothing of our congress and change nothing. */
async function assertRefused(
  caller: Caller,
  tried: Attempt[],
  statuses: number[],
  tolerated = IDLE,
) {
  assert.ok(tried.length > 0);
  const before = await storedRows();
  const wrong = [];
  for (const { route, worldFor = () => ours, note = '' } of tried) {
    const reply = await caller.send(route.name, route.input(worldFor));
    const text = await reply.text();
    const isIdle = reply.ok && tolerated.includes(route.name);
    if (
      !(isIdle || statuses.includes(reply.status)) ||
      text.includes(ours.mark) ||
      text.includes(ours.owner.id)
    ) {
      wrong.push(
        `${route.name} ${note}: ${reply.status} ${text.slice(0, 100)}`,
      );
    }
  }
  assert.deepEqual(wrong, []);
  assert.deepEqual(await changedSince(before), []);
}

/** Says what is wrong, unless the request gets through. A 409 comes after admission. */
async function notAdmitted(caller: Caller, route: WalkedRoute, world: World) {
  const reply = await caller.send(
    route.name,
    route.input(() => world),
  );
  const text = await reply.text();
  return [route.successStatus, 409].includes(reply.status)
    ? null
    : `${route.name}: ${reply.status} ${text}`;
}

test('the walk covers the whole contract, and its lists name only what it has', () => {
  assert.deepEqual(
    ROUTES.map(route => route.name).sort(),
    Object.keys(routes).sort(),
  );
  const listed = [
    PUBLIC,
    OWN_ACCOUNT,
    FOR_MEMBERS,
    FOR_EXHIBITORS,
    PERSONAL,
    FOR_ORGANIZER_EMAILS,
    IDLE,
  ];
  assert.deepEqual(
    listed.flat().filter(name => !(name in routes)),
    [],
  );
  assert.deepEqual(
    among(PUBLIC, OWN_ACCOUNT).flatMap(route => route.idNames),
    [],
  );
});

test('without a valid token, only the public routes answer', async () => {
  const [header, , signature] = theirs.owner.accessToken.split('.');
  const forged = [header, ours.owner.accessToken.split('.')[1], signature].join(
    '.',
  );
  for (const token of [undefined, forged, ours.owner.refreshToken]) {
    await assertRefused(
      apiClient(server.url, token),
      attempts(without(PUBLIC)),
      [401],
      [],
    );
  }
});

test('a stranger with an account, and the members of another congress, get nothing', async () => {
  for (const caller of [
    await server.user('stranger@example.org'),
    theirs.peer,
    theirs.owner,
  ]) {
    await assertRefused(caller, attempts(GUARDED), [403, 404]);
  }
});

test("another congress's members can't slip one of our ids into a request of their own", async () => {
  const mixed = GUARDED.flatMap(route =>
    route.idNames.map(foreign => ({
      route,
      note: `with our ${foreign}`,
      worldFor: (field: string) => (field === foreign ? ours : theirs),
    })),
  );
  const tolerated = [...IDLE, ...names('getFacultyAccount')];
  for (const caller of [theirs.owner, theirs.peer]) {
    await assertRefused(caller, mixed, [403, 404], tolerated);
  }
});

for (const role of ['attendee', 'speaker', 'exhibitor', 'organizer'] as const) {
  test(`the role ${role} has its own routes and no others`, async () => {
    const member = await server.member(congressId, `${role}@example.org`, role);
    const allowed = among(
      FOR_MEMBERS,
      role === 'exhibitor' ? FOR_EXHIBITORS : [],
    );
    const closed =
      role === 'organizer'
        ? among(PERSONAL, FOR_EXHIBITORS, FOR_ORGANIZER_EMAILS, IDLE)
        : GUARDED.filter(route => !allowed.includes(route));
    await assertRefused(member, attempts(closed), [403, 404]);
    for (const route of allowed) {
      assert.equal(await notAdmitted(member, route, ours), null);
    }
  });
}

test("a revoked ticket closes everything, also what was its holder's own", async () => {
  await ours.owner.call('getBundle', { params: { congressId } });
  await ours.deputy.call('revokeTicket', {
    params: { congressId, id: ours.idsByName.ticketId! },
  });
  const closed = without(PUBLIC, OWN_ACCOUNT, IDLE, names('getTicket'));
  await assertRefused(ours.owner, attempts(closed), [403]);
});

test("a socket takes nobody's events for a conversation that isn't open to them", async () => {
  const event = {
    conversationId: ours.idsByName.conversationId,
    clientId: '2',
    body: 'Text',
  };
  const types = clientEvent.options
    .map(option => option.shape.type.value)
    .filter(type => type !== 'ping');
  const before = await storedRows();
  assert.equal(await (await server.anonymous.connect()).closed, 4401);
  for (const caller of [theirs.owner, ours.deputy, ours.owner]) {
    const device = await caller.connect();
    for (const type of types) {
      device.send({ ...event, type });
      assert.match(
        (await device.next('refused')).code,
        /not_found|ticket_revoked/,
      );
    }
  }
  assert.deepEqual(await changedSince(before), []);
});

test('these requests are valid, so the refusals above were about their callers', async () => {
  let world = theirs;
  for (const route of without(
    PUBLIC,
    OWN_ACCOUNT,
    FOR_EXHIBITORS,
    FOR_ORGANIZER_EMAILS,
  )) {
    if (await notAdmitted(world.owner, route, world)) {
      // An earlier request may have deleted what this one names.
      world = await seedWorld(server, route.name.toLowerCase());
      assert.equal(await notAdmitted(world.owner, route, world), null);
    }
  }
});
