import type { Session, Talk } from '../programme/model';
import {
  findEntry,
  roomNameOf,
  talkSpan,
  type Programme,
  type Span,
} from '../programme/programme';

export const CHANGE_KINDS = ['cancelled', 'moved', 'renamed', 'added'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** What a user would notice of a session or talk. */
export interface Listing extends Span {
  title: string;
  roomId: string | null;
  room: string | null;
}

/** A side is null where the entry wasn't in the programme. */
export interface Change {
  id: string;
  sessionId: string;
  before: Listing | null;
  after: Listing | null;
}

export const timeChanged = (before: Span, after: Span) =>
  before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

export function kindsOf({ before, after }: Change): ChangeKind[] {
  if (!before || !after) {
    return before ? ['cancelled'] : after ? ['added'] : [];
  }
  const kinds: ChangeKind[] = [];
  if (timeChanged(before, after) || before.roomId !== after.roomId) {
    kinds.push('moved');
  }
  if (before.title !== after.title) {
    kinds.push('renamed');
  }
  return kinds;
}

export function countKinds(changes: readonly Change[]) {
  const counts = { cancelled: 0, moved: 0, renamed: 0, added: 0 };
  changes.flatMap(kindsOf).forEach(kind => (counts[kind] += 1));
  return counts;
}

function listingOf(programme: Programme, id: string): Listing | null {
  const entry = findEntry(programme, id);
  if (!entry || entry.session.cancelled || entry.talk?.cancelled) {
    return null;
  }
  const { session, talk } = entry;
  const { startsAt, endsAt } = (talk && talkSpan(talk, session)) ?? session;
  return {
    title: (talk ?? session).title,
    startsAt,
    endsAt,
    roomId: session.roomId,
    room: roomNameOf(programme, session),
  };
}

const isListed = (session?: Session) => !!session && !session.cancelled;

/** What happens to a talk only through its session is the session's change. */
function changedOnItsOwn(
  old: Talk | undefined,
  talk: Talk,
  before: Programme,
  after: Programme,
) {
  if (old && old.sessionId !== talk.sessionId) {
    return true;
  }
  return (
    isListed(before.sessionById.get(talk.sessionId)) &&
    isListed(after.sessionById.get(talk.sessionId)) &&
    (old?.title !== talk.title ||
      old.cancelled !== talk.cancelled ||
      old.startOffset !== talk.startOffset ||
      old.endOffset !== talk.endOffset)
  );
}

/** Cancelled entries stay in the bundle, so the new programme has every id of the old one. */
export function compareProgrammes(before: Programme, after: Programme) {
  const changes: Change[] = [];
  const compare = (id: string, sessionId: string) => {
    const change = {
      id,
      sessionId,
      before: listingOf(before, id),
      after: listingOf(after, id),
    };
    if (kindsOf(change).length > 0) {
      changes.push(change);
    }
  };
  after.sessionById.forEach(({ id }) => compare(id, id));
  after.talkById.forEach(talk => {
    if (changedOnItsOwn(before.talkById.get(talk.id), talk, before, after)) {
      compare(talk.id, talk.sessionId);
    }
  });
  return changes;
}
