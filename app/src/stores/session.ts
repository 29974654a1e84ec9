import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokensSchema, type Tokens } from '@releve/core';
import * as z from 'zod';
import { create } from 'zustand';
import { getSecret, removeSecret, setSecret } from './secureStorage';
import { bestEffort, parseStored } from './stored';

export const ACCOUNT_KEY_PREFIX = 'account:';
const ACCOUNT_ID_KEY = `${ACCOUNT_KEY_PREFIX}id`;
const TOKENS_KEY = 'tokens';
const INSTALLED_KEY = 'installed';

interface Session {
  tokens: Tokens | null;
  /** Whose data is stored on this device. Null until the server has described the account. */
  accountId: string | null;
  /** Counts sign-outs, so that an answer meant for the previous account can be recognised. */
  generation: number;
}

export const useSession = create<Session>(() => ({ tokens: null, accountId: null, generation: 0 }));

export function setTokens(tokens: Tokens) {
  useSession.setState({ tokens });
  void bestEffort(setSecret(TOKENS_KEY, JSON.stringify(tokens)));
}

export function setAccountId(accountId: string) {
  if (accountId === useSession.getState().accountId) return;
  useSession.setState({ accountId });
  void bestEffort(AsyncStorage.setItem(ACCOUNT_ID_KEY, JSON.stringify(accountId)));
}

/** Lets a store that holds an account's data empty itself when that account leaves. */
export const onSignOut = (reset: () => void) =>
  useSession.subscribe((session, previous) => {
    if (session.generation !== previous.generation) reset();
  });

async function eraseStoredAccount() {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
}

/** Forgets the account on this device. */
export function endSession() {
  useSession.setState(({ generation }) => ({ tokens: null, accountId: null, generation: generation + 1 }));
  void bestEffort(removeSecret(TOKENS_KEY));
  void bestEffort(eraseStoredAccount());
}

/** iOS keeps the Keychain of a deleted app but not its storage, so an empty storage means a new install. */
async function dropTokensOfEarlierInstall() {
  if ((await AsyncStorage.getAllKeys()).length === 0) await removeSecret(TOKENS_KEY);
  await AsyncStorage.setItem(INSTALLED_KEY, 'true');
}

export async function restoreSession() {
  await bestEffort(dropTokensOfEarlierInstall());
  const [tokens, accountId] = await Promise.all([
    parseStored(getSecret(TOKENS_KEY), tokensSchema),
    parseStored(AsyncStorage.getItem(ACCOUNT_ID_KEY), z.string()),
  ]);
  if (tokens) useSession.setState({ tokens, accountId });
  // The app may have been closed halfway through a sign-out.
  else await bestEffort(eraseStoredAccount());
}
