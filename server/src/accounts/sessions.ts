import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Tokens } from '@releve/core';
import type { Caller } from '../caller';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { Refusal } from '../refusal';
import { digestOf, newToken } from '../secrets';
import type { Services } from '../services';
import { countCall, tooManyAttempts } from './attempts';
import {
  countAccessTokens,
  deleteSession,
  extendSession,
  insertAccessToken,
  insertSession,
} from './sessionRepository';

const ACCESS_MS = 15 * MINUTE_MS;
const ACCESS_TOKENS_PER_SESSION = 300;
export const IDLE_SESSION_MS = 60 * DAY_MS;

const after = (now: Date, ms: number) => new Date(now.getTime() + ms);

async function issueAccessToken(tx: DbClient, sessionId: string, now: Date) {
  const token = newToken();
  await insertAccessToken(tx, { tokenHash: digestOf(token), sessionId, expiresAt: after(now, ACCESS_MS) });
  return token;
}

export async function openSession(
  tx: DbClient,
  accountId: string,
  openedWith: 'code' | 'password',
  now: Date,
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = newToken();
  await insertSession(tx, {
    id,
    accountId,
    openedWith,
    refreshTokenHash: digestOf(refreshToken),
    createdAt: now,
    expiresAt: after(now, IDLE_SESSION_MS),
  });
  return { accessToken: await issueAccessToken(tx, id, now), refreshToken };
}

/**
 * The refresh token stays the same, so an answer that never arrives signs nobody out. Only a wrong token
 * counts against the network's limit: junk from a gym's shared address must not lock its members out.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
  network: string,
): Promise<Tokens> {
  const now = services.now();
  const accessToken = await services.database.transaction(async (tx) => {
    const sessionId = await extendSession(tx, digestOf(refreshToken), now, after(now, IDLE_SESSION_MS));
    if (!sessionId) return null;
    if ((await countAccessTokens(tx, sessionId, now)) >= ACCESS_TOKENS_PER_SESSION)
      throw tooManyAttempts(ACCESS_MS);
    return issueAccessToken(tx, sessionId, now);
  });
  if (accessToken) return { accessToken, refreshToken };
  await countCall(services, network);
  throw new Refusal('invalid_credentials', 'This session has ended. Sign in again.');
}

export const signOut = ({ database }: Services, { sessionId, accountId }: Caller) =>
  database.transaction(async (tx) => {
    await deleteSession(tx, sessionId);
    await publish(tx, { type: 'sessions.ended', accountId });
  });
