import { API, SECOND_MS, type CodeVerification, type PasswordSignIn, type Tokens } from '@releve/core';
import { currentLocale } from '@/stores/language';
import { endSession, setTokens, useSession } from '@/stores/session';
import { bearer, callApi, callWithoutSession, exchangeRefreshToken, isUnauthenticated } from './client';
import { isOutage } from './failure';
import { atNextChance } from './reachability';

export const requestCode = (email: string) =>
  callApi(API.requestCode, { body: { email, locale: currentLocale() } });

export const signInWithCode = (body: CodeVerification) => callApi(API.verifyCode, { body }).then(setTokens);

export const signInWithPassword = (body: PasswordSignIn) => callApi(API.signIn, { body }).then(setTokens);

const REVOKE_RETRY_MS = 30 * SECOND_MS;

/** Makes a call that ends the session. Unlike with `callApi`, its answer counts even after a sign-out. */
export async function callToLeave(route: typeof API.signOut | typeof API.deleteAccount, tokens: Tokens) {
  const callWith = ({ accessToken }: Tokens) => callWithoutSession(route, { headers: bearer(accessToken) });
  try {
    await callWith(tokens);
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    await callWith(await exchangeRefreshToken(tokens));
  }
}

/** The tokens wait in memory only, since nothing of the account may stay stored. */
function revokeOnceReachable(tokens: Tokens) {
  callToLeave(API.signOut, tokens).catch((error: unknown) => {
    if (isOutage(error)) atNextChance(() => revokeOnceReachable(tokens), REVOKE_RETRY_MS);
  });
}

/** Leaves at once, even offline, and has the server revoke the tokens as soon as it can be reached. */
export function signOut() {
  const { tokens } = useSession.getState();
  endSession();
  if (tokens) revokeOnceReachable(tokens);
}
