import { isNetworkError } from '@cratefold/api';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 60_000,
        retry: (failures, error) => failures < 1 && isNetworkError(error),
      },
      // Offline, a mutation fails at once and says so, in place of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds the query cache. Keyed by account, it drops all that was cached when the account changes. */
export function AccountScope({ children }: PropsWithChildren): ReactElement {
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  return <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}
