import * as z from 'zod';
import { LIMITS } from '../limits';
import { MINUTES_PER_DAY } from '../time';
import { certificationSchema } from './certifications';
import {
  disciplineSchema,
  disciplinesSchema,
  integerSchema,
  latitudeSchema,
  lineSchema,
  localeSchema,
  longitudeSchema,
  orRequired,
  radiusKmSchema,
} from './fields';
import { phoneSchema } from './phone';
import { addressSchema } from './places';
import { requestSummarySchema } from './requests';

export const VERIFICATION_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

const roleSchema = z.enum(['instructor', 'reviewer']);
export type Role = z.infer<typeof roleSchema>;

/** Weekday 0 is Sunday, and `endMin` is exclusive. */
export const slotSchema = z
  .object({
    weekday: integerSchema({ min: 0, max: 6 }),
    startMin: integerSchema({ min: 0, max: MINUTES_PER_DAY - 1 }),
    endMin: integerSchema({ min: 1, max: MINUTES_PER_DAY }),
  })
  .refine((slot) => slot.startMin < slot.endMin, { path: ['endMin'], error: 'ends_before_start' });
export type Slot = z.infer<typeof slotSchema>;

export const availabilitySchema = z.object({
  available: z.boolean(orRequired()),
  slots: z.array(slotSchema, orRequired()).max(LIMITS.slots, 'too_long'),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const profileEditSchema = z.object({
  firstName: lineSchema(),
  lastName: lineSchema(),
  phone: phoneSchema,
  disciplines: disciplinesSchema,
  baseLabel: addressSchema,
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  radiusKm: radiusKmSchema.default(LIMITS.radiusKm.initial),
  locale: localeSchema,
});
export type ProfileEdit = z.infer<typeof profileEditSchema>;

/** The two switches concern new classes only: news of one's own classes always gets through. */
export const preferencesSchema = z
  .object({ locale: localeSchema, alertBanners: z.boolean(), alertEmails: z.boolean() })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

const profileSchema = z.object({
  id: z.string(),
  userId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  disciplines: z.array(disciplineSchema),
  baseLabel: z.string(),
  baseLat: z.number(),
  baseLng: z.number(),
  /** The IANA zone of the base. */
  timeZone: z.string(),
  radiusKm: z.number(),
  available: z.boolean(),
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  role: roleSchema,
  locale: localeSchema,
  alertBanners: z.boolean(),
  alertEmails: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

/** A class, not yet over, that one covers, or that one has posted and is open or covered. */
const commitmentSchema = requestSummarySchema.extend({
  kind: z.enum(['cover', 'request']),
  /** Tells whether a stored copy of the request is current. */
  version: z.number().default(0),
});
export type Commitment = z.infer<typeof commitmentSchema>;

export const meSchema = z.object({
  userId: z.string(),
  email: z.string(),
  role: roleSchema,
  hasPassword: z.boolean(),
  profile: profileSchema.nullable(),
  /** The reason is null when the suspension comes from another account of the same mailbox. */
  suspension: z.object({ since: z.string(), reason: z.string().nullable() }).nullable().default(null),
  certifications: z.array(certificationSchema),
  slots: z.array(slotSchema),
  commitments: z.array(commitmentSchema),
  /** The ids of the requests to come that one can no longer claim. */
  handedBackTwice: z.array(z.string()).default([]),
  unreadCount: z.number(),
});
export type Me = z.infer<typeof meSchema>;
