import type { CallerProfile } from '../caller';
import { lockProfile } from '../profiles/repository';
import type { Services } from '../services';
import { lockOpenRequests, progressOfBatches } from './batchRepository';
import { cancellation, moveRequest } from './move';

export const listMyBatches = ({ database, now }: Services, requester: CallerProfile) =>
  progressOfBatches(database.db, requester.id, now());

/** Cancels the named requests that are still open, so no substitute ever loses a class by it. */
export const cancelOpenRequests = (
  services: Services,
  requester: CallerProfile,
  id: string,
  requestIds: string[],
) =>
  services.database.transaction(async (tx) => {
    await lockProfile(tx, requester.id);
    const now = services.now();
    const open = await lockOpenRequests(tx, { id, requesterId: requester.id, requestIds }, now);
    for (const request of open) {
      await moveRequest(tx, request, { ...cancellation(now), moreFollow: request !== open.at(-1) }, now);
    }
  });
