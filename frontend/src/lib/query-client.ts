import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api/api-error';

// Only our own server says whether we are online, so queries never wait for the device's opinion.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
