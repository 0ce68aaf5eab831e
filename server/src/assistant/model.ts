import { z } from 'zod';
import type { Entry } from '@congress/core/assistant/findEntries';
import { requiredText } from '@congress/core/contract/fields';
import type { Language } from '@congress/core/people';
import {
  roomNameOf,
  speakersOf,
  type Programme,
} from '@congress/core/programme/programme';
import { calendarDayOf, clockTime } from '@congress/core/time/zone';

/** Leaves time to fall back before the app gives up, at 10 s. */
const TIMEOUT_MS = 7000;
const MOST_STARS = 30;

const INSTRUCTIONS =
  'You help a delegate at a congress. Answer the question briefly, in the given language, from "sessions" alone. ' +
  'Reply with JSON only: {"answer": plain text, "ids": the ids of the sessions that the answer is about}.';

const completion = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});
const reply = z.object({
  answer: requiredText(4000),
  ids: z.array(z.coerce.number().int()).min(1),
});

function describe(programme: Programme, { session, talk }: Entry) {
  const { zone } = programme;
  return {
    title: session.title,
    talk: talk?.title,
    day: calendarDayOf(session.startsAt, zone),
    time: `${clockTime(session.startsAt, zone)}–${clockTime(session.endsAt, zone)}`,
    room: roomNameOf(programme, session),
    type: session.typeLabel ?? session.type,
    track: session.track,
    speakers: speakersOf(programme, (talk ?? session).speakerIds).map(
      speaker => speaker.name,
    ),
  };
}

interface Prompt {
  question: string;
  language: Language;
  programme: Programme;
  entries: Entry[];
  starred: Entry[];
}

/** Has the operator's model word the answer. Throws if it fails, is late or cites what it wasn't given. */
export async function askModel(
  url: string,
  model: string | undefined,
  { question, language, programme, entries, starred }: Prompt,
) {
  const content = JSON.stringify({
    question,
    language,
    // Small numbers, which a small model copies better than UUIDs.
    sessions: entries.map((entry, index) => ({
      id: index + 1,
      ...describe(programme, entry),
    })),
    starred: starred
      .slice(0, MOST_STARS)
      .map(({ session, talk }) => (talk ?? session).title),
  });
  const response = await fetch(`${url.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      model,
      temperature: 0,
      max_tokens: 400,
      response_format: { type: 'json_object' },
      messages: [
        { role: 'system', content: INSTRUCTIONS },
        { role: 'user', content },
      ],
    }),
  });
  if (!response.ok) {
    throw new Error(`it answered with status ${response.status}`);
  }
  const [choice] = completion.parse(await response.json()).choices;
  const { answer, ids } = reply.parse(
    JSON.parse(choice?.message.content ?? ''),
  );
  if (ids.some(id => !entries[id - 1])) {
    throw new Error("it cited a session that it wasn't given");
  }
  return {
    text: answer,
    entries: entries.filter((_entry, index) => ids.includes(index + 1)),
  };
}
