// Distance plays no part in who is counted, so the count tells the author nothing about anyone's home.
import { requireVisible } from '../blocks/operations';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { lockProfile } from '../profiles/repository';
import { noSuchRequest } from '../refusal';
import type { Services } from '../services';
import { requestsInBatch } from './batchRepository';
import { coverableAmong } from './coverBlock';
import { findRequests } from './repository';
import { recordOpening } from './seenRepository';

const markingSeen =
  (find: (db: DbClient, id: string) => Promise<RequestRow[]>) =>
  (services: Services, caller: CallerProfile, id: string) =>
    services.database.transaction(async (tx) => {
      await lockProfile(tx, caller.id);
      const now = services.now();
      const opened = await find(tx, id);
      // They share an author, so one speaks for all, except that a block never hides one's own cover.
      const sample = opened.find(({ substituteId }) => substituteId !== caller.id) ?? opened[0];
      if (!sample) throw noSuchRequest();
      await requireVisible(tx, sample, caller.id);
      await recordOpening(
        tx,
        caller.id,
        { opened, coverable: await coverableAmong(tx, opened, caller.id, now) },
        now,
      );
    });

export const markRequestSeen = markingSeen((db, id) => findRequests(db, [id]));

/** Classes beyond the caller's radius count too: leaving them out would draw that radius for the author. */
export const markBatchSeen = markingSeen(requestsInBatch);
