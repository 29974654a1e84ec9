import type { Point, Role } from '@releve/core';
import { Refusal } from './refusal';

/** The little of a profile that nearly every route needs, read together with the token. */
export interface CallerProfile {
  id: string;
  base: Point;
  radiusKm: number;
}

/** Who is calling. */
export interface Caller {
  accountId: string;
  sessionId: string;
  email: string;
  role: Role;
  suspended: boolean;
  tokenExpiresAt: Date;
  /** Null until the profile is set up. */
  profile: CallerProfile | null;
}

export const accountSuspended = () =>
  new Refusal('suspended', 'This account is suspended. GET /me says why.');

export function requireProfile(caller: Caller): CallerProfile {
  if (!caller.profile) throw new Refusal('profile_required', 'Set up your profile first.');
  return caller.profile;
}
