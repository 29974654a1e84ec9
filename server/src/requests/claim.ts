import type { CallerProfile } from '../caller';
import { publish, requestChanged } from '../events/events';
import { notify } from '../notifications/notify';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { coverRefusal, readCoverBlock } from './coverBlock';
import { detailOf } from './detail';
import { lockRequest, markCovered, withdrawalVersion } from './repository';

/**
 * The request's lock lets one person win a class, and the profile's stops one person from winning two that
 * overlap. The rules read after both locks: a statement that waited for one still sees the older state.
 */
export async function claimRequest(
  services: Services,
  claimant: CallerProfile,
  id: string,
  seenVersion?: number,
) {
  const request = await services.database.transaction(async (tx) => {
    await lockProfile(tx, claimant.id);
    const locked = await lockRequest(tx, id);
    const now = services.now();

    const block = await readCoverBlock(tx, locked, claimant.id, now);
    if (block) throw coverRefusal(block);
    if (locked.substituteId === claimant.id) return locked;
    if (seenVersion !== undefined && seenVersion < locked.version) {
      const withdrawnAt = (await withdrawalVersion(tx, id, claimant.id)) ?? 0;
      if (seenVersion < withdrawnAt) throw new Refusal('outdated', 'You withdrew after sending this claim.');
    }

    const covered = await markCovered(tx, id, claimant.id, now);
    if (!covered) throw coverRefusal('already_covered');
    await publish(tx, requestChanged(covered));
    if (covered.requesterId)
      await notify(tx, covered.requesterId, { kind: 'covered', request: covered }, now);
    return covered;
  });
  return detailOf(services, claimant, request);
}
