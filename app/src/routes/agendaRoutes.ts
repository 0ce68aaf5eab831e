import type { Span } from '@congress/core/programme/programme';
import { onDemand } from './onDemand';

export type AgendaParams = {
  /** `id` is a session's or a talk's. A shared link names its congress too. */
  Session: { id: string; congress?: string };
  Speaker: { id: string };
  /** `id` is an agenda card's. */
  Conflict: { id: string };
  Gap: Span;
};

export const agendaScreens = {
  Session: onDemand(() => import('../screens/Session/SessionScreen')),
  Speaker: onDemand(() => import('../screens/Faculty/SpeakerScreen')),
  Conflict: onDemand(() => import('../screens/Agenda/ConflictScreen')),
  Gap: onDemand(() => import('../screens/Agenda/GapScreen')),
};
