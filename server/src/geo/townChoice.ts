import type { Address, RankedMatch } from './address';

/** How many times likelier than the next a town must be to be taken without asking. */
const CLEAR_LEAD = 20;
const MOST_CANDIDATES = 50;

/** The towns that explain the most words, likeliest first. */
export function candidatesOf({ towns }: Address): RankedMatch[] {
  const named = towns.filter(({ fit, setApart }) => fit === 'whole' || (fit === 'short' && setApart));
  const earliest = Math.min(...named.map(({ from }) => from));
  const longest = named.filter(({ from }) => from === earliest);
  // Vaux-sur-Vienne also reads as Vaux, in the department of Vienne.
  const wholeKeys = longest.filter(({ fit }) => fit === 'whole').map(({ town }) => town.key);
  return longest
    .filter(({ town }) => !wholeKeys.some((key) => key.startsWith(`${town.key} `)))
    .filter(({ fit }, rank) => fit === 'whole' || rank < MOST_CANDIDATES);
}

/** The first candidate, and those that could well be meant instead. */
export function contendersOf([best, ...others]: RankedMatch[]): RankedMatch[] {
  if (!best) return [];
  // A town alone is answered with its department, so the choice among namesakes is there to be seen.
  if (best.fit === 'whole' && best.from === 0) return [best];
  const isRival = ({ weight, fit, town }: RankedMatch) =>
    town.commune !== best.town.commune &&
    (best.weight < CLEAR_LEAD * weight || (fit === 'whole' && best.fit !== 'whole'));
  return [best, ...others.filter(isRival)];
}

export function clearChoiceOf(candidates: RankedMatch[]): RankedMatch | undefined {
  const [best, rival] = contendersOf(candidates);
  return rival ? undefined : best;
}
