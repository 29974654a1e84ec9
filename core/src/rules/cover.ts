import type { Certification } from '../api/certifications';
import type { VerificationStatus } from '../api/profiles';
import type { CoverBlock, RequestStatus } from '../api/requests';
import type { Discipline } from '../disciplines';
import { LIMITS } from '../limits';
import { dayIn, epochMs, hasStarted, HOUR_MS, spansOverlap, type TimeSpan } from '../time';

export interface RequestToCover extends TimeSpan {
  id: string;
  status: RequestStatus;
  discipline: Discipline;
  timeZone: string;
  mine: boolean;
  myCover: boolean;
}

type Credential = Pick<Certification, 'discipline' | 'status' | 'expiresOn'>;

export interface Claimant {
  verificationStatus: VerificationStatus;
  available: boolean;
  /** The app leaves it out, since it shows no class to a suspended account. */
  suspended?: boolean;
  certifications: readonly Credential[];
  commitments: readonly TimeSpan[];
  /** The ids of requests. */
  handedBackTwice: readonly string[];
}

/** A certification holds through the whole of its last day, at the venue. */
export function isCertifiedFor(
  request: Pick<RequestToCover, 'discipline' | 'startsAt' | 'timeZone'>,
  certifications: readonly Credential[],
): boolean {
  return certifications.some(
    ({ discipline, status, expiresOn }) =>
      discipline === request.discipline &&
      status === 'approved' &&
      // Zone arithmetic is slow, and no zone is a whole day ahead of UTC.
      (epochMs(request.startsAt) <= epochMs(expiresOn) ||
        expiresOn >= dayIn(request.startsAt, request.timeZone)),
  );
}

export const findOverlap = <Held extends TimeSpan>(request: TimeSpan, commitments: readonly Held[]) =>
  commitments.find((held) => spansOverlap(held, request));

/** Why the class itself cannot be claimed by someone, whatever their eligibility, or null. */
export function requestBlockFor(request: RequestToCover, now: Date): CoverBlock | null {
  if (request.mine) return 'own_request';
  if (request.status === 'covered') return request.myCover ? null : 'already_covered';
  return request.status !== 'open' || hasStarted(request, now) ? 'request_closed' : null;
}

/** Why this person cannot cover this class, or null. It explains the button and refuses the claim alike. */
export function coverBlockFor(request: RequestToCover, claimant: Claimant, now: Date): CoverBlock | null {
  const requestBlock = requestBlockFor(request, now);
  if (requestBlock || request.status === 'covered') return requestBlock;
  if (claimant.suspended) return 'suspended';
  if (claimant.handedBackTwice.includes(request.id)) return 'withdrew_twice';
  if (claimant.verificationStatus !== 'verified') return 'not_verified';
  if (!isCertifiedFor(request, claimant.certifications)) return 'not_certified';
  if (!claimant.available) return 'unavailable';
  return findOverlap(request, claimant.commitments) ? 'overlap' : null;
}

/** The same for a card, which is always of an open request. */
export const cardBlockFor = (
  card: Omit<RequestToCover, 'status' | 'myCover'>,
  claimant: Claimant,
  now: Date,
) => coverBlockFor({ ...card, status: 'open', myCover: false }, claimant, now);

/** Only such a class can be edited, cancelled or handed back. */
export const isStillToCome = (request: Pick<RequestToCover, 'status' | 'startsAt'>, now: Date) =>
  (request.status === 'open' || request.status === 'covered') && !hasStarted(request, now);

/** Counted in real hours, so a clock change moves the deadline's wall time. */
export const canWithdraw = (request: Pick<TimeSpan, 'startsAt'>, now: Date) =>
  epochMs(request.startsAt) - now.getTime() > LIMITS.withdrawalHours * HOUR_MS;
