import { publish } from '../events/events';
import type { Services } from '../services';
import { deleteFetchesOfStarted } from './fetchedRepository';
import { markExpired } from './repository';

/** No rule waits for this job: each compares a class's start with the clock. */
export const expireStartedRequests = ({ database, now }: Services) =>
  database.transaction(async (tx) => {
    for (const accountId of await markExpired(tx, now()))
      await publish(tx, { type: 'account.changed', accountId });
  });

export const forgetOldFetches = ({ database, now }: Services) => deleteFetchesOfStarted(database.db, now());
