import { districtsOf, postcodesStartingWith, townsStartingWith, townsWithPostcode } from './towns';
import { bestFitting, LONGEST_NAME_WORDS, townsByName, type TownMatch } from './townsByName';
import { departmentOf, type Town } from './townTable';
import { keyOf, type Word } from './words';

const firstNonEmpty = <Item>(...lists: Item[][]) => lists.find((list) => list.length > 0) ?? [];

/** Business mail has postcodes that no town has, but they still tell the department. */
const sharesDepartment = (town: Town, postcode: string) =>
  town.postcodes.some((own) => departmentOf(own) === departmentOf(postcode));

/** The longest run of first words that is a town's name. Directions may follow it. */
function leadingName(words: Word[]): string | undefined {
  for (let count = Math.min(words.length, LONGEST_NAME_WORDS); count > 0; count--) {
    const key = keyOf(words.slice(0, count));
    if (townsStartingWith(key)[0]?.key === key) return key;
  }
  return undefined;
}

/** "69003 Lyon", "13100 Aix", "44021 Nantes Cedex", "92400 La Défense". */
function namedAfter(postcode: string, words: Word[], from: number): TownMatch[] {
  const matching = (towns: Town[], fit: TownMatch['fit']) =>
    towns.map((town) => ({ town, from, fit, setApart: true }));
  const typed = keyOf(words);
  const name = leadingName(words);
  const local = townsWithPostcode(postcode);
  const alike = townsStartingWith(name ?? typed).filter((town) => sharesDepartment(town, postcode));
  const named = alike.filter(({ key }) => key === name);
  const resembles = ({ key }: Town) => ` ${key}`.includes(` ${typed}`) || ` ${typed} `.includes(` ${key} `);
  const beginsSo = ({ key }: Town) => key.startsWith(`${typed} `);
  // The name of a town elsewhere contradicts the postcode. Any other name is taken for a neighbourhood's.
  const unnamed = name === typed ? [] : local;

  return firstNonEmpty(
    matching(
      named.filter(({ postcodes }) => postcodes.includes(postcode)),
      'whole',
    ),
    // "62170 Montreuil" is Montreuil-sur-Mer. Neuville-sous-Montreuil is only suggested.
    local
      .filter(resembles)
      .flatMap((town) => matching([town], beginsSo(town) || !local.some(beginsSo) ? 'short' : 'unfinished')),
    matching(named, 'whole'),
    matching(alike.filter(beginsSo), 'short'),
    matching(unnamed, unnamed.length === 1 ? 'whole' : 'unfinished'),
  );
}

/** "Lyon 69003", or the postcode alone. */
function namedBefore(postcode: string, words: Word[]): TownMatch[] {
  const matches = townsByName(words);
  const setApart = bestFitting(matches.filter((match) => match.setApart));
  const unnamed = setApart.some(({ fit }) => fit === 'whole') ? [] : townsWithPostcode(postcode);
  return firstNonEmpty(
    bestFitting(matches.filter(({ town }) => town.postcodes.includes(postcode))),
    setApart.filter(({ town }) => sharesDepartment(town, postcode)),
    unnamed.map((town): TownMatch => ({ town, from: words.length, fit: 'whole', setApart: true })),
  );
}

/** The towns that agree with the postcode at `position` and with the name beside it. */
export function townsByPostcode(words: Word[], position: number, postcode: string): TownMatch[] {
  const after = words.slice(position + 1);
  const matches =
    after.length > 0
      ? namedAfter(postcode, after, position)
      : namedBefore(postcode, words.slice(0, position));
  return matches.map((match) => ({
    ...match,
    setApart: true,
    isQualified: true,
    town: districtsOf(match.town).find(({ postcodes }) => postcodes.includes(postcode)) ?? match.town,
    postcode: match.town.postcodes.includes(postcode) ? postcode : undefined,
  }));
}

/** The towns that the last word leads to, if it is a postcode still being typed. */
export function townsByUnfinishedPostcode(words: Word[]): TownMatch[] {
  const digits = words.at(-1)?.text ?? '';
  if (!/^\d{3,4}$/.test(digits)) return [];
  return postcodesStartingWith(digits)
    .flatMap((postcode) => townsByPostcode(words, words.length - 1, postcode))
    .map((match) => ({ ...match, fit: 'unfinished' }));
}
