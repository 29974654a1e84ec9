import { metresBetween, type Point } from '@releve/core';
import { allTowns, districtsOf } from './towns';

const WITHIN_M = 20_000;
/** A little over that distance, to rule out most towns without measuring. */
const WITHIN_DEGREES = 0.2;

const names = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

/** Our own name for a venue's town: the one near it that `city` names, or else the nearest. None abroad. */
export function townNameOf(venue: Point & { city: string }): string | undefined {
  const near = allTowns()
    .filter(
      (town) => Math.abs(town.lat - venue.lat) < WITHIN_DEGREES && metresBetween(town, venue) < WITHIN_M,
    )
    .flatMap((town) => [town, ...districtsOf(town)])
    .map((town) => ({ name: town.name, metres: metresBetween(town, venue) }))
    .sort((a, b) => a.metres - b.metres);
  return (near.find(({ name }) => names.compare(name, venue.city) === 0) ?? near[0])?.name;
}
