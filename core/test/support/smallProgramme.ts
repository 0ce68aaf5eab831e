import type { Session, Talk, Texts } from '../../src/programme/model';
import { indexProgramme } from '../../src/programme/programme';
import { HOUR } from '../../src/time/zone';

interface Seed {
  title: string;
  speakers?: string[];
  abstract?: string;
}
type SessionSeed = Seed &
  Partial<Session> & {
    start?: string;
    end?: string;
    talks?: (Seed & Partial<Talk>)[];
  };

/** A programme in UTC whose ids are its titles and names. A speaker is "Name" or "Name|Affiliation". */
export function smallProgramme(seeds: SessionSeed[]) {
  const texts: Texts = {};
  const people = new Map<string, string | null>();
  const entry = ({ title, speakers = [], abstract }: Seed) => {
    if (abstract) {
      texts[title] = abstract;
    }
    const speakerIds = speakers.map(speaker => {
      const [name, affiliation = null] = speaker.split('|');
      people.set(name!, affiliation);
      return name!;
    });
    return { id: title, speakerIds, attachments: [], cancelled: false };
  };
  const sessions = seeds.map(seed => {
    const startsAt = Date.parse(`${seed.start ?? '2027-04-06T09:00'}Z`);
    return {
      code: null,
      type: 'symposium' as const,
      typeLabel: null,
      track: null,
      roomId: null,
      qrCode: '',
      chairIds: [],
      startsAt,
      endsAt: seed.end ? Date.parse(`${seed.end}Z`) : startsAt + HOUR,
      ...entry(seed),
      ...seed,
    };
  });
  const talks = seeds.flatMap(seed =>
    (seed.talks ?? []).map((talk, position) => ({
      sessionId: seed.title,
      position,
      number: null,
      board: null,
      startOffset: null,
      endOffset: null,
      ...entry(talk),
      ...talk,
    })),
  );
  const rooms = new Set(sessions.flatMap(session => session.roomId ?? []));
  const programme = indexProgramme({
    venue: {
      congress: {
        id: 'congress',
        name: 'Test Congress',
        startDate: '2027-04-06',
        endDate: '2027-04-07',
        zone: { name: 'UTC', offset: 0, transitions: [] },
      },
      rooms: [...rooms].map(name => ({ id: name, name })),
      levels: [],
      pins: [],
    },
    sessions,
    talks,
    speakers: [...people].map(([name, affiliation]) => ({
      id: name,
      name,
      affiliation,
      photoId: null,
    })),
  });
  return { programme, texts };
}
