// Distance plays no part in who is counted, so the count tells the requester nothing about anyone's home.
import { requireVisible } from '../blocks/operations';
import type { CallerProfile } from '../caller';
import { lockProfile } from '../profiles/repository';
import { noSuchRequest } from '../refusal';
import type { Services } from '../services';
import { requestsInBatch } from './batchRepository';
import { coverableAmong } from './coverBlock';
import { readRequest } from './repository';
import { recordOpening } from './seenRepository';

export const markRequestSeen = ({ database, now }: Services, caller: CallerProfile, id: string) =>
  database.transaction(async (tx) => {
    await lockProfile(tx, caller.id);
    const request = await readRequest(tx, id);
    await requireVisible(tx, request, caller.id);
    const coverable = await coverableAmong(tx, [request], caller.id, now());
    await recordOpening(tx, caller.id, { opened: [request], coverable }, now());
  });

/** A batch's list shows only what is open, so news of a cover in that batch stays unread. */
export const markBatchSeen = ({ database, now }: Services, caller: CallerProfile, id: string) =>
  database.transaction(async (tx) => {
    await lockProfile(tx, caller.id);
    const opened = await requestsInBatch(tx, id);
    if (!opened[0]) throw noSuchRequest();
    await requireVisible(tx, { requesterId: opened[0].requesterId, substituteId: null }, caller.id);
    const coverable = await coverableAmong(tx, opened, caller.id, now());
    await recordOpening(tx, caller.id, { opened, coverable, alertsOnly: true }, now());
  });
