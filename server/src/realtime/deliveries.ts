import { isWithinRadius, metresBetween, type ServerMessage } from '@releve/core';
import type { Caller } from '../caller';
import type { AlertsSent, LiveEvent, RequestChanged, VisibilityChanged } from '../events/events';

/** A signed-in socket, as an event sees it. */
export interface Subscriber {
  /** Null while it follows the profile's radius. */
  readonly watchedKm: number | null;
  /** The profiles whose requests a block hides from it. */
  readonly blockedIds: Set<string | null>;
  send: (message: Buffer) => void;
  /** Reads the token's account again, and closes the socket if the token no longer holds. */
  reload: () => Promise<unknown>;
}

/** What one event does to one socket. It is prepared once, then run for every socket of the process. */
export type Delivery = (subscriber: Subscriber, caller: Caller) => Promise<unknown> | undefined;

export const encode = (message: ServerMessage) => Buffer.from(JSON.stringify(message));

const ME_CHANGED = encode({ type: 'me.changed' });
const REVIEW_CHANGED = encode({ type: 'review.changed' });

function requestMessage({ status, card }: RequestChanged): (distanceM: number, mine: boolean) => Buffer {
  if (status === 'open') {
    // Encoded once, and left open for each caller's own fields.
    const start = Buffer.from(JSON.stringify({ type: 'request.new', request: card })).subarray(
      0,
      -'}}'.length,
    );
    return (distanceM, mine) =>
      Buffer.concat([start, Buffer.from(`,"distanceM":${distanceM},"mine":${String(mine)}}}`)]);
  }
  const type = status === 'covered' ? 'request.covered' : 'request.cancelled';
  const message = encode({ type, id: card.id, version: card.version });
  return () => message;
}

const removalOf = ({ card }: RequestChanged) =>
  encode({ type: 'request.removed', id: card.id, version: card.version });

function requestDelivery(event: RequestChanged): Delivery {
  const messageFor = requestMessage(event);
  const removal = removalOf(event);
  return (subscriber, { profile, suspended }) => {
    if (!profile || suspended) return;
    const mine = profile.id === event.requesterId;
    const isParty = mine || profile.id === event.substituteId;
    const distanceM = metresBetween(profile.base, event.venue);
    const radiusKm = subscriber.watchedKm ?? profile.radiusKm;
    if (isParty || isWithinRadius(distanceM, radiusKm)) {
      const isAssigned = isParty && event.status !== 'open';
      if (isAssigned || !subscriber.blockedIds.has(event.requesterId))
        subscriber.send(messageFor(distanceM, mine));
    } else if (
      event.formerVenue &&
      !subscriber.blockedIds.has(event.requesterId) &&
      isWithinRadius(metresBetween(profile.base, event.formerVenue), radiusKm)
    ) {
      subscriber.send(removal);
    }
    // Their commitments have changed.
    if (isParty && !event.moreFollow) subscriber.send(ME_CHANGED);
  };
}

/** The same messages as for a class that moves out of the radius or into it, so that neither names a block. */
function visibilityDelivery({ type, profileId, request }: VisibilityChanged): Delivery {
  return (subscriber, { profile, suspended }) => {
    if (profile?.id !== profileId || suspended) return;
    const distanceM = metresBetween(profile.base, request.venue);
    if (!isWithinRadius(distanceM, subscriber.watchedKm ?? profile.radiusKm)) return;
    subscriber.send(
      type === 'request.hidden' ? removalOf(request) : requestMessage(request)(distanceM, false),
    );
  };
}

function alertsDelivery({ shared, recipients }: AlertsSent): Delivery {
  const byProfile = new Map(recipients.map((recipient) => [recipient[0], recipient]));
  const common = {
    ...shared,
    kind: 'new_nearby',
    requestId: shared.request.id,
    certification: null,
    readAt: null,
  } as const;
  return (subscriber, { profile }) => {
    const recipient = profile && byProfile.get(profile.id);
    if (!recipient) return;
    const [profileId, id, distanceM, classCount] = recipient;
    const notification = { ...common, id, profileId, distanceM, classCount, openCount: classCount };
    subscriber.send(encode({ type: 'notification.new', notification }));
  };
}

export function deliveryOf(event: LiveEvent): Delivery {
  switch (event.type) {
    case 'request.changed':
      return requestDelivery(event);
    case 'request.hidden':
    case 'request.shown':
      return visibilityDelivery(event);
    case 'block.changed':
      return ({ blockedIds }, { profile }) => {
        const [one, other] = event.profileIds;
        if (profile?.id !== one && profile?.id !== other) return;
        blockedIds[event.blocked ? 'add' : 'delete'](profile.id === one ? other : one);
      };
    case 'alerts.sent':
      return alertsDelivery(event);
    case 'notification.sent':
      return (subscriber, { profile }) => {
        if (profile?.id !== event.notification.profileId) return;
        subscriber.send(encode({ type: 'notification.new', notification: event.notification }));
      };
    case 'account.changed':
      return (subscriber, { accountId }) =>
        accountId === event.accountId
          ? subscriber.reload().then(() => subscriber.send(ME_CHANGED))
          : undefined;
    case 'sessions.ended':
      return (subscriber, { accountId }) => (accountId === event.accountId ? subscriber.reload() : undefined);
    case 'review.changed':
      return (subscriber, { role }) => {
        if (role === 'reviewer') subscriber.send(REVIEW_CHANGED);
      };
  }
}
