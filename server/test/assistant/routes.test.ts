import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { HOUR } from '@congress/core/time/zone';
import { editProgramme } from '../../src/bundle/publish';
import { seedCongress } from '../support/seedCongress';
import { startTestServer, type TestServer } from '../support/testServer';

let modelReplies: (response: ServerResponse) => void;
const sentToModel: any[] = [];
const model = createServer(async (request, response) => {
  sentToModel.push({
    url: request.url,
    headers: request.headers,
    ...JSON.parse(await text(request)),
  });
  modelReplies(response);
}).listen(0, '127.0.0.1');
await once(model, 'listening');

const now = '2027-04-06T21:00:00Z';
const plain = await startTestServer({ now });
const withModel = await startTestServer({
  now,
  env: {
    ASSISTANT_URL: `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1/`,
    ASSISTANT_MODEL: 'small',
    LOG_LEVEL: 'silent',
  },
});
after(async () => {
  model.closeAllConnections();
  model.close();
  await Promise.all([plain.close(), withModel.close()]);
});

const at = (day: number, hour: number) => ({
  start: Date.UTC(2027, 3, day, hour),
  end: Date.UTC(2027, 3, day, hour + 1),
});

async function delegate(server: TestServer) {
  const { congressId, ids } = await seedCongress(server.context, [
    { title: 'Opening', type: 'plenary', ...at(6, 8) },
    { title: 'Valves', track: 'Heart', ...at(7, 7) },
    { title: 'Stents', track: 'Heart', ...at(7, 7) },
    { title: 'Keynote one', type: 'plenary', ...at(7, 8) },
    { title: 'Keynote two', type: 'plenary', ...at(7, 9) },
    ...[10, 11, 12, 13].map(hour => ({
      title: `Skin ${hour}`,
      ...at(7, hour),
    })),
    { title: 'Rhythm', track: 'Heart', ...at(7, 14) },
  ]);
  const email = 'ada@example.org';
  const user = await server.member(congressId, email, 'attendee', {
    name: 'Ada Quill',
  });
  await server.context.write(({ db }) =>
    db
      .insertInto('stars')
      .values({
        userId: user.id,
        congressId,
        itemId: ids.Valves!,
        starred: 1,
        changedAt: 1,
      })
      .execute(),
  );
  const titleOf = (id: string) => Object.keys(ids).find(key => ids[key] === id);
  async function ask(question: string, language?: string, asker = user) {
    const { turns } = await asker.call('askAssistant', {
      body: { congressId, question, language },
    });
    return { text: turns[1]!.text, titles: turns[1]!.sessionRefs.map(titleOf) };
  }
  return { congressId, ids, user, ask };
}

test('answers come in the given language and are kept for their asker alone', async () => {
  const { ask, user, congressId } = await delegate(plain);
  const answer = await ask(' Plenarsitzungen an Tag 2 ', 'de');
  assert.deepEqual(answer.titles, ['Keynote one', 'Keynote two']);
  assert.match(answer.text, /Plenarsitzungen · Mittwoch, 7. April/);
  assert.match((await ask('astrology')).text, /^Nothing/);
  assert.match((await ask('hello')).text, /^Ask me/);
  assert.deepEqual((await ask('((*+?[\\')).titles, []);

  const params = { congressId };
  const { turns } = await user.call('listAssistantTurns', { params });
  assert.deepEqual(
    turns.slice(0, 3).map(turn => turn.text),
    [' Plenarsitzungen an Tag 2 ', answer.text, 'astrology'],
  );
  const other = await plain.member(congressId, 'other@example.org');
  assert.deepEqual(await other.call('listAssistantTurns', { params }), {
    turns: [],
  });
  await assert.rejects(
    ask('now', 'en', await plain.user('stranger@example.org')),
    { code: 'forbidden' },
  );
});

test('suggestions follow the stars and avoid their time, in every language', async () => {
  const { ask } = await delegate(plain);
  assert.deepEqual((await ask("what's on my agenda tomorrow?")).titles, [
    'Valves',
  ]);
  for (const question of [
    'What should I see tomorrow?',
    'Que me recommandez-vous demain ?',
    'Was sollte ich morgen sehen?',
    '¿Qué me recomienda mañana?',
  ]) {
    assert.deepEqual(
      (await ask(question)).titles,
      ['Keynote one', 'Keynote two', 'Skin 10', 'Skin 11', 'Rhythm'],
      question,
    );
  }
});

test('a cancelled session leaves the answers at once', async () => {
  const { ask, congressId, ids } = await delegate(plain);
  assert.deepEqual((await ask('stents')).titles, ['Stents']);
  await editProgramme(plain.context, congressId, async ({ db }, touched) => {
    await db
      .updateTable('sessions')
      .set({ cancelled: 1 })
      .where('id', '=', ids.Stents!)
      .execute();
    touched.sessions.push(ids.Stents!);
  });
  assert.deepEqual((await ask('stents')).titles, []);
});

test("30 questions a day are answered, until the congress's midnight", async () => {
  const { ask, user } = await delegate(plain);
  const outcomes = await Promise.allSettled(
    Array.from({ length: 35 }, () => ask('stents')),
  );
  assert.equal(outcomes.filter(each => each.status === 'fulfilled').length, 30);
  await assert.rejects(ask('stents'), { status: 429, code: 'assistant_limit' });
  plain.advanceClock(HOUR);
  assert.deepEqual(
    (await ask('stents', 'en', await plain.user(user.email))).titles,
    ['Stents'],
  );
});

const saying = (content: unknown) => (response: ServerResponse) =>
  response.end(
    JSON.stringify({
      choices: [{ message: { content: JSON.stringify(content) } }],
    }),
  );

test('a model words the answer from the programme, the question and the stars alone', async () => {
  const { ask, user } = await delegate(withModel);
  modelReplies = response =>
    setTimeout(saying({ answer: 'Try the second.', ids: [2] }), 200, response);
  assert.deepEqual(await ask('plenaries on day 2'), {
    text: 'Try the second.',
    titles: ['Keynote two'],
  });
  const sent = sentToModel.at(-1);
  assert.deepEqual([sent.url, sent.model], ['/v1/chat/completions', 'small']);
  const { sessions, ...rest } = JSON.parse(sent.messages[1].content);
  assert.deepEqual(rest, {
    question: 'plenaries on day 2',
    language: 'en',
    starred: ['Valves'],
  });
  assert.equal(sessions[0].time, '10:00–11:00');
  for (const secret of [user.id, user.email, user.accessToken, 'Quill']) {
    assert.ok(!JSON.stringify(sent).includes(secret));
  }
});

test('a model that invents, babbles, fails or hangs gives way to the plain answer', async () => {
  const { ask } = await delegate(withModel);
  const faults: (typeof modelReplies)[] = [
    saying({ answer: 'See the gala.', ids: [1, 3] }),
    saying({ answer: 'See the gala.', ids: [] }),
    saying({ answer: 'Nul \0', ids: [1] }),
    saying('Certainly!'),
    response => response.end('<html>'),
    response => response.writeHead(500).end(),
    response => response.destroy(),
    response => response.write('{"choices":'),
  ];
  for (modelReplies of faults) {
    const before = sentToModel.length;
    const answer = await ask('plenaries on day 2');
    assert.equal(sentToModel.length, before + 1);
    assert.match(answer.text, /^Here is what I found/);
    assert.deepEqual(answer.titles, ['Keynote one', 'Keynote two']);
  }
});
