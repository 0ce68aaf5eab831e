import assert from 'node:assert/strict';
import { test } from 'node:test';
import { highlight, snippetFor } from '../src/search/highlight';
import { search } from '../src/search/search';
import { buildSearchIndex } from '../src/search/searchIndex';
import { normalWords, termsOf } from '../src/search/words';
import { smallProgramme } from './support/smallProgramme';

function finder(seeds: Parameters<typeof smallProgramme>[0]) {
  const { programme, texts } = smallProgramme(seeds);
  const index = buildSearchIndex(programme, texts);
  return (query: string, accepts?: Parameters<typeof search>[3]) => {
    const { sessions, talks, people } = search(
      index,
      programme,
      query,
      accepts,
    );
    return {
      sessions: sessions.map(hit => hit.session.id),
      talks: talks.map(hit => hit.talk!.id),
      people: people.map(hit => hit.speaker.id),
    };
  };
}

test('scenario 21: "muller" and "mueller" find a session whose second speaker is Müller', () => {
  const find = finder([
    { title: 'A', speakers: ['Ann Lee', 'Jörg Müller'] },
    { title: 'B', speakers: ['Eva Mueller'] },
    { title: 'C', speakers: ['Tom Miller'] },
  ]);
  for (const query of ['muller', 'mueller', 'MÜLLER']) {
    assert.deepEqual(find(query).sessions, ['A', 'B'], query);
  }
  assert.deepEqual(find('joerg').people, ['Jörg Müller']);
});

test('two spellings of a word find each other', () => {
  for (const pair of [
    ['candidaemia', 'candidemia'],
    ['paediatric', 'pediatric'],
    ['oesophageal', 'esophageal'],
    ['diarrhoea', 'diarrhea'],
    ['tumours', 'tumors'],
    ['colonisation', 'colonization'],
    ['randomised', 'randomized'],
    ['multicentre', 'multicenter'],
    ['β-lactam', 'beta-lactam'],
  ]) {
    const find = finder([...pair, 'Other'].map(title => ({ title })));
    for (const query of pair) {
      assert.deepEqual(find(query).sessions.sort(), pair.toSorted(), query);
    }
    assert.deepEqual(normalWords(pair[0]!), normalWords(pair[1]!));
  }
});

test('a word is found at every keystroke', () => {
  const find = finder([{ title: 'Candidaemia' }]);
  for (let length = 1; length <= 'candidaemia'.length; length++) {
    assert.equal(find('candidaemia'.slice(0, length)).sessions.length, 1);
  }
});

test('titles rank above abstracts, and whole words above parts', () => {
  const find = finder([
    { title: 'A body', abstract: 'Rare.\nFungal disease.' },
    { title: 'Antifungal use' },
    { title: 'Fungal disease' },
    { title: 'HIV' },
    { title: 'The archive' },
  ]);
  assert.deepEqual(find('fungal').sessions, [
    'Fungal disease',
    'Antifungal use',
    'A body',
  ]);
  assert.deepEqual(find('disease fungal').sessions, [
    'Fungal disease',
    'A body',
  ]);
  assert.deepEqual(find('hiv').sessions, ['HIV']);
  assert.deepEqual(find(' (*'), { sessions: [], talks: [], people: [] });
});

test('codes, numbers, rooms and affiliations are found, and cancelled entries are not', () => {
  const find = finder([
    { title: 'About EW001' },
    {
      title: 'COVID-19',
      code: 'EW001',
      roomId: 'Hall Z',
      talks: [
        { title: 'Kept', number: 'P0123', speakers: ['Ann Lee|Charité'] },
        { title: 'Withdrawn', cancelled: true },
      ],
    },
  ]);
  assert.deepEqual(find('ew001').sessions, ['COVID-19', 'About EW001']);
  assert.deepEqual(find('covid19 hall z').sessions, ['COVID-19']);
  assert.deepEqual(find('123').talks, ['Kept']);
  assert.deepEqual(find('charite').people, ['Ann Lee']);
  assert.deepEqual(find('charite', () => false).people, []);
  assert.deepEqual(find('withdrawn').talks, []);
});

test('a snippet shows the word that the row does not', () => {
  const terms = termsOf('sepsis anemia');
  const abstract = `${'Sepsis first. '.repeat(20)}Then anaemia follows. ${'More text. '.repeat(30)}`;
  const snippet = snippetFor(terms, 'Sepsis today', [null, abstract])!;
  assert.match(snippet, /^….{20,45}anaemia follows.{50,120}…$/);
  assert.equal(snippetFor(terms, 'Anaemia in sepsis', [abstract]), null);
  assert.deepEqual(highlight('On anaemia, again', terms), [
    { text: 'On ', matched: false },
    { text: 'anaemia', matched: true },
    { text: ', again', matched: false },
  ]);
});

test('a plural and a linking word lose no match', () => {
  const find = finder([
    { title: 'Sepsis treatment' },
    { title: 'A cohort study' },
    { title: 'Hepatitis B' },
    { title: 'Therapy today' },
  ]);
  assert.deepEqual(find('treatments of sepsis').sessions, ['Sepsis treatment']);
  assert.deepEqual(find('cohort studies').sessions, ['A cohort study']);
  assert.deepEqual(find('hepatitis a').sessions, []);
  assert.deepEqual(find('the').sessions, ['Therapy today']);
});
