import { hasStarted, type Card, type RequestDetail } from '@releve/core';

/** A class as far as it is known: offline, or before its detail arrives, only its card is. */
export type KnownClass = Card | RequestDetail;

export const isDetailed = (lesson: KnownClass): lesson is RequestDetail => 'status' in lesson;

export type Standing = 'open' | 'covered' | 'myCover' | 'cancelled' | 'expired';

/** Where a class stands for the viewer now. An open class expires on the clock, with no word from the server. */
export function standingOf(lesson: KnownClass, now: Date): Standing {
  if (!isDetailed(lesson) || lesson.status === 'open') return hasStarted(lesson, now) ? 'expired' : 'open';
  return lesson.status === 'covered' && lesson.myCover ? 'myCover' : lesson.status;
}
