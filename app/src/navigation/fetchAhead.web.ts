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
  if (isSignedIn && id && !id.includes('/')) void queryClient.prefetchQuery(detailQuery(id));
  else fetchDeferredScreens();
}
