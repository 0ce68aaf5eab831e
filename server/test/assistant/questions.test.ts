import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { DateTime } from 'luxon';
import { findEntries } from '@congress/core/assistant/findEntries';
import { understand } from '@congress/core/assistant/understand';
import { readKnowledge } from '../../src/assistant/knowledge';
import { writeProgrammeCsv } from '../../src/demo/programmeCsv';
import { readForExport } from '../../src/export/exportProgramme';
import { importFile } from '../../src/import/importFile';
import { needsRealProgrammes, realProgramme } from '../support/programmes';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import {
  DEMO,
  ECCMID,
  MIDL,
  NOTHING,
  type Question,
  type Row,
} from './questions';

const server = await startTestServer();
after(() => server.close());

async function rowsOf(congressId: string, zone: string) {
  const { sessions } = await readForExport(server.context.db, congressId);
  const local = (instant: number) => DateTime.fromMillis(instant, { zone });
  const hours = (instant: number) =>
    local(instant).hour + local(instant).minute / 60;
  return sessions.map((session): Row & { id: string } => {
    const entries = [session, ...session.talks];
    return {
      id: session.id,
      day:
        local(session.startsAt).ordinal -
        local(sessions[0]!.startsAt).ordinal +
        1,
      start: hours(session.startsAt),
      end: hours(session.endsAt),
      type: session.type,
      label: session.typeLabel ?? '',
      code: session.code ?? '',
      room: session.room ?? '',
      track: session.track ?? '',
      titles: entries.map(entry => entry.title).join('\n'),
      people: [...session.chairs, ...entries.flatMap(entry => entry.speakers)]
        .map(person => person.name)
        .join('\n'),
    };
  });
}

/** An answer is right only if it has exactly the expected sessions. */
async function score(
  t: TestContext,
  file: string,
  timezone: string,
  time: string,
  questions: Question[],
) {
  const congressId = (await importFile(server.context, file, { timezone }))
    .congressId!;
  const now = DateTime.fromISO(time, { zone: timezone }).toMillis();
  const rows = await rowsOf(congressId, timezone);
  const knowledge = await readKnowledge(server.context.db, congressId);
  const wrong = questions.flatMap(([text, isAnswer]) => {
    const expected = rows.filter(isAnswer).map(row => row.id);
    assert.equal(expected.length === 0, isAnswer === NOTHING, `label: ${text}`);
    const entries = findEntries(
      knowledge,
      understand(text, knowledge, now),
      [],
      now,
    );
    const found = new Set(entries.map(entry => entry.session.id));
    found.forEach(id =>
      assert.ok(
        rows.some(row => row.id === id),
        text,
      ),
    );
    return found.size === expected.length && expected.every(id => found.has(id))
      ? []
      : [`${text} (${found.size} sessions for ${expected.length})`];
  });
  t.diagnostic(
    `${questions.length - wrong.length} of ${questions.length} right. ${wrong.join('; ')}`,
  );
  assert.ok(wrong.length <= questions.length / 10, wrong.join('\n'));
}

test('the assistant gets at least 90% right on the demo', async t => {
  const file = `${scratchFolder()}/demo.csv`;
  await writeProgrammeCsv(file, { size: 'small', startDate: '2027-04-06' });
  await score(t, file, 'Europe/Vienna', '2027-04-06T11:20', DEMO);
});

test(
  'the assistant gets at least 90% right on ECCMID',
  needsRealProgrammes,
  t =>
    score(
      t,
      realProgramme('eccmid-2025.csv'),
      'Europe/Vienna',
      '2025-04-12T09:00',
      ECCMID,
    ),
);

test('the assistant gets at least 90% right on MIDL', needsRealProgrammes, t =>
  score(
    t,
    realProgramme('midl-2023.csv'),
    'America/Chicago',
    '2023-07-10T10:00',
    MIDL,
  ),
);
