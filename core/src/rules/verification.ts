import type { CertificationStatus } from '../api/certifications';
import type { VerificationStatus } from '../api/profiles';

export function verificationStatusOf(statuses: readonly CertificationStatus[]): VerificationStatus {
  if (statuses.includes('approved')) return 'verified';
  if (statuses.includes('pending')) return 'pending';
  return statuses.includes('rejected') ? 'rejected' : 'none';
}
