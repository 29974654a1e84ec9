import type { CallerProfile } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { coverRefusal, readCoverBlock } from './coverBlock';
import { actOnRequest, covering } from './move';
import { withdrawalVersion } from './repository';

/** The request's lock gives a class one winner, and the profile's stops one person from winning two that overlap. */
export const claimRequest = (
  services: Services,
  claimant: CallerProfile,
  id: string,
  seenVersion = Infinity,
) =>
  actOnRequest(services, claimant, id, async (request, now, tx) => {
    const block = await readCoverBlock(tx, request, claimant.id, now);
    if (block) throw coverRefusal(block);
    if (request.substituteId === claimant.id) return null;
    if (seenVersion < request.version) {
      const withdrawnAt = (await withdrawalVersion(tx, id, claimant.id)) ?? 0;
      if (seenVersion < withdrawnAt) throw new Refusal('outdated', 'You withdrew after sending this claim.');
    }
    return covering(claimant.id, now);
  });
