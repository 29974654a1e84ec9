import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { outcomeOf } from '@/requests/outcome';
import { isDetailed, shownStatusOf, type KnownRequest } from '@/requests/shownStatus';
import { CancelAction } from '@/requests/UndoActions';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';
import { BackToList } from './BackToList';
import { ClaimPanel } from './ClaimPanel';
import { OutcomePanel } from './OutcomePanel';
import { useClaim } from './useClaim';

/** The claim and its outcome share one place, under the thumb, so that the answer cannot be scrolled out of sight. */
export function PinnedActions({ request, readAt }: { request: KnownRequest; readAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const claim = useClaim(request, readAt);
  const shownStatus = claim.failure === 'already_covered' ? 'covered' : shownStatusOf(request, now);

  function nextStep() {
    if (!request.mine && shownStatus !== 'myCover') return <BackToList />;
    if (!isDetailed(request)) return null;
    if (request.mine) return <CancelAction request={request} />;
    return <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(request)} />;
  }

  return (
    // The second half of a double tap must not land on whatever replaces the button.
    <View style={[styles.stack, claim.justTapped && styles.deaf]}>
      {shownStatus === 'open' && !request.mine ? (
        <ClaimPanel request={request} claim={claim} />
      ) : (
        <>
          <OutcomePanel {...outcomeOf(request, shownStatus, now)} />
          {nextStep()}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, deaf: { pointerEvents: 'none' } });
