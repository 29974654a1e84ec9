import type { Point, Role } from '@releve/core';
import { Refusal } from '../refusal';

/** The little of a profile that nearly every route needs, read together with the token. */
export interface Instructor {
  id: string;
  base: Point;
  radiusKm: number;
}

/** Who is calling. */
export interface Viewer {
  userId: string;
  sessionId: string;
  email: string;
  role: Role;
  tokenExpiresAt: Date;
  /** Null until the profile is set up. */
  instructor: Instructor | null;
}

export function instructorOf(viewer: Viewer): Instructor {
  if (!viewer.instructor) throw new Refusal('profile_required', 'Set up your profile first.');
  return viewer.instructor;
}
