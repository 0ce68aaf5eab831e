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
import { readInSlices } from '../bundle/readInSlices';
import { cached } from '../cached';
import type { Db } from '../database/connection';

const ENTRIES_AT_A_TIME = 100;
const MOST_CONGRESSES = 4;

export async function readKnowledge(db: Db, congressId: string) {
  const programme = indexProgramme({
    venue: await readVenue(db, congressId),
    sessions: await readSessions(db, congressId),
    talks: await readInSlices(range => readTalks(db, congressId, range)),
    speakers: await readInSlices(range => readSpeakers(db, congressId, range)),
  });
  const texts = await readInSlices(range => readTexts(db, congressId, range));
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

/** Reads a programme once for each of its versions, and keeps only the latest. */
export function knowledgeCache(db: Db) {
  const versions = cached(key => readKnowledge(db, key.split(' ')[0]!), {
    max: MOST_CONGRESSES,
  });
  const latestKeys = new Map<string, string>();
  return async (congressId: string) => {
    const { programmeVersion } = await db
      .selectFrom('congresses')
      .select('programmeVersion')
      .where('id', '=', congressId)
      .executeTakeFirstOrThrow();
    const key = `${congressId} ${programmeVersion}`;
    const former = latestKeys.get(congressId);
    if (former && former !== key) {
      versions.forget(former);
    }
    latestKeys.set(congressId, key);
    return versions.get(key);
  };
}
