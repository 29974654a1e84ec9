import {
  SECOND_MS,
  type CodeRequest,
  type CodeVerification,
  type Me,
  type PasswordSignIn,
  type Tokens,
} from '@releve/core';
import { endSession, setMe, setTokens, useSession } from '@/stores/session';
import { bearer, callApi, exchangeRefreshToken, isUnauthenticated } from './client';
import { isOutage } from './failure';
import { atNextChance } from './reachability';
import { send } from './transport';

export const requestCode = (data: CodeRequest) => send({ method: 'POST', url: '/auth/code/request', data });

export const signInWithCode = (data: CodeVerification) =>
  send<Tokens>({ method: 'POST', url: '/auth/code/verify', data }).then(setTokens);

export const signInWithPassword = (data: PasswordSignIn) =>
  send<Tokens>({ method: 'POST', url: '/auth/signin', data }).then(setTokens);

let lastAsked = 0;
let lastApplied = 0;

function applyMe(me: Me, turn: number) {
  lastApplied = turn;
  setMe(me);
}

/** Fetches the account into the session. A late answer never replaces a newer one. */
export async function loadMe(): Promise<Me> {
  const turn = ++lastAsked;
  const me = await callApi<Me>({ url: '/me' });
  if (turn > lastApplied) applyMe(me, turn);
  return me;
}

/** `loadMe` for callers with nothing to show on failure: the account stays as last seen. */
export async function refreshMe() {
  await loadMe().catch(() => undefined);
}

/**
 * Takes the account from a save's answer, and drops the readings still on their way. A call made during
 * the save may have been served before or after it, so the account is then read again.
 */
export async function adoptSavedMe(saving: Promise<Me>) {
  const turn = ++lastAsked;
  const me = await saving;
  applyMe(me, lastAsked);
  if (turn !== lastAsked) void refreshMe();
}

const REVOKE_RETRY_MS = 30 * SECOND_MS;

async function revoke(tokens: Tokens) {
  const signOutWith = ({ accessToken }: Tokens) =>
    send({ method: 'POST', url: '/auth/signout', headers: bearer(accessToken) });
  try {
    await signOutWith(tokens);
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    await signOutWith(await exchangeRefreshToken(tokens));
  }
}

/** The tokens wait in memory only, since nothing of the account may stay stored. */
function revokeOnceReachable(tokens: Tokens) {
  revoke(tokens).catch((error: unknown) => {
    if (isOutage(error)) atNextChance(() => revokeOnceReachable(tokens), REVOKE_RETRY_MS);
  });
}

/** Leaves at once, even offline, and has the server revoke the tokens as soon as it can be reached. */
export function signOut() {
  const { tokens } = useSession.getState();
  endSession();
  if (tokens) revokeOnceReachable(tokens);
}
