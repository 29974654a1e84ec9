import type { Place, Point } from '@releve/core';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import { readAddress, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import { communesHaving, streetsAnywhere, streetsIn, type Street, type StreetSearch } from './repository';
import { streetPhraseOf, streetTermsOf, type StreetPhrase } from './streetPhrase';
import { candidatesOf, clearChoiceOf, isSurelyTown } from './townChoice';
import { spelledAs, type Word } from './words';

const MOST_STRETCHES = 30;
const KNOWN_STREET_WEIGHT = 20;

const exactly = ({ words, number }: StreetPhrase): StreetSearch => ({
  terms: streetTermsOf(words),
  loosely: false,
  number,
});

/** "Rue du Moulin" and "Rue Moulin" have the same terms, and a town may have both. */
function closestOf(streets: Street[], { words, number }: StreetPhrase): Place | undefined {
  const [street] = spelledAs(
    words,
    streets.filter(({ city }) => city === streets[0]?.city),
  );
  return street && streetPlace(street, number);
}

/** A street that one namesake has rules out those known to lack it, and weighs against those not loaded. */
async function narrowByStreet(queries: Queries, candidates: RankedMatch[], phrase: StreetPhrase) {
  if (candidates.length < 2) return candidates;
  const communes = candidates.map(({ town }) => town.commune);
  const hasStreet = await communesHaving(queries, communes, exactly(phrase));
  if (![...hasStreet.values()].includes(true)) return candidates;
  return candidates
    .filter(({ town }) => hasStreet.get(town.commune) !== false)
    .map((match) =>
      hasStreet.has(match.town.commune) ? { ...match, weight: match.weight * KNOWN_STREET_WEIGHT } : match,
    )
    .sort((a, b) => b.weight - a.weight);
}

function townAlone(candidates: RankedMatch[]): Place | undefined {
  const match = clearChoiceOf(candidates);
  return match && townPlace(match, townLabel(match));
}

/** When the street is not known, the text stays as typed and stands at the town's centre. */
async function inTown(queries: Queries, text: string, phrase: StreetPhrase, candidates: RankedMatch[]) {
  const match = clearChoiceOf(await narrowByStreet(queries, candidates, phrase));
  if (!match) return undefined;
  const street = closestOf(await streetsIn(queries, [match], exactly(phrase), MOST_STRETCHES), phrase);
  return street ?? (isSurelyTown(match) ? townPlace(match, text) : undefined);
}

/** A street typed without a town is found if only one town has it. */
async function withoutTown(queries: Queries, words: Word[]) {
  const phrase = streetPhraseOf(words);
  if (phrase.words.length === 0 || phrase.words.at(-1) !== words.at(-1)) return undefined;
  const streets = await streetsAnywhere(queries, exactly(phrase), MOST_STRETCHES);
  if (new Set(streets.map(({ commune }) => commune)).size !== 1) return undefined;
  const withHouse = streets.filter(({ house }) => house !== null);
  return closestOf(withHouse.length > 0 ? withHouse : streets, phrase);
}

async function placeOf(queries: Queries, text: string, near: Point | undefined): Promise<Place | undefined> {
  const address = readAddress(text, near);
  const { words, hasPostcode } = address;
  const candidates = candidatesOf(address);
  const [first] = candidates;
  if (first?.from === 0) return townAlone(candidates);
  const place =
    first && (await inTown(queries, text, streetPhraseOf(words.slice(0, first.from)), candidates));
  return place ?? (hasPostcode || first?.setApart ? undefined : withoutTown(queries, words));
}

/** The one place that this text means to someone based at `near`. In doubt, there is none. */
export async function resolveAddress(queries: Queries, text: string, near?: Point): Promise<Place> {
  const place = await placeOf(queries, text, near);
  if (!place)
    throw new Refusal('address_not_found', 'Address not found: check it, and give postcode and town.');
  return place;
}
