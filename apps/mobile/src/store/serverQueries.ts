import { QueryClient } from '@tanstack/react-query';

/**
 * What screens read straight from the server, as opposed to the logbook, which syncs. A call is
 * always tried, and a failure is shown at once with a way to try again.
 */
export const serverQueries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
