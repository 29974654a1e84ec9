import type { StreetRow } from '../database/tables/streets';
import type { AddressRow } from './addressRow';
import { houseNumberText, streetTermsOf, withoutRoadNumber } from './streetPhrase';
import { townWithCode } from './towns';
import { wordsOf } from './words';

type Stretch = Pick<StreetRow, 'commune' | 'city' | 'postcode' | 'name'>;

/** A file may be older or newer than the bundled towns, whose names are the ones that people search by. */
function stretchOf({ townCode, townName, formerTownCode, postcode, street }: AddressRow): Stretch {
  const town = townWithCode(townCode);
  const commune = town?.commune ?? townCode;
  const former = formerTownCode === '' ? undefined : townWithCode(formerTownCode);
  const city = former?.commune === commune ? former.name : (town?.name ?? townName);
  return { commune, city, postcode, name: street };
}

function streetOf(stretch: Stretch, addresses: [AddressRow, ...AddressRow[]]): StreetRow {
  addresses.sort((a, b) => (a.number?.digits ?? 0) - (b.number?.digits ?? 0));
  // The middle house is on the street, which the mean of a bent street's houses is not.
  const middle = addresses[addresses.length >> 1] ?? addresses[0];
  const houses = addresses.flatMap(({ number, lat, lng }) =>
    number ? [[houseNumberText(number), `${lat},${lng}`] as const] : [],
  );
  return {
    ...stretch,
    terms: streetTermsOf(wordsOf(withoutRoadNumber(stretch.name))).join(' '),
    lat: middle.lat,
    lng: middle.lng,
    numbers: Object.fromEntries(houses),
  };
}

/** Gathers rows, in any order, into their streets. */
export function streetsOf(addresses: AddressRow[]): StreetRow[] {
  const gathered = new Map<string, [Stretch, [AddressRow, ...AddressRow[]]]>();
  for (const address of addresses) {
    const stretch = stretchOf(address);
    const identity = Object.values(stretch).join('\n');
    const known = gathered.get(identity);
    if (known) known[1].push(address);
    else gathered.set(identity, [stretch, [address]]);
  }
  return Array.from(gathered.values(), (street) => streetOf(...street));
}
