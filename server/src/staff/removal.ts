import { hasStarted, type RequestText } from '@releve/core';
import type { Caller } from '../caller';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../events/events';
import { townNameOf } from '../geo/townName';
import { Refusal } from '../refusal';
import { cancellation, moveRequest, type Move } from '../requests/move';
import { lockRequest } from '../requests/repository';
import type { Services } from '../services';
import { insertAction, lockRequesterOf } from './memberRepository';
import { eraseReportedText } from './reportRepository';

/** Reads the same in every language, and in every version of the app. */
const ERASED = '—';

function removal(request: RequestRow, reason: string, now: Date): Move {
  const city = townNameOf(request) ?? ERASED;
  const text: RequestText = { venueName: ERASED, venueAddress: city, city, title: null, notes: null };
  // Cancelling a class that was taught would take it out of its substitute's earnings.
  const wasTaught = request.status === 'covered' && hasStarted(request, now);
  const ending = wasTaught || request.status === 'cancelled' ? undefined : cancellation(now);
  return {
    ...ending,
    change: { ...ending?.change, ...text, privateNotes: null, removedAt: now },
    toRequester: { kind: 'removed', reason },
    erasesHistory: true,
  };
}

/** Notifications and waiting mail hold no copy of a class, so they lose its text with it. */
export const removeRequest = (services: Services, reviewer: Caller, id: string, reason: string) =>
  services.database.transaction(async (tx) => {
    await lockRequesterOf(tx, id);
    const request = await lockRequest(tx, id);
    if (request.requesterId === reviewer.profile?.id)
      throw new Refusal('forbidden', 'Nobody removes their own class.');
    if (request.removedAt) return;

    const now = services.now();
    await moveRequest(tx, request, removal(request, reason, now), now);
    await eraseReportedText(tx, id);
    await insertAction(tx, {
      kind: 'remove',
      profileId: request.requesterId,
      requestId: id,
      discipline: request.discipline,
      reason,
      reviewerId: reviewer.accountId,
      createdAt: now,
    });
    await publish(tx, { type: 'review.changed' });
  });
