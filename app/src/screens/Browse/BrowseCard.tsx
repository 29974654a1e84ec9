import { memo, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useFromMe } from '@/api/me';
import type { ListedCard } from '@/browse/listReducer';
import type { ReadingView } from '@/browse/readingView';
import { IconNote } from '@/components/IconNote';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { claimBlockerFor } from '@/requests/claimBlocker';
import { RequestCard } from '@/requests/RequestCard';
import { corners, space, themedStyles } from '@/theme';

const SLIDE = { points: 48, ms: 320 };

/** Cells are recycled rather than mounted, so an entering animation would never play. */
function useSlideIn(id: string, isNew: boolean) {
  const remaining = useSharedValue(0);
  useLayoutEffect(() => {
    remaining.set(isNew ? 1 : 0);
    if (isNew) remaining.set(withTiming(0, { duration: SLIDE.ms }));
  }, [id, isNew, remaining]);
  return useAnimatedStyle(() => ({
    opacity: 1 - remaining.get(),
    transform: [{ translateX: -SLIDE.points * remaining.get() }],
  }));
}

/** It subscribes to two plain values, so that news of other classes or of the account does not redraw it. */
export const BrowseCard = memo(function BrowseCard({ card, view }: { card: ListedCard; view: ReadingView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNew = useStore(view.store, ({ marked }) => marked.has(card.id));
  const blocker = useFromMe((me) => me && claimBlockerFor(card, me, new Date())?.kind);
  const slide = useSlideIn(card.id, isNew);

  return (
    <Animated.View style={slide}>
      <RequestCard
        card={card}
        status={card.mine && <Pill label={t('request.brief.own')} />}
        note={blocker && <IconNote icon="blocked" ink="muted" text={t(`request.brief.${blocker}`)} />}
      />
      {isNew && (
        <View style={styles.ring}>
          <Text variant="label" ink="onFill" style={styles.tag}>
            {t('browse.new')}
          </Text>
        </View>
      )}
    </Animated.View>
  );
});

// The mark lies over the card, so nothing moves when it comes and goes.
const useStyles = themedStyles((palette) => ({
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: corners.card,
    borderWidth: 1.5,
    borderColor: palette.accent,
  },
  tag: {
    position: 'absolute',
    top: -space.sm,
    right: space.lg,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: palette.accentFill,
  },
}));
