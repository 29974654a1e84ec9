// The system may close the app while its user reads the mail, so the wait for a code is stored.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS, MINUTE_MS } from '@releve/core';
import * as z from 'zod';
import { bestEffort, parseStored } from '@/stores/stored';

const KEY = 'awaitedCode';
const awaitedCodeSchema = z.object({ email: z.string(), expiresAt: z.number() });

export function rememberAwaitedCode(email: string) {
  const expiresAt = Date.now() + LIMITS.codeMinutes * MINUTE_MS;
  void bestEffort(AsyncStorage.setItem(KEY, JSON.stringify({ email, expiresAt })));
}

export const forgetAwaitedCode = () => void bestEffort(AsyncStorage.removeItem(KEY));

/** The address whose code can still be typed, if any. */
export async function emailAwaitingCode() {
  const awaited = await parseStored(AsyncStorage.getItem(KEY), awaitedCodeSchema);
  if (awaited && awaited.expiresAt > Date.now()) return awaited.email;
  forgetAwaitedCode();
  return null;
}
