import { setImmediate } from 'node:timers/promises';
import { knowledgeOf } from '@congress/core/assistant/knowledge';
import { indexProgramme } from '@congress/core/programme/programme';
import { indexInSteps } from '@congress/core/search/searchIndex';
import {
  readSessions,
  readSpeakers,
  readTalks,
  readTexts,
  readVenue,
} from '../bundle/readContent';
import { cached } from '../cached';
import type { Db } from '../database/connection';

const ENTRIES_AT_A_TIME = 100;

export async function readKnowledge(db: Db, congressId: string) {
  const programme = indexProgramme({
    venue: await readVenue(db, congressId),
    sessions: await readSessions(db, congressId),
    talks: await readTalks(db, congressId),
    speakers: await readSpeakers(db, congressId),
  });
  const texts = await readTexts(db, congressId);
  const steps = indexInSteps(
    programme,
    Object.fromEntries(texts.map(({ id, text }) => [id, text])),
  );
  for (let count = 1; ; count++) {
    const step = steps.next();
    if (step.done) {
      return knowledgeOf(programme, step.value);
    }
    // Other requests go on while a large programme is indexed.
    if (count % ENTRIES_AT_A_TIME === 0) {
      await setImmediate();
    }
  }
}

/** Reads a programme once for each of its versions. */
export function knowledgeCache(db: Db) {
  const versions = cached(key => readKnowledge(db, key.split(' ')[0]!), {
    max: 4,
  });
  return async (congressId: string) => {
    const { programmeVersion } = await db
      .selectFrom('congresses')
      .select('programmeVersion')
      .where('id', '=', congressId)
      .executeTakeFirstOrThrow();
    return versions.get(`${congressId} ${programmeVersion}`);
  };
}
