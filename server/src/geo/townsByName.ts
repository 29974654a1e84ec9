import { departmentsNamed, districtsOf, townsStartingWith } from './towns';
import { departmentOf, type Town } from './townTable';
import { ARTICLES, STREET_TYPES, TITLES } from './vocabulary';
import { isSignificant, keyOf, wordsOf, type Word } from './words';

/** One way to read the end of an address as a town. */
export interface TownMatch {
  town: Town;
  /** The index of the first word that is about the town. The street, if any, comes before. */
  from: number;
  /** The whole name; its first words, or another article; or only its first letters. */
  fit: 'whole' | 'short' | 'unfinished';
  /** Nothing comes before it, or a comma or a postcode does, so it is not the end of a street's name. */
  setApart: boolean;
  postcode?: string;
}

export const LONGEST_NAME_WORDS = 10;
// An arrondissement, a department and a region.
const MOST_QUALIFIERS = 3;

const articleOf = (word: Word | undefined) => (word && ARTICLES.has(word.text) ? word.text : '');

function fitOf(town: Town, key: string, article: string): TownMatch['fit'] {
  if (town.key === key) return articleOf(wordsOf(town.name)[0]) === article ? 'whole' : 'short';
  return town.key.startsWith(`${key} `) ? 'short' : 'unfinished';
}

/** "Rue de", "avenue", "place Saint": whatever follows is still the street's name. */
const leadsOn = (word: Word) => !isSignificant(word) || STREET_TYPES.has(word.text) || TITLES.has(word.text);

/** The towns whose name begins with the words from `start` on. */
function namedFrom(words: Word[], start: number): TownMatch[] {
  const article = words[start]?.afterPause ? '' : articleOf(words[start - 1]);
  let from = article ? start - 1 : start;
  if (words[from - 1]?.text === 'a' && !words[from]?.afterPause) from -= 1;
  const previous = words[from - 1];
  const setApart = !previous || words[from]?.afterPause === true;
  if (!setApart && leadsOn(previous)) return [];

  const key = keyOf(words.slice(start));
  const literalKey = `${keyOf(words.slice(start, -1))} ${words.at(-1)?.typed ?? ''}`.trim();
  const towns = new Set([...townsStartingWith(key), ...townsStartingWith(literalKey)]);
  return Array.from(towns, (town) => ({ town, from, setApart, fit: fitOf(town, key, article) }));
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
        return town ? { ...match, town } : [];
      }),
    );
  }

  return words.flatMap((word, start) => {
    const canStart = isSignificant(word) || start === words.length - 1;
    if (!canStart || start < words.length - LONGEST_NAME_WORDS) return [];
    const departments = departmentsNamed(keyOf(words.slice(start)));
    const inArea =
      departments.length > 0
        ? namedBefore(start).filter(({ town }) => departments.includes(departmentOf(town.commune)))
        : [];
    return [...bestFitting(inArea), ...namedFrom(words, start)];
  });
}
