import { QueryClient } from '@tanstack/react-query';

// Real requests decide whether we are offline, so none is held back or silently repeated.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
