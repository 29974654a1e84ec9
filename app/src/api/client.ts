import { API, type Parsed, type Route, type Tokens } from '@releve/core';
import { endSession, onSignOut, setTokens, useSession } from '@/stores/session';
import { ApiError, refusalCodeOf } from './failure';
import { axiosConfigOf, type CallOptions, type RouteInput } from './routeCall';
import { send } from './transport';

type Call<R extends Route> = RouteInput<R> & CallOptions;

/** Calls a route without the session's token. Answers are not parsed: a newer server may have added to them. */
export const callWithoutSession = <R extends Route>(route: R, call: Call<R>) =>
  send<Parsed<R, 'response'>>(axiosConfigOf(route, call));

export const bearer = (accessToken: string) => ({ Authorization: `Bearer ${accessToken}` });

export const exchangeRefreshToken = ({ refreshToken }: Tokens) =>
  callWithoutSession(API.refreshSession, { body: { refreshToken } });

export const isUnauthenticated = (error: unknown) =>
  refusalCodeOf(error) === 'unauthenticated' || refusalCodeOf(error) === 'invalid_credentials';

/** Runs a call for the signed-in account, whose outcome is thrown away if that account leaves meanwhile. */
async function asCurrentAccount<Answer>(call: (tokens: Tokens) => Promise<Answer>): Promise<Answer> {
  const { tokens, generation } = useSession.getState();
  if (!tokens) throw new ApiError({ kind: 'abandoned' });
  return call(tokens).finally(() => {
    if (useSession.getState().generation !== generation) throw new ApiError({ kind: 'abandoned' });
  });
}

/** Only the server's refusal ends a session: a slow or lost answer signs nobody out. */
function endSessionIfRefused(error: unknown): never {
  if (isUnauthenticated(error)) endSession();
  throw error;
}

let renewal: Promise<void> | null = null;
onSignOut(() => (renewal = null));

/** Gets a new access token. Callers that ask together share one refresh. */
export function renewTokens(): Promise<void> {
  const shared = (renewal ??= asCurrentAccount(exchangeRefreshToken).then(setTokens, endSessionIfRefused));
  return shared.finally(() => {
    if (renewal === shared) renewal = null;
  });
}

/** Makes a call with the access token, and once more with a new one if the server refuses it. */
async function withAccessToken<Answer>(call: (token: string) => Promise<Answer>): Promise<Answer> {
  const attempt = () => asCurrentAccount(({ accessToken }) => call(accessToken));
  const firstTokens = useSession.getState().tokens;
  try {
    return await attempt();
  } catch (error) {
    if (refusalCodeOf(error) !== 'unauthenticated') throw error;
  }
  if (useSession.getState().tokens === firstTokens) await renewTokens();
  return attempt().catch((error: unknown) => {
    if (refusalCodeOf(error) === 'unauthenticated') endSession();
    throw error;
  });
}

/** Calls a route, as the signed-in account unless it is open to anyone. Throws `ApiError`. */
export function callApi<R extends Route>(route: R, call: NoInfer<Call<R>>) {
  if (route.access === 'anyone') return callWithoutSession(route, call);
  return withAccessToken((token) => callWithoutSession(route, { ...call, headers: bearer(token) }));
}

/** For a transfer that the platform makes. It does not say why one fails, so the token is renewed first. */
export const withFreshToken = <Answer>(transfer: (headers: Record<string, string>) => Promise<Answer>) =>
  renewTokens().then(() => asCurrentAccount(({ accessToken }) => transfer(bearer(accessToken))));

/** `callApi` for an answer that is wanted as a file. */
export const download = <R extends Route, As extends 'arraybuffer' | 'blob'>(
  route: R,
  responseType: As,
  call: NoInfer<Call<R>>,
) =>
  callApi<Route>(route, { ...call, responseType }) as Promise<unknown> as Promise<
    As extends 'blob' ? Blob : ArrayBuffer
  >;
