import { z } from 'zod';
import { congressParams, id, instant, language, requiredText } from './fields';
import type { Refusals, Routes } from './route';

export const QUESTION_LENGTH = 500;

const turn = z.object({
  id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The ids of sessions, or of talks in them. */
  sessionRefs: z.array(id),
  createdAt: instant,
});
export type Turn = z.infer<typeof turn>;

const turns = z.object({ turns: z.array(turn) });

export const assistantRoutes = {
  askAssistant: {
    method: 'POST',
    path: '/assistant',
    access: 'member',
    summary: 'Asks about the programme. Gives the question and its answer.',
    body: z.object({
      question: requiredText(QUESTION_LENGTH),
      congressId: id,
      language: language.default('en'),
    }),
    response: turns,
  },
  listAssistantTurns: {
    method: 'GET',
    path: '/congresses/:congressId/assistant',
    access: 'member',
    summary: "The user's last 30 questions with their answers, oldest first.",
    params: congressParams,
    response: turns,
  },
} as const satisfies Routes;

export const assistantRefusals = {
  assistant_limit: 429,
} as const satisfies Refusals;
