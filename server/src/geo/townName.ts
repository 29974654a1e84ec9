import { metresBetween, type Point } from '@releve/core';
import { readAddress } from './address';
import { candidatesOf } from './townChoice';
import { townsAround } from './towns';
import type { Town } from './townTable';

const WITHIN_M = 20_000;
/** A little over that distance, from east to west in the north of France. */
const WITHIN_DEGREES = 0.3;

const names = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

type Venue = Point & { city?: string };

/** The town near a venue that its `city` names, or else the nearest. None abroad. */
export function townOf(venue: Venue): Town | undefined {
  const near = townsAround(venue, WITHIN_DEGREES)
    .map((town) => ({ town, metres: metresBetween(town, venue) }))
    .filter(({ metres }) => metres < WITHIN_M)
    .sort((a, b) => a.metres - b.metres)
    .map(({ town }) => town);
  // The nearest centre may be a neighbour's, and many villages share one point.
  return near.find(({ name }) => names.compare(name, venue.city ?? '') === 0) ?? near[0];
}

/** Our own name for a venue's town, where the one that its author sent cannot be trusted. */
export const townNameOf = (venue: Venue) => townOf(venue)?.name;

export type Base = Point & { label?: string };

/** The town near a base that its label ends with, or else the nearest. */
export function townOfBase(base: Base): Town | undefined {
  const named = candidatesOf(readAddress(base.label ?? '', base));
  return named.find(({ town }) => metresBetween(town, base) < WITHIN_M)?.town ?? townOf(base);
}
