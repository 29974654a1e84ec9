import * as z from 'zod';
import { LIMITS } from '../limits';
import { lineSchema } from './fields';

export const PRECISIONS = ['number', 'street', 'town'] as const;
export type Precision = (typeof PRECISIONS)[number];

export const placeSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  city: z.string(),
  timeZone: z.string(),
  precision: z.enum(PRECISIONS),
});
export type Place = z.infer<typeof placeSchema>;

export const resolvedPlaceSchema = placeSchema.extend({
  /** With a town's centre, the loaded streets that the text may be a slip for. None has been taken. */
  corrections: z.array(placeSchema).optional(),
});
export type ResolvedPlace = z.infer<typeof resolvedPlaceSchema>;

export const addressSchema = lineSchema(LIMITS.addressLength);

// An address is often pasted from a signature, over several lines.
const searchedAddressSchema = z
  .string('required')
  .overwrite((text) => text.trim().replace(/\s+/g, ' '))
  .pipe(addressSchema);

export const suggestQuerySchema = z.object({ q: searchedAddressSchema });
export const resolveQuerySchema = z.object({ address: searchedAddressSchema });
export const suggestionsSchema = z.object({ items: z.array(placeSchema) });
