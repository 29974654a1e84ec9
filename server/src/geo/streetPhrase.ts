import { COMPLEMENTS, LITTLE_WORDS, NUMBER_SUFFIXES, STREET_TYPES } from './vocabulary';
import { isSignificant, isStreetType, plain, type Word } from './words';

export interface HouseNumber {
  digits: number;
  /** "bis", "a", or nothing. */
  suffix: string;
}

/** The street that someone typed, without the place name before it or the directions after. */
export interface StreetPhrase {
  number?: HouseNumber;
  words: Word[];
}

export const houseNumberText = ({ digits, suffix }: HouseNumber) => `${digits} ${suffix}`.trim();

/** Nobody types the road number of "Avenue du Port (RN 1)". */
export const withoutRoadNumber = (name: string) => name.replace(/ \(.*\)$/, '');

/** The words by which a street is found. Its type goes last, since half of all streets begin with "rue". */
export function streetTermsOf(words: Word[]): string[] {
  const significant = words.filter(isSignificant);
  const terms = significant.map(({ text }) => text);
  return isStreetType(significant[0]) ? [...terms.slice(1), ...terms.slice(0, 1)] : terms;
}

/** Whether enough is typed to tell streets apart. */
export const isTelling = (terms: string[]) =>
  terms.length > 1 || terms.some((term) => term.length > 1 && !STREET_TYPES.has(term));

/** Reads "12", "12bis", "12 bis" or "12 B" at `position`, and tells where the street's name starts. */
function houseNumberAt(words: Word[], position: number) {
  const [, digits, joined = ''] = /^(\d{1,5})([a-z]*)$/.exec(plain(words[position]?.typed ?? '')) ?? [];
  if (digits === undefined) return undefined;
  const next = words[position + 1]?.text ?? '';
  // The "l" of "12 l'Étang" is no suffix, but the "a" of "12 A rue Haute" is.
  const isLetter = /^[a-z]$/.test(next) && (!LITTLE_WORDS.has(next) || isStreetType(words[position + 2]));
  const isSuffix = isLetter || NUMBER_SUFFIXES.has(next);
  const suffix = joined || (isSuffix ? next : '');
  return { number: { digits: Number(digits), suffix }, position, start: position + (isSuffix ? 2 : 1) };
}

export const isHouseNumber = (words: Word[]) => houseNumberAt(words, 0)?.start === words.length;

function locate(words: Word[]): { number?: HouseNumber; start: number } {
  const numbers = words.flatMap((_, position) => houseNumberAt(words, position) ?? []);
  const numbered =
    numbers.find(({ start }) => isStreetType(words[start])) ??
    numbers.find(({ position }) => words[position]?.afterPause);
  if (numbered) return numbered;
  const typed = words.findIndex((word) => word.afterPause && isStreetType(word));
  return { start: typed >= 0 ? typed : words.findLastIndex(({ afterPause }) => afterPause) };
}

/** "Bâtiment C", "2e étage". */
const opensComplement = (word: Word, next: Word | undefined) =>
  COMPLEMENTS.has(next && /^\d+e$/.test(word.text) ? next.text : word.text);

export function streetPhraseOf(words: Word[]): StreetPhrase {
  const { number, start } = locate(words);
  const rest = words.slice(start);
  const hasName = (count: number) => rest.slice(0, count).filter(isSignificant).length > 1;
  const end = rest.findIndex(
    (word, index) =>
      index > 0 && (word.afterPause || (opensComplement(word, rest[index + 1]) && hasName(index))),
  );
  return { number, words: end < 0 ? rest : rest.slice(0, end) };
}
