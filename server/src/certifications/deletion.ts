import { isCertifiedFor } from '@releve/core';
import { requireProfile, type Caller } from '../caller';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import { commitmentsOf } from '../requests/claimantRepository';
import type { Services } from '../services';
import { certificationsOf, deleteCertifications, existsCertification } from './repository';
import { settleVerification } from './verification';

/** A claim takes the same lock, so it is either seen here or finds the certification gone. */
const deleteOwnBy =
  (key: 'id' | 'fileId') =>
  ({ database, now }: Services, caller: Caller, id: string) =>
    database.transaction(async (tx) => {
      const profile = await lockProfile(tx, requireProfile(caller).id);
      const held = await certificationsOf(tx, profile.id);
      const going = held.filter((row) => row[key] === id);
      if (going.length === 0) {
        if (await existsCertification(tx, key, id))
          throw new Refusal('forbidden', 'This is not yours to delete.');
        return;
      }

      const staying = held.filter((row) => row[key] !== id);
      const cover = (await commitmentsOf(tx, profile.id, now())).find(
        (request) =>
          request.kind === 'cover' && isCertifiedFor(request, going) && !isCertifiedFor(request, staying),
      );
      if (cover) throw new Refusal('in_use', `Your cover of ${cover.startsAt} rests on this certification.`);

      await deleteCertifications(tx, going);
      await settleVerification(tx, profile);
    });

export const deleteCertification = deleteOwnBy('id');
export const deleteDocument = deleteOwnBy('fileId');
