import { lazy } from 'react';

export type AgendaParams = {
  /** `id` is a session's or a talk's. A shared link names its congress too. */
  Session: { id: string; congress?: string };
  Speaker: { id: string };
};

export const agendaScreens = {
  Session: lazy(() => import('../screens/Session/SessionScreen')),
  Speaker: lazy(() => import('../screens/Faculty/SpeakerScreen')),
};
