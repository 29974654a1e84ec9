import { finished } from 'node:stream';
import { LIMITS, SECOND_MS } from '@releve/core';
import type { FastifyReply } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { rateLimited } from '../refusal';

/** Runs `concurrency` jobs at once, but only one for each account, so that a backlog delays only its owner. */
export function fairQueue(concurrency: number) {
  const shared = pLimit(concurrency);
  const accounts = new Map<string, { queue: LimitFunction; jobs: number }>();

  return async <Result>(accountId: string, job: () => Promise<Result>): Promise<Result> => {
    const account = accounts.get(accountId) ?? { queue: pLimit(1), jobs: 0 };
    accounts.set(accountId, account);
    account.jobs++;
    try {
      return await account.queue(() => shared(job));
    } finally {
      if (--account.jobs === 0) accounts.delete(accountId);
    }
  };
}

const transfersByAccount = new Map<string, number>();

/** Counts the call among its account's transfers until it is answered or dropped. Refuses one too many. */
export function admitTransfer({ request, raw }: FastifyReply): void {
  const { accountId } = request.caller;
  const count = () => transfersByAccount.get(accountId) ?? 0;
  if (count() >= LIMITS.transfersAtOnce) {
    throw rateLimited(`Send or fetch at most ${LIMITS.transfersAtOnce} files at once.`, 5 * SECOND_MS);
  }
  transfersByAccount.set(accountId, count() + 1);
  finished(raw, () => {
    if (count() > 1) transfersByAccount.set(accountId, count() - 1);
    else transfersByAccount.delete(accountId);
  });
}
