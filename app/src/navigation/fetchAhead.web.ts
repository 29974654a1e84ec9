import { requestPagePath } from '@releve/core';
import { queryClient } from '@/api/queryClient';
import { detailQuery } from '@/api/requests';
import { fetchDeferredScreens } from './deferred.web';

/**
 * Fetches the other screens now, so that they still open if the network drops.
 * A linked request goes first: the tabs under it ask for them once it is drawn.
 */
export function fetchAhead(isSignedIn: boolean) {
  const [, id] = window.location.pathname.split(requestPagePath(''));
  // The request's screen shows a failure itself.
  if (isSignedIn && id && !id.includes('/')) queryClient.query(detailQuery(id)).catch(() => undefined);
  else fetchDeferredScreens();
}
