import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Tokens } from '@releve/core';
import type { Caller } from '../caller';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { Refusal } from '../refusal';
import { digestOf, newToken } from '../secrets';
import type { Services } from '../services';
import { deleteSession, extendSession, insertAccessToken, insertSession } from './sessionRepository';

const ACCESS_MS = 15 * MINUTE_MS;
const IDLE_SESSION_MS = 60 * DAY_MS;

const after = (now: Date, ms: number) => new Date(now.getTime() + ms);

async function issueAccessToken(tx: DbClient, sessionId: string, now: Date) {
  const token = newToken();
  await insertAccessToken(tx, { tokenHash: digestOf(token), sessionId, expiresAt: after(now, ACCESS_MS) });
  return token;
}

export async function openSession(
  tx: DbClient,
  userId: string,
  openedWith: 'code' | 'password',
  now: Date,
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = newToken();
  await insertSession(tx, {
    id,
    userId,
    openedWith,
    refreshTokenHash: digestOf(refreshToken),
    createdAt: now,
    expiresAt: after(now, IDLE_SESSION_MS),
  });
  return { accessToken: await issueAccessToken(tx, id, now), refreshToken };
}

/** The refresh token stays the same, so an answer that never arrives signs nobody out. */
export function refreshSession(services: Services, refreshToken: string) {
  const now = services.now();
  return services.database.transaction(async (tx): Promise<Tokens> => {
    const sessionId = await extendSession(tx, digestOf(refreshToken), now, after(now, IDLE_SESSION_MS));
    if (!sessionId) throw new Refusal('invalid_credentials', 'This session has ended. Sign in again.');
    return { accessToken: await issueAccessToken(tx, sessionId, now), refreshToken };
  });
}

export const signOut = ({ database }: Services, { sessionId, userId }: Caller) =>
  database.transaction(async (tx) => {
    await deleteSession(tx, sessionId);
    await publish(tx, { type: 'sessions.ended', userId });
  });
