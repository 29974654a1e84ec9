import { LITTLE_WORDS, LONG_FORMS, STREET_TYPES } from './vocabulary';

export interface Word {
  /** In lower case, without accents, and written out if it was abbreviated. */
  text: string;
  /** As it was typed, in lower case. */
  typed: string;
  offset: number;
  /** It opens the text, or follows a comma, a bracket or a spaced dash. */
  afterPause: boolean;
}

const WORD = new RegExp(
  [
    // A postcode with a space, a range of house numbers, an ordinal with a space.
    String.raw`\b\d\d \d{3}\b|\b\d{1,3}[-/]\d{1,3}\b|\b\d\d? (?:[eè]me|er)\b`,
    // The first of two words run together: "75011Paris", "Paris75011", "Lyon3", "12rue".
    String.raw`\b\d{5}(?=\p{L})|[\p{L}\p{M}]+(?=\d{5}\b)|\b(?:paris|lyon|marseille)(?=\d)`,
    String.raw`\b\d+(?:bis|ter)?(?=(?:av|bd|allée|${[...STREET_TYPES].join('|')})\b)`,
    String.raw`[\p{L}\p{M}\p{N}]+`,
  ].join('|'),
  'giu',
);
const ORDINAL = /^0?(\d\d?)(?:i?eme?|ere?|e|st|nd|rd|th)$/;
const PAUSE = /[,;:()]|\s[-–—]\s/;

export const plain = (word: string) =>
  word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\s]|[-/].*/gu, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');

export function wordsOf(text: string): Word[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(WORD), ({ 0: word, index: offset }) => {
    const afterPause = previousEnd === 0 || PAUSE.test(text.slice(previousEnd, offset));
    previousEnd = offset + word.length;
    const bare = plain(word);
    const typed = word.normalize().toLowerCase();
    return { text: LONG_FORMS.get(bare) ?? bare.replace(ORDINAL, '$1e'), typed, offset, afterPause };
  });
}

export const isSignificant = (word: Word) => !LITTLE_WORDS.has(word.text);

export const isPostcode = (word: Word | undefined) => /^\d{5}$/.test(word?.text ?? '');

export const isStreetType = (word: Word | undefined) => word !== undefined && STREET_TYPES.has(word.text);

/** What two spellings of one name have in common. */
export const keyOf = (words: Word[]) =>
  words
    .filter(isSignificant)
    .map(({ text }) => text)
    .join(' ');

export const keyOfName = (name: string) => keyOf(wordsOf(name));

const spelling = (words: Word[], form: 'text' | 'typed') => words.map((word) => word[form]).join(' ');

/**
 * Names with one key may still differ: Pont-l'Évêque and Pont-Évêque, Vire and Viré. This keeps those spelled
 * as typed, if any is. Missing accents prove nothing, but accents that are there do.
 */
export function spelledAs<Named extends { name: string }>(typed: Word[], candidates: Named[]): Named[] {
  const narrow = (among: Named[], form: 'text' | 'typed') => {
    const same = among.filter(({ name }) => spelling(wordsOf(name), form) === spelling(typed, form));
    return same.length > 0 ? same : among;
  };
  const sameWords = narrow(candidates, 'text');
  return /\P{ASCII}/u.test(spelling(typed, 'typed')) ? narrow(sameWords, 'typed') : sameWords;
}
