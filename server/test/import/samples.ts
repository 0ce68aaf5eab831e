import { stringify } from 'csv-stringify/sync';
import writeWorkbook from 'write-excel-file/node';

export const HEADER = [
  'Session title',
  'Date',
  'Start',
  'End',
  'Room',
  'Chairs',
  'Talk title',
  'Speakers',
  'Abstract',
];
export const ROWS = [
  [
    'Sepsis, today',
    '2025-04-13',
    '09:30',
    '11:00',
    'Salle Fürst',
    'Zoë Weiß; Bo Chen',
    'Fluids',
    'Ann Lee; José Núñez',
    'It’s "safe"; p<0.05.\nSecond line.',
  ],
  [
    'Sepsis, today',
    '2025-04-13',
    '09:30',
    '11:00',
    'Salle Fürst',
    'Zoë Weiß; Bo Chen',
    'Steroids',
    'Bo Chen',
    '',
  ],
  [
    'Valves',
    '2025-04-14',
    '14:00',
    '15:30',
    'Hall B',
    '',
    'TAVI',
    'Eva Roth',
    '',
  ],
];

export const csv = (rows: unknown[][], delimiter = ',') =>
  stringify(rows, { delimiter });

export const workbook = (sheets: Record<string, unknown[][]>) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })) as any,
  ).toBuffer();

export const frabXml = (
  events: string,
  conference = '<time_zone_name>Europe/Vienna</time_zone_name>',
) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<schedule><conference><title>Heart Days</title>${conference}</conference>
<day date="2025-04-13"><room name="Hall A">${events}</room></day></schedule>`;

export const XML =
  frabXml(`<event id="1" guid="a"><date>2025-04-13T09:30:00+02:00</date><duration>01:30</duration>
<title>Sepsis &amp; shock</title><abstract>&lt;p&gt;One, p&lt;0.05&lt;/p&gt;&lt;p&gt;10&lt;sup&gt;6&lt;/sup&gt; cells&lt;/p&gt;</abstract>
<persons><person id="4">Zo&#235; Wei&#xDF;</person><person id="5">TBA</person></persons></event>`);

export const JSON_SCHEDULE = JSON.stringify({
  schedule: {
    conference: {
      title: 'Heart Days',
      time_zone_name: 'Europe/Vienna',
      days: [
        {
          date: '2025-04-13',
          rooms: {
            'Hall A': [
              {
                id: 1,
                date: '2025-04-13T09:30:00+02:00',
                duration: '01:30',
                title: 'Sepsis & shock',
                abstract: '**One**, p<0.05',
                description: '10<sup>6</sup> cells',
                persons: [{ public_name: 'Zoë Weiß' }],
              },
            ],
          },
        },
      ],
    },
  },
});

export const calendar = (events: string[], head = '') =>
  `BEGIN:VCALENDAR\nVERSION:2.0\n${head}${events.map(event => `BEGIN:VEVENT\n${event}\nEND:VEVENT\n`).join('')}END:VCALENDAR\n`.replaceAll(
    '\n',
    '\r\n',
  );

export const ICS = calendar([
  `UID:a
SUMMARY:Sepsis & shock
DTSTART;TZID=Europe/Vienna:20250413T093000
DURATION:PT90M
LOCATION:Hall A
ATTENDEE;CN=Zoë Weiß:invalid:nomail
ATTENDEE;CN=An Invitee:mailto:invitee@example.org
DESCRIPTION:One\\, p<0.05\\n\\n10^6 cells`,
]);
