import type { Address, RankedMatch } from './address';
import { communesBearing } from './towns';
import { isStreetType, type Word } from './words';

/** The name of a town this large is seldom the end of a street's. */
const CITY = 100_000;
const LARGE_TOWN = 20_000;
const VILLAGE = 1_500;
/** Any town may have lent its name to this many neighbours. */
const FEW_BEARERS = 5;
/** Only a well-known or nearby town goes by its first words: "Le Collet" is not Le Collet-de-Dèze. */
const SHORTENED_WEIGHT = 500;

const ROADS = new Set(['chemin', 'route']);

const followsHyphen = (text: string, word: Word | undefined) =>
  word !== undefined && text.charAt(word.offset - 1) === '-';

/** "Rue Albin" and "place Jean-Baptiste" may await a surname. */
const hasOneWordName = ({ text, words }: Address, end: number) =>
  isStreetType(
    words
      .slice(0, end)
      .filter((word) => !followsHyphen(text, word))
      .at(-2),
  );

/** A road is often named after its two ends: "route des Lacs à Passy". */
const isRoadTo = ({ words }: Address, from: number) =>
  words[from]?.text === 'a' && words.slice(0, from).some((word) => ROADS.has(word.text));

/** Whether the text alone shows that these words are a town, and not a hamlet or the end of a street's name. */
export function isSurelyTown(address: Address, match: RankedMatch): boolean {
  const { town, from, fit, weight, setApart, isQualified } = match;
  if (isQualified) return true;
  if (setApart) return from > 0 || fit === 'whole' || weight >= SHORTENED_WEIGHT;
  if (followsHyphen(address.text, address.words[from])) return false;
  if (town.population >= CITY) return true;
  if (town.population < VILLAGE || isRoadTo(address, from)) return false;
  // What many communes are named with, many streets are too: "Fontaine", "Moulins", "Saint-Martin".
  const commonness = Math.max(1, communesBearing(town.key) - FEW_BEARERS);
  if (town.population / commonness >= LARGE_TOWN) return true;
  // Nearness to the user's base makes up for size.
  return weight / commonness >= (hasOneWordName(address, from) ? CITY : LARGE_TOWN);
}
