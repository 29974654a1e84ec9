import { LIMITS, type Place, type Point, type Precision } from '@releve/core';
import type { SearchedTown, Street } from './repository';
import { houseNumberText, type HouseNumber } from './streetPhrase';
import { timeZoneAt } from './timeZone';
import { departmentOf } from './townTable';

const placeAt = ({ lat, lng }: Point, label: string, city: string, precision: Precision): Place => ({
  // The label comes back as a profile's base or a venue's address, so it must fit there.
  label: Array.from(label).slice(-LIMITS.addressLength).join(''),
  lat,
  lng,
  city,
  timeZone: timeZoneAt({ lat, lng }),
  precision,
});

/** With its postcode or department, which tells it from its namesakes. */
export function townLabel({ town, postcode }: SearchedTown): string {
  const onlyPostcode = town.postcodes.length === 1 ? town.postcodes[0] : undefined;
  return `${town.name} (${postcode ?? onlyPostcode ?? departmentOf(town.commune)})`;
}

export const townPlace = ({ town }: SearchedTown, label: string) => placeAt(town, label, town.name, 'town');

export function streetPlace(street: Street, number: HouseNumber | undefined): Place {
  const { name, postcode, city, house } = street;
  const label = `${number ? houseNumberText(number) : ''} ${name}, ${`${postcode} ${city}`.trim()}`.trim();
  const [lat, lng] = house?.split(',').map(Number) ?? [];
  return lat === undefined || lng === undefined
    ? placeAt(street, label, city, 'street')
    : placeAt({ lat, lng }, label, city, 'number');
}
