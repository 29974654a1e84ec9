import type { Point } from '@releve/core';
import { readAddress, type Address, type RankedMatch } from './address';
import { beginningLike, lettersOf, spellingsOf, withinOneSlipOf } from './slips';
import { searchedTowns, townsStartingWith } from './towns';
import { LONGEST_NAME_WORDS } from './townsByName';
import { isPostcode, keyOfName, type Word } from './words';

const SHORTEST_NAME = 3;
/** A town of this size is recognised before its misspelt name is finished. */
const WELL_KNOWN = 20_000;
/** A name that is one town's is corrected only to a town this many times likelier. */
const ODDS_TO_SUGGEST = 5;
/** At these odds, the name is no longer taken as typed. */
const ODDS_TO_DOUBT = 5_000;

interface Spelling {
  letters: string;
  name: string;
}

/** A name is filed by its length under each of its ends, since a slip leaves one of them intact. */
function endKeysOf(letters: string, length: number) {
  const kept = length > 5 ? 2 : 1;
  return [`${letters.slice(0, kept)}-${length}`, `${length}-${letters.slice(-kept)}`];
}

function indexSpellings() {
  const filed = new Map<string, Spelling[]>();
  for (const { name, key, population } of searchedTowns()) {
    for (const letters of new Set([lettersOf(name), key.replaceAll(' ', '')])) {
      const spelling = { letters, name };
      const initial = population >= WELL_KNOWN ? letters.charAt(0) : [];
      for (const under of endKeysOf(letters, letters.length).concat(initial)) {
        if (!filed.has(under)) filed.set(under, []);
        filed.get(under)?.push(spelling);
      }
    }
  }
  return filed;
}

let index: Map<string, Spelling[]> | undefined;

const namesUnder = (key: string, fits: (letters: string) => boolean) =>
  ((index ??= indexSpellings()).get(key) ?? [])
    .filter(({ letters }) => fits(letters))
    .map(({ name }) => name);

function namesLike(typed: string): string[] {
  if (typed.length < SHORTEST_NAME) return [];
  return [-1, 0, 1]
    .flatMap((more) => endKeysOf(typed, typed.length + more))
    .flatMap((key) => namesUnder(key, withinOneSlipOf(typed)))
    .concat(namesUnder(typed.charAt(0), beginningLike(typed)));
}

const isNumber = ({ text }: Word) => /^\d/.test(text);

/** The runs of words that may be the town: all that follows a comma or a postcode, or else any last words. */
function endingsOf(words: Word[]): Word[][] {
  const named = words.slice(0, words.findLastIndex((word) => !isNumber(word)) + 1);
  const apart = named.findLastIndex(
    ({ afterPause }, position) => afterPause || isPostcode(named[position - 1]),
  );
  const tail = named.slice(Math.max(apart, named.findLastIndex(isNumber) + 1)).slice(-LONGEST_NAME_WORDS);
  return apart > 0 && tail[0] === named[apart] ? [tail] : tail.map((_, start) => tail.slice(start));
}

/** The towns that the address would end with, but for one slip. The likeliest come first. */
export function misspeltTowns({ text, words, towns }: Address, near: Point | undefined): RankedMatch[] {
  const isOutdone = ({ from, weight }: RankedMatch) =>
    towns.some((own) => own.fit === 'whole' && own.from <= from && own.weight * ODDS_TO_SUGGEST > weight);
  return endingsOf(words)
    .flatMap((ending) => {
      const last = ending.at(-1);
      const before = text.slice(0, ending[0]?.offset);
      const after = last ? text.slice(last.offset).replace(/^[\p{L}\p{M}\p{N}]+/u, '') : '';
      // Read again with the name put right, so that a postcode or an arrondissement still counts.
      return [...new Set(spellingsOf(ending).flatMap(namesLike))].flatMap((name) =>
        readAddress(before + name + after, near).towns.filter(
          ({ town, fit }) => fit === 'whole' && `${town.name} `.startsWith(`${name} `),
        ),
      );
    })
    .filter((match) => match.from < words.length && !isOutdone(match))
    .sort((a, b) => a.from - b.from || b.weight - a.weight);
}

/** Whether a slip is likelier than the town that was typed: "Marseilles" is seldom Marseilles-lès-Aubigny. */
export const outweighs = (correction: RankedMatch, typed: RankedMatch) =>
  !typed.isQualified && correction.from === typed.from && correction.weight > typed.weight * ODDS_TO_DOUBT;

/** The text with a space put back before its town, if that was run into the street: "rue HauteNantes". */
export function withTownDetached({ text, words }: Address): string | undefined {
  const cut = words
    .slice(1)
    .slice(-LONGEST_NAME_WORDS)
    .flatMap(({ offset, typed }) => Array.from(typed, (_, letters) => offset + letters).slice(SHORTEST_NAME))
    .find((offset) => {
      const key = keyOfName(text.slice(offset).replace(/\d.*/, ''));
      return key.length >= SHORTEST_NAME && townsStartingWith(key)[0]?.key === key;
    });
  return cut === undefined ? undefined : `${text.slice(0, cut)} ${text.slice(cut)}`;
}

/** The text with a comma for its postcode, whose digits may hold the slip: "57011 Paris". */
export function withoutPostcode({ text, words }: Address): string | undefined {
  const postcode = words.findLast(isPostcode);
  return postcode && text.replace(postcode.typed, ',');
}
