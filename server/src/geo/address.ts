import type { Point } from '@releve/core';
import { prominenceOf } from './towns';
import { townsByName, type TownMatch } from './townsByName';
import { townsByPostcode, townsByUnfinishedPostcode } from './townsByPostcode';
import { isPostcode, wordsOf, type Word } from './words';

export type RankedMatch = TownMatch & { weight: number };

export interface Address {
  text: string;
  words: Word[];
  hasPostcode: boolean;
  /** Every town that it may end with, the likeliest first. */
  towns: RankedMatch[];
}

const POST_BOX =
  /\b(?:b\.?p|c\.?s|tsa)\b\.? ?\d+(?: \d{3}\b)?|\b(?:bp|cs|tsa)\d+|\bc[eé]dex\b(?: ?\d\d?\b)?/giu;
// Fort-de-France, Roissy-en-France and a few people keep theirs.
const COUNTRY = /(?<!\b(?:de|en|anatole|mend[eè]s)[ -])\bfrance\W*$/iu;

/** Commas of the same length, so that each word keeps its offset in what was typed. */
const blankOut = (noise: string) => ','.repeat(noise.length);

const ROMAN_DISTRICT = /(?<=\b(?:paris|lyon|marseille) )([ivx]+)(?:er|[eè]me|e)?\W*$/iu;
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const inDigits = (_: string, numeral: string) => `${ROMAN.indexOf(numeral.toLowerCase()) + 1}e`;

/** "Aix" is more often Aix-en-Provence than the village of that name, but "Valence" is Valence. */
const PARTIAL_NAME_WEIGHT = 1 / 20;

/** Splits what someone based at `near` typed into words, and finds the towns that it may name. */
export function readAddress(text: string, near: Point | undefined): Address {
  const words = wordsOf(
    text.replace(POST_BOX, blankOut).replace(COUNTRY, blankOut).replace(ROMAN_DISTRICT, inDigits),
  );
  const postcode = words.findLast(isPostcode);
  const matches = postcode
    ? townsByPostcode(words, words.indexOf(postcode), postcode.text)
    : [...townsByName(words), ...townsByUnfinishedPostcode(words)];
  const towns = matches
    .map((match) => ({
      ...match,
      weight: prominenceOf(match.town, near) * (match.fit === 'whole' ? 1 : PARTIAL_NAME_WEIGHT),
    }))
    .sort((a, b) => b.weight - a.weight);
  return { text, words, hasPostcode: postcode !== undefined, towns };
}
