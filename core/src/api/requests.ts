import * as z from 'zod';
import { LIMITS } from '../limits';
import { payCentsSchema } from '../money';
import {
  commaSeparatedDisciplinesSchema,
  daySchema,
  disciplineSchema,
  idSchema,
  instantSchema,
  integerSchema,
  latitudeSchema,
  lineSchema,
  longitudeSchema,
  monthSchema,
  optionalLineSchema,
  paragraphSchema,
  queryInteger,
  radiusKmSchema,
} from './fields';
import { pageQuerySchema } from './lists';
import { addressSchema, PRECISIONS } from './places';

export const REQUEST_STATUSES = ['open', 'covered', 'cancelled', 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** Why a claim is refused, in the order in which the reasons are tried. */
export const COVER_BLOCKS = [
  'own_request',
  'already_covered',
  'request_closed',
  'suspended',
  'withdrew_twice',
  'not_verified',
  'not_certified',
  'unavailable',
  'overlap',
] as const;
export type CoverBlock = (typeof COVER_BLOCKS)[number];

/** What names a class in a line of text: in an alert, a mail or an overlap message. */
export const requestSummarySchema = z.object({
  id: z.string(),
  discipline: disciplineSchema,
  venueName: z.string(),
  city: z.string(),
  startsAt: z.string(),
  durationMin: z.number(),
  timeZone: z.string(),
  payCents: z.number(),
});
export type RequestSummary = z.infer<typeof requestSummarySchema>;

export const cardSchema = requestSummarySchema.extend({
  version: z.number(),
  title: z.string().nullable().default(null),
  batchId: z.string().nullable().default(null),
  distanceM: z.number(),
  precision: z.enum(PRECISIONS),
  currency: z.literal('EUR'),
  mine: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;

export const requestDetailSchema = cardSchema.extend({
  status: z.enum(REQUEST_STATUSES),
  venueAddress: z.string(),
  lat: z.number(),
  lng: z.number(),
  notes: z.string().nullable(),
  /** For the requester, and for the current substitute until the class ends. */
  privateNotes: z.string().nullable().default(null),
  /** When the substitute asked to be released. For the two parties. */
  releaseAskedAt: z.string().nullable().default(null),
  /** When the substitute marked the cover as paid. For them alone. */
  paidAt: z.string().nullable().default(null),
  createdAt: z.string(),
  coveredAt: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  /** Staff have erased its text. */
  removed: z.boolean().default(false),
  /** Null once the requester has deleted their account. */
  requester: z.object({ firstName: z.string(), photoUrl: z.string().nullable() }).nullable(),
  coverBlock: z.enum(COVER_BLOCKS).nullable(),
  /** For the requester: how many instructors who could cover the class have opened it. */
  seenCount: z.number().nullable().default(null),
  /** The caller is the substitute, or was when the class was cancelled. */
  myCover: z.boolean(),
  /** The caller gave the class up on its present terms, and has not claimed it again. */
  handedBack: z.boolean().default(false),
  substitute: z
    .object({
      firstName: z.string(),
      lastName: z.string(),
      photoUrl: z.string().nullable(),
      certifiedDisciplines: z.array(disciplineSchema),
    })
    .nullable(),
  contact: z.object({ email: z.string(), phone: z.string().nullable() }).nullable(),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

const notesSchema = paragraphSchema.nullish().transform((text) => (text ? text : null));

/** The start's distance from now is checked apart (`startFault`), since a retried post skips it. */
export const newRequestSchema = z.object({
  id: idSchema,
  venueName: lineSchema(),
  venueAddress: addressSchema,
  city: lineSchema(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  discipline: disciplineSchema,
  startsAt: instantSchema,
  durationMin: integerSchema(LIMITS.durationMin, 'duration_out_of_range'),
  payCents: payCentsSchema,
  title: optionalLineSchema(LIMITS.titleLength),
  notes: notesSchema,
  privateNotes: notesSchema,
  precision: z.enum(PRECISIONS).default('number'),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

export const requestEditSchema = newRequestSchema.omit({ id: true });
export type RequestEdit = z.infer<typeof requestEditSchema>;

const versionSchema = queryInteger(z.int().min(1)).optional();

/**
 * A claim or a withdrawal may name the version of the class that its sender was looking at. A copy held up
 * on the network then cannot undo what the sender has done since.
 */
export const seenVersionSchema = z.object({ version: versionSchema });

export const editQuerySchema = z.object({ version: versionSchema.nonoptional('required') });

/** Not `version`, which 0.1's app sends with a cancellation and expects to be ignored. */
export const cancellationQuerySchema = z.object({ ifVersion: versionSchema });

/** A requester may name the cover that they saw, so that nothing meant for one substitute reaches the next. */
export const seenCoverSchema = z.object({ coveredAt: instantSchema.optional() });
export type SeenCover = z.infer<typeof seenCoverSchema>;

export const browseQuerySchema = pageQuerySchema
  .extend({
    radiusKm: queryInteger(radiusKmSchema).optional(),
    discipline: commaSeparatedDisciplinesSchema.optional(),
    from: daySchema.optional(),
    to: daySchema.optional(),
    batchId: idSchema.optional(),
    minPayCents: queryInteger(payCentsSchema).optional(),
    /** Only the requests whose `coverBlock` is null. */
    coverable: z
      .enum(['true', 'false'])
      .transform((text) => text === 'true')
      .optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'ends_before_start' });
export type BrowseQuery = z.infer<typeof browseQuerySchema>;

export const REQUEST_SEGMENTS = ['open', 'covered', 'past', 'cancelled'] as const;
export type RequestSegment = (typeof REQUEST_SEGMENTS)[number];
export const myRequestsQuerySchema = pageQuerySchema.extend({
  segment: z.enum(REQUEST_SEGMENTS).default('open'),
});

export const COVER_PERIODS = ['upcoming', 'past'] as const;
export type CoverPeriod = (typeof COVER_PERIODS)[number];
export const myCoversQuerySchema = pageQuerySchema
  .extend({
    when: z.enum(COVER_PERIODS).default('upcoming'),
    /** Either of these two replaces `when`. */
    month: monthSchema.optional(),
    unpaidBefore: monthSchema.optional(),
  })
  .refine(({ month, unpaidBefore }) => !month || !unpaidBefore, { path: ['unpaidBefore'], error: 'invalid' });
export type MyCoversQuery = z.infer<typeof myCoversQuerySchema>;
