import { focusManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { onSignOut } from '@/stores/session';

// Nothing waits for the network or retries unseen: a failure is shown, and reconnecting fetches again.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

onlineManager.setEventListener((setOnline) => useConnection.subscribe(({ online }) => setOnline(online)));

focusManager.setEventListener((setFocused) => {
  const foreground = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => foreground.remove();
});

onSignOut(() => queryClient.clear());

/** A first fetch under way may predate the change, and invalidating alone would leave it running. */
export async function fetchAnew(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
