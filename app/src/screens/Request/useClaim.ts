import { COVER_BLOCKS, type CoverBlock } from '@releve/core';
import { useRef, useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { detailReadAt, useRequestAction } from '@/api/requests';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';

/** Why a claim failed. With no answer it is `unknown` until the request is fetched again. */
export type ClaimFailure = CoverBlock | 'unknown' | 'notReceived';

interface FailedTap {
  refusal: CoverBlock | undefined;
  version: number;
  lastReadAt: number;
}

/** Sends a claim and tracks its failure. Success is never assumed: it is read from the request's detail. */
export function useClaim(request: KnownRequest, readAt: number) {
  const action = useRequestAction(request, 'claim');
  const [failed, setFailed] = useState<FailedTap | null>(null);
  // `isPending` turns true only at the next render, which a second press can beat.
  const isInFlight = useRef(false);

  function send() {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setFailed(null);
    action.mutate(undefined, {
      onSettled: () => (isInFlight.current = false),
      onError: (error) =>
        setFailed({
          refusal: COVER_BLOCKS.find((code) => code === refusalCodeOf(error)),
          version: request.version,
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

  return { send, isSending: action.isPending, failure: failure() };
}

export type Claim = ReturnType<typeof useClaim>;
