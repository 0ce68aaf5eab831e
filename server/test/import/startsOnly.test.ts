import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importBench, lines } from './support';

const { create, read } = await importBench();
const UTC = { timezone: 'UTC', startDate: '2025-04-13' };

const spans = (entries: { title: string; startsAt: any; endsAt: any }[]) =>
  entries.map(
    ({ title, startsAt, endsAt }) =>
      `${title} ${startsAt.slice(11, 16)}-${endsAt.slice(11, 16)}`,
  );

test('with only starts, a session lasts until the next in its room or a break, and the report says so', async () => {
  const { sessions, problems } = await read(
    lines(
      'Title,Start,Room',
      'Valves,09:00,Hall A',
      'Sepsis,09:00,Hall B',
      'Stents,09:45,hall a',
      'Coffee,10:30,',
      'Lipids,11:00,Hall A',
      'Dinner,19:00,Hall A',
    ),
    UTC,
  );
  assert.deepEqual(spans(sessions), [
    'Valves 09:00-09:45',
    'Sepsis 09:00-10:30',
    'Stents 09:45-10:30',
    'Coffee 10:30-11:00',
    'Lipids 11:00-11:45',
    'Dinner 19:00-19:45',
  ]);
  assert.deepEqual(problems, ['row 2: no_ends']);
});

test('talks with only starts follow each other within their session', async () => {
  const { sessions } = await read(
    lines(
      'Session,Start,End,Title',
      'Diet,09:00,,Fats',
      'Diet,09:20,,Salt',
      'Coffee,09:45,,',
    ),
    UTC,
  );
  assert.deepEqual(spans([sessions[0]!, ...sessions[0]!.talks]), [
    'Diet 09:00-09:45',
    'Fats 09:00-09:20',
    'Salt 09:20-09:45',
  ]);
});

test('a sheet that lost its end column changes no length', async () => {
  const congress = await create(
    lines('Title,Start,End', 'Valves,09:00,09:20', 'Stents,11:00,13:00'),
    UTC,
  );
  const report = await congress.again(
    lines(
      'Title,Start,Changed',
      'Valves,09:00,2025-01-31 16:05',
      'Stents,11:30,2025-02-03 08:40',
    ),
  );
  assert.equal(report.moved, 1);
  assert.deepEqual(spans(await congress.sessions()), [
    'Valves 09:00-09:20',
    'Stents 11:30-13:30',
  ]);
});
