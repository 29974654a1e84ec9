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

/** The first candidate, unless another could well be meant. */
export function clearChoiceOf([best, ...others]: RankedMatch[]): RankedMatch | undefined {
  // A town alone is answered with its department, so the choice among namesakes is there to be seen.
  if (!best || (best.fit === 'whole' && best.from === 0)) return best;
  const isRival = ({ weight, fit, town }: RankedMatch) =>
    town.commune !== best.town.commune &&
    (best.weight < CLEAR_LEAD * weight || (fit === 'whole' && best.fit !== 'whole'));
  return others.some(isRival) ? undefined : best;
}
