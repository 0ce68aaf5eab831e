import { randomUUID } from 'node:crypto';
import {
  findEntries,
  starredEntries,
} from '@congress/core/assistant/findEntries';
import { asksSomething, understand } from '@congress/core/assistant/understand';
import type { Turn } from '@congress/core/contract/assistant';
import { LIMITS } from '@congress/core/limits';
import type { Zone } from '@congress/core/programme/model';
import {
  addDays,
  calendarDayOf,
  instantAt,
  toIso,
} from '@congress/core/time/zone';
import { keyedHash } from '../auth/keyedHash';
import type { Context } from '../context';
import { takeQuota } from '../database/quotas';
import type { AssistantTables } from '../database/tables/assistant';
import type { Feature } from '../http/feature';
import { Refusal } from '../refusal';
import { knowledgeCache } from './knowledge';
import { askModel } from './model';
import { wordAnswer } from './wording';

const MOST_CARDS = 12;
const TURNS_SHOWN = 60;

const asTurn = (row: AssistantTables['assistantTurns']): Turn => ({
  ...row,
  sessionRefs: JSON.parse(row.sessionRefs) as string[],
  createdAt: toIso(row.createdAt),
});

const countQuestion = (
  context: Context,
  userId: string,
  congressId: string,
  zone: Zone,
) =>
  context.write(async ({ db, now }) => {
    const limit = LIMITS.assistantQuestionsPerDay;
    const key = keyedHash(context, 'questions', userId, congressId);
    const resetsAt = instantAt(addDays(calendarDayOf(now, zone), 1), 0, zone);
    if (!(await takeQuota(db, { key, limit, resetsAt }, now))) {
      throw new Refusal(
        'assistant_limit',
        `You have asked ${limit} questions today. Ask again tomorrow.`,
        { limit },
      );
    }
  });

export const assistantFeature: Feature = ({ context, route }) => {
  const { ASSISTANT_URL, ASSISTANT_MODEL } = context.settings;
  const knowledgeFor = knowledgeCache(context.db);

  route('askAssistant', async ({ userId, body, request }) => {
    const { congressId, question, language } = body;
    const now = context.now();
    const knowledge = await knowledgeFor(congressId);
    const { programme } = knowledge;
    await countQuestion(context, userId, congressId, programme.zone);
    const stars = await context.db
      .selectFrom('stars')
      .select('itemId')
      .where('userId', '=', userId)
      .where('congressId', '=', congressId)
      .where('starred', '=', 1)
      .execute();
    const starred = starredEntries(
      programme,
      stars.map(star => star.itemId),
    );

    const asked = understand(question, knowledge, now);
    const all = asksSomething(asked)
      ? findEntries(knowledge, asked, starred, now)
      : [];
    const entries = all.slice(0, MOST_CARDS);
    let answer = {
      entries,
      text: wordAnswer(language, asked, entries.length, all.length),
    };
    if (ASSISTANT_URL && entries.length > 0) {
      const prompt = { question, language, programme, entries, starred };
      answer = await askModel(ASSISTANT_URL, ASSISTANT_MODEL, prompt).catch(
        (error: Error) => {
          // A parser's message would quote the reply, and so perhaps the question.
          const cause =
            error instanceof SyntaxError
              ? 'its reply is no JSON'
              : error.message;
          request.log.warn(
            `The assistant answered without its model: ${cause}`,
          );
          return answer;
        },
      );
    }

    const row = (role: Turn['role'], text: string, ids: string[]) => ({
      id: randomUUID(),
      userId,
      congressId,
      role,
      text,
      sessionRefs: JSON.stringify(ids),
      createdAt: now,
    });
    const cited = answer.entries.map(
      ({ session, talk }) => (talk ?? session).id,
    );
    const rows = [
      row('user', question, []),
      row('assistant', answer.text, cited),
    ];
    await context.write(({ db }) =>
      db.insertInto('assistantTurns').values(rows).execute(),
    );
    return { turns: rows.map(asTurn) };
  });

  route('listAssistantTurns', async ({ userId, params }) => {
    const rows = await context.db
      .selectFrom('assistantTurns')
      .selectAll()
      .where('userId', '=', userId)
      .where('congressId', '=', params.congressId)
      .orderBy('createdAt', 'desc')
      .orderBy('role')
      .limit(TURNS_SHOWN)
      .execute();
    return { turns: rows.reverse().map(asTurn) };
  });
};
