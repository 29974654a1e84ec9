import type { CodeRequest, CodeVerification, Me, PasswordSignIn, Tokens } from '@releve/core';
import { endSession, setMe, setTokens, useSession } from '../stores/session';
import { bearer, callApi, exchangeRefreshToken, isUnauthenticated } from './client';
import { send } from './transport';

export const requestCode = (data: CodeRequest) => send({ method: 'POST', url: '/auth/code/request', data });

export const signInWithCode = (data: CodeVerification) =>
  send<Tokens>({ method: 'POST', url: '/auth/code/verify', data }).then(setTokens);

export const signInWithPassword = (data: PasswordSignIn) =>
  send<Tokens>({ method: 'POST', url: '/auth/signin', data }).then(setTokens);

let lastAsked = 0;
let lastApplied = 0;

/** Fetches the account into the session. A late answer never replaces a newer one. */
export async function loadMe(): Promise<Me> {
  const turn = ++lastAsked;
  const me = await callApi<Me>({ url: '/me' });
  if (turn > lastApplied) {
    lastApplied = turn;
    setMe(me);
  }
  return me;
}

/** `loadMe` for callers with nothing to show on failure: the account stays as last seen. */
export async function refreshMe() {
  await loadMe().catch(() => undefined);
}

async function revoke(tokens: Tokens) {
  const signOutWith = ({ accessToken }: Tokens) =>
    send({ method: 'POST', url: '/auth/signout', headers: bearer(accessToken) });
  try {
    await signOutWith(tokens);
  } catch (error) {
    if (isUnauthenticated(error)) await signOutWith(await exchangeRefreshToken(tokens));
  }
}

/** Leaves at once, even offline, and has the server revoke the tokens if it can be reached. */
export function signOut() {
  const { tokens } = useSession.getState();
  endSession();
  if (tokens) revoke(tokens).catch(() => undefined);
}
