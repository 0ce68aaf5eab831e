import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import type { ImportOptions } from '../../src/import/importFile';
import { readPeople } from '../../src/import/sheet/people';
import { REPOSITORY } from '../support/programmes';
import { csv, HEADER, ROWS, workbook } from './samples';
import { importBench, lines } from './support';

const { create, read } = await importBench();
const PLAIN = csv([HEADER, ...ROWS]);
const reference = await read(PLAIN);

test('a row for each talk gives sessions with their talks and people', () => {
  const [sepsis, valves] = reference.sessions;
  assert.deepEqual(reference.problems, []);
  assert.deepEqual(
    [sepsis!.startsAt, sepsis!.endsAt, sepsis!.room, sepsis!.chairs],
    [
      '2025-04-13T07:30:00.000Z',
      '2025-04-13T09:00:00.000Z',
      'Salle Fürst',
      ['Zoë Weiß', 'Bo Chen'],
    ],
  );
  assert.deepEqual(
    sepsis!.talks.map(talk => [
      talk.title,
      talk.speakers,
      talk.abstract,
      talk.startsAt,
    ]),
    [
      ['Fluids', ['Ann Lee', 'José Núñez'], ROWS[0]![8], null],
      ['Steroids', ['Bo Chen'], null, null],
    ],
  );
  assert.equal(valves!.talks.length, 1);
});

const withHeader = (header: string) => csv([header.split('|'), ...ROWS]);
const dateCell = (iso: string, format: string) => ({
  type: Date,
  value: new Date(iso),
  format,
});
const typedRows = ROWS.map(([title, date, start, end, ...rest]) => [
  title,
  dateCell(date!, 'dd/mm/yyyy'),
  ...[start, end].map(time => dateCell(`1899-12-30T${time}Z`, 'hh:mm')),
  ...rest,
]);

const SAVED_AS: Record<string, string | Uint8Array | Promise<Uint8Array>> = {
  semicolons: csv([HEADER, ...ROWS], ';'),
  'tabs in UTF-16': iconv.encode(csv([HEADER, ...ROWS], '\t'), 'utf16le', {
    addBOM: true,
  }),
  'big-endian UTF-16': iconv.encode(PLAIN, 'utf16be', { addBOM: true }),
  'Windows-1252 with CRLF': iconv.encode(
    PLAIN.replaceAll('\n', '\r\n'),
    'windows-1252',
  ),
  'UTF-16 with no byte-order mark': iconv.encode(PLAIN, 'utf16le'),
  'a title that begins like a bitmap': `BMT Days\n${PLAIN}`,
  'a byte-order mark and no last line break': `\ufeff${PLAIN.trimEnd()}`,
  'a title repeated with other punctuation': csv([
    HEADER,
    ROWS[0]!,
    ROWS[1]!.with(0, 'SEPSIS – today.'),
    ROWS[2]!,
  ]),
  'failed look-ups in place of empty cells': csv([
    HEADER,
    ROWS[0]!,
    ROWS[1]!.with(8, '#REF!'),
    ROWS[2]!.with(5, '#NV'),
  ]),
  'decomposed accents': PLAIN.normalize('NFD'),
  'title rows and empty rows': `sep=;\nHeart Days, Vienna, draft 3\n\n${csv([HEADER, ROWS[0]!, ['', ''], ROWS[1]!, HEADER, ROWS[2]!], ';')};;;\n`,
  'columns in reverse and in capitals': csv(
    [HEADER.map(name => name.toUpperCase()), ...ROWS].map(row =>
      row.toReversed(),
    ),
  ),
  French: withHeader(
    "Titre de la séance|Jour|Heure de début|Heure de fin|Salle|Modérateurs|Titre de l'intervention|Intervenant(s)|Résumé",
  ),
  German: withHeader(
    'Sitzung|Datum|Beginn|Ende|Raum|Vorsitz|Vortragstitel|Referent*innen|Zusammenfassung',
  ),
  Spanish: withHeader(
    'Sesión|Fecha|Hora de inicio|Hora de fin|Sala|Moderadores|Título|Ponentes|Resumen',
  ),
  "an export's names": withHeader(
    'session_name|*Date|startTime|Time End|Room/Location|Session Chairs|paper_title|Authors|Description',
  ),
  'session cells left blank after the first row': csv([
    HEADER,
    ROWS[0]!,
    ROWS[1]!.map((cell, at) => (at < 6 ? '' : cell)),
    ROWS[2]!,
  ]),
  'a heading for each day': csv([
    HEADER.toSpliced(1, 1),
    ['Sunday, 13 April 2025'],
    ...ROWS.slice(0, 2).map(row => row.toSpliced(1, 1)),
    ['Montag, 14.04.2025'],
    ROWS[2]!.toSpliced(1, 1),
  ]),
  'XLSX with real dates and times': workbook({
    Programme: [HEADER, ...typedRows],
  }),
  'XLSX with a sheet for each day': workbook({
    '13 April 2025': [HEADER, ...ROWS.slice(0, 2)].map(row =>
      row.toSpliced(1, 1),
    ),
    '14 April 2025': [HEADER, ROWS[2]!].map(row => row.toSpliced(1, 1)),
  }),
};
for (const [way, content] of Object.entries(SAVED_AS)) {
  test(`the same programme with ${way}`, async () =>
    assert.deepEqual(await read(await content), reference));
}

const FIRST_DAY = { startDate: '2025-04-12' };
const TIMES: [header: string, cells: string, options?: ImportOptions][] = [
  ['Start|End', '2025-04-13T09:30:00+02:00|2025-04-13T12:00:00.000Z'],
  ['Start|End', '2025-04-13T03:30-04:00|20250413T120000Z'],
  ['Start|End', '13/04/2025 09:30|13/04/2025 14:00'],
  ['Start|End', '45760.395833|45760,583333'],
  ['Date|Start|End', '13.04.2025|9.30|14.00 Uhr'],
  ['Date|Start|End', '13.4.25|0930|1400'],
  ['Date|Start|End', '4/13/2025|9:30 a.m.|2:00 p.m.'],
  ['Date|Start|End', 'Sunday, April 13th, 2025|9:30AM|2 PM'],
  ['Date|Start|End', 'dim. 13 avril 2025|9h30|14h'],
  ['Date|Start|End', '13 de abril de 2025|09:30:00|2:00 p. m.'],
  ['Date|Start|End', '13-Apr-25|9 h 30|14 h 00'],
  ['Date|Start|End', '45760|0.3958333333|0.5833333333'],
  ['Date|Start (UTC)|End (UTC)', '2025/04/13|07:30|12:00'],
  ['Date|Time', '13. April 2025|09:30–14:00 CEST'],
  ['Date|Time', '13 April 2025|9:30 - 2:00 pm'],
  ['Date|Time', '2025-04-13 00:00:00|de 9h30 à 14h00'],
  ['When', '13 April 2025, 09:30-14:00'],
  ['Date|Start|Duration', '2025-04-13|09:30|270'],
  ['Date|Start|Duration', '2025-04-13|09:30|270.0'],
  ['Date|Start|Duration', '2025-04-13|09:30|2,7E+02'],
  ['Date|Start|Duration', '2025-04-13|09:30|4:30'],
  ['Date|Start|Duration', '2025-04-13|09:30|4h 30min'],
  ['Date|Start|Duration', '2025-04-13|09:30|PT4H30M'],
  ['Date|Start|Duration', '2025-04-13|09:30|0.1875'],
  ['Date|Start|Duration (hours)', '2025-04-13|09:30|4,5'],
  ['Date|Time', 'Sun 13 April|09:30-14:00', FIRST_DAY],
  ['Date|Time', 'So, 13.04.|09:30-14:00', FIRST_DAY],
  ['Day|Time', 'Day 2|09:30-14:00', FIRST_DAY],
  ['Day|Time', 'Sunday|09:30-14:00', FIRST_DAY],
  ['Time', '09:30-14:00', { startDate: '2025-04-13' }],
];
test('dates and times in their usual spellings', async () => {
  for (const [header, cells, options] of TIMES) {
    const { sessions } = await read(
      csv([`Title|${header}`.split('|'), `Valves|${cells}`.split('|')]),
      options,
    ).catch(error => assert.fail(`${cells}: ${error.message}`));
    assert.deepEqual(
      [cells, sessions[0]!.startsAt, sessions[0]!.endsAt],
      [cells, '2025-04-13T07:30:00.000Z', '2025-04-13T12:00:00.000Z'],
    );
  }
});

test("what can't be decided is refused with the option that settles it", async () => {
  const sheet = (date: string) =>
    lines('Title,Date,Time', `Valves,${date},09:00-10:00`);
  await assert.rejects(
    read(sheet('2025-04-03'), { timezone: undefined }),
    /--timezone/,
  );
  await assert.rejects(
    read(sheet('2025-04-03'), { timezone: 'Vienna' }),
    /"Vienna" isn't a time zone/,
  );
  await assert.rejects(read(sheet('3 April')), /--start-date/);
  await assert.rejects(
    read(lines('Title,Time', 'Valves,09:00-10:00')),
    /--start-date/,
  );
  await assert.rejects(
    read(lines('Title,Date,Start,Over by', 'Valves,2025-04-03,09:00,10:00')),
    /"Over by".*--column end=/,
  );
  await assert.rejects(read(sheet('03/04/2025')), /03\/04.*--date-order/);
  for (const [dateOrder, day] of [
    ['dmy', '2025-04-03'],
    ['mdy', '2025-03-04'],
  ] as const) {
    const congress = await create(sheet('03/04/2025'), { dateOrder });
    assert.equal((await congress.row()).startDate, day);
    assert.equal((await congress.again(sheet('03/04/2025'))).moved, 0);
  }
});

test('unknown columns are reported, and a mapping lasts', async () => {
  const sheet = lines(
    'Was,Wann,Wo,Notes',
    'Valves,2025-04-13 09:00-10:00,Hall B,private',
  );
  await assert.rejects(read(sheet), /"Was", "Wann".*--column session=/);
  await assert.rejects(
    read(PLAIN, { columns: { Saal: 'room' } }),
    /no column "Saal"/,
  );
  const congress = await create(sheet, {
    columns: { was: 'session', Wann: 'start', Wo: 'room' },
  });
  assert.deepEqual(congress.report.unknownColumns, ['Notes']);
  assert.equal(
    (await congress.again(sheet.replace('Hall B', 'Hall C'))).moved,
    1,
  );
});

test("rows that can't be scheduled are named, and the rest is imported", async () => {
  const { sessions, problems } = await read(
    lines(
      'Title,Date,Start,End',
      'Party,2025-04-13,22:00,01:00',
      'Fine,2025-04-13,09:00,10:00',
      ',2025-04-13,09:00,10:00',
      'A,,09:00,10:00',
      'B,2025-02-30,09:00,10:00',
      'C,2025-04-13,TBA,10:00',
      'D,2025-04-13,09:00,',
      'E,2025-04-13,10:30,09:00',
      'F,2052-04-13,09:00,10:00',
      'G, with a comma,2025-04-13,09:00,10:00',
    ),
  );
  assert.deepEqual(
    sessions.map(session => session.endsAt),
    ['2025-04-13T08:00:00.000Z', '2025-04-13T23:00:00.000Z'],
  );
  assert.deepEqual(
    problems,
    [
      'no_title',
      'no_date',
      'bad_date',
      'bad_time',
      'no_end',
      'end_before_start',
      'far_date',
      'extra_cells',
    ].map((code, at) => `row ${at + 4}: ${code}`),
  );
});

test("an afternoon on a 12-hour clock isn't taken for the night", async () => {
  const { problems } = await read(
    lines(
      'Title,Date,Time',
      'A,2025-04-13,9:00-10:00',
      'B,2025-04-13,2:00-3:00',
    ),
  );
  assert.deepEqual(problems, ['row 3: unclear_hour']);
});

test('timed talks make one session, and a repeated title makes several', async () => {
  const { sessions } = await read(
    lines(
      'Session,Date,Time,Title',
      'Diet,2025-04-13,09:00-09:20,Fats',
      'Diet,2025-04-13,09:20-09:45,Salt',
      'Coffee,2025-04-13,09:45-10:00,',
      'Posters,2025-04-13,10:00-11:00,P1',
      'Posters,2025-04-13,10:00-11:00,P2',
      'Posters,2025-04-13,11:00-12:00,P3',
      'Posters,2025-04-13,11:00-12:00,P4',
      'Coffee,2025-04-13,12:00-12:15,',
    ),
  );
  const clock = (iso: string | null) => iso?.slice(11, 16) ?? 'untimed';
  assert.deepEqual(
    sessions.map(each =>
      [
        each.title,
        clock(each.endsAt),
        ...each.talks.map(talk => clock(talk.startsAt)),
      ].join(' '),
    ),
    [
      'Diet 07:45 07:00 07:20',
      'Coffee 08:00',
      'Posters 09:00 untimed untimed',
      'Posters 10:00 untimed untimed',
      'Coffee 10:15',
    ],
  );
});

test('a talk with no session becomes one, and says so', async () => {
  const { sessions, problems } = await read(
    lines(
      'Session,Title,When',
      ',Opening,2025-04-13 09:00-09:30',
      ',Lunch,2025-04-13 12:00-13:00',
    ),
  );
  assert.deepEqual(
    sessions.map(({ title, talks }) => [title, talks]),
    [
      ['Opening', []],
      ['Lunch', []],
    ],
  );
  assert.deepEqual(problems, ['row 2: own_session', 'row 3: own_session']);
});

test('layouts like those of calendars and submission systems', async () => {
  const LAYOUTS = [
    [
      'Subject,Start Date,Start Time,End Date,End Time,Location,Presenter',
      'Valves,04/13/2025,9:30 AM,04/13/2025,11:00 AM,Hall B,Eva Roth',
    ],
    [
      'ID,Proposal title,Session type,Duration,Speaker names,Room,Start,End',
      'X7,Valves,Talk,90,Eva Roth,Hall B,2025-04-13T07:30:00+00:00,2025-04-13T09:00:00+00:00',
    ],
    [
      'Title,Room,Start (date),Start (time),End (date),End (time),Speakers',
      'Valves,Hall B,2025-04-13,09:30:00,2025-04-13,11:00:00,Eva Roth',
    ],
    [
      'Session Id,Title,Speakers,Room,Scheduled At,Scheduled Duration',
      '81,Valves,Eva Roth,Hall B,13 Apr 2025 09:30 AM,90',
    ],
    [
      'event_key,name,event_start,event_end,event_type,venue,speakers',
      '5,Valves,4/13/2025 9:30,4/13/2025 11:00,Talk,Hall B,Eva Roth',
    ],
    [
      'Day,Date,Time,Hall,Topic,First name,Last name',
      'Sunday,13.04.2025,09.30-11.00,Hall B,Valves,Eva,Roth',
    ],
    [
      'Tag,Uhrzeit,Saal,Thema,Referent 1,Referent 2',
      '13.04.2025,9:30 bis 11 Uhr,Hall B,Valves,Eva Roth,',
    ],
    [
      'Session,Session name,From,To,Room name,Faculty',
      'S1,Valves,2025-04-13 09:30,11:00,Hall B,Eva Roth',
    ],
  ];
  for (const layout of LAYOUTS) {
    const { sessions, problems } = await read(lines(...layout));
    assert.deepEqual(
      [
        layout[0],
        problems,
        sessions.map(each => [
          each.title,
          each.startsAt,
          each.endsAt,
          each.room,
          each.speakers,
          each.talks,
        ]),
      ],
      [
        layout[0],
        [],
        [
          [
            'Valves',
            '2025-04-13T07:30:00.000Z',
            '2025-04-13T09:00:00.000Z',
            'Hall B',
            ['Eva Roth'],
            [],
          ],
        ],
      ],
    );
  }
});

test('lists of people', () => {
  const LISTS = {
    'Ann Lee, Bo Chen and Eva Roth': 'Ann Lee|Bo Chen|Eva Roth',
    'Ann Lee\nBo Chen | Eva Roth;': 'Ann Lee|Bo Chen|Eva Roth',
    'Lee, Ann; García López, María José': 'Lee, Ann|García López, María José',
    'van der Berg, Jan Willem': 'van der Berg, Jan Willem',
    'Lee, A., Chen, B.': 'Lee, A.|Chen, B.',
    'Ann Lee, MD, PhD, Bo Chen, Jr.': 'Ann Lee, MD, PhD|Bo Chen, Jr.',
    'Ann Lee (Oslo, Norway), Bo Chen (Ulm; Bonn)':
      'Ann Lee@Oslo, Norway|Bo Chen@Ulm; Bonn',
    'Ann Lee, Oslo University Hospital': 'Ann Lee@Oslo University Hospital',
    'José Ortega y Gasset': 'José Ortega y Gasset',
    'TBA; N.N.; Ann Lee; t.b.d.; à confirmer; -': 'Ann Lee',
    'TBA, Ann Lee': 'Ann Lee',
  };
  for (const [names, expected] of Object.entries(LISTS)) {
    const people = readPeople({ names }, () => assert.fail(names));
    assert.equal(
      people
        .map(({ name, affiliation }) =>
          affiliation ? `${name}@${affiliation}` : name,
        )
        .join('|'),
      expected,
    );
  }
});

test('speakers are told apart by e-mail, else by name and affiliation', async () => {
  const congress = await create(
    lines(
      'Title,When,Speakers,Affiliations,Emails',
      'A,2025-04-13 09:00-10:00,Anna Müller; TBA; Wei Li,Ulm;;Oslo,Anna@Example.org;;',
      'B,2025-04-13 10:00-11:00,A. Müller,,anna@example.org',
      'C,2025-04-13 11:00-12:00,anna  MULLER; Wei Li,;Rome,',
      'D,2025-04-13 12:00-13:00,Bo Chen,,anna@example.org',
      'E,2025-04-13 13:00-14:00,Bo Chen; Eva Roth,,who@example.org',
    ),
  );
  assert.deepEqual(
    (await congress.speakers()).map(({ name, affiliation, email }) =>
      [name, affiliation, email].join(),
    ),
    [
      'Anna Müller,Ulm,anna@example.org',
      'Bo Chen,,',
      'Eva Roth,,',
      'Wei Li,Oslo,',
      'Wei Li,Rome,',
    ],
  );
  assert.deepEqual(
    congress.report.problems.map(problem => problem.code),
    ['shared_email', 'uneven_list'],
  );
});

test("the manual's template imports cleanly", async () => {
  const { report } = await create(
    readFileSync(join(REPOSITORY, 'docs/programme-template.csv')),
  );
  assert.deepEqual(
    [report.sessions, report.talks, report.problems, report.unknownColumns],
    [4, 4, [], []],
  );
});
