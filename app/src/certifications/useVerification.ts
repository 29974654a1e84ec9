import type { Certification, VerificationStatus } from '@releve/core';
import { useMe, useToday } from '@/api/me';
import { newestFirst } from './documents';

interface Verification {
  status: VerificationStatus | 'expired' | undefined;
  /** The certification to renew or to send again. */
  toReplace?: Certification;
}

/** The profile's status as of today: the server's `verified` outlasts the certifications that earned it. */
export function useVerification(): Verification {
  const { profile, certifications } = useMe();
  const today = useToday();
  const [latest] = newestFirst(certifications);
  const approved = certifications.filter(({ status }) => status === 'approved');
  const haveAllExpired = approved.length > 0 && approved.every(({ expiresOn }) => expiresOn < today);

  if (!haveAllExpired) return { status: profile?.verificationStatus, toReplace: latest };
  if (certifications.some(({ status }) => status === 'pending')) return { status: 'pending' };
  // If no part of the latest document was approved, it is a renewal that was rejected.
  const expired = approved.find(({ fileUrl }) => fileUrl === latest?.fileUrl);
  return expired ? { status: 'expired', toReplace: expired } : { status: 'rejected', toReplace: latest };
}
