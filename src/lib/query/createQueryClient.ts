import {QueryClient} from '@tanstack/react-query';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // The refresh decides when to read again, and it is also the retry.
        staleTime: Infinity,
        retry: false,
        // Comparing thousands of runs costs more than counting them again.
        structuralSharing: false,
      },
    },
  });
