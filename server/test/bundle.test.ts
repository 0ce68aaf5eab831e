import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  outlineFromParts,
  textsFromParts,
  type PartInfo,
} from '@congress/core/programme/parts';
import { DAY, HOUR } from '@congress/core/time/zone';
import { editProgramme, publishProgramme } from '../src/bundle/publish';
import { readForExport } from '../src/export/exportProgramme';
import { dropExpiredRows } from '../src/http/housekeeping';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
after(server.close);

const START = Date.parse('2027-04-06T07:00:00Z');
const { congressId, ids } = await seedCongress(
  server.context,
  Array.from({ length: 300 }, (_, index) => ({
    title: `Session ${index}`,
    start: START,
    end: START + HOUR,
    room: 'Hall β',
    talks: [
      {
        title: `Talk ${index}`,
        speakers: ['Müller'],
        abstract: `Abstract ${index} ${'≥ word '.repeat(500)}`,
      },
    ],
  })),
);
const reader = await server.member(congressId, 'reader@example.org');

async function manifest() {
  const bundle = await reader.call('getBundle', { params: { congressId } });
  assert.ok(!bundle.unchanged);
  return bundle;
}

async function download({ name, hash, length }: PartInfo) {
  const json = await (
    await reader.send('getPart', { params: { congressId, hash } })
  ).text();
  assert.equal(json.length, length);
  assert.ok(Buffer.byteLength(json) <= 500_000);
  return { name, content: JSON.parse(json) };
}

const retitle = (title: string) =>
  editProgramme(server.context, congressId, async ({ db }, touched) => {
    await db
      .updateTable('sessions')
      .set({ title })
      .where('id', '=', ids['Session 7']!)
      .execute();
    touched.sessions.push(ids['Session 7']!);
  });

test('the parts add up to the programme, with the offsets of its zone', async () => {
  const parts = await Promise.all((await manifest()).parts.map(download));
  const { sessions, talks, speakers, venue } = outlineFromParts(parts);
  assert.deepEqual(
    [sessions.length, talks.length, speakers.length],
    [300, 300, 1],
  );
  assert.match(textsFromParts(parts)[ids['Talk 12']!]!, /^Abstract 12 ≥/);
  assert.deepEqual(
    venue.congress.zone.transitions.find(
      ({ at }) => at > Date.parse('2027-01-01'),
    ),
    { at: Date.parse('2027-03-28T01:00:00Z'), offset: 2 * HOUR },
  );
});

test('an edit replaces one part, as a full rebuild would, and tells open sockets', async () => {
  const before = await manifest();
  const socket = await reader.connect();
  await retitle('Renamed');
  const { version, parts } = await manifest();
  assert.equal(version, before.version + 1);
  assert.equal(
    parts.filter((part, index) => part.hash !== before.parts[index]!.hash)
      .length,
    1,
  );
  assert.equal((await socket.next('programme.changed')).version, version);
  assert.equal(
    await server.context.write(transaction =>
      publishProgramme(transaction, congressId, 'all'),
    ),
    version,
  );
  assert.deepEqual(
    await reader.call('getBundle', {
      params: { congressId },
      query: { since: version },
    }),
    { unchanged: true, version },
  );
});

test('a replaced part is kept for a day, and one that came back is kept for good', async () => {
  const storedCount = async () =>
    (await server.context.db.selectFrom('parts').select('hash').execute())
      .length;
  await retitle('Session 7');
  const { parts } = await manifest();
  await dropExpiredRows(server.context);
  assert.equal(await storedCount(), parts.length + 1);
  server.advanceClock(DAY + HOUR);
  await dropExpiredRows(server.context);
  server.advanceClock(-DAY - HOUR);
  assert.equal(await storedCount(), parts.length);
  await Promise.all(parts.map(download));
});

test('an export shows all of an edit that lands while it reads, or none of it', async () => {
  const [{ sessions }] = await Promise.all([
    readForExport(server.context.db, congressId),
    editProgramme(server.context, congressId, async ({ db }, touched) => {
      await db.updateTable('sessions').set({ track: 'Moved' }).execute();
      touched.sessions.push(ids['Session 7']!);
    }),
  ]);
  assert.equal(sessions.length, 300);
  assert.equal(new Set(sessions.map(session => session.track)).size, 1);
});
