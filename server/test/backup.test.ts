import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { after, before, test, type TestContext } from 'node:test';
import { PNG } from 'pngjs';
import { DAY } from '@congress/core/time/zone';
import { editProgramme } from '../src/bundle/publish';
import { backUp } from '../src/backup/backUp';
import { restore } from '../src/backup/restore';
import { openContext, type Context } from '../src/context';
import { saveUpload, uploadPath } from '../src/files/uploads';
import { startServer } from '../src/http/server';
import { readSettings } from '../src/settings';
import { issueTickets } from '../src/tickets/tickets';
import { bundledCommand, runCli } from './support/cli';
import { everyRow } from './support/everyRow';
import { scratchDatabase, scratchFolder } from './support/scratch';
import { seedCongress } from './support/seedCongress';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from './support/testServer';

const command = await bundledCommand();
const IMAGE = PNG.sync.write(new PNG({ width: 4, height: 4 }));
const archive = join(scratchFolder(), 'congress.tar.gz');
let server: TestServer;
let ada: TestUser;
let congressId: string;
let fileId: string;

before(async () => {
  server = await startTestServer();
  ({ congressId } = await seedCongress(server.context, [
    {
      title: 'β-blockers, p<0.05',
      start: '2027-04-06T07:00Z',
      end: '2027-04-06T08:00Z',
      speakers: ['Łucja Müller'],
    },
  ]));
  ada = await server.member(congressId, 'ada@example.org');
  const emails = Array.from({ length: 450 }, (_, n) => `guest${n}@example.org`);
  await server.context.write(transaction =>
    issueTickets(transaction, { congressId, emails, notify: false }),
  );
  ({ id: fileId } = await saveUpload(server.context, Readable.from([IMAGE]), {
    congressId,
    accept: 'image',
  }));
  const { code, stderr } = await runCli(
    ['backup', archive, '--data', server.context.settings.dataDir],
    { env: server.env, command },
  );
  assert.equal(code, 0, stderr);
});
after(() => server.close());

/** An empty database: on the engine under test, or else SQLite. */
async function emptyContext(t: TestContext, onEngineUnderTest = true) {
  const database = onEngineUnderTest ? await scratchDatabase() : undefined;
  const context = await openContext(
    readSettings(scratchFolder(), database?.env ?? {}),
  );
  t.after(() => context.close().then(database?.drop));
  return context;
}

/** Without the programmes' versions, which a restore moves on. */
async function contentOf(context: Context) {
  const rows = await everyRow(context);
  rows.congresses = rows.congresses!.map(row =>
    row.replace(/"programmeVersion":\d+/, ''),
  );
  return rows;
}

test('a backup taken while serving restores every row, upload and sign-in', async t => {
  const database = await scratchDatabase();
  const folder = join(scratchFolder(), 'restored');
  const { code, stderr } = await runCli(
    ['restore', archive, '--data', folder],
    { ...database, command },
  );
  assert.equal(code, 0, stderr);

  const context = await openContext(readSettings(folder, database.env));
  const restored = await startServer(context, { port: 0 });
  t.after(() => restored.close().then(context.close).then(database.drop));
  assert.deepEqual(await contentOf(context), await contentOf(server.context));
  assert.deepEqual(readFileSync(uploadPath(context, fileId)), IMAGE);
  const reply = await fetch(
    `http://127.0.0.1:${restored.port}/congresses/${congressId}/bundle`,
    {
      headers: { authorization: `Bearer ${ada.accessToken}` },
    },
  );
  assert.equal(reply.status, 200);
});

test('only its owner can read a backup, and it leaves nothing in the data folder', () => {
  assert.equal((statSync(archive).mode % 0o1000).toString(8), '600');
  assert.deepEqual(
    readdirSync(server.context.settings.dataDir).filter(name =>
      name.startsWith('.'),
    ),
    [],
  );
});

test('a backup from either engine restores to SQLite', async t => {
  const context = await emptyContext(t, false);
  await restore(context, archive);
  assert.deepEqual(await contentOf(context), await contentOf(server.context));
});

test('neither a backup nor a restore overwrites anything', async () => {
  const [bytes, rows] = [readFileSync(archive), await everyRow(server.context)];
  await assert.rejects(backUp(server.context, archive), /exists already/);
  await assert.rejects(restore(server.context, archive), /overwrites nothing/);
  assert.deepEqual(readFileSync(archive), bytes);
  assert.deepEqual(await everyRow(server.context), rows);
});

test('a cut or foreign file is refused, and restores nothing', async t => {
  const context = await emptyContext(t);
  const rows = await everyRow(context);
  const whole = readFileSync(archive);
  for (const bytes of [
    whole.subarray(0, -40),
    whole.subarray(0, 2000),
    IMAGE,
    '',
  ]) {
    const file = join(scratchFolder(), 'broken');
    writeFileSync(file, bytes);
    await assert.rejects(restore(context, file), /isn't a whole backup/);
  }
  assert.deepEqual(await everyRow(context), rows);
});

test('a backup beside running writes holds whole transactions', async t => {
  const file = join(scratchFolder(), 'busy.tar.gz');
  let isDone = false;
  const backingUp = backUp(server.context, file).finally(() => (isDone = true));
  const session = { title: 'Opening', start: 0, end: 1 };
  do {
    await seedCongress(server.context, [session]);
  } while (!isDone);
  await backingUp;

  const context = await emptyContext(t);
  await restore(context, file);
  const { congresses, sessions } = await everyRow(context);
  assert.equal(sessions!.length, congresses!.length);
});

test("a device that synced after the backup doesn't take the restored programme for its own", async t => {
  await editProgramme(server.context, congressId, async ({ db }, touched) => {
    const { id } = await db
      .updateTable('sessions')
      .set({ title: 'Lost with the server' })
      .where('congressId', '=', congressId)
      .returning('id')
      .executeTakeFirstOrThrow();
    touched.sessions.push(id);
  });
  const held = await ada.call('getBundle', { params: { congressId } });

  const context = await emptyContext(t);
  await restore(context, archive);
  const { programmeVersion } = await context.db
    .selectFrom('congresses')
    .select('programmeVersion')
    .executeTakeFirstOrThrow();
  assert.ok(programmeVersion > held.version);
});

test('what a killed backup left behind goes with a later one', async () => {
  const { context } = server;
  const left = join(context.settings.dataDir, '.staging-killed');
  mkdirSync(left);
  await backUp(context, join(scratchFolder(), 'soon'));
  assert.equal(existsSync(left), true);
  const later = { ...context, now: () => Date.now() + 2 * DAY };
  await backUp(later, join(scratchFolder(), 'later'));
  assert.equal(existsSync(left), false);
});
