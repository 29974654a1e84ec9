import type { Certification } from '../api/certifications';
import type { VerificationStatus } from '../api/profiles';
import type { CoverBlock, RequestStatus } from '../api/requests';
import type { Discipline } from '../disciplines';
import { LIMITS } from '../limits';
import { dayIn, epochMs, hasStarted, HOUR_MS, spansOverlap, type TimeSpan } from '../time';

export interface ClassToCover extends TimeSpan {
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
  certifications: readonly Credential[];
  commitments: readonly TimeSpan[];
}

/** A certification holds through the whole of its last day, at the venue. */
export function isCertifiedFor(
  lesson: Pick<ClassToCover, 'discipline' | 'startsAt' | 'timeZone'>,
  certifications: readonly Credential[],
): boolean {
  return certifications.some(
    ({ discipline, status, expiresOn }) =>
      discipline === lesson.discipline &&
      status === 'approved' &&
      expiresOn >= dayIn(lesson.startsAt, lesson.timeZone),
  );
}

export const findOverlap = <Held extends TimeSpan>(lesson: TimeSpan, commitments: readonly Held[]) =>
  commitments.find((held) => spansOverlap(held, lesson));

/** Why the class itself is out of someone's reach, whatever their standing, or null. */
export function classBlockFor(lesson: ClassToCover, now: Date): CoverBlock | null {
  if (lesson.mine) return 'own_request';
  if (lesson.status === 'covered') return lesson.myCover ? null : 'already_covered';
  return lesson.status !== 'open' || hasStarted(lesson, now) ? 'request_closed' : null;
}

/** Why this person cannot cover this class, or null. It explains the button and refuses the claim alike. */
export function coverBlockFor(lesson: ClassToCover, claimant: Claimant, now: Date): CoverBlock | null {
  const classBlock = classBlockFor(lesson, now);
  if (classBlock || lesson.status === 'covered') return classBlock;
  if (claimant.verificationStatus !== 'verified') return 'not_verified';
  if (!isCertifiedFor(lesson, claimant.certifications)) return 'not_certified';
  if (!claimant.available) return 'unavailable';
  return findOverlap(lesson, claimant.commitments) ? 'overlap' : null;
}

/** Counted in real hours, so a clock change moves the deadline's wall time. */
export const canWithdraw = (lesson: Pick<TimeSpan, 'startsAt'>, now: Date) =>
  epochMs(lesson.startsAt) - now.getTime() > LIMITS.withdrawalHours * HOUR_MS;
