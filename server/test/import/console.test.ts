import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ImportChoices } from '@congress/core/contract/imports';
import { DAY, MINUTE } from '@congress/core/time/zone';
import { runInChild } from '../../src/import/runInChild';
import {
  dropOldUploads,
  progressSaver,
  readState,
} from '../../src/import/uploadedFiles';
import { bundledCommand, runCli } from '../support/cli';
import { eventually } from '../support/client';
import { csv, HEADER, ROWS } from './samples';
import { importBench, saved } from './support';

const { server, context, create } = await importBench();
const CSV = csv([HEADER, ...ROWS]);
const congress = await create(CSV, { organizer: 'olga@example.org' });
const congressId = congress.id;
const organizer = await server.user('olga@example.org');

async function upload(content: string) {
  const { importId } = await organizer.call('uploadImport', {
    params: { congressId },
    upload: content,
  });
  const params = { congressId, importId };
  const start = (body: ImportChoices) =>
    organizer.call('runImport', { params, body });
  const outcome = (): Promise<any> =>
    eventually(
      async () => {
        const state = await organizer.call('getImport', { params });
        return state.status !== 'running' && state;
      },
      'the import',
      60_000,
    );
  return { params, start, outcome };
}

test('an organizer maps a column, previews and applies, and attendees hear of it', async () => {
  const socket = await (
    await server.member(congressId, 'ann@example.org')
  ).connect();
  const { start, outcome } = await upload(
    CSV.replace('Start', 'Kick-off').replace('14:00', '14:30'),
  );
  await start({ dryRun: true });
  await assert.rejects(start({}), { code: 'import_running' });
  const refusal = await outcome();
  assert.equal(refusal.code, 'import_columns');
  assert.deepEqual(refusal.columns[2], { header: 'Kick-off', field: null });

  const columns = { 'Kick-off': 'start' } as const;
  await start({ columns, dryRun: true });
  const [move] = (await outcome()).report.changes.moved;
  assert.deepEqual(
    [move.from.startsAt, move.startsAt],
    ['2025-04-14T12:00:00Z', '2025-04-14T12:30:00Z'],
  );
  assert.equal((await congress.row()).programmeVersion, 1);

  await start({ columns });
  assert.equal((await outcome()).report.moved, 1);
  assert.equal((await socket.next('programme.changed')).version, 2);
  socket.socket.close();
});

test("attendees and other congresses' organizers are refused", async () => {
  const { params } = await upload(CSV);
  const other = await create(CSV, { organizer: 'otto@example.org' });
  const otto = await server.user('otto@example.org');
  for (const user of [
    otto,
    await server.member(congressId, 'bo@example.org'),
  ]) {
    await assert.rejects(user.call('uploadImport', { params, upload: CSV }), {
      status: 403,
    });
    await assert.rejects(user.call('runImport', { params, body: {} }), {
      status: 403,
    });
    await assert.rejects(user.call('getImport', { params }), { status: 403 });
  }
  await assert.rejects(
    otto.call('runImport', {
      params: { ...params, congressId: other.id },
      body: {},
    }),
    { status: 404 },
  );
});

test('a reader that runs out of memory is a refusal', async () => {
  const before = await congress.row();
  const path = saved(`{"conference": [${'{"a":[]},'.repeat(3_000_000)}0]}`);
  const outcome = await runInChild(
    {
      settings: context.settings,
      clockSkew: 0,
      path,
      options: { congress: congressId },
    },
    {
      stopping: new AbortController().signal,
      onProgress() {},
      heapMegabytes: 64,
    },
  );
  assert.equal(
    outcome.status === 'refused' && outcome.code,
    'import_too_heavy',
  );
  assert.deepEqual(await congress.row(), before);
});

test('the commands import and export beside a running server, and exit non-zero on a refusal', async () => {
  const command = await bundledCommand();
  const cli = (...args: string[]) =>
    runCli([...args, '--data', context.settings.dataDir], {
      env: server.env,
      command,
    });
  const [imported, missing] = await Promise.all([
    cli(
      'import',
      saved(CSV.replace('Room', 'Wo')),
      '--timezone',
      'Europe/Vienna',
      '--column',
      'room=Wo',
      '--json',
    ),
    cli('import', 'nowhere.csv'),
  ]);
  assert.deepEqual(
    [missing.code, missing.stderr],
    [1, 'There is no file at nowhere.csv.\n'],
  );
  const report = JSON.parse(imported.stdout);
  assert.deepEqual(
    [report.sessions, report.talks, report.rooms, report.firstStart],
    [2, 3, 2, '2025-04-13T07:30:00Z'],
  );
  const { sessions } = JSON.parse(
    (await cli('export', '--congress', report.congressId, '--format', 'json'))
      .stdout,
  );
  assert.deepEqual(
    [sessions[1].room, sessions[1].talks[0].speakers],
    ['Hall B', ['Eva Roth']],
  );
});

test('a run that died with its server reads as interrupted, and a living one does not', async t => {
  const { params } = await upload(CSV);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let now = Date.now();
  const clocked = { ...context, now: () => now };
  progressSaver(clocked, params)({ status: 'running', stage: 'waiting' });
  now += MINUTE;
  const silent: any = await readState(clocked, params);
  assert.equal(silent.code, 'import_interrupted');
  t.mock.timers.tick(MINUTE);
  await Promise.resolve();
  assert.equal((await readState(clocked, params)).status, 'running');
});

test('an upload goes after a day', async () => {
  const { params } = await upload(CSV);
  await dropOldUploads(context);
  assert.equal((await readState(context, params)).status, 'uploaded');
  await dropOldUploads({ ...context, now: () => Date.now() + 2 * DAY });
  await assert.rejects(readState(context, params), { code: 'not_found' });
});
