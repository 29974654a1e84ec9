import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@releve/core';
import ipaddr from 'ipaddr.js';
import type { DbClient } from '../database/database';
import { rateLimited } from '../refusal';
import type { Services } from '../services';
import {
  deleteAttemptsUntil,
  insertAttempt,
  lockKey,
  nthLatestAttempt,
  type AttemptKind,
} from './attemptRepository';

const QUARTER_MS = 15 * MINUTE_MS;

/** The limit over all networks is three times one network's, so one stranger cannot use it up. */
const LIMITS_BY_KIND: Record<AttemptKind, { max: number; withinMs: number; anyNetwork?: true }[]> = {
  call: [{ max: 300, withinMs: QUARTER_MS }],
  code: [
    { max: 5, withinMs: QUARTER_MS },
    { max: 10, withinMs: DAY_MS },
  ],
  mailbox: [
    { max: 15, withinMs: QUARTER_MS, anyNetwork: true },
    { max: 30, withinMs: DAY_MS, anyNetwork: true },
  ],
  password: [
    { max: 10, withinMs: QUARTER_MS },
    { max: 30, withinMs: QUARTER_MS, anyNetwork: true },
  ],
};

export const ATTEMPTS_KEPT_MS = Math.max(
  ...Object.values(LIMITS_BY_KIND).flatMap((limits) => limits.map(({ withinMs }) => withinMs)),
);

/** Where a call comes from. One IPv6 subscriber holds a whole /64, which therefore counts as one. */
export function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

export const tooManyAttempts = (waitMs: number) => rateLimited('Too many attempts. Try again later.', waitMs);

/** Records an attempt and returns its id, or refuses it if a limit is reached. */
export async function countAttempt(
  tx: DbClient,
  attempt: { kind: AttemptKind; email?: string; network: string },
  now: Date,
) {
  await lockKey(tx, attempt.email ?? attempt.network);
  let waitMs = 0;
  for (const { max, withinMs, anyNetwork } of LIMITS_BY_KIND[attempt.kind]) {
    const since = new Date(now.getTime() - withinMs);
    const filter = anyNetwork ? { ...attempt, network: undefined } : attempt;
    const oldestCounted = await nthLatestAttempt(tx, filter, max, since);
    if (oldestCounted) waitMs = Math.max(waitMs, oldestCounted.getTime() - since.getTime());
  }
  if (waitMs > 0) throw tooManyAttempts(waitMs);
  const id = randomUUID();
  await insertAttempt(tx, { ...attempt, id, madeAt: now });
  return id;
}

/** Counts a call from someone who has not proved who they are. */
export const countCall = ({ database, now }: Services, network: string) =>
  database.transaction((tx) => countAttempt(tx, { kind: 'call', network }, now()));

/** Attempts hold IP addresses, so they are kept no longer than a limit looks back. */
export async function forgetOldAttempts(db: DbClient, now: Date) {
  for (const [kind, limits] of Object.entries(LIMITS_BY_KIND)) {
    const keptMs = Math.max(...limits.map(({ withinMs }) => withinMs));
    await deleteAttemptsUntil(db, kind as AttemptKind, new Date(now.getTime() - keptMs));
  }
}
