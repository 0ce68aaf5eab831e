import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@congress/core/time/zone';
import { signOut } from '../../app/src/shared/redux/account';
import {
  downloadAgendaFiles,
  selectMissingAgendaFiles,
} from '../../app/src/shared/redux/alerts/agendaFiles';
import {
  congressFile,
  fileUri,
  freeSpace,
  selectFreeableBytes,
} from '../../app/src/shared/redux/alerts/files';
import { selectProgramme } from '../../app/src/shared/redux/programme';
import { setStar } from '../../app/src/shared/redux/stars';
import { seedDemoCongress } from '../../server/src/demo/seedDemoCongress';
import { eventually } from '../../server/test/support/client';
import { startTestServer } from '../../server/test/support/testServer';
import { headlessDevice } from '../support/headlessDevice';

const server = await startTestServer({ now: '2027-04-01T12:00Z' });
const { congressId } = await seedDemoCongress(server.context, {
  size: 'small',
  startDate: '2027-04-06',
});
const user = await server.member(congressId, 'reader@example.org');
const device = await headlessDevice(server, { user, congressId, live: false });
after(async () => {
  device.close();
  await server.close();
});
const { stored } = device.services.files;
const { venue, talkById } = selectProgramme(device.state())!;
const floorImages = venue.levels.map(level => level.fileId).sort();
const talk = [...talkById.values()].find(each => each.attachments.length > 0)!;
const [{ fileId, sizeBytes }] = talk.attachments;

test('floor images follow a sync by themselves', async () => {
  await eventually(() => stored.size === 2);
  assert.deepEqual([...stored.keys()].sort(), floorImages);
});

test("a starred session's files download, also with an expired token", async () => {
  await device.dispatch(setStar(talk.sessionId, true));
  await device.sync();
  assert.ok(
    selectMissingAgendaFiles(device.state()).some(
      file => file.fileId === fileId,
    ),
  );
  server.advanceClock(HOUR);
  device.setClock(server.context.now() - HOUR);
  await device.dispatch(downloadAgendaFiles());
  assert.equal(stored.get(fileId)?.length, sizeBytes);
  assert.deepEqual(selectMissingAgendaFiles(device.state()), []);
});

test('a file that the server lacks is refused, and nothing is kept', async () => {
  await assert.rejects(
    device.dispatch(fileUri(congressFile(congressId, talk.id))),
    { code: 'not_found' },
  );
  assert.ok(!stored.has(talk.id));
});

test('freeing space keeps the floor images, and signing out does not', async () => {
  assert.ok(selectFreeableBytes(device.state()) >= sizeBytes);
  await device.dispatch(freeSpace());
  assert.deepEqual([...stored.keys()].sort(), floorImages);
  await device.dispatch(signOut());
  assert.equal(stored.size, 0);
});
