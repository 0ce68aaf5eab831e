import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import type { Context } from '../src/context';
import { bundledCommand, startCli } from './support/cli';
import { apiClient, eventually } from './support/client';
import { startMailServer } from './support/mailServer';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const WORDS = 'confidential-diagnosis';

/** Makes the database refuse every new row of a table. PostgreSQL's error then quotes the row. */
const breakTable = ({ connection, write }: Context, table: string) =>
  write(({ db }) =>
    sql
      .raw(
        connection.engine === 'postgres'
          ? `alter table "${table}" add constraint broken check (false) not valid`
          : `create trigger "broken ${table}" before insert on "${table}" begin select raise(abort, 'broken'); end`,
      )
      .execute(db),
  );

test('the fullest log holds no token, code or message text, also after errors', async t => {
  const [mail, setUp] = [await startMailServer(), await startTestServer()];
  const { congressId } = await seedCongress(setUp.context);
  const ben = await setUp.member(congressId, 'ben@example.org');
  await setUp.ticket(congressId, 'ada@example.org');
  const server = await startCli(
    ['serve', '--data', setUp.context.settings.dataDir],
    {
      command: await bundledCommand(),
      env: { ...setUp.env, SMTP_URL: mail.url, LOG_LEVEL: 'info' },
    },
  );
  t.after(() => server.stop().then(mail.close).then(setUp.close));
  const anonymous = apiClient(server.url);

  async function codeFor(email: string) {
    await anonymous.send('requestCode', { body: { email } });
    return mail.codeFor(email);
  }
  const email = 'ada@example.org';
  const codes = [await codeFor(email), await codeFor('filtered@example.org')];
  const first = await anonymous.call('verifyCode', {
    body: { email, code: codes[0] },
  });
  const second = await anonymous.call('refreshTokens', { body: first });
  const ada = apiClient(server.url, second.accessToken);
  const { id: conversationId } = await ada.call('openConversation', {
    body: { congressId, personId: ben.id },
  });
  const device = await ada.connect();
  const message = { type: 'message.send', conversationId, body: WORDS };
  device.send({ ...message, clientId: 'stored' });
  await device.next('message.ack');

  // Mistakes of clients.
  device.socket.send(`{"body": ${WORDS}`);
  await device.next('refused');
  const oversized = await ada.connect();
  oversized.send({ ...message, body: WORDS.repeat(2000) });
  await oversized.closed;
  await apiClient(server.url, `${first.accessToken}x`).connect();
  await ada.send('searchPeople', { query: { congressId, q: WORDS } });
  for (const path of [
    `/${first.refreshToken}`,
    `/me?t=${first.accessToken}`,
    `/stars/%zz${WORDS}`,
    `/app/${WORDS}`,
  ]) {
    await fetch(server.url + path);
  }
  await fetch(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"refreshToken": ${second.refreshToken}`,
  });

  // Failures of the server's own.
  codes.push(await codeFor('ben@example.org'));
  for (const table of ['messages', 'refreshTokens', 'assistantTurns']) {
    await breakTable(setUp.context, table);
  }
  device.send({ ...message, clientId: 'failing' });
  assert.equal(await device.closed, 1011);
  for (const reply of [
    await anonymous.send('refreshTokens', { body: second }),
    await anonymous.send('verifyCode', {
      body: { email: 'ben@example.org', code: codes[2] },
    }),
    await ada.send('askAssistant', { body: { congressId, question: WORDS } }),
  ]) {
    assert.equal(reply.status, 500);
  }

  await eventually(() => server.output.stdout.includes('/assistant failed'));
  const { stdout, stderr } = await server.stop();
  const log = stdout + stderr;
  assert.match(log, /sign-in code failed.*554/);
  assert.match(log, /socket event failed.*broken/);
  assert.match(log, /auth\/verify failed.*broken/);
  const secrets = [WORDS, ...codes, ...[first, second].flatMap(Object.values)];
  assert.deepEqual(
    secrets.filter(secret => RegExp(`(?<!\\d)${secret}(?!\\d)`).test(log)),
    [],
  );
});
