import { resolveQuerySchema, type Place } from '@releve/core';
import { z } from 'zod';
import { resolvePlace } from '../../api/places';

/** What is in an address field, with its place once that very text has been placed. */
export interface TypedAddress {
  text: string;
  place: Place | null;
}

export const searchTextSchema = resolveQuerySchema.shape.address;

// Checked as a whole, so that the error belongs to the field and not to its `text`.
export const typedAddressSchema = z.custom<TypedAddress>().superRefine(({ text }, context) => {
  const [issue] = searchTextSchema.safeParse(text).error?.issues ?? [];
  if (issue) context.addIssue({ code: 'custom', message: issue.message });
});

/** The chosen place, or the server's reading of free text. Throws the refusal `address_not_found`. */
export const placeOf = async ({ text, place }: TypedAddress): Promise<Place> => place ?? resolvePlace(text);
