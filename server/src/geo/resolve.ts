import type { Place, Point } from '@releve/core';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import { readAddress, type Address, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import { streetsAnywhere, streetsIn, type Street } from './repository';
import { streetPhraseOf, streetTermsOf, type StreetPhrase } from './streetPhrase';
import { wordsOf, type Word } from './words';

/** How many times likelier than the next a town must be to be taken without asking. */
const CLEAR_LEAD = 5;
/** Without a comma or a postcode, a smaller town's name is too often just the end of a street's. */
const WELL_KNOWN_POPULATION = 10_000;
const MOST_STRETCHES = 30;

/** The towns that explain the most words, likeliest first. */
function candidatesOf({ towns }: Address): RankedMatch[] {
  const named = towns.filter(({ fit, setApart }) => fit === 'whole' || (fit === 'short' && setApart));
  const earliest = Math.min(...named.map(({ from }) => from));
  return named.filter(({ from }) => from === earliest);
}

function isClear(best: RankedMatch, candidates: RankedMatch[]): boolean {
  const rivals = candidates.filter(({ town }) => town.commune !== best.town.commune);
  // A town alone is answered with its department, so the choice among namesakes is there to be seen.
  if (best.fit === 'whole' && best.from === 0) return true;
  return rivals.every(({ weight, fit, town }) => {
    const isNamedExactly = best.fit !== 'whole' && fit === 'whole' && town.key !== best.town.key;
    return !isNamedExactly && best.weight >= CLEAR_LEAD * weight;
  });
}

const exactly = ({ words, number }: StreetPhrase) => ({
  terms: streetTermsOf(words),
  loosely: false,
  number,
});
const spelling = (words: Word[]) => words.map(({ text }) => text).join(' ');

/** "Rue du Moulin" and "Rue Moulin" have the same terms, and a town may have both. */
function closestOf(streets: Street[], phrase: StreetPhrase): Place | undefined {
  const [first] = streets;
  const isAsTyped = ({ name, city }: Street) =>
    city === first?.city && spelling(wordsOf(name)) === spelling(phrase.words);
  return first && streetPlace(streets.find(isAsTyped) ?? first, phrase.number);
}

async function inTown(queries: Queries, text: string, words: Word[], match: RankedMatch) {
  if (match.from === 0) return townPlace(match, townLabel(match));
  const phrase = streetPhraseOf(words.slice(0, match.from));
  const street = closestOf(await streetsIn(queries, [match], exactly(phrase), MOST_STRETCHES), phrase);
  const isSurelyTown = match.setApart || match.town.population >= WELL_KNOWN_POPULATION;
  return street ?? (isSurelyTown ? townPlace(match, text) : undefined);
}

/** A street typed without a town is found if only one town has it. */
async function withoutTown(queries: Queries, words: Word[]) {
  const phrase = streetPhraseOf(words);
  if (phrase.words.at(-1) !== words.at(-1)) return undefined;
  const streets = await streetsAnywhere(queries, exactly(phrase), MOST_STRETCHES);
  if (new Set(streets.map(({ commune }) => commune)).size !== 1) return undefined;
  return closestOf(
    streets.toSorted((a, b) => Number(a.house === null) - Number(b.house === null)),
    phrase,
  );
}

/** The one place that this text means to someone based at `near`. In doubt, there is none. */
export async function resolveAddress(queries: Queries, text: string, near?: Point): Promise<Place> {
  const address = readAddress(text, near);
  const candidates = candidatesOf(address);
  const [best] = candidates;
  const isAmbiguous = best !== undefined && !isClear(best, candidates);

  const place =
    (best && !isAmbiguous ? await inTown(queries, text, address.words, best) : undefined) ??
    (best?.setApart || address.hasPostcode ? undefined : await withoutTown(queries, address.words));
  if (place) return place;
  throw new Refusal(
    'address_not_found',
    isAmbiguous ? 'Several towns fit: give both the postcode and the name.' : 'Address not found, check it.',
  );
}
