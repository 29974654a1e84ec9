import type { CallerProfile } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { coverRefusal, readCoverBlock } from './coverBlock';
import { fetchedVersion } from './fetchedRepository';
import { actOnRequest, covering } from './move';
import { withdrawalVersion } from './repository';
import { recordOpening } from './seenRepository';

/** The request's lock gives a class one winner, and the profile's stops one person from winning two that overlap. */
export const claimRequest = (services: Services, claimant: CallerProfile, id: string, seenVersion?: number) =>
  actOnRequest(services, claimant, id, async (request, now, tx) => {
    const block = await readCoverBlock(tx, request, claimant.id, now);
    if (block) throw coverRefusal(block);
    if (request.substituteId === claimant.id) return null;
    if (request.termsVersion > 1) {
      const knownVersion = seenVersion ?? (await fetchedVersion(tx, id, claimant.id));
      if (knownVersion < request.termsVersion)
        throw new Refusal(
          'outdated',
          'The terms have changed. Read the class again, and claim with its version.',
        );
    }
    if (seenVersion !== undefined && seenVersion < request.version) {
      const withdrawnAt = (await withdrawalVersion(tx, id, claimant.id)) ?? 0;
      if (seenVersion < withdrawnAt) throw new Refusal('outdated', 'You withdrew after sending this claim.');
    }
    await recordOpening(tx, claimant.id, { opened: [request], coverable: [request] }, now);
    return covering(claimant.id, now);
  });
