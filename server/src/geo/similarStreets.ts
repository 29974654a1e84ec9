import type { DbClient } from '../database/database';
import { namesResembling, streetsNamed, type SearchedTown, type Street } from './repository';
import { beginningLike, lettersOf, piecesOf, spellingsOf, withinOneSlipOf } from './slips';
import { streetTermsOf, withoutRoadNumber, type StreetPhrase } from './streetPhrase';
import { FIRST_NAMES, NAME_SEQUELS, RANKS, STREET_TYPES } from './vocabulary';
import { isSignificant, isStreetType, keyOfName, type Word } from './words';

const NAMES_COMPARED = 100;
const LONGEST_STREET_WORDS = 12;

const termsOf = (words: Word[]) => streetTermsOf(words).join(' ');

/** Whether each typed term begins a word of the name, but for one slip in all. */
function holdsTerms(name: string[], typed: string[]): boolean {
  const [stray, another] = typed.filter((term) => !name.some((word) => word.startsWith(term)));
  return stray !== undefined && another === undefined && stray.length > 3 && name.some(beginningLike(stray));
}

/** The streets of these towns that are one slip from the phrase: whole names or, failing any, parts of names. */
export async function misspeltStreets(db: DbClient, towns: SearchedTown[], { words, number }: StreetPhrase) {
  const terms = streetTermsOf(words);
  if (terms.length === 0 || words.length > LONGEST_STREET_WORDS) return [];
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

/** The street named amid directions or a club's name: the first one, by its longest name. */
export async function streetsWithin(db: DbClient, towns: SearchedTown[], phrase: StreetPhrase) {
  const words = phrase.words.slice(0, LONGEST_STREET_WORDS);
  const runs = words
    .flatMap((word, start) => (start === 0 || isStreetType(word) ? [words.slice(start)] : []))
    .flatMap((rest) => rest.map((_, dropped) => termsOf(rest.slice(0, rest.length - dropped))))
    .filter((terms) => terms.includes(' '));
  const streets = await streetsNamed(db, towns, runs, phrase.number);
  const found = runs.find((run) => streets.some(({ terms }) => terms === run));
  return streets.filter(({ terms }) => terms === found);
}

/**
 * Whether the phrase is this street's name followed by directions, and not a longer name: "rue du Port Neuf".
 * A single word more could be a surname, unless something else in the address confirms the street.
 */
function endsBeforeDirections({ terms }: Street, { words }: StreetPhrase, isConfirmed: boolean): boolean {
  const end = words.findIndex((_, count) => termsOf(words.slice(0, count)) === terms);
  if (end < 0) return false;
  const [last = '', next = ''] = words.slice(end - 1).map(({ text }) => text);
  if (RANKS.has(last) || NAME_SEQUELS.has(next)) return false;
  const isOneWordMore = words.slice(end).filter(isSignificant).length === 1;
  return !isOneWordMore || (isConfirmed && !FIRST_NAMES.has(last));
}

/** Whether the phrase is this street's name, less a rank or a first name: "avenue Leclerc". */
function isShortFor({ terms }: Street, { words }: StreetPhrase): boolean {
  const typed = streetTermsOf(words);
  const omitted = terms.split(' ').slice(0, -typed.length);
  return (
    typed.length > 1 &&
    STREET_TYPES.has(typed.at(-1) ?? '') &&
    terms.endsWith(` ${typed.join(' ')}`) &&
    omitted.every((word) => RANKS.has(word) || FIRST_NAMES.has(word))
  );
}

/** Whether a street whose name is not quite the phrase can be taken for it. It must lie where the address says. */
export function isSurelyMeant(
  street: Street,
  phrase: StreetPhrase,
  { town, postcode }: SearchedTown,
): boolean {
  const isPartOfTown = town.code !== town.commune;
  const isElsewhere = postcode ? street.postcode !== postcode : isPartOfTown && street.city !== town.name;
  const isConfirmed = isPartOfTown || street.house !== null;
  return !isElsewhere && (isShortFor(street, phrase) || endsBeforeDirections(street, phrase, isConfirmed));
}
