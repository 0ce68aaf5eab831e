import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { insertAll } from '../../src/database/insertAll';
import { times } from '../../src/demo/random';
import { issueTickets } from '../../src/tickets/tickets';
import { seedCongress } from '../support/seedCongress';
import type { TestUser } from '../support/testServer';
import { startCongress } from './support';

const world = await startCongress();
after(world.server.close);
const { congressId, two, about } = world;

// A small congress is searched from its tickets, and a large one from the directory.
for (const others of [0, 1600]) {
  test(`search among ${others} others ignores accents, filters by role, pages, and finds only those who are listed`, async () => {
    const { server } = world;
    const { congressId: id } = await seedCongress(server.context);
    const member = (name: string, role?: any, profile = {}, inCongress = id) =>
      server.member(inCongress, `${randomUUID()}@example.org`, role, {
        name,
        ...profile,
      });
    const me = await member('Searcher Müller');
    await member('Zoë Müller', 'exhibitor', { affiliation: 'Charité' });
    await member('Hidden Müller', 'attendee', { visible: false });
    await member('Far Müller', 'attendee', {}, congressId);
    const [blocked, blocker, revoked] = [
      await member('Blocked Müller'),
      await member('Blocker Müller'),
      await member('Revoked Müller'),
    ];
    await me.call('blockPerson', {
      body: { congressId: id, personId: blocked.id },
    });
    await blocker.call('blockPerson', {
      body: { congressId: id, personId: me.id },
    });
    await world.revoke(revoked, id);
    await server.context.write(async transaction => {
      const { db } = transaction;
      const model = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', me.id)
        .executeTakeFirstOrThrow();
      const users = times(33 + others, index => ({
        ...model,
        id: randomUUID(),
        email: `${others}-${index}@example.org`,
        searchText: index < 33 ? 'namesake' : 'other',
      }));
      await insertAll(db, 'users', users);
      await issueTickets(transaction, {
        congressId: id,
        emails: users.map(user => user.email),
        notify: false,
      });
    });

    const search = (query: object) =>
      me.call('searchPeople', { query: { congressId: id, ...query } });
    const names = async (query: object) =>
      (await search(query)).people.map(person => person.name);
    for (const q of ['MULLER', 'mueller', ' Müller,  Zoe']) {
      assert.deepEqual(await names({ q }), ['Zoë Müller'], q);
    }
    assert.deepEqual(await names({ q: 'charite zoe', role: 'exhibitor' }), [
      'Zoë Müller',
    ]);
    assert.deepEqual(await names({ q: 'muller', role: 'attendee' }), []);
    assert.deepEqual(await names({ q: '%' }), []);
    const first = await search({ q: 'namesake' });
    const second = await search({ q: 'namesake', after: first.next });
    assert.deepEqual(
      [first.people.length, second.people.length, second.next],
      [30, 3, null],
    );
    assert.equal(
      new Set([...first.people, ...second.people].map(person => person.id))
        .size,
      33,
    );
  });
}

test('a connection needs the other side, and a decline stays private', async () => {
  const [ana, ben] = await two();
  const states = async (user: TestUser) =>
    (
      await user.call('listConnections', { params: { congressId } })
    ).connections.map(each => each.state);
  await ana.call('requestConnection', about(ben));
  await assert.rejects(ana.call('acceptConnection', about(ben)), {
    status: 404,
  });
  assert.deepEqual(await states(ben), ['received']);
  await ben.call('declineConnection', about(ana));
  assert.deepEqual([await states(ana), await states(ben)], [['sent'], []]);
  await ben.call('requestConnection', about(ana));
  assert.deepEqual(
    [await states(ana), await states(ben)],
    [['connected'], ['connected']],
  );
});

test('only its speaker edits a faculty entry, and only an exhibitor has a booth', async () => {
  const [ana, ben] = await two();
  const speakerId = world.ids['Dr Faculty']!;
  await world.server.context.write(({ db }) =>
    db
      .updateTable('speakers')
      .set({ email: ana.email })
      .where('id', '=', speakerId)
      .execute(),
  );
  const edit = {
    params: { congressId, speakerId },
    body: { bio: 'Cardiologist' },
  };
  await assert.rejects(ben.call('updateOwnFaculty', edit), { status: 403 });
  const socket = await ben.connect();
  await ana.call('updateOwnFaculty', edit);
  assert.equal((await socket.next('programme.changed')).version, 2);
  assert.deepEqual(
    await ben.call('getFacultyAccount', { params: edit.params }),
    { personId: ana.id },
  );
  await assert.rejects(
    ben.call('setBooth', { params: { congressId }, body: { pinId: null } }),
    { status: 403 },
  );
});

test('a photo shows to those who may see its owner', async () => {
  const [ana, ben] = await two();
  const upload = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  );
  const { photoId } = await ana.call('setPhoto', { upload });
  const fetchPhoto = () =>
    ben.send('getPhoto', { params: { congressId, fileId: photoId! } });
  assert.deepEqual(
    Buffer.from(await (await fetchPhoto()).arrayBuffer()),
    upload,
  );
  await ana.call('updateProfile', { body: { visible: false } });
  assert.equal((await fetchPhoto()).status, 404);
});

test('announcements reach members, pinned first, and only organizers post', async () => {
  const [organizer, ben] = [
    await world.member('Olga', 'organizer'),
    await world.member('Ben'),
  ];
  const params = { congressId };
  const titles = async () =>
    (await ben.call('listAnnouncements', { params })).announcements.map(
      each => each.title,
    );
  const post = (user: TestUser, title: string, pinned = false) =>
    user.call('postAnnouncement', {
      params,
      body: { title, body: 'Text', pinned },
    });
  assert.deepEqual(await titles(), []);
  await assert.rejects(post(ben, 'Mine'), { status: 403 });
  const socket = await ben.connect();
  const pinned = await post(organizer, 'Pinned', true);
  await post(organizer, 'Later');
  assert.deepEqual(
    (await socket.next('announcement.new')).announcement,
    pinned,
  );
  assert.deepEqual(await titles(), ['Pinned', 'Later']);
  await organizer.call('deleteAnnouncement', {
    params: { congressId, announcementId: pinned.id },
  });
  assert.deepEqual(await titles(), ['Later']);
});

test('an announcement is published once however often it is sent, and changes only in the given fields', async () => {
  const organizer = await world.member('Olga', 'organizer');
  const socket = await organizer.connect();
  const post = () =>
    organizer.call('postAnnouncement', {
      params: { congressId },
      body: { title: 'Lunch', body: 'At noon', pinned: true, clientId: 'one' },
    });
  const [posted, again] = await Promise.all([post(), post()]);
  assert.deepEqual(again, posted);
  const change = (body: object) =>
    organizer.call('updateAnnouncement', {
      params: { congressId, announcementId: posted.id },
      body,
    });
  assert.deepEqual(await change({ body: 'At one' }), {
    ...posted,
    body: 'At one',
  });
  assert.deepEqual(await change({ pinned: false }), {
    ...posted,
    body: 'At one',
    pinned: false,
  });
  await socket.next('announcement.changed');
  assert.equal(
    socket.received.filter(event => event.type === 'announcement.new').length,
    1,
  );
});
