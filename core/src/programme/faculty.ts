import { compareText } from '../collections';
import { fold } from '../text/fold';
import type { Session, Speaker, Talk } from './model';
import { oncePerProgramme } from './oncePerProgramme';
import type { Programme } from './programme';

export interface Appearance {
  session: Session;
  talk: Talk | null;
  role: 'chair' | 'speaker';
}

function collectAppearances(programme: Programme) {
  const bySpeaker = new Map<string, Appearance[]>();
  const add = (ids: string[], appearance: Appearance) =>
    ids.forEach(id => {
      const list = bySpeaker.get(id) ?? [];
      list.push(appearance);
      bySpeaker.set(id, list);
    });
  for (const session of programme.sessions) {
    add(session.chairIds, { session, talk: null, role: 'chair' });
    add(
      session.speakerIds.filter(id => !session.chairIds.includes(id)),
      { session, talk: null, role: 'speaker' },
    );
    for (const talk of programme.talksBySession.get(session.id) ?? []) {
      add(talk.speakerIds, { session, talk, role: 'speaker' });
    }
  }
  return bySpeaker;
}

const appearancesBySpeaker = oncePerProgramme(collectAppearances);

/** What a person chairs and presents, in the programme's order, each once. */
export const appearancesOf = (programme: Programme, speakerId: string) =>
  appearancesBySpeaker(programme).get(speakerId) ?? [];

const AFTER_NAME = /(,.*|\s\(.*\)|\s(jr|sr)\.?)$/i;
const isInCapitals = (word: string) =>
  word.length > 1 &&
  !word.includes('.') &&
  word === word.toUpperCase() &&
  word !== word.toLowerCase();

/** Congresses often print the family name in capitals. Otherwise it is taken to be the last word. */
function familyNameOf(name: string) {
  const words = name.replace(AFTER_NAME, '').trim().split(' ');
  const capitals = words.filter(isInCapitals);
  return capitals.length > 0 && capitals.length < words.length
    ? capitals.join(' ')
    : (words[words.length - 1] ?? '');
}

export interface FacultyEntry {
  speaker: Speaker;
  /** A to Z, or "#" for any other start. */
  initial: string;
}

function sortFaculty(programme: Programme): FacultyEntry[] {
  return [...programme.speakerById.values()]
    .map(speaker => {
      const key = fold(familyNameOf(speaker.name));
      return { speaker, key: /^[a-z]/.test(key) ? key : `~${key}` };
    })
    .sort(
      (a, b) =>
        compareText(a.key, b.key) ||
        compareText(a.speaker.name, b.speaker.name),
    )
    .map(({ speaker, key }) => ({
      speaker,
      initial: key.startsWith('~') ? '#' : key.charAt(0).toUpperCase(),
    }));
}

/** Everyone on the faculty, by family name. */
export const facultyOf = oncePerProgramme(sortFaculty);
