import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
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
