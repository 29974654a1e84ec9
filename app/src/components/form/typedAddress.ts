import { resolveQuerySchema, type FieldCode, type Place } from '@releve/core';
import * as z from 'zod';
import { refusalCodeOf } from '@/api/failure';
import { resolvePlace } from '@/api/places';

class UnconfirmedAddress extends Error {}

/** Why a text could not be placed, if that is what this error says. */
export function addressFaultOf(error: unknown): FieldCode | undefined {
  if (error instanceof UnconfirmedAddress) return 'address_unconfirmed';
  const code = refusalCodeOf(error);
  return code === 'address_not_found' || code === 'address_ambiguous' ? code : undefined;
}

/** What is in an address field, with its place once that very text has been placed. */
export interface TypedAddress {
  text: string;
  place: Place | null;
  fault?: FieldCode;
}

export const searchTextSchema = resolveQuerySchema.shape.address;

// Checked as a whole, so that the error belongs to the field and not to its `text`.
export const typedAddressSchema = z.custom<TypedAddress>().superRefine(({ text }, context) => {
  const [issue] = searchTextSchema.safeParse(text).error?.issues ?? [];
  if (issue) context.addIssue({ code: 'custom', message: issue.message });
});

/** The chosen place, or the server's reading of free text. Throws if it refuses, or has corrections to show first. */
export async function placeOf({ text, place }: TypedAddress): Promise<Place> {
  if (place) return place;
  const found = await resolvePlace(searchTextSchema.parse(text));
  if (found.corrections) throw new UnconfirmedAddress();
  return found;
}
