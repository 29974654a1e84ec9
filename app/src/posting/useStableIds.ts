import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** One id for each name, kept through every attempt so that a lost answer cannot save anything twice. */
export function useStableIds() {
  const ids = useRef<Record<string, string>>({});
  return {
    of: (name: string) => (ids.current[name] ??= randomUUID()),
    renew: () => void (ids.current = {}),
  };
}
