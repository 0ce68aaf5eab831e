import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { runCli, startCli } from './support/cli';
import { scratchDatabase, scratchFolder } from './support/scratch';
import { seedCongress } from './support/seedCongress';
import { startTestServer, type TestServer } from './support/testServer';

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

test('serve names a port in use, and stops cleanly on Ctrl+C', async t => {
  const database = await scratchDatabase();
  t.after(database.drop);
  const args = ['serve', '--data', scratchFolder()];
  const first = await startCli(args, database);
  t.after(() => first.stop());
  assert.equal((await fetch(`${first.url}/health`)).status, 200);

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
