import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { ACCOUNT_KEY_PREFIX, useSession } from './session';
import { bestEffort, parseStored } from './stored';

function keyOf(name: string) {
  const { accountId } = useSession.getState();
  return accountId && `${ACCOUNT_KEY_PREFIX}${accountId}:${name}`;
}

/** The signed-in account's part of the storage, which is erased when it signs out. */
export const accountStorage = {
  async getItem(name: string) {
    const key = keyOf(name);
    const text = key && (await AsyncStorage.getItem(key));
    return key === keyOf(name) ? text : null;
  },
  async setItem(name: string, text: string) {
    const key = keyOf(name);
    if (key) await bestEffort(AsyncStorage.setItem(key, text));
  },
  async removeItem(name: string) {
    const key = keyOf(name);
    if (key) await bestEffort(AsyncStorage.removeItem(key));
  },
};

/** What the signed-in account stored under this name. A value that the schema refuses is dropped. */
export async function readForAccount<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const key = keyOf(name);
  const value = await parseStored(accountStorage.getItem(name), schema);
  if (key && value === null) await bestEffort(AsyncStorage.removeItem(key));
  return value;
}

export const writeForAccount = (name: string, value: unknown) =>
  void accountStorage.setItem(name, JSON.stringify(value));
