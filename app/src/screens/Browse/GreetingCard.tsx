import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBrowseList } from '@/browse/listStore';
import type { ReadingView } from '@/browse/readingView';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { corners, DARK, space, usePalette } from '@/theme';
import { NextCover, useUpcomingCovers } from './NextCover';
import { countText } from './rows';
import { useProfile } from './useProfile';

const EVENING_HOUR = 18;

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" ink="onFill" style={styles.number}>
        {value}
      </Text>
      <Text variant="caption" ink="onFill" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function Freshness() {
  const { t } = useTranslation();
  const online = useOnline();
  const freshness = useBrowseList(({ list, failure, live }) => {
    if (failure || !online) return 'notLive';
    if (!list.answered) return 'updating';
    return live ? 'live' : 'notLive';
  });
  // The card is dark in both themes.
  const backgroundColor = freshness === 'live' ? DARK.success : DARK.warning;
  return (
    <View style={styles.freshness}>
      {freshness === 'updating' ? (
        <Spinner ink="onFill" />
      ) : (
        <View style={[styles.dot, { backgroundColor }]} />
      )}
      <Text variant="caption" ink="onFill">
        {t(`browse.${freshness}`)}
      </Text>
    </View>
  );
}

function Figures({ view, coverCount }: { view: ReadingView; coverCount: number }) {
  const { t } = useTranslation();
  const nearby = useStore(
    view.store,
    ({ shown, waiting }) => [...shown, ...waiting].filter(({ mine }) => !mine).length,
  );
  const isPartial = useStore(view.store, (state) => state.isPartial);
  const isKnown = nearby > 0 || !isPartial;
  return (
    <View style={styles.figures}>
      <Figure
        value={isKnown ? countText(nearby, isPartial) : '–'}
        label={t('browse.nearby', { count: nearby })}
      />
      <View style={styles.rule} />
      <Figure value={String(coverCount)} label={t('browse.upcoming', { count: coverCount })} />
    </View>
  );
}

/** Today's cover takes the place of the figures: with both, a small phone has no room left for a class. */
export function GreetingCard({ view }: { view: ReadingView }) {
  const { t } = useTranslation();
  const { heroGradient } = usePalette();
  const greeting = useNow().getHours() < EVENING_HOUR ? 'browse.greeting.day' : 'browse.greeting.evening';
  const { firstName } = useProfile();
  const covers = useUpcomingCovers();

  return (
    <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.top}>
        <Text variant="small" ink="onFill" style={styles.greeting}>
          {covers.today ? t('browse.coverToday') : t(greeting, { name: firstName })}
        </Text>
        <Freshness />
      </View>
      {covers.today ? <NextCover cover={covers.today} /> : <Figures view={view} coverCount={covers.count} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: corners.hero },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  greeting: { flex: 1 },
  freshness: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: space.sm, height: space.sm, borderRadius: corners.round },
  figures: { flexDirection: 'row', gap: space.md },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  number: { fontSize: 26, lineHeight: 32 },
  label: { flexShrink: 1 },
  rule: { width: 1, marginVertical: space.xs, backgroundColor: DARK.onFill, opacity: 0.2 },
});
