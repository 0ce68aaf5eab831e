import type { Speaker, Texts } from '../programme/model';
import { roomNameOf, speakersOf, type Programme } from '../programme/programme';
import { fitOf, formsOf, type Term } from './words';

export type Kind = 'sessions' | 'talks' | 'people';

/** Points for a word found in each field, by its fit: none, inside, start, whole. */
const POINTS = {
  number: [0, 9, 16, 40],
  title: [0, 12, 18, 20],
  names: [0, 10, 17, 19],
  context: [0, 4, 6, 7],
  abstract: [0, 1, 2, 3],
};
type Field = keyof typeof POINTS;
const FIELDS = Object.keys(POINTS) as Field[];
const POINTS_BY_FIELD = Object.values(POINTS);

interface Document {
  kind: Kind;
  id: string;
}

/**
 * Each distinct word with the places where it stands. A query scans the words, not the texts, so
 * it finds parts of words, and no second copy of the abstracts is kept.
 */
export interface SearchIndex {
  /** In the programme's order. */
  documents: Document[];
  forms: string[];
  /** For each form: document number × field count + field number. */
  places: number[][];
}

type Fields = Partial<Record<Field, (string | null | undefined)[]>>;

const names = (people: Speaker[]) => people.map(person => person.name);
const affiliations = (people: Speaker[]) =>
  people.map(person => person.affiliation);

function* documentsOf(
  programme: Programme,
  texts: Texts,
): Generator<[Document, Fields]> {
  for (const session of programme.sessions) {
    const room = roomNameOf(programme, session);
    const faculty = speakersOf(programme, [
      ...session.chairIds,
      ...session.speakerIds,
    ]);
    yield [
      { kind: 'sessions', id: session.id },
      {
        number: [session.code],
        title: [session.title],
        names: names(faculty),
        context: [
          room,
          session.track,
          session.typeLabel,
          ...affiliations(faculty),
        ],
        abstract: [texts[session.id]],
      },
    ];
    for (const talk of programme.talksBySession.get(session.id) ?? []) {
      const speakers = speakersOf(programme, talk.speakerIds);
      yield [
        { kind: 'talks', id: talk.id },
        {
          number: [talk.number, talk.board],
          title: [talk.title],
          names: names(speakers),
          context: [room, session.code, ...affiliations(speakers)],
          abstract: [texts[talk.id]],
        },
      ];
    }
  }
  for (const { id, name, affiliation } of programme.speakerById.values()) {
    yield [
      { kind: 'people', id },
      { title: [name], context: [affiliation] },
    ];
  }
}

/** Pauses after each document, so that a screen can spread the work over many frames. */
export function* indexInSteps(
  programme: Programme,
  texts: Texts,
): Generator<void, SearchIndex> {
  const documents: Document[] = [];
  const placesByForm = new Map<string, number[]>();
  // Folding is the costly part, so it is done once for each distinct run of characters.
  const listsByToken = new Map<string, number[][]>();

  function listsFor(token: string) {
    const lists = formsOf(token).map(form => {
      const places = placesByForm.get(form) ?? [];
      placesByForm.set(form, places);
      return places;
    });
    listsByToken.set(token, lists);
    return lists;
  }

  function add(text: string, place: number) {
    for (const token of text.split(' ')) {
      for (const places of listsByToken.get(token) ?? listsFor(token)) {
        if (places.length === 0 || places[places.length - 1] !== place) {
          places.push(place);
        }
      }
    }
  }

  for (const [document, fields] of documentsOf(programme, texts)) {
    const first = (documents.push(document) - 1) * FIELDS.length;
    FIELDS.forEach((field, number) =>
      fields[field]?.forEach(text => text && add(text, first + number)),
    );
    yield;
  }
  return {
    documents,
    forms: [...placesByForm.keys()],
    places: [...placesByForm.values()],
  };
}

export function buildSearchIndex(programme: Programme, texts: Texts) {
  const steps = indexInSteps(programme, texts);
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** Each document's points for its best match of one typed word; 0 where it has none. */
export function pointsFor(index: SearchIndex, term: Term) {
  const best = new Uint8Array(index.documents.length);
  index.forms.forEach((form, formNumber) => {
    const fit = fitOf(form, term);
    if (fit) {
      for (const place of index.places[formNumber]!) {
        const document = Math.floor(place / FIELDS.length);
        const points = POINTS_BY_FIELD[place % FIELDS.length]![fit]!;
        if (points > best[document]!) {
          best[document] = points;
        }
      }
    }
  });
  return best;
}
