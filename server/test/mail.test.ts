import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR } from '@congress/core/time/zone';
import { keyedHash } from '../src/auth/keyedHash';
import { openContext } from '../src/context';
import { queueMail, sendQueuedMail } from '../src/mail/queue';
import { eventually } from './support/client';
import { startMailServer } from './support/mailServer';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const mail = await startMailServer();
const server = await startTestServer({
  env: { SMTP_URL: mail.url, LOG_LEVEL: 'silent' },
});
after(() => {
  mail.close();
  return server.close();
});
beforeEach(() => mail.turn('up'));

const { context } = server;
const { congressId } = await seedCongress(context);
const KNOWN = 'known@example.org';
await server.ticket(congressId, KNOWN);

async function askForCode(email: string, language?: string) {
  const reply = await server.anonymous.send('requestCode', {
    body: { email, language },
  });
  return { status: reply.status, ...((await reply.json()) as any) };
}
const SENT = { status: 200, delivery: 'mail' };

const queued = () => context.db.selectFrom('mailQueue').select('id').execute();

async function issue(...emails: string[]) {
  const organizer = await server.member(
    congressId,
    'olga@example.org',
    'organizer',
  );
  await organizer.call('issueTickets', {
    params: { congressId },
    body: { emails },
  });
}

test("a code goes by mail in the user's language, and not to the terminal", async () => {
  const email = 'reader@example.org';
  assert.deepEqual(await askForCode(email, 'de'), SENT);
  const code = await mail.codeFor(email);
  assert.match(mail.mailsTo(email)[0]!, /Subject: Ihr Anmeldecode/);
  await server.anonymous.call('verifyCode', { body: { email, code } });
  assert.deepEqual(server.printed, []);
});

test('while the mail server is down, known and unknown addresses hear so alike, and lose no tries', async () => {
  mail.turn('down');
  for (let tries = 0; tries < 6; tries++) {
    const answer = await askForCode(KNOWN);
    assert.equal(answer.code, 'mail_failed');
    assert.deepEqual(await askForCode('unknown@example.org'), answer);
  }
  assert.deepEqual(
    await context.db.selectFrom('signInCodes').selectAll().execute(),
    [],
  );
  mail.turn('up');
  assert.deepEqual(await askForCode(KNOWN), SENT);
});

test("a mailbox that doesn't exist is a refusal for that address alone", async () => {
  assert.equal((await askForCode('nobody@example.org')).code, 'mail_failed');
  assert.deepEqual(await askForCode('somebody@example.org'), SENT);
});

test("past the cap on strangers, a mail's fate doesn't show who is known", async () => {
  await server.ticket(congressId, 'nobody@known.example.org');
  await context.write(({ db }) =>
    db
      .updateTable('quotas')
      .set({ used: 500 })
      .where('key', '=', keyedHash(context, 'strangers', '127.0.0.1'))
      .execute(),
  );
  const before = mail.mailsTo(KNOWN).length;
  for (const email of ['nobody@known.example.org', 'new@example.org', KNOWN]) {
    assert.deepEqual(await askForCode(email), SENT);
  }
  await eventually(() => mail.mailsTo(KNOWN).length > before);
  assert.deepEqual(mail.mailsTo('new@example.org'), []);
  server.advanceClock(HOUR);
});

test('a mail server that hangs blocks no request, and loses no ticket mail across a restart', async () => {
  assert.deepEqual(await askForCode('early@example.org'), SENT);
  mail.turn('silent');
  const guests = Array.from({ length: 12 }, (_, n) => `guest${n}@example.org`);
  await issue(...guests);
  await eventually(() => mail.openSockets() > 0);
  await issue('nobody@example.org');
  assert.deepEqual(await askForCode('patient@example.org'), SENT);
  assert.equal((await queued()).length, 13);

  mail.turn('down');
  await server.restart();
  server.advanceClock(HOUR);
  mail.turn('up');
  await eventually(async () => (await queued()).length === 0);
  for (const guest of guests) {
    assert.equal(mail.mailsTo(guest).length, 1);
    assert.match(mail.mailsTo(guest)[0]!, /Your ticket for Test Congress/);
  }
});

test('with no mail server, a long queue is dropped aloud, and leaves turns for requests', async () => {
  // Due only on this test's clock, so that the running server leaves them alone.
  const later = context.now() + HOUR;
  const mails = Array.from({ length: 1200 }, (_, n) => ({
    recipient: `many${n}@example.org`,
    subject: '',
    body: '',
  }));
  await context.write(transaction =>
    queueMail({ ...transaction, now: later }, mails),
  );
  const happened: string[] = [];
  const ahead = await openContext(context.settings, {
    now: () => later,
    print(line) {
      happened.push(line.replace(/many\d+/, 'many'));
      setImmediate(() => happened.push('a turn'));
    },
  });
  await sendQueuedMail(ahead, null, new AbortController().signal).finally(
    ahead.close,
  );
  assert.deepEqual(
    happened,
    [499, 499, 199].flatMap(more => [
      `No mail went to many@example.org and ${more} more, because SMTP_URL isn't set.`,
      'a turn',
    ]),
  );
  assert.deepEqual(await queued(), []);
});
