import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appearancesOf, facultyOf } from '../src/programme/faculty';
import {
  acceptsFor,
  facetCounts,
  NO_FILTERS,
  type Filters,
} from '../src/programme/filters';
import { openingDayOf, phaseOf, todayOf } from '../src/programme/phase';
import { smallProgramme } from './support/smallProgramme';

const at = (time: string) => Date.parse(`${time}Z`);
const { programme } = smallProgramme([
  { title: 'A', track: 'Fungi', roomId: '1', speakers: ['Zoe Abel'] },
  {
    title: 'B',
    track: 'Fungi',
    roomId: '2',
    start: '2027-04-06T15:20',
    end: '2027-04-06T16:00',
    talks: [{ title: 'b', speakers: ['Ana DE SOUZA', 'Zoe Abel', 'Bo Öz'] }],
  },
  { title: 'C', track: 'Viruses', roomId: '1', start: '2027-04-07T09:00' },
]);
const context = {
  programme,
  starredIds: new Set(['b']),
  now: at('2027-04-06T15:30'),
};
const shown = (filters: Partial<Filters>) =>
  programme.sessions
    .filter(session =>
      acceptsFor({ ...NO_FILTERS, ...filters }, context)(session, null),
    )
    .map(session => session.id);

test('filters combine, and a count says what choosing that value gives', () => {
  assert.deepEqual(shown({ track: ['Fungi', 'Viruses'], room: ['1'] }), [
    'A',
    'C',
  ]);
  assert.deepEqual(shown({ starredOnly: true }), ['B']);
  const counts = facetCounts(
    programme.sessions.map(session => ({ session, talk: null })),
    'track',
    { ...NO_FILTERS, track: ['Viruses'], room: ['2'] },
    context,
  );
  assert.deepEqual(Object.fromEntries(counts), { Fungi: 1, Viruses: 0 });
});

test('scenario 15: a running session stays when past ones are hidden', () => {
  assert.deepEqual(shown({ hidePast: true }), ['B', 'C']);
  assert.equal(
    phaseOf(programme.sessionById.get('B')!, context.now),
    'running',
  );
});

test('scenario 3: 01:00 is still day 1, and there is no today outside the congress', () => {
  assert.equal(todayOf(programme, at('2027-04-07T01:00')), '2027-04-06');
  assert.equal(openingDayOf(programme, at('2027-04-07T04:00')), '2027-04-07');
  assert.equal(todayOf(programme, at('2027-05-06T09:30')), null);
  assert.equal(openingDayOf(programme, at('2027-05-06T09:30')), '2027-04-06');
  for (const session of programme.sessions) {
    assert.equal(phaseOf(session, at('2027-04-05T23:00')), 'upcoming');
  }
});

test('the faculty is sorted by family name, each with their appearances', () => {
  assert.deepEqual(
    facultyOf(programme).map(entry => `${entry.initial} ${entry.speaker.name}`),
    ['A Zoe Abel', 'D Ana DE SOUZA', 'O Bo Öz'],
  );
  assert.deepEqual(
    appearancesOf(programme, 'Zoe Abel').map(
      one => (one.talk ?? one.session).id,
    ),
    ['A', 'b'],
  );
});
