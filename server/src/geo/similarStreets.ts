import type { DbClient } from '../database/database';
import { namesResembling, streetsNamed, type SearchedTown, type Street } from './repository';
import { beginningLike, lettersOf, piecesOf, spellingsOf, withinOneSlipOf } from './slips';
import { streetTermsOf, withoutRoadNumber, type StreetPhrase } from './streetPhrase';
import { FIRST_NAMES, NAME_SEQUELS, RANKS, STREET_TYPES } from './vocabulary';
import { isSignificant, keyOfName, type Word } from './words';

const NAMES_COMPARED = 100;
const LONGEST_NAME_WORDS = 12;

const termsOf = (words: Word[]) => streetTermsOf(words).join(' ');

/** Whether each typed term begins a word of the name, but for one slip in all. */
function holdsTerms(name: string[], typed: string[]): boolean {
  const [stray, another] = typed.filter((term) => !name.some((word) => word.startsWith(term)));
  return stray !== undefined && another === undefined && stray.length > 3 && name.some(beginningLike(stray));
}

/** The streets of these towns that are one slip from the phrase: whole names or, failing any, parts of names. */
export async function misspeltStreets(db: DbClient, towns: SearchedTown[], { words, number }: StreetPhrase) {
  const terms = streetTermsOf(words);
  if (terms.length === 0 || words.length > LONGEST_NAME_WORDS) return [];
  const names = await namesResembling(db, towns, { terms, pieces: piecesOf(words) }, NAMES_COMPARED);

  const tests = spellingsOf(words).map(withinOneSlipOf);
  const whole = names.filter((street) => {
    const name = withoutRoadNumber(street.name);
    const letters = [name, keyOfName(name)].map(lettersOf);
    return tests.some((isClose) => letters.some(isClose));
  });
  const close = whole.length > 0 ? whole : names.filter((name) => holdsTerms(name.terms.split(' '), terms));
  return streetsNamed(
    db,
    towns,
    close.map((name) => name.terms),
    number,
  );
}

/** The streets that the phrase begins with, when directions or a club's name follow. The longest name wins. */
export async function leadingStreets(db: DbClient, towns: SearchedTown[], { words, number }: StreetPhrase) {
  const beginnings = words
    .slice(0, LONGEST_NAME_WORDS)
    .map((_, count) => termsOf(words.slice(0, count)))
    .filter((terms) => terms.includes(' '));
  const streets = await streetsNamed(db, towns, beginnings, number);
  const longest = Math.max(...streets.map(({ terms }) => terms.length));
  return streets.filter(({ terms }) => terms.length === longest);
}

/** Whether what follows the street's name is surely no part of a longer one, as in "rue du Port Neuf". */
export function endsBeforeDirections({ terms, house }: Street, { words }: StreetPhrase): boolean {
  const end = words.findIndex((_, count) => termsOf(words.slice(0, count)) === terms);
  const [last = '', next = ''] = words.slice(end - 1).map(({ text }) => text);
  if (RANKS.has(last) || NAME_SEQUELS.has(next)) return false;
  const isOneWordMore = words.slice(end).filter(isSignificant).length === 1;
  return !isOneWordMore || (house !== null && !FIRST_NAMES.has(last));
}

/** Whether the phrase is this street's name, less a rank or a first name: "avenue Leclerc". */
export function isShortFor({ terms }: Street, { words }: StreetPhrase): boolean {
  const typed = streetTermsOf(words);
  const omitted = terms.split(' ').slice(0, -typed.length);
  return (
    typed.length > 1 &&
    STREET_TYPES.has(typed.at(-1) ?? '') &&
    terms.endsWith(` ${typed.join(' ')}`) &&
    omitted.every((word) => RANKS.has(word) || FIRST_NAMES.has(word))
  );
}
