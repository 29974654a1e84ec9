import { isHouseNumber } from './streetPhrase';
import { departmentsNamed, districtsOf, townsStartingWith } from './towns';
import { departmentOf, type Town } from './townTable';
import { ARTICLES, FIRST_NAMES, LITTLE_WORDS, STREET_TYPES, TITLES } from './vocabulary';
import { isSignificant, isStreetType, keyOf, plain, spelledAs, wordsOf, type Word } from './words';

/** One way to read the end of an address as a town. */
export interface TownMatch {
  town: Town;
  /** The index of the first word that is about the town. The street, if any, comes before. */
  from: number;
  /** The whole name; its first words, or another spelling; or only its first letters. */
  fit: 'whole' | 'short' | 'unfinished';
  /** Nothing comes before it, or a comma or a postcode does, so it is not the end of a street's name. */
  setApart: boolean;
  /** A postcode, a department or an arrondissement was typed with it. */
  isQualified?: boolean;
  postcode?: string;
}

export const LONGEST_NAME_WORDS = 10;
// An arrondissement, a department and a region.
const MOST_QUALIFIERS = 3;

const articleOf = (word: Word | undefined) => (word && ARTICLES.has(word.text) ? word.text : '');

/** After "rue de", "rue des 2", "place Saint" or "avenue Jean", the street's name goes on. After "Grande Rue" it need not. */
function leadsOn(before: Word[]): boolean {
  const [last, nextToLast] = before.toReversed().map(({ text }) => text);
  if (last === undefined) return false;
  if (nextToLast === 'des' && /^\d/.test(last)) return true;
  if (LITTLE_WORDS.has(last) || TITLES.has(last)) return true;
  if (STREET_TYPES.has(last)) return !TITLES.has(nextToLast ?? '');
  return FIRST_NAMES.has(last) && !nextToLast?.startsWith('saint');
}

/** Takes in the little words that go with a town: its article, an "à", or any that follow a pause. */
function openingOf(words: Word[], start: number): number {
  const pause = words.findLastIndex((word, index) => index <= start && word.afterPause);
  if (!words.slice(pause, start).some(isSignificant)) return pause;
  const from = articleOf(words[start - 1]) ? start - 1 : start;
  return words[from - 1]?.text === 'a' ? from - 1 : from;
}

/** The last word may be unfinished: "mal" stands for "maréchal" but leads to Malakoff, and "de" to Denis. */
function townsBeginning(words: Word[]): Town[] {
  const last = plain(words.at(-1)?.typed ?? '');
  const finished = townsStartingWith(keyOf(words)).filter(
    ({ name }) => !LITTLE_WORDS.has(last) || name.toLowerCase().includes(`-${last.charAt(0)}`),
  );
  return [...new Set([...finished, ...townsStartingWith(`${keyOf(words.slice(0, -1))} ${last}`.trim())])];
}

/** The towns whose name begins with the words from `start` on. */
function namedFrom(words: Word[], start: number): TownMatch[] {
  const from = openingOf(words, start);
  const setApart = words[from]?.afterPause === true;
  const before = words.slice(0, from);
  // A street follows a house number, even after a comma: "12, La Forge".
  if (isHouseNumber(before) || (!setApart && leadsOn(before))) return [];

  const key = keyOf(words.slice(start));
  const towns = townsBeginning(words.slice(start));
  const article = from < start ? articleOf(words[start - 1]) : '';
  const namesakes = towns.filter((town) => town.key === key && articleOf(wordsOf(town.name)[0]) === article);
  const whole = spelledAs(words.slice(from), namesakes);
  const fitOf = (town: Town) => {
    if (whole.includes(town)) return 'whole';
    return `${town.key} `.startsWith(`${key} `) ? 'short' : 'unfinished';
  };
  return towns.map((town) => ({ town, from, setApart, fit: fitOf(town) }));
}

/** The town, or its arrondissement, if the number after its name agrees with it. */
function withNumber(town: Town, { text, afterPause }: Word): Town | undefined {
  const isDepartment = departmentOf(town.commune).toLowerCase() === text.padStart(2, '0');
  // "Marseille (13)" is the city, and "Marseille 13" its arrondissement.
  if (isDepartment && afterPause) return town;
  const district = districtsOf(town).find(({ key }) => key === `${town.key} ${parseInt(text)}e`);
  const beginsPostcode = town.postcodes.some((postcode) => postcode.startsWith(text));
  return district ?? (isDepartment || beginsPostcode ? town : undefined);
}

/** Once the department is given, a town of exactly that name is the one meant. */
export function bestFitting(matches: TownMatch[]): TownMatch[] {
  const whole = matches.filter(({ fit }) => fit === 'whole');
  return whole.length > 0 ? whole : matches.filter(({ fit }) => fit === 'short');
}

/** Whether only little words lie between a type of street and the word at `start`. */
function isNamedStreet(words: Word[], start: number): boolean {
  const type = words.slice(0, start).findLastIndex(isSignificant);
  return isStreetType(words[type]) && !words.slice(type + 1, start + 1).some(({ afterPause }) => afterPause);
}

/** Every reading of the last words as a town's name, perhaps followed by numbers, a department or a region. */
export function townsByName(words: Word[], qualifiersLeft = MOST_QUALIFIERS): TownMatch[] {
  const last = words.findLast(isSignificant);
  const namedBefore = (end: number) => {
    const before = words.slice(0, end);
    const named = before.slice(0, before.findLastIndex(isSignificant) + 1);
    return qualifiersLeft > 0 ? townsByName(named, qualifiersLeft - 1) : [];
  };

  if (last && /^\d/.test(last.text)) {
    return bestFitting(
      namedBefore(words.lastIndexOf(last)).flatMap((match) => {
        const town = match.fit !== 'unfinished' && withNumber(match.town, last);
        return town ? { ...match, town, isQualified: true } : [];
      }),
    );
  }

  return words.flatMap((word, start) => {
    const canStart = isSignificant(word) || start === words.length - 1;
    if (!canStart || start < words.length - LONGEST_NAME_WORDS) return [];
    const departments = departmentsNamed(keyOf(words.slice(start)));
    // "Rue de la Somme" is not the town of Rue, in that department.
    const inArea = (departments.length > 0 && !isNamedStreet(words, start) ? namedBefore(start) : [])
      .filter(({ town }) => departments.includes(departmentOf(town.commune)))
      .map((match) => ({ ...match, isQualified: true }));
    return [...bestFitting(inArea), ...namedFrom(words, start)];
  });
}
