import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { plainText } from '../../src/import/markup';
import { needsRealProgrammes, realProgramme } from '../support/programmes';
import { calendar, frabXml, ICS, JSON_SCHEDULE, XML } from './samples';
import { importBench } from './support';

const { create, read } = await importBench();
const OWN_ZONE = { timezone: undefined };

test('XML, JSON and iCalendar give the same session, in the zone that they name', async () => {
  for (const content of [
    XML,
    XML.replace(/&lt;(\/?\w+)&gt;/g, '<$1>'),
    JSON_SCHEDULE,
    ICS,
    ICS.replaceAll('\r\n', '  \r'),
  ]) {
    const [{ title, startsAt, endsAt, room, speakers, abstract }] = (
      await read(content, OWN_ZONE)
    ).sessions as any;
    assert.deepEqual(
      [title, startsAt, endsAt, room, speakers, abstract],
      [
        'Sepsis & shock',
        '2025-04-13T07:30:00.000Z',
        '2025-04-13T09:00:00.000Z',
        'Hall A',
        ['Zoë Weiß'],
        'One, p<0.05\n\n10^6 cells',
      ],
    );
  }
  const { name, timezone, startDate } = await (
    await create(XML, OWN_ZONE)
  ).row();
  assert.deepEqual(
    [name, timezone, startDate],
    ['Heart Days', 'Europe/Vienna', '2025-04-13'],
  );
});

test('markup becomes paragraphs, and comparisons stay', () => {
  assert.equal(
    plainText('a<b and c>d, Vec<T>, x < 3 &amp; R&D\nnext'),
    'a<b and c>d, Vec<T>, x < 3 & R&D\nnext',
  );
  assert.equal(
    plainText(
      '<h2>Aims</h2><ul><li>one</li><li>two</li></ul><script>run()</script>',
    ),
    'Aims\n\n• one\n• two',
  );
});

test("Pentabarf's small hours belong to the next date", async () => {
  const late = frabXml(
    '<event id="0"><start>01:00</start><duration>00:30</duration><title>Late</title></event>',
    '<day_change>06:00</day_change>',
  );
  assert.equal(
    (await read(late)).sessions[0]!.startsAt,
    '2025-04-13T23:00:00.000Z',
  );
  await assert.rejects(read(late, OWN_ZONE), { code: 'import_no_zone' });
});

test("a calendar's repeats, exceptions, own zones and unusable events", async () => {
  const outlookZone =
    'BEGIN:VTIMEZONE\nTZID:Tokyo Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0900\nTZOFFSETTO:+0900\nEND:STANDARD\nEND:VTIMEZONE\n';
  const { sessions, problems } = await read(
    calendar(
      [
        'UID:r\nSUMMARY:Run\nDTSTART;TZID=Europe/Vienna:20250329T070000\nDURATION:PT1H\nRRULE:FREQ=DAILY;UNTIL=20250401T050000Z\nEXDATE;TZID=Europe/Vienna:20250330T070000',
        'UID:r\nSUMMARY:Late run\nRECURRENCE-ID;TZID=Europe/Vienna:20250331T070000\nDTSTART:20250331T080000Z\nDURATION:PT1H',
        'UID:t\nSUMMARY:Tokyo\nDTSTART;TZID=Tokyo Standard Time:20250402T180000\nDURATION:PT1H',
        'UID:c\nSUMMARY:Off\nSTATUS:CANCELLED\nDTSTART:20250402T180000Z',
        'UID:d\nSUMMARY:Congress\nDTSTART;VALUE=DATE:20250329',
        'UID:b\nSUMMARY:Broken\nDTSTART:soon',
        'UID:y\nSUMMARY:Yearly\nDTSTART:20250403T090000\nRRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
      ],
      outlookZone,
    ),
  );
  assert.deepEqual(
    sessions.map(({ title, startsAt }) => `${title} ${startsAt.slice(5, 16)}`),
    [
      'Run 03-29T06:00',
      'Late run 03-31T08:00',
      'Run 04-01T05:00',
      'Tokyo 04-02T09:00',
      'Yearly 04-03T07:00',
    ],
  );
  assert.deepEqual(problems, [
    'event number 5: all_day',
    'event number 6: bad_time',
    'event number 7: unread_repeats',
  ]);
});

const real = (name: string) => readFileSync(realProgramme(name));

test(
  'published programmes import as counted, and a second time changes nothing',
  needsRealProgrammes,
  async () => {
    const expectations = Object.entries<any>(
      JSON.parse(String(real('expected.json'))),
    );
    assert.ok(expectations.length > 0);
    for (const [name, { flags, ...expected }] of expectations) {
      const congress = await create(real(name), { timezone: flags[1] });
      const { sessions, talks, rooms, firstStart, lastEnd, problems } =
        congress.report;
      assert.deepEqual(
        { name, sessions, talks, rooms, firstStart, lastEnd, problems },
        { name, ...expected, problems: [] },
      );
      await congress.again(real(name));
      assert.equal((await congress.row()).programmeVersion, 1, name);
      if (name === 'fosdem-2026-january.xml') {
        const { added, removed, moved } = await congress.again(
          real('fosdem-2026-final.xml'),
        );
        assert.deepEqual(
          { added, removed, moved },
          { added: 48, removed: 12, moved: 59 },
        );
      }
    }
  },
);
