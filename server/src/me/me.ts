import type { Me, Profile, Role } from '@releve/core';
import type { Caller } from '../caller';
import { certificationsOf } from '../certifications/repository';
import { certificationOf } from '../certifications/view';
import type { ProfileRow } from '../database/tables/profiles';
import { photoUrlOf } from '../files/fileUrl';
import { timeZoneAt } from '../geo/timeZone';
import { countUnread } from '../notifications/repository';
import { accountWithProfile, slotsOf } from '../profiles/repository';
import { commitmentsOf, handedBackTwiceBy } from '../requests/claimantRepository';
import type { Services } from '../services';

const profileOf = ({ accountId, photoId, ...row }: ProfileRow, role: Role): Profile => ({
  ...row,
  userId: accountId,
  role,
  photoUrl: photoUrlOf(photoId),
  timeZone: timeZoneAt({ lat: row.baseLat, lng: row.baseLng }),
  createdAt: row.createdAt.toISOString(),
});

export async function readMe({ database, now }: Services, { accountId, email, role }: Caller): Promise<Me> {
  const { db } = database;
  const { hasPassword, profile } = await accountWithProfile(db, accountId);
  const suspension = profile?.suspendedAt
    ? { since: profile.suspendedAt.toISOString(), reason: profile.suspensionReason }
    : null;
  const account = { userId: accountId, email, role, hasPassword, suspension };
  if (!profile) {
    return {
      ...account,
      profile: null,
      certifications: [],
      slots: [],
      commitments: [],
      handedBackTwice: [],
      unreadCount: 0,
    };
  }
  const [certifications, slots, commitments, handedBackTwice, unreadCount] = await Promise.all([
    certificationsOf(db, profile.id),
    slotsOf(db, profile.id),
    commitmentsOf(db, profile.id, now()),
    handedBackTwiceBy(db, profile.id, now()),
    countUnread(db, profile.id),
  ]);
  return {
    ...account,
    profile: profileOf(profile, role),
    certifications: certifications.map(certificationOf),
    slots,
    commitments,
    handedBackTwice,
    unreadCount,
  };
}
