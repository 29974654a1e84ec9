import * as z from 'zod';
import { SECOND_MS } from '../time';
import { radiusKmSchema } from './fields';
import { receivedNotificationSchema } from './notifications';
import { cardSchema } from './requests';

export const SOCKET_PATH = '/realtime';
export const HEARTBEAT_MS = 25 * SECOND_MS;
export const CLOSE_UNAUTHENTICATED = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string(), radiusKm: radiusKmSchema.optional() }),
  z.object({ type: z.literal('watch'), radiusKm: radiusKmSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** The radius is null for an account that has no profile yet. */
  z.object({ type: z.literal('ready'), radiusKm: z.number().nullable() }),
  z.object({ type: z.literal('request.new'), request: cardSchema }),
  z.object({ type: z.literal('request.covered'), id: z.string(), version: z.number() }),
  z.object({ type: z.literal('request.cancelled'), id: z.string(), version: z.number() }),
  /** The class is still open, but an edit moved it out of the radius or a block hides it. */
  z.object({ type: z.literal('request.removed'), id: z.string(), version: z.number() }),
  z.object({ type: z.literal('notification.new'), notification: receivedNotificationSchema }),
  z.object({ type: z.literal('me.changed') }),
  /** To reviewers: a certification joined or left the queue. */
  z.object({ type: z.literal('review.changed') }),
  z.object({ type: z.literal('heartbeat'), now: z.string() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
