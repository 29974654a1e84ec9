import { ERROR_STATUS, type Card, type ErrorCode } from '@releve/core';
import { claimCard } from '@/api/batches';
import { refusalCodeOf } from '@/api/failure';

export interface ClaimResult {
  card: Card;
  /** An `unanswered` claim may have been won. Sending it again is safe, and tells. */
  outcome: 'won' | 'unanswered' | 'unsent' | ErrorCode;
}

export const isUnsettled = ({ outcome }: ClaimResult) => outcome === 'unanswered' || outcome === 'unsent';

async function outcomeOfClaim(card: Card): Promise<ClaimResult['outcome']> {
  try {
    await claimCard(card);
    return 'won';
  } catch (error) {
    const code = refusalCodeOf(error);
    return code && ERROR_STATUS[code] < 500 ? code : 'unanswered';
  }
}

/**
 * Claims those still unsettled, one after the other, so that the earlier of two that overlap is the one won.
 * It stops when the server falls silent, rather than wait for each to time out.
 */
export async function claimEach(claims: ClaimResult[]) {
  const results: ClaimResult[] = [];
  for (const claim of claims) {
    const isDue = isUnsettled(claim) && !results.some(isUnsettled);
    results.push(isDue ? { ...claim, outcome: await outcomeOfClaim(claim.card) } : claim);
  }
  return results;
}
