import { COVER_BLOCKS, type CoverBlock } from '@releve/core';
import { useEffect, useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { detailReadAt, useRequestAction } from '@/api/requests';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';

const DOUBLE_TAP_MS = 500;

/** What became of a tap that did not win. Without an answer it is `unknown` until the class is read again. */
export type ClaimFailure = CoverBlock | 'unknown' | 'notReceived';

interface FailedTap {
  refusal: CoverBlock | undefined;
  version: number;
  lastReadAt: number;
}

/** A win is never assumed here: it shows only when the server's own description of the class says so. */
export function useClaim(request: KnownRequest, readAt: number) {
  const action = useRequestAction(request, 'claim');
  const [failed, setFailed] = useState<FailedTap | null>(null);
  const [justTapped, setJustTapped] = useState(false);

  useEffect(() => {
    if (!justTapped) return;
    const timer = setTimeout(() => setJustTapped(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justTapped]);

  function send() {
    setJustTapped(true);
    setFailed(null);
    action.mutate(undefined, {
      onError: (error) =>
        setFailed({
          refusal: COVER_BLOCKS.find((code) => code === refusalCodeOf(error)),
          version: request.version,
          lastReadAt: detailReadAt(request.id),
        }),
    });
  }

  function failure(): ClaimFailure | null {
    // Once the class has changed, it tells its own story.
    if (failed?.version !== request.version) return null;
    if (readAt === failed.lastReadAt) return failed.refusal ?? 'unknown';
    if (!failed.refusal) return 'notReceived';
    // A refusal lasts only as long as the server would repeat it.
    return isDetailed(request) ? request.coverBlock : failed.refusal;
  }

  return { send, isSending: action.isPending, justTapped, failure: failure() };
}

export type Claim = ReturnType<typeof useClaim>;
