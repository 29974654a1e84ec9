import { endOf } from '@releve/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMe } from '@/api/me';
import { useBrowseList } from '@/browse/listStore';
import type { ReadingView } from '@/browse/readingView';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { corners, DARK, space, usePalette } from '@/theme';
import { countText } from './rows';
import { useProfile } from './useProfile';

const EVENING_HOUR = 18;

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" ink="onFill">
        {value}
      </Text>
      <Text variant="label" ink="onFill" style={styles.soft}>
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

export function GreetingCard({ view }: { view: ReadingView }) {
  const { t } = useTranslation();
  const { heroGradient } = usePalette();
  const now = useNow();
  const { firstName } = useProfile();
  const upcoming = useMe().commitments.filter((held) => held.kind === 'cover' && endOf(held) > now).length;
  const nearby = useStore(view.store, ({ shown, waiting }) => shown.length + waiting.length);
  const isPartial = useStore(view.store, (state) => state.isPartial);
  const isKnown = nearby > 0 || !isPartial;

  return (
    <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.top}>
        <Text ink="onFill" style={styles.greeting}>
          {t(now.getHours() < EVENING_HOUR ? 'browse.greeting.day' : 'browse.greeting.evening', {
            name: firstName,
          })}
        </Text>
        <Freshness />
      </View>
      <View style={styles.figures}>
        <Figure
          value={isKnown ? countText(nearby, isPartial) : '–'}
          label={t('browse.nearby', { count: nearby })}
        />
        <View style={styles.rule} />
        <Figure value={String(upcoming)} label={t('browse.upcoming', { count: upcoming })} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.lg, paddingHorizontal: 20, borderRadius: corners.hero },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  greeting: { flex: 1 },
  freshness: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: space.sm, height: space.sm, borderRadius: corners.round },
  figures: { flexDirection: 'row', gap: space.lg },
  figure: { flex: 1 },
  soft: { opacity: 0.88 },
  rule: { width: 1, marginVertical: space.md, backgroundColor: DARK.onFill, opacity: 0.2 },
});
