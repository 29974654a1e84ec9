import * as z from 'zod';

/** Every refusal of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  profile_required: 403,
  suspended: 403,
  too_many_reports: 403,
  fresh_code_required: 403,
  too_many_documents: 403,
  in_use: 403,
  timetable_full: 403,
  too_many_blocks: 403,
  certification_expired: 403,
  own_request: 403,
  not_verified: 403,
  not_certified: 403,
  unavailable: 403,
  overlap: 403,
  withdrew_twice: 403,
  too_late_to_withdraw: 403,
  not_found: 404,
  address_not_found: 404,
  already_covered: 409,
  request_closed: 410,
  already_reviewed: 410,
  outdated: 412,
  too_large: 413,
  unsupported_file: 415,
  id_in_use: 422,
  address_ambiguous: 422,
  rate_limited: 429,
  too_many_edits: 429,
  internal: 500,
  database_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Why one field was refused. Schemas use these as their messages, so a form and a route say the same. */
const FIELD_CODES = [
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'forbidden_character',
  'invalid_email',
  'invalid_code',
  'invalid_phone',
  'invalid_day',
  'password_too_short',
  'password_too_common',
  'wrong_password',
  'pay_not_a_number',
  'pay_too_precise',
  'pay_out_of_range',
  'duration_out_of_range',
  'starts_too_soon',
  'starts_too_late',
  'time_does_not_exist',
  'ends_before_start',
  'already_expired',
  'address_not_found',
  'address_ambiguous',
  'address_unconfirmed',
  'file_empty',
  'file_heic',
  'file_locked',
  'file_unreadable',
  'file_wrong_type',
  'file_too_many_pixels',
] as const;
export type FieldCode = (typeof FIELD_CODES)[number];

const fieldCodeSchema = z.enum(FIELD_CODES);

/** The code that a schema's message stands for; zod's own wordings all mean `invalid`. */
export const fieldCodeOf = (message: string | undefined): FieldCode =>
  fieldCodeSchema.catch('invalid').parse(message);

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), fieldCodeSchema).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
