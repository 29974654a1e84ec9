import {
  dayIn,
  daySchema,
  disciplineSchema,
  disciplinesSchema,
  entryFrom,
  instantOfWallTime,
  isSameClass,
  newRequestSchema,
  placeSchema,
  startFault,
  typedPaySchema,
  type Commitment,
  type FieldCode,
  type Locale,
  type NewRequest,
  type RequestDetail,
  type TimetableEdit,
  type TimetableEntry,
} from '@releve/core';
import * as z from 'zod';
import { searchTextSchema, typedAddressSchema, type TypedAddress } from '@/components/form/typedAddress';

/** The form as typed, however incomplete. */
export const typedFormSchema = z.object({
  venueName: z.string(),
  address: z
    .object({ text: z.string(), place: placeSchema.nullable() })
    .transform((address): TypedAddress => address),
  disciplines: z.array(disciplineSchema),
  day: z.string(),
  /** A weekly class has these in place of a day. */
  weekdays: z.array(z.number()),
  minute: z.number().nullable(),
  durationMin: z.string(),
  payCents: z.string(),
  title: z.string(),
  notes: z.string(),
  privateNotes: z.string(),
});
export type PostForm = z.infer<typeof typedFormSchema>;

export type CheckedPost = Omit<NewRequest, 'id'>;
export type CheckedEntry = Omit<TimetableEdit, 'weekday'> & Pick<PostForm, 'weekdays'>;

export const BLANK_FORM: PostForm = {
  venueName: '',
  address: { text: '', place: null },
  disciplines: [],
  day: '',
  weekdays: [],
  minute: null,
  durationMin: '60',
  payCents: '',
  title: '',
  notes: '',
  privateNotes: '',
};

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

function refuse(context: z.RefinementCtx, field: keyof PostForm, message: string) {
  context.addIssue({ code: 'custom', path: [field], message });
}

/** What a post and a weekly class share, or undefined once its faults have been reported. */
function checkSharedFields(form: PostForm, context: z.RefinementCtx) {
  const fields = fieldsSchema.safeParse(form);
  for (const { path, message } of fields.error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });

  const { text, place, fault } = form.address;
  const [discipline] = form.disciplines;
  if (fault) refuse(context, 'address', fault);
  // An address that has yet to be looked up holds the form back, but is not marked as wrong.
  else if (!place && fields.success)
    context.addIssue({ code: 'custom', path: ['place'], message: 'required' });
  if (!fields.success || !place || !discipline) return undefined;

  const { address, disciplines, minute, ...typed } = fields.data;
  const { city, lat, lng, precision } = place;
  return { ...typed, venueAddress: searchTextSchema.parse(text), city, lat, lng, precision, discipline };
}

/** Turns the form into a request. A start that the server may already hold is not checked for being too near. */
export const postFormSchema = (mayHoldStart: (form: PostForm) => boolean) =>
  z.custom<PostForm>().transform((form, context): CheckedPost => {
    const shared = checkSharedFields(form, context);
    for (const { message } of daySchema.safeParse(form.day).error?.issues ?? [])
      refuse(context, 'day', message);

    const start = startOf(form);
    if (start === null) refuse(context, 'minute', 'time_does_not_exist');
    const fault = mayHoldStart(form) ? null : leadFaultOf(form, start);
    if (fault) refuse(context, fault === 'starts_too_soon' ? 'minute' : 'day', fault);
    // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to leave a transform that has refused
    return shared && start ? { ...shared, startsAt: start.toISOString() } : z.NEVER;
  });

/** Turns the form into a weekly class. */
export const entryFormSchema = z.custom<PostForm>().transform((form, context): CheckedEntry => {
  const shared = checkSharedFields(form, context);
  const { weekdays, minute } = form;
  if (weekdays.length === 0) refuse(context, 'weekdays', 'required');
  // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to leave a transform that has refused
  return shared && minute !== null ? { ...shared, weekdays, startMin: minute } : z.NEVER;
});

export function typedPayOf(payCents: number, locale: Locale) {
  const euros = (payCents / 100).toFixed(payCents % 100 === 0 ? 0 : 2);
  return locale === 'fr' ? euros.replace('.', ',') : euros;
}

export function addressOf({
  venueAddress,
  lat,
  lng,
  city,
  timeZone,
  precision,
}: TimetableEntry): TypedAddress {
  return { text: venueAddress, place: { label: venueAddress, lat, lng, city, timeZone, precision } };
}

export const formOfEntry = (entry: TimetableEntry, locale: Locale): PostForm => ({
  venueName: entry.venueName,
  address: addressOf(entry),
  disciplines: [entry.discipline],
  day: '',
  weekdays: [entry.weekday],
  minute: entry.startMin,
  durationMin: String(entry.durationMin),
  payCents: typedPayOf(entry.payCents, locale),
  title: entry.title ?? '',
  notes: entry.notes ?? '',
  privateNotes: entry.privateNotes ?? '',
});

/** The form filled from an earlier request. Its date is kept only if it can still be posted. */
export const formRepeating = (request: RequestDetail, locale: Locale): PostForm => ({
  ...formOfEntry(entryFrom(request), locale),
  day: startFault(request.startsAt, new Date()) ? '' : dayIn(request.startsAt, request.timeZone),
});

/** One's own open or covered request for the same class. */
export const findDuplicate = (post: CheckedPost & { id?: string }, commitments: readonly Commitment[]) =>
  commitments.find((held) => held.kind === 'request' && held.id !== post.id && isSameClass(held, post));
