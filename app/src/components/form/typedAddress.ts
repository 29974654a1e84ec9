import { resolveQuerySchema, type Place } from '@releve/core';
import * as z from 'zod';
import { refusalCodeOf } from '@/api/failure';
import { resolvePlace } from '@/api/places';

/** Why the server could not place a text, if that is what this error says. */
export function addressFaultOf(error: unknown) {
  const code = refusalCodeOf(error);
  return code === 'address_not_found' || code === 'address_ambiguous' ? code : undefined;
}

/** What is in an address field, with its place once that very text has been placed. */
export interface TypedAddress {
  text: string;
  place: Place | null;
  fault?: ReturnType<typeof addressFaultOf>;
}

export const searchTextSchema = resolveQuerySchema.shape.address;

// Checked as a whole, so that the error belongs to the field and not to its `text`.
export const typedAddressSchema = z.custom<TypedAddress>().superRefine(({ text }, context) => {
  const [issue] = searchTextSchema.safeParse(text).error?.issues ?? [];
  if (issue) context.addIssue({ code: 'custom', message: issue.message });
});

/** The chosen place, or the server's reading of free text. Throws the server's refusal. */
export const placeOf = async ({ text, place }: TypedAddress): Promise<Place> => place ?? resolvePlace(text);
