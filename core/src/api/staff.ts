import * as z from 'zod';
import { LIMITS } from '../limits';
import { certificationSchema } from './certifications';
import { disciplineSchema, optionalLineSchema } from './fields';
import { pageQuerySchema } from './lists';
import { VERIFICATION_STATUSES } from './profiles';
import { REQUEST_STATUSES, requestDetailSchema, requestSummarySchema } from './requests';

/** An instructor as staff see them. `id` is the profile's. */
export const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  /** The last day of their last approved certification. */
  certifiedUntil: z.string().nullable(),
  suspended: z.boolean(),
  createdAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const membersQuerySchema = pageQuerySchema.extend({
  q: optionalLineSchema(LIMITS.addressLength).optional(),
});
export type MembersQuery = z.infer<typeof membersQuerySchema>;

export const STAFF_ACTION_KINDS = ['revoke', 'suspend', 'restore', 'remove'] as const;

const staffActionSchema = z.object({
  id: z.string(),
  kind: z.enum(STAFF_ACTION_KINDS),
  /** Of the certification revoked, or of the class removed. */
  discipline: disciplineSchema.nullable(),
  reason: z.string(),
  /** Null once that reviewer has deleted their account. */
  reviewerEmail: z.string().nullable(),
  createdAt: z.string(),
});
export type StaffAction = z.infer<typeof staffActionSchema>;

export const memberDetailSchema = memberSchema.extend({
  photoUrl: z.string().nullable(),
  certifications: z.array(certificationSchema),
  postCount: z.number(),
  coverCount: z.number(),
  withdrawalCount: z.number(),
  /** Newest first. */
  actions: z.array(staffActionSchema),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;

/** What is reported: a class by anyone, one of its parties by the other, or a verified instructor's new name. */
export const REPORT_KINDS = ['request', 'requester', 'substitute', 'name_change'] as const;

/** What a class's requester typed for everyone to read. */
export const requestTextSchema = requestDetailSchema.pick({
  venueName: true,
  venueAddress: true,
  city: true,
  title: true,
  notes: true,
});
export type RequestText = z.infer<typeof requestTextSchema>;

const namedMemberSchema = memberSchema.pick({ id: true, firstName: true, lastName: true });

export const reportSchema = z.object({
  id: z.string(),
  kind: z.enum(REPORT_KINDS),
  /** For a change of name, "Former Name → New Name". After several, the original name leads. */
  reason: z.string(),
  reporter: namedMemberSchema.nullable(),
  /** Null for a class whose requester has deleted their account. */
  reported: namedMemberSchema.nullable(),
  requestId: z.string().nullable(),
  /** Its text is as it was when reported, unless the class has been removed. */
  request: requestSummarySchema
    .extend({ ...requestTextSchema.shape, status: z.enum(REQUEST_STATUSES), removed: z.boolean() })
    .nullable(),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

/** `uncovered` classes started with no substitute. */
const outcomesSchema = z.object({
  posted: z.number(),
  covered: z.number(),
  uncovered: z.number(),
  cancelled: z.number(),
});
export type Outcomes = z.infer<typeof outcomesSchema>;

/** All but `queue` and `mail` count the classes posted in the last `LIMITS.figureWeeks` weeks. */
export const figuresSchema = z.object({
  /** Oldest first. */
  weeks: z.array(outcomesSchema.extend({ monday: z.string() })),
  medianMinutesToCover: z.number().nullable(),
  uncoveredTowns: z.array(outcomesSchema.extend({ city: z.string() })),
  uncoveredDisciplines: z.array(outcomesSchema.extend({ discipline: disciplineSchema })),
  /** Where venues were placed at a town's centre, for want of their street. */
  townFallbacks: z.array(
    z.object({
      department: z.string(),
      towns: z.array(z.string()),
      requestCount: z.number(),
      hasStreets: z.boolean(),
    }),
  ),
  queue: z.object({ documentCount: z.number(), oldestAt: z.string().nullable() }),
  /** `failing` counts the waiting mails that have needed a second try. */
  mail: z.object({ waiting: z.number(), failing: z.number() }),
});
export type Figures = z.infer<typeof figuresSchema>;
