import { z } from 'zod';
import { LIMITS } from '../limits';
import { certificationSchema } from './certifications';
import { idSchema, orRequired } from './fields';
import { requestSummarySchema } from './requests';

export const NOTIFICATION_KINDS = [
  'new_nearby',
  'covered',
  'cancelled',
  'withdrawn',
  'still_open',
  'certification_reviewed',
  'certification_expiring',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** It carries its subject, a class or a certification, so that showing it needs no further call. */
export const notificationSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  requestId: z.string().nullable(),
  request: requestSummarySchema.nullable(),
  certification: certificationSchema
    .pick({ id: true, discipline: true, status: true, expiresOn: true, rejectReason: true })
    .nullable(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});
/** A notification of the API; the name `Notification` is the browser's. */
export type Notification = z.infer<typeof notificationSchema>;

export const readNotificationsSchema = z.object({
  ids: z.array(idSchema, orRequired()).max(10 * LIMITS.pageSize.max, 'too_long'),
});
