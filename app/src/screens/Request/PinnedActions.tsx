import { isStillToCome } from '@releve/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FadingIn } from '@/animations/entrances';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { outcomeOf, type Outcome } from '@/requests/outcome';
import { isDetailed, isReleaseAsked, shownStatusOf, type KnownRequest } from '@/requests/shownStatus';
import { ReopenAction } from '@/requests/UndoActions';
import { useNow } from '@/stores/clock';
import { corners, space, TOUCH_TARGET, usePalette } from '@/theme';
import { BackToList } from './BackToList';
import { ClaimPanel } from './ClaimPanel';
import { RaisePayAction } from './RaisePayAction';
import { ShareAction } from './ShareAction';
import { useClaim } from './useClaim';

function OutcomeLine({ tone, icon, title }: Outcome) {
  const { tints } = usePalette();
  useAnnouncement(title);
  return (
    <FadingIn role="alert" style={[styles.panel, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={22} ink={tone} weight="duotone" />
      <Text variant="subheading" ink={tone} style={styles.words}>
        {title}
      </Text>
    </FadingIn>
  );
}

/** Side by side if they fit, so that the footer is no taller than the cover button that it replaces. */
function Pair({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{first}</View>
      {second !== null && <View style={styles.half}>{second}</View>}
    </View>
  );
}

/** The claim and its outcome share one place, under the thumb, so that the answer cannot be scrolled out of sight. */
export function PinnedActions({ request, readAt }: { request: KnownRequest; readAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const claim = useClaim(request, readAt);
  const shownStatus = claim.failure === 'already_covered' ? 'covered' : shownStatusOf(request, now);

  if (shownStatus === 'open' && !request.mine) return <ClaimPanel request={request} claim={claim} />;

  if (shownStatus === 'open' && isDetailed(request))
    return (
      <Pair
        first={<RaisePayAction request={request} />}
        second={<ShareAction request={request} Control={Button} />}
      />
    );

  function nextStep() {
    if (!request.mine && shownStatus !== 'myCover') return <BackToList />;
    if (!isDetailed(request)) return null;
    if (!request.mine)
      return <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(request)} />;
    if (isReleaseAsked(request, now)) return <ReopenAction request={request} />;
    return isStillToCome(request, now) ? <ShareAction request={request} Control={Button} /> : null;
  }

  return <Pair first={<OutcomeLine {...outcomeOf(request, now, shownStatus)} />} second={nextStep()} />;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1 },
  panel: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.control,
  },
  words: { flexShrink: 1 },
});
