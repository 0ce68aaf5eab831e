import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { routes } from '@congress/core/contract/api';
import { SQLITE_FILE } from '../src/database/sqlite';
import {
  bundledCommand,
  runCli as runAnyCli,
  startCli,
  type CliOptions,
} from './support/cli';
import { apiClient } from './support/client';
import { everyRow } from './support/everyRow';
import { REPOSITORY } from './support/programmes';
import { scratchDatabase, scratchFolder } from './support/scratch';
import { seedCongress } from './support/seedCongress';
import { startTestServer, type TestServer } from './support/testServer';

const command = await bundledCommand();
const runCli = (args: string[], options?: CliOptions) =>
  runAnyCli(args, { ...options, command });

let server: TestServer;
let congressId: string;
before(async () => {
  server = await startTestServer();
  ({ congressId } = await seedCongress(server.context));
});
after(() => server.close());

const onServer = (...args: string[]) =>
  runCli([...args, '--data', server.context.settings.dataDir], {
    env: server.env,
  });

const holders = () =>
  server.context.db
    .selectFrom('tickets')
    .select(['email', 'role'])
    .orderBy('email')
    .execute();

function assertRefused(
  { code, stderr }: { code: number | null; stderr: string },
  cause: RegExp,
) {
  assert.equal(code, 1);
  assert.match(stderr, cause);
  assert.doesNotMatch(stderr, /^\s+at /m);
}

test('ticket issues nothing when one address is wrong, and names it', async () => {
  assertRefused(
    await onServer(
      'ticket',
      '--congress',
      congressId,
      'ada@example.org',
      'ben',
    ),
    /"ben"/,
  );
  assert.deepEqual(await holders(), []);
});

test('ticket reaches a running server, and takes a pasted list', async () => {
  const ada = await server.user('ada@example.org');
  const device = await ada.connect();
  const { code } = await onServer(
    ...['ticket', '--congress', congressId, '--role', 'speaker'],
    ' Ada@Example.org, ben@example.org;',
  );
  assert.equal(code, 0);
  await device.next('access.changed');
  assert.deepEqual(await holders(), [
    { email: 'ada@example.org', role: 'speaker' },
    { email: 'ben@example.org', role: 'speaker' },
  ]);
});

test('a mistyped data folder is refused, not created', async () => {
  const folder = join(scratchFolder(), 'typo');
  assertRefused(
    await runCli([
      'ticket',
      '--congress',
      congressId,
      'ada@example.org',
      '--data',
      folder,
    ]),
    /no database in .*typo/,
  );
  assert.equal(existsSync(folder), false);
});

test('a damaged database is named as the cause', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, SQLITE_FILE), 'Not what it should be. '.repeat(9));
  assertRefused(await runCli(['serve', '--data', folder]), /not a database/);
});

test('serve prints an address where passkeys work, names a port in use, and stops cleanly on Ctrl+C', async t => {
  const database = await scratchDatabase();
  t.after(database.drop);
  const args = ['serve', '--data', scratchFolder()];
  const first = await startCli(args, { ...database, command });
  t.after(() => first.stop());
  assert.equal((await fetch(`${first.url}/health`)).status, 200);

  const [, app] = await first.printed(/Open the app at (\S+)\n/);
  const passkeys = await apiClient(new URL(app!).origin).call(
    'startPasskeySignIn',
  );
  assert.equal(passkeys.rpId, 'localhost');

  const { port } = new URL(first.url);
  assertRefused(
    await runCli([...args, '--port', port], database),
    RegExp(`Port ${port} is in use`),
  );
  assert.equal((await first.stop('SIGINT')).code, 0);
});

test('a wrong setting is named before anything is created', async () => {
  const folder = join(scratchFolder(), 'data');
  assertRefused(
    await runCli(['serve', '--data', folder], {
      env: { SMTP_URL: 'mail.example.org' },
    }),
    /SMTP_URL/,
  );
  assert.equal(existsSync(folder), false);
});

test("demo leaves a folder alone that it didn't create", async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'thesis.txt'), 'mine');
  assertRefused(await runCli(['demo', '--data', folder]), /didn't create/);
  assert.deepEqual(readdirSync(folder), ['thesis.txt']);
});

test('a database from a newer release is refused by every command, and left untouched', async t => {
  const newer = await startTestServer();
  t.after(newer.close);
  const { context, env } = newer;
  const { dataDir } = context.settings;
  const { congressId: id } = await seedCongress(context);
  await context.write(async ({ db }) => {
    await sql`insert into migrations values ('999-future', '2099-01-01')`.execute(
      db,
    );
    // What this release would mend, if it went on.
    await sql`delete from migrations where name like '005%'`.execute(db);
    await db.deleteFrom('secrets').execute();
  });
  const onSqlite = context.connection.engine === 'sqlite';
  if (onSqlite) {
    await newer.stop();
  }
  const stored = async () =>
    onSqlite ? readFileSync(join(dataDir, SQLITE_FILE)) : everyRow(context);
  const untouched = await stored();

  const archive = join(scratchFolder(), 'backup');
  const template = join(REPOSITORY, 'docs/programme-template.csv');
  for (const args of [
    ['import', template, '--congress', id],
    ['export', '--congress', id],
    ['ticket', '--congress', id, 'ada@example.org'],
    ['backup', archive],
    ['restore', template],
    ['serve', '--port', '0'],
  ]) {
    assertRefused(
      await runCli([...args, '--data', dataDir], { env }),
      /newer release.*999-future/,
    );
  }
  assert.deepEqual(await stored(), untouched);
  assert.equal(existsSync(archive), false);
});

test('openapi prints every route, with its access, parameters and limits', async () => {
  const { paths } = JSON.parse((await runCli(['openapi'])).stdout);
  const operations = Object.values<any>(paths).flatMap(Object.values<any>);
  assert.deepEqual(
    operations.map(each => each.operationId).sort(),
    Object.keys(routes).sort(),
  );
  const star = paths['/stars/{id}'].put;
  assert.deepEqual(star.security, [{ accessToken: [] }]);
  assert.deepEqual(
    star.parameters.map((each: any) => [each.name, each.in, each.required]),
    [
      ['id', 'path', true],
      ['changedAt', 'query', false],
    ],
  );
  assert.deepEqual(paths['/health'].get.security, []);
  const { schema } = paths['/me'].patch.requestBody.content['application/json'];
  assert.equal(schema.properties.name.maxLength, 200);
});
