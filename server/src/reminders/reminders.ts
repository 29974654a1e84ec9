import { queueRound } from '../alerts/jobRepository';
import { inBatches } from '../database/batches';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import {
  lockCoversToRemindOf,
  lockExpiringCertifications,
  lockRequestsStillOpen,
  startSecondRounds,
} from './repository';

/** Warns each requester, once, that their class is near and nobody has taken it. */
export const remindOfOpenRequests = ({ database, now }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await lockRequestsStillOpen(tx, now(), size);
    for (const request of due) {
      if (request.requesterId) await notify(tx, request.requesterId, { kind: 'still_open', request }, now());
    }
    return due;
  });

/** Reminds each substitute, once, of tomorrow's cover. */
export const remindOfCovers = ({ database, now }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await lockCoversToRemindOf(tx, now(), size);
    for (const request of due) {
      if (request.substituteId)
        await notify(tx, request.substituteId, { kind: 'cover_reminder', request }, now());
    }
    return due;
  });

/** Warns each holder, once, that a certification is about to end with no approved renewal. */
export const remindOfExpiries = ({ database, now }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await lockExpiringCertifications(tx, now(), size);
    for (const certification of due) {
      await notify(tx, certification.profileId, { kind: 'certification_expiring', certification }, now());
    }
    return due;
  });

/** A day before a class that is still open, alerts those who now qualify and were never told of it. */
export const queueSecondRounds = ({ database, now }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await startSecondRounds(tx, now(), size);
    for (const request of due) await queueRound(tx, 'day_before', [request]);
    return due;
  });
