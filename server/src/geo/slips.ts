import editDistance from 'damerau-levenshtein';
import { LONG_FORMS } from './vocabulary';
import { isSignificant, plain, type Word } from './words';

/** With fewer letters, the start of a word is one slip away from too many others. */
export const SHORTEST_BEGINNING = 5;

/** One slip leaves one of these intact. The middle letter is in neither, since a swap moves two. */
export function halvesOf(typed: string): [string, string] {
  const middle = typed.length >> 1;
  return [typed.slice(0, middle), typed.slice(middle + 1)];
}

/** Tests for at most one letter missing, added, replaced or swapped with the next. */
export function withinOneSlipOf(typed: string) {
  const [head, tail] = halvesOf(typed);
  return (name: string) =>
    Math.abs(name.length - typed.length) <= 1 &&
    (name.startsWith(head) || name.endsWith(tail)) &&
    editDistance(typed, name).steps <= 1;
}

/** The same for a name that is still being typed. */
export function beginningLike(typed: string) {
  const isClose = withinOneSlipOf(typed);
  if (typed.length < SHORTEST_BEGINNING) return isClose;
  const [head, tail] = halvesOf(typed);
  return (name: string) =>
    (name.startsWith(head) || name.includes(tail)) &&
    [-1, 0, 1].some((more) => isClose(name.slice(0, typed.length + more)));
}

/** Names are compared without their spaces, so that words run together cost nothing. */
export const lettersOf = (name: string) => plain(name.replace(/[^\p{L}\p{N}]/gu, ''));

/** "bdVoltaire", "StEtienne". */
const JOINED_SHORT_FORM = /^(?:av(?!en)|bd|st)/;

/** The letters as typed, with short forms written out, and without little words: a slip may make or spoil either. */
export function spellingsOf(words: Word[]): string[] {
  const spellings = [
    words.map(({ typed }) => plain(typed)),
    words.map(({ text }) => text),
    words.map(({ text }) => text.replace(JOINED_SHORT_FORM, (short) => LONG_FORMS.get(short) ?? short)),
    words.filter(isSignificant).map(({ text }) => text),
  ];
  return [...new Set(spellings.map((parts) => parts.join('')))];
}

/** Each word, and the two that it would be with a space anywhere in it. */
export function piecesOf(words: Word[]): string[] {
  const pieces = words.flatMap(({ text }) =>
    Array.from(text).flatMap((_, cut) => [text.slice(0, cut), text.slice(cut)]),
  );
  return [...new Set(pieces.map((piece) => LONG_FORMS.get(piece) ?? piece))];
}
