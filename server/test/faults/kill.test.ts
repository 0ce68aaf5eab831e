import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { importFile } from '../../src/import/importFile';
import { bundledCommand, startCli } from '../support/cli';
import { apiClient } from '../support/client';
import { REPOSITORY } from '../support/programmes';
import { POSTGRES_URL, scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

/** Each round kills an import and a server. PostgreSQL outlives both, so it has less to show. */
const ROUNDS = Number(process.env.KILL_ROUNDS ?? (POSTGRES_URL ? 4 : 25));
const SESSIONS = 30;
const TALKS = 5 * SESSIONS;

const sheet = join(scratchFolder(), 'programme.csv');

/** Every title and abstract names its edition, so a mix of two imports shows. */
function writeEdition(edition: number) {
  const rows = Array.from({ length: TALKS }, (_, talk) => {
    const session = talk % SESSIONS;
    const mark = `edition-${edition}`;
    return `S${session},Session ${mark},2027-04-06 09:00-10:00,Hall ${session},${talk},Talk ${mark},${`${mark} `.repeat(50)}`;
  });
  writeFileSync(
    sheet,
    `Session code,Session title,When,Room,Talk number,Talk title,Abstract\n${rows.join('\n')}\n`,
  );
}
const editionsIn = (text: string) => [
  ...new Set(text.match(/(?<=edition-)\d+/g)?.map(Number)),
];

test(`after ${2 * ROUNDS} kills every acknowledged write is there, and the programme is whole`, async t => {
  const setUp = await startTestServer();
  t.after(setUp.close);
  const { settings, db } = setUp.context;
  writeEdition(0);
  const report = await importFile(setUp.context, sheet, { timezone: 'UTC' });
  const congressId = report.congressId!;
  const params = { congressId };
  const ada = await setUp.member(congressId, 'ada@example.org', 'organizer');
  const ben = await setUp.member(congressId, 'ben@example.org');
  const { id: conversationId } = await ada.call('openConversation', {
    body: { congressId, personId: ben.id },
  });
  const talks = await db.selectFrom('talks').select('id').execute();
  // With no connection left open, each start has to recover what the kill left.
  await setUp.stop();

  const command = await bundledCommand();
  const starredAt = new Map<string, string>();
  let stamp = Date.now() - 86_400_000;
  let messagesAcknowledged = 0;
  let [edition, importsCutShort] = [0, 0];
  let possibleEditions = [edition];
  type Client = ReturnType<typeof apiClient>;

  async function keepStarring(client: Client) {
    for (;;) {
      const id = talks[++stamp % TALKS]!.id;
      const changedAt = new Date(stamp).toISOString();
      const reply = await client
        .send(stamp % 7 ? 'putStar' : 'deleteStar', {
          params: { id },
          query: { changedAt },
        })
        .catch(() => null);
      if (!reply) {
        return;
      }
      assert.equal(reply.status, 200);
      starredAt.set(id, changedAt);
      await reply.arrayBuffer().catch(() => {});
    }
  }

  /** Like the app, begins with the message that was never acknowledged. */
  function keepSending({
    socket,
    send,
    closed,
  }: Awaited<ReturnType<Client['connect']>>) {
    const sendNext = () => {
      const body = String(messagesAcknowledged + 1);
      send({ type: 'message.send', conversationId, clientId: body, body });
    };
    socket
      .on('error', () => {})
      .on('message', frame => {
        if (JSON.parse(String(frame)).type === 'message.ack') {
          messagesAcknowledged++;
          sendNext();
        }
      });
    sendNext();
    return closed;
  }

  /** Runs the importer's own process, and kills it `delay` after it reaches `stage`. */
  async function killImport(
    next: number,
    stage: string,
    delay: number,
    onStart: () => void,
  ) {
    writeEdition(next);
    const worker = fork(join(REPOSITORY, 'dist/importWorker.js'), {
      execArgv: [],
    });
    possibleEditions = [edition, next];
    worker.on('message', (state: any) => {
      if (state.status === 'done') {
        possibleEditions = [next];
      } else if (state.stage === 'reading') {
        onStart();
      } else if (state.stage === stage) {
        void (delay ? sleep(delay) : Promise.resolve()).then(() =>
          worker.kill('SIGKILL'),
        );
      }
      assert.notEqual(state.status, 'refused', state.message);
    });
    worker.send({
      settings,
      clockSkew: 0,
      path: sheet,
      options: { congress: congressId },
    });
    const [code] = await once(worker, 'close');
    assert.ok(!code, 'The import failed by itself.');
  }

  async function checkWrites(client: Client) {
    const { stars } = await client.call('listStars', { params });
    const stored = new Map(stars.map(star => [star.id, star]));
    for (const [id, changedAt] of starredAt) {
      const star = stored.get(id);
      assert.ok(
        star && Date.parse(star.changedAt) >= Date.parse(changedAt),
        id,
      );
      assert.equal(star.starred, Date.parse(star.changedAt) % 7 !== 0);
    }
    // A lost or doubled message would put the numbers out of step for good.
    const { messages } = await client.call('listMessages', {
      params: { conversationId },
    });
    assert.ok((messages.at(-1)?.seq ?? 0) >= messagesAcknowledged);
    assert.deepEqual(
      messages.map(message => Number(message.body)),
      messages.map(message => message.seq),
    );
  }

  async function checkProgramme(client: Client) {
    const { parts }: any = await client.call('getBundle', { params });
    let bundle = '';
    for (const { hash } of parts) {
      bundle += JSON.stringify(
        await client.call('getPart', { params: { congressId, hash } }),
      );
    }
    const tables = await (
      await client.send('exportProgramme', { params })
    ).text();
    const [found, ...others] = editionsIn(bundle + tables);
    assert.deepEqual(others, []);
    assert.ok(possibleEditions.includes(found!));
    for (const text of [bundle, tables]) {
      assert.equal(text.match(/Talk edition/g)?.length, TALKS);
    }
    importsCutShort += Number(found !== possibleEditions.at(-1));
    edition = found!;
  }

  async function restart() {
    const server = await startCli(['serve', '--data', settings.dataDir], {
      command,
      env: setUp.env,
    });
    t.after(() => server.stop());
    const client = apiClient(server.url, ada.accessToken);
    await checkWrites(client);
    await checkProgramme(client);
    return { server, client };
  }

  const plans = fc.sample(
    fc.noBias(
      fc.record({
        stage: fc.constantFrom('saving', 'publishing'),
        importDelay: fc.oneof(fc.constant(0), fc.nat(120)),
        serverDelay: fc.nat(60),
      }),
    ),
    { seed: 8, numRuns: ROUNDS },
  );
  for (const [round, { stage, importDelay, serverDelay }] of plans.entries()) {
    const { server, client } = await restart();
    const device = await client.connect();
    const writers: Promise<unknown>[] = [];
    await killImport(round + 1, stage, importDelay, () =>
      writers.push(keepSending(device), keepStarring(client)),
    );
    await sleep(serverDelay);
    const { stderr, stdout } = await server.stop('SIGKILL');
    await Promise.all(writers);
    assert.doesNotMatch(stdout + stderr, /failed/);
  }
  await (await restart()).server.stop();

  t.diagnostic(
    `${messagesAcknowledged} messages, ${starredAt.size} stars, ${importsCutShort} of ${ROUNDS} imports cut short`,
  );
  assert.ok(
    messagesAcknowledged > 0 && starredAt.size > 0 && importsCutShort > 0,
  );
});
