import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../stores/clock';
import { space } from '../../theme';
import { BackToList } from './BackToList';
import { CancelAction } from './CancelAction';
import { ClaimPanel } from './ClaimPanel';
import { LinkButton } from './LinkButton';
import { directionsUrl } from './links';
import { outcomeOf } from './outcome';
import { OutcomePanel } from './OutcomePanel';
import { isDetailed, standingOf, type KnownClass } from './standing';
import { useClaim } from './useClaim';

/** The claim and its outcome share one place, under the thumb, so that the answer cannot be scrolled out of sight. */
export function PinnedActions({ lesson, readAt }: { lesson: KnownClass; readAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const claim = useClaim(lesson, readAt);
  const standing = claim.setback === 'already_covered' ? 'covered' : standingOf(lesson, now);

  function nextStep() {
    if (!lesson.mine && standing !== 'myCover') return <BackToList />;
    if (!isDetailed(lesson)) return null;
    if (lesson.mine) return <CancelAction request={lesson} />;
    return <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(lesson)} />;
  }

  return (
    // The second half of a double tap must not land on whatever replaces the button.
    <View style={[styles.stack, claim.justTapped && styles.deaf]}>
      {standing === 'open' && !lesson.mine ? (
        <ClaimPanel lesson={lesson} claim={claim} />
      ) : (
        <>
          <OutcomePanel {...outcomeOf(lesson, standing, now)} />
          {nextStep()}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, deaf: { pointerEvents: 'none' } });
