import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren, ReactElement } from 'react';

import { isInForeground, onForegroundChange } from './foreground.ts';

focusManager.setEventListener((setFocused) =>
  onForegroundChange(() => setFocused(isInForeground())),
);

export const queryClient = new QueryClient();

const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'storm-alert.queries' }),
  // Raise it when a kept query's shape changes: these are copies, and can be fetched again.
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    // A query whose last refresh failed still has data worth keeping.
    shouldDehydrateQuery: (query: Query) =>
      query.meta?.keep === true && query.state.data !== undefined,
  },
};

/** The one query client. Queries with `meta: { keep: true }` survive a restart. */
export function ServerData({ children }: PropsWithChildren): ReactElement {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
