import { QueryClient } from '@tanstack/react-query';

// The retry of an unreachable request waits until the connection is back.
const retryOnce = (failures, error) => failures < 1 && (error.unreachable || error.status >= 500);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 60_000, retry: retryOnce },
    // Offline, a save fails at once and keeps its form. Only reports wait, in their own queue.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
