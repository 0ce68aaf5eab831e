import type { Instant, Session, Talk } from '../programme/model';
import { findEntry, overlaps, type Programme } from '../programme/programme';
import { search } from '../search/search';
import { formsOf } from '../search/words';
import { suggest } from '../suggestions/suggest';
import { midnightUtc, programmeDayOf, wallClock } from '../time/zone';
import { NAMED_FIELDS, nameIn, type Knowledge } from './knowledge';
import type { Understanding } from './understand';

export interface Entry {
  session: Session;
  talk: Talk | null;
}

/** The search's least points for a word in a title, a name or a code. */
const PROMINENT_POINTS = 16;
const MOST_RECOMMENDED = 5;

function fits(programme: Programme, asked: Understanding, session: Session) {
  const { days, hours, types, names } = asked;
  const day = programmeDayOf(session.startsAt, programme.zone);
  const start = wallClock(session.startsAt, programme.zone) - midnightUtc(day);
  const end = start + session.endsAt - session.startsAt;
  return (
    (!days || days.includes(day)) &&
    (!hours ||
      ('at' in hours
        ? start <= hours.at && hours.at < end
        : hours.from <= start && start < hours.before)) &&
    (types.length === 0 || types.includes(session.type)) &&
    NAMED_FIELDS.every(field => {
      const wanted = names.filter(each => each.field === field);
      const actual = nameIn(programme, session, field);
      return wanted.length === 0 || wanted.some(({ name }) => name === actual);
    })
  );
}

function hasPerson(
  programme: Programme,
  { session, talk }: Entry,
  name: string[],
) {
  const ids = talk?.speakerIds ?? [...session.chairIds, ...session.speakerIds];
  return ids.some(id => {
    const forms = formsOf(programme.speakerById.get(id)?.name ?? '');
    return name.every(word => forms.includes(word));
  });
}

/** A person's entries, else those with the subject in their title, else any that mention it. */
function onSubject(
  { programme, index }: Knowledge,
  { subject, isPerson }: Understanding,
  accepts: (entry: Entry) => boolean,
): Entry[] {
  const { sessions, talks } = search(index, programme, subject.join(' '));
  const hits = [...sessions, ...talks].filter(accepts);
  if (isPerson) {
    return hits.filter(hit => hasPerson(programme, hit, subject));
  }
  const prominent = hits.filter(
    hit => hit.score >= PROMINENT_POINTS * subject.length,
  );
  const best = prominent.length > 0 ? prominent : hits;
  const whole = new Set(best.filter(hit => !hit.talk).map(hit => hit.session));
  return best.filter(hit => !hit.talk || !whole.has(hit.session));
}

/** Prefers what resembles the user's stars, then plenaries, and leaves the stars' time free. */
function recommended(programme: Programme, entries: Entry[], starred: Entry[]) {
  const starredIds = new Set(
    starred.map(({ session, talk }) => (talk ?? session).id),
  );
  const resembling = suggest(programme, starredIds, [
    ...new Set(entries.map(entry => entry.session)),
  ]).reverse();
  const points = new Map(
    resembling.map(({ session }, rank) => [session, rank + 2]),
  );
  const appeal = ({ session }: Entry) =>
    points.get(session) ?? Number(session.type === 'plenary');
  return entries
    .filter(({ session }) =>
      starred.every(
        star =>
          star.session !== session &&
          (star.session.type === 'poster' || !overlaps(star.session, session)),
      ),
    )
    .sort((a, b) => appeal(b) - appeal(a))
    .slice(0, MOST_RECOMMENDED);
}

export const starredEntries = (programme: Programme, ids: readonly string[]) =>
  ids
    .flatMap(id => findEntry(programme, id) ?? [])
    .filter(({ session, talk }) => !session.cancelled && !talk?.cancelled);

const inTimeOrder = (a: Entry, b: Entry) =>
  a.session.startsAt - b.session.startsAt ||
  (a.talk?.position ?? -1) - (b.talk?.position ?? -1);

/** Everything in the programme that answers the question, in order of time. */
export function findEntries(
  knowledge: Knowledge,
  asked: Understanding,
  starred: Entry[],
  now: Instant,
): Entry[] {
  const { programme } = knowledge;
  const { intent, moment } = asked;
  const accepts = ({ session }: Entry) =>
    fits(programme, asked, session) &&
    (moment !== 'now' || (session.startsAt <= now && now < session.endsAt)) &&
    (moment !== 'next' || session.startsAt > now) &&
    (intent !== 'recommend' || session.endsAt > now) &&
    (intent !== 'agenda' || starred.some(star => star.session === session));
  const entries = (
    asked.subject.length > 0
      ? onSubject(knowledge, asked, accepts)
      : (intent === 'agenda'
          ? starred
          : programme.sessions.map(session => ({ session, talk: null }))
        ).filter(accepts)
  ).sort(inTimeOrder);
  const timely = entries.filter(
    ({ session }) =>
      moment !== 'next' || session.startsAt === entries[0]?.session.startsAt,
  );
  return intent === 'recommend'
    ? recommended(programme, timely, starred).sort(inTimeOrder)
    : timely;
}
