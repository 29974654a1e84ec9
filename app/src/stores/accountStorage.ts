import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { ACCOUNT_KEY_PREFIX, useSession } from './session';
import { bestEffort, parseStored } from './stored';

function keyOf(name: string) {
  const { me } = useSession.getState();
  return me && `${ACCOUNT_KEY_PREFIX}${me.userId}:${name}`;
}

/** What the signed-in account stored under this name. A value that the schema refuses is dropped. */
export async function readForAccount<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const key = keyOf(name);
  if (!key) return null;
  const value = await parseStored(AsyncStorage.getItem(key), schema);
  if (value === null) await bestEffort(AsyncStorage.removeItem(key));
  return key === keyOf(name) ? value : null;
}

/** Keeps a value until the account signs out. */
export function writeForAccount(name: string, value: unknown) {
  const key = keyOf(name);
  if (key) void bestEffort(AsyncStorage.setItem(key, JSON.stringify(value)));
}
