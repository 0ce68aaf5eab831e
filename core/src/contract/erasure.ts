import type { Routes } from './route';

export const erasureRoutes = {
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary:
      "Deletes the account and all that it holds. A congress's last organizer is refused.",
  },
} as const satisfies Routes;
