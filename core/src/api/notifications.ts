import * as z from 'zod';
import { LIMITS } from '../limits';
import { certificationSchema } from './certifications';
import { disciplineSchema, idSchema, instantSchema, orRequired } from './fields';
import { requestDetailSchema, requestSummarySchema } from './requests';

const aboutAccount = z.object({
  id: z.string(),
  profileId: z.string(),
  requestId: z.null(),
  request: z.null(),
  certification: z.null(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});

const aboutRequest = aboutAccount.extend({
  requestId: z.string(),
  /** The class as it was then, with its present status. */
  request: requestSummarySchema.extend(requestDetailSchema.pick({ status: true, precision: true }).shape),
});

export const certificationSummarySchema = certificationSchema.pick({
  id: true,
  discipline: true,
  status: true,
  expiresOn: true,
  rejectReason: true,
});
const aboutCertification = aboutAccount.extend({ certification: certificationSummarySchema });

/** Each kind carries the facts of its moment, so that showing it needs no further call. */
export const notificationSchema = z.discriminatedUnion('kind', [
  aboutRequest.extend({
    kind: z.literal('new_nearby'),
    distanceM: z.number(),
    batchId: z.string().nullable(),
    /** How many classes of the batch suit the reader. `request` is the soonest. */
    classCount: z.number(),
    /** How many of them are open now. */
    openCount: z.number(),
  }),
  aboutRequest.extend({ kind: z.literal('cover_reminder') }),
  aboutRequest.extend({ kind: z.literal('covered') }),
  aboutRequest.extend({ kind: z.literal('cancelled') }),
  aboutRequest.extend({ kind: z.literal('withdrawn') }),
  aboutRequest.extend({
    kind: z.literal('changed'),
    /** The edit set new terms, so the recipient no longer covers the class. */
    reopened: z.boolean(),
    former: requestSummarySchema.pick({ startsAt: true, timeZone: true, payCents: true }),
  }),
  aboutRequest.extend({ kind: z.literal('release_asked') }),
  aboutRequest.extend({ kind: z.literal('released') }),
  aboutRequest.extend({ kind: z.literal('still_open') }),
  aboutRequest.extend({ kind: z.literal('unassigned') }),
  aboutRequest.extend({ kind: z.literal('removed'), reason: z.string() }),
  aboutAccount.extend({ kind: z.literal('suspended'), reason: z.string() }),
  aboutAccount.extend({ kind: z.literal('restored'), reason: z.string() }),
  aboutCertification.extend({ kind: z.literal('certification_revoked') }),
  aboutCertification.extend({
    kind: z.literal('certification_reviewed'),
    /** All that the verdict decided, `certification` included. Absent from those that 0.1 wrote. */
    disciplines: z
      .object({ approved: z.array(disciplineSchema), rejected: z.array(disciplineSchema) })
      .optional(),
  }),
  aboutCertification.extend({ kind: z.literal('certification_expiring') }),
]);
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];
export type NotificationOf<Kind extends NotificationKind> = Extract<Notification, { kind: Kind }>;

export const reviewedDisciplines = ({
  disciplines,
  certification,
}: NotificationOf<'certification_reviewed'>) =>
  disciplines ?? { approved: [], rejected: [], [certification.status]: [certification.discipline] };

/** A function for each kind. A table of this type stops compiling when a kind is added. */
export type ByKind<Context, Result> = {
  [Kind in NotificationKind]: (notification: NotificationOf<Kind>, context: Context) => Result;
};

export const applyByKind = <Kind extends NotificationKind, Context, Result>(
  table: ByKind<Context, Result>,
  notification: NotificationOf<Kind> & { kind: Kind },
  context: Context,
): Result => table[notification.kind](notification, context);

/** What an app may receive. Phones update later than servers, so it includes kinds not listed above. */
export const receivedNotificationSchema = z.union([
  notificationSchema,
  aboutAccount.omit({ certification: true }).extend({
    kind: z.string(),
    requestId: z.string().nullable(),
    request: requestSummarySchema.nullable(),
  }),
]);
export type ReceivedNotification = z.infer<typeof receivedNotificationSchema>;

/** `until` leaves later notifications unread, so that a late copy of the call hides nothing new. */
export const readAllQuerySchema = z.object({ until: instantSchema.optional() });

export const readNotificationsSchema = z.object({
  ids: z.array(idSchema, orRequired()).max(10 * LIMITS.pageSize.max, 'too_long'),
});
