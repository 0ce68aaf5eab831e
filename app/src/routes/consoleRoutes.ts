import { lazy } from 'react';

export type ConsoleParams = { Console: undefined; CreateCongress: undefined };

export const consoleScreens = {
  Console: lazy(() => import('../screens/Console/ConsoleScreen')),
  CreateCongress: lazy(() => import('../screens/Console/CreateCongressScreen')),
};
