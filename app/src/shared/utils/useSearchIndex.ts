import { useEffect, useSyncExternalStore } from 'react';
import type { Texts } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import {
  indexInSteps,
  type SearchIndex,
} from '@congress/core/search/searchIndex';
import { useAppSelector } from '../redux/hooks';
import { selectTexts } from '../redux/programme';

const SLICE_MS = 8;
/** Lets the screen that asked paint first. */
const START_AFTER = 100;
const NO_TEXTS: Texts = {};

interface Source {
  programme: Programme;
  texts: Texts;
}

// One index serves every screen. After a sync the last one answers until its successor is whole.
let built: (Source & { index: SearchIndex }) | null = null;
let wanted: Source | null = null;
let building = false;
const listeners = new Set<() => void>();

const isOfCongress = (source: Source | null, programme: Programme) =>
  source?.programme.venue.congress.id === programme.venue.congress.id;

const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

async function build(source: Source) {
  const steps = indexInSteps(source.programme, source.texts);
  while (isOfCongress(wanted, source.programme)) {
    await pause(0);
    for (const until = Date.now() + SLICE_MS; Date.now() < until;) {
      const step = steps.next();
      if (step.done) {
        built = { ...source, index: step.value };
        listeners.forEach(tell => tell());
        return;
      }
    }
  }
}

async function catchUp() {
  building = true;
  await pause(START_AFTER);
  while (
    wanted &&
    (wanted.programme !== built?.programme || wanted.texts !== built.texts)
  ) {
    // Titles and names come first: they take a tenth of the time.
    await build(
      isOfCongress(built, wanted.programme)
        ? wanted
        : { ...wanted, texts: NO_TEXTS },
    );
  }
  building = false;
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The programme's search index, built between frames. Null until there is one. */
export function useSearchIndex(programme: Programme) {
  const texts = useAppSelector(selectTexts) ?? NO_TEXTS;
  useEffect(() => {
    wanted = { programme, texts };
    if (!building) {
      void catchUp();
    }
  }, [programme, texts]);
  return useSyncExternalStore(subscribe, () =>
    built && isOfCongress(built, programme) ? built.index : null,
  );
}

/** False while `index` holds only titles and names. */
export const coversAbstracts = (index: SearchIndex) =>
  index === built?.index && built.texts !== NO_TEXTS;
