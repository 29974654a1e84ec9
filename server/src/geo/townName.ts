import { metresBetween, type Point } from '@releve/core';
import { readAddress } from './address';
import { candidatesOf } from './townChoice';
import { districtsOf, townsAtLatitude } from './towns';
import type { Town } from './townTable';

const WITHIN_M = 20_000;
/** A little over that distance, to rule out most towns without measuring. */
const WITHIN_DEGREES = 0.2;

const names = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

/** Towns and arrondissements, the nearest first. */
const townsAround = (point: Point) =>
  townsAtLatitude(point.lat, WITHIN_DEGREES)
    .filter((town) => metresBetween(town, point) < WITHIN_M)
    .flatMap((town) => [town, ...districtsOf(town)])
    .map((town) => ({ town, metres: metresBetween(town, point) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ town }) => town);

/** Our own name for a venue's town: the one near it that `city` names, or else the nearest. None abroad. */
export function townNameOf(venue: Point & { city: string }): string | undefined {
  const near = townsAround(venue);
  return (near.find(({ name }) => names.compare(name, venue.city) === 0) ?? near[0])?.name;
}

export type Base = Point & { label?: string };

/** The nearby town that a base's label names, since the nearest centre may be a neighbour's. None abroad. */
export function townOfBase(base: Base): Town | undefined {
  const named = candidatesOf(readAddress(base.label ?? '', base));
  return named.find(({ town }) => metresBetween(town, base) < WITHIN_M)?.town ?? townsAround(base)[0];
}
