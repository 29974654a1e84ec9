import {
  dayIn,
  daySchema,
  disciplineSchema,
  disciplinesSchema,
  instantOfWallTime,
  newRequestSchema,
  placeSchema,
  spansOverlap,
  startFault,
  typedPaySchema,
  weekPositionIn,
  type Commitment,
  type FieldCode,
  type Locale,
  type NewRequest,
  type RequestDetail,
} from '@releve/core';
import { z } from 'zod';
import { searchTextSchema, typedAddressSchema, type TypedAddress } from '@/components/form/typedAddress';

/** The form as typed, however incomplete. */
export const typedFormSchema = z.object({
  venueName: z.string(),
  address: z
    .object({ text: z.string(), place: placeSchema.nullable() })
    .transform((address): TypedAddress => address),
  disciplines: z.array(disciplineSchema),
  day: z.string(),
  minute: z.number().nullable(),
  durationMin: z.string(),
  payCents: z.string(),
  title: z.string(),
  notes: z.string(),
  privateNotes: z.string(),
});
export type PostForm = z.infer<typeof typedFormSchema>;

export type CheckedPost = Omit<NewRequest, 'id'>;

export const BLANK_FORM: PostForm = {
  venueName: '',
  address: { text: '', place: null },
  disciplines: [],
  day: '',
  minute: null,
  durationMin: '60',
  payCents: '',
  title: '',
  notes: '',
  privateNotes: '',
};

/** The form's field for each of the API's that has another name. */
export const FIELD_OF = {
  venueAddress: 'address',
  city: 'address',
  lat: 'address',
  lng: 'address',
  discipline: 'disciplines',
  startsAt: 'minute',
} as const;

// "45", "45 min", "1h", "1 h 30" or "1:30".
const TYPED_DURATION = /^(?:(\d+)\s*[h:]\s*)?(?:(\d+)\s*(?:m|mn|min|minutes?)?)?$/i;

const typedDurationSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .regex(TYPED_DURATION, 'duration_out_of_range')
  .transform((text) => {
    const [, hours = 0, minutes = 0] = TYPED_DURATION.exec(text) ?? [];
    return Number(hours) * 60 + Number(minutes);
  })
  .pipe(newRequestSchema.shape.durationMin);

const fieldsSchema = z.object({
  venueName: newRequestSchema.shape.venueName,
  address: typedAddressSchema,
  disciplines: disciplinesSchema,
  day: daySchema,
  minute: z.number('required'),
  durationMin: typedDurationSchema,
  payCents: typedPaySchema,
  title: newRequestSchema.shape.title,
  notes: newRequestSchema.shape.notes,
  privateNotes: newRequestSchema.shape.privateNotes,
});

/** The start by the venue's clock: null if that time does not exist, undefined while a part is missing. */
function startOf({ day, minute, address: { place } }: PostForm) {
  if (!place || minute === null || !daySchema.safeParse(day).success) return undefined;
  return instantOfWallTime(day, minute, place.timeZone);
}

/** Why the class is too near or too far. A day that has passed is wrong whatever the time. */
function leadFaultOf({ day, address }: PostForm, start: Date | null | undefined): FieldCode | null {
  const now = new Date();
  if (day !== '' && day < dayIn(now, address.place?.timeZone ?? 'system')) return 'already_expired';
  return start ? startFault(start, now) : null;
}

/**
 * Turns the form into a request. A post that may already have reached the server is spared
 * the rules on how soon it starts, since sending it again is the way to find out.
 */
export const postFormSchema = ({ mayBePosted }: { mayBePosted: boolean }) =>
  z.custom<PostForm>().transform((form, context): CheckedPost => {
    const refuse = (field: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path: field, message });
    const fields = fieldsSchema.safeParse(form);
    for (const { path, message } of fields.error?.issues ?? []) refuse(path, message);

    const start = startOf(form);
    if (start === null) refuse(['minute'], 'time_does_not_exist');
    const fault = mayBePosted ? null : leadFaultOf(form, start);
    if (fault) refuse([fault === 'starts_too_soon' ? 'minute' : 'day'], fault);

    const { text, place } = form.address;
    const [discipline] = form.disciplines;
    if (!place && fields.success) refuse(['address'], form.address.fault ?? 'address_not_found');
    // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to leave a transform that has refused
    if (!fields.success || !start || !place || !discipline) return z.NEVER;

    const { venueName, durationMin, payCents, title, notes, privateNotes } = fields.data;
    const { city, lat, lng, precision } = place;
    const venue = { venueName, venueAddress: searchTextSchema.parse(text), city, lat, lng, precision };
    return {
      ...venue,
      discipline,
      startsAt: start.toISOString(),
      durationMin,
      payCents,
      title,
      notes,
      privateNotes,
    };
  });

export function typedPayOf(payCents: number, locale: Locale) {
  const euros = (payCents / 100).toFixed(payCents % 100 === 0 ? 0 : 2);
  return locale === 'fr' ? euros.replace('.', ',') : euros;
}

/** The form filled from an earlier request. Its date is kept only if it can still be posted. */
export function formRepeating(request: RequestDetail, locale: Locale): PostForm {
  const { venueAddress, lat, lng, city, precision, startsAt, timeZone, payCents } = request;
  return {
    venueName: request.venueName,
    address: { text: venueAddress, place: { label: venueAddress, lat, lng, city, timeZone, precision } },
    disciplines: [request.discipline],
    day: startFault(startsAt, new Date()) ? '' : dayIn(startsAt, timeZone),
    minute: weekPositionIn(startsAt, timeZone).minuteOfDay,
    durationMin: String(request.durationMin),
    payCents: typedPayOf(payCents, locale),
    title: request.title ?? '',
    notes: request.notes ?? '',
    privateNotes: request.privateNotes ?? '',
  };
}

/** A name without its case, accents, spaces and punctuation. */
const folded = (name: string) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** One's own open or covered request for the same class: that discipline, at that venue, at that time. */
export const findDuplicate = (post: NewRequest, commitments: readonly Commitment[]) =>
  commitments.find(
    (held) =>
      held.kind === 'request' &&
      held.id !== post.id &&
      held.discipline === post.discipline &&
      folded(held.venueName) === folded(post.venueName) &&
      spansOverlap(held, post),
  );
