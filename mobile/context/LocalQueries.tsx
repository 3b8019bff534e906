import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Topic } from '@/services/database/changes';
import { Refusal } from '@/services/Refusal';
import { useServices } from './useServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

const createClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A screen that opens must never start from what an earlier one read.
        gcTime: 0,
        // A refusal is for the screen to explain. Anything else goes to the error screen.
        throwOnError: (error) => !(error instanceof Refusal),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Keeps the queries below it in step with the store. */
export function LocalQueries({ children }: { children: ReactNode }): ReactElement {
  const { changes } = useServices();
  const [client] = useState(createClient);

  useEffect(
    () =>
      changes.subscribe((written) => {
        const predicate = ({ meta }: Query): boolean =>
          meta?.topics.some((topic) => written.includes(topic)) ?? false;
        // Invalidating alone would let a first read that began before the write stand.
        void client
          .cancelQueries({ predicate })
          .then(() => client.invalidateQueries({ predicate }));
      }),
    [changes, client],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
