import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { fadeInAt } from '@/animations/entering';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { outcomeOf, type Outcome } from '@/requests/outcome';
import { isDetailed, shownStatusOf, type KnownRequest } from '@/requests/shownStatus';
import { CancelAction } from '@/requests/UndoActions';
import { useNow } from '@/stores/clock';
import { corners, space, usePalette } from '@/theme';
import { BackToList } from './BackToList';
import { ClaimPanel } from './ClaimPanel';
import { useClaim } from './useClaim';

function OutcomePanel({ tone, icon, title, hint }: Outcome) {
  const { tints } = usePalette();
  useAnnouncement(title);
  return (
    <Animated.View
      role="alert"
      entering={fadeInAt(0)}
      style={[styles.panel, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} size={36} ink={tone} weight="duotone" />
      <View style={styles.words}>
        <Text variant="heading" ink={tone}>
          {title}
        </Text>
        {hint !== undefined && <Text variant="small">{hint}</Text>}
      </View>
    </Animated.View>
  );
}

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
    <>
      {shownStatus === 'open' && !request.mine ? (
        <ClaimPanel request={request} claim={claim} />
      ) : (
        <>
          <OutcomePanel {...outcomeOf(request, shownStatus, now)} />
          {nextStep()}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.panel,
  },
  words: { flex: 1 },
});
