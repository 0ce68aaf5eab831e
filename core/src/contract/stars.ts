import { z } from 'zod';
import { congressParams, id, instant } from './fields';
import type { Routes } from './route';

const star = z.object({ id, starred: z.boolean(), changedAt: instant });

const change = {
  path: '/stars/:id',
  access: 'user',
  params: z.object({ id }),
  query: z.object({ changedAt: instant.optional() }),
  response: star,
} as const;

export const starRoutes = {
  putStar: {
    ...change,
    method: 'PUT',
    summary:
      'Stars a session or talk, unless a later change is known. Answers the record that stands.',
  },
  deleteStar: {
    ...change,
    method: 'DELETE',
    summary:
      'Unstars a session or talk, unless a later change is known. Answers the record that stands.',
  },
  listStars: {
    method: 'GET',
    path: '/congresses/:congressId/stars',
    access: 'member',
    summary: "The user's stars and unstars in a congress.",
    params: congressParams,
    response: z.object({ stars: z.array(star) }),
  },
} as const satisfies Routes;
