import { COVER_BLOCKS, hasNewTerms } from '@releve/core';
import { useRef, useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { detailReadAt, useRequestAction } from '@/api/requests';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';

const REFUSALS = [...COVER_BLOCKS, 'outdated'] as const;
type ClaimRefusal = (typeof REFUSALS)[number];

/** Why a claim failed. With no answer it is `unknown` until the request is fetched again. */
type ClaimFailure = ClaimRefusal | 'unknown' | 'notReceived';

interface FailedTap {
  refusal: ClaimRefusal | undefined;
  version: number;
  lastReadAt: number;
}

/**
 * Sends a claim and tracks its failure. Success is never assumed: it is read from the request's detail.
 * Terms that change on screen may do so just before the tap, so they are put to the reader first.
 */
export function useClaim(request: KnownRequest, readAt: number) {
  const action = useRequestAction('claim');
  const [failed, setFailed] = useState<FailedTap | null>(null);
  const [seen, setSeen] = useState(request);
  const [wantsIt, setWantsIt] = useState(false);
  // `isPending` turns true only at the next render, which a second press can beat.
  const isInFlight = useRef(false);

  const change = isDetailed(request) ? { before: { ...request, ...seen }, after: request } : null;
  const newTerms = change && hasNewTerms(change.before, change.after) ? change : null;
  if (!newTerms && seen !== request) setSeen(request);

  function send(accepted: KnownRequest) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setSeen(accepted);
    setFailed(null);
    action.mutate(accepted, {
      onSettled: () => (isInFlight.current = false),
      onSuccess: () => setWantsIt(false),
      onError: (error) =>
        setFailed({
          refusal: REFUSALS.find((code) => code === refusalCodeOf(error)),
          version: accepted.version,
          lastReadAt: detailReadAt(request.id),
        }),
    });
  }

  function failure(): ClaimFailure | null {
    // A failure applies only to the version that was claimed.
    if (failed?.version !== request.version) return null;
    if (readAt === failed.lastReadAt) return failed.refusal ?? 'unknown';
    if (!failed.refusal) return 'notReceived';
    // A refusal lasts only as long as the server would repeat it.
    return isDetailed(request) ? request.coverBlock : failed.refusal;
  }

  return {
    tap: () => {
      setWantsIt(true);
      if (!newTerms) send(request);
    },
    isSending: action.isPending,
    failure: failure(),
    hasUnseenTerms: newTerms !== null,
    /** The new terms that stopped a tap, until they are accepted or declined. */
    question: wantsIt && !action.isPending ? newTerms : null,
    accept: send,
    decline: (declined: KnownRequest) => {
      setSeen(declined);
      setWantsIt(false);
    },
  };
}

export type Claim = ReturnType<typeof useClaim>;
