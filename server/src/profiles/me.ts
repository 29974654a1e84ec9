import type { Me, Profile, Role } from '@releve/core';
import type { Viewer } from '../accounts/viewer';
import { countUnread } from '../alerts/repository';
import { certificationsOf } from '../certifications/repository';
import { certificationOf } from '../certifications/view';
import type { ProfileRow } from '../database/tables/profiles';
import { photoUrlOf } from '../files/fileUrl';
import { timeZoneAt } from '../geo/timeZone';
import { commitmentsOf } from '../requests/listsRepository';
import type { Services } from '../services';
import { accountWithProfile, slotsOf } from './repository';

const profileOf = ({ photoId, ...row }: ProfileRow, role: Role): Profile => ({
  ...row,
  role,
  photoUrl: photoUrlOf(photoId),
  timeZone: timeZoneAt({ lat: row.baseLat, lng: row.baseLng }),
  createdAt: row.createdAt.toISOString(),
});

export async function readMe({ database, now }: Services, { userId, email, role }: Viewer): Promise<Me> {
  const { queries } = database;
  const { hasPassword, profile } = await accountWithProfile(queries, userId);
  const account = { userId, email, role, hasPassword };
  if (!profile) {
    return { ...account, profile: null, certifications: [], slots: [], commitments: [], unreadCount: 0 };
  }
  const [certifications, slots, commitments, unreadCount] = await Promise.all([
    certificationsOf(queries, profile.id),
    slotsOf(queries, profile.id),
    commitmentsOf(queries, profile.id, now()),
    countUnread(queries, profile.id),
  ]);
  return {
    ...account,
    profile: profileOf(profile, role),
    certifications: certifications.map(certificationOf),
    slots,
    commitments,
    unreadCount,
  };
}
