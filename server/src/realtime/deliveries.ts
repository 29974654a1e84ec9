import { isWithinRadius, metresBetween, type Notification, type ServerMessage } from '@releve/core';
import type { Caller } from '../caller';
import type { AlertsSent, LiveEvent, RequestChanged } from '../events/events';

/** A signed-in socket, as an event sees it. */
export interface Subscriber {
  /** Null while it follows the profile's radius. */
  readonly watchedKm: number | null;
  send: (message: Buffer) => void;
  /** Reads the token's account again, and closes the socket if the token no longer holds. */
  reload: () => Promise<unknown>;
}

/** What one event does to one socket. It is prepared once, then run for every socket of the process. */
export type Delivery = (subscriber: Subscriber, caller: Caller) => Promise<unknown> | undefined;

export const encode = (message: ServerMessage) => Buffer.from(JSON.stringify(message));

/** Encodes once the part of a message that all share. The function returned adds one caller's fields. */
function encodeShared(type: ServerMessage['type'], key: string, shared: object) {
  const start = Buffer.from(JSON.stringify({ type, [key]: shared }).slice(0, -'}}'.length));
  return (ownFields: string) => Buffer.concat([start, Buffer.from(`,${ownFields}}}`)]);
}

const ME_CHANGED = encode({ type: 'me.changed' });
const REVIEW_CHANGED = encode({ type: 'review.changed' });

function requestMessage({ status, card }: RequestChanged): (distanceM: number, mine: boolean) => Buffer {
  if (status === 'open') {
    const complete = encodeShared('request.new', 'request', card);
    return (distanceM, mine) => complete(`"distanceM":${distanceM},"mine":${String(mine)}`);
  }
  const type = status === 'covered' ? 'request.covered' : 'request.cancelled';
  const message = encode({ type, id: card.id, version: card.version });
  return () => message;
}

function requestDelivery(event: RequestChanged): Delivery {
  const messageFor = requestMessage(event);
  return (subscriber, { profile }) => {
    if (!profile) return;
    const mine = profile.id === event.requesterId;
    const isParty = mine || profile.id === event.substituteId;
    const distanceM = metresBetween(profile.base, event.venue);
    if (isParty || isWithinRadius(distanceM, subscriber.watchedKm ?? profile.radiusKm)) {
      subscriber.send(messageFor(distanceM, mine));
    }
    // Their commitments have changed.
    if (isParty) subscriber.send(ME_CHANGED);
  };
}

/** `notificationIds` maps each recipient's profile to their own notification. */
export function alertsDelivery(
  { request, createdAt }: AlertsSent,
  notificationIds: Map<string, string>,
): Delivery {
  const shared: Omit<Notification, 'id' | 'profileId'> = {
    kind: 'new_nearby',
    requestId: request.id,
    request,
    certification: null,
    readAt: null,
    createdAt,
  };
  const complete = encodeShared('notification.new', 'notification', shared);
  return (subscriber, { profile }) => {
    const id = profile && notificationIds.get(profile.id);
    if (id) subscriber.send(complete(`"id":"${id}","profileId":"${profile.id}"`));
  };
}

export function deliveryOf(event: Exclude<LiveEvent, AlertsSent>): Delivery {
  switch (event.type) {
    case 'request.changed':
      return requestDelivery(event);
    case 'notification.sent':
      return (subscriber, { profile }) => {
        if (profile?.id !== event.notification.profileId) return;
        subscriber.send(encode({ type: 'notification.new', notification: event.notification }));
      };
    case 'account.changed':
      return (subscriber, { accountId }) =>
        accountId === event.userId ? subscriber.reload().then(() => subscriber.send(ME_CHANGED)) : undefined;
    case 'sessions.ended':
      return (subscriber, { accountId }) => (accountId === event.userId ? subscriber.reload() : undefined);
    case 'review.changed':
      return (subscriber, { role }) => {
        if (role === 'reviewer') subscriber.send(REVIEW_CHANGED);
      };
  }
}
