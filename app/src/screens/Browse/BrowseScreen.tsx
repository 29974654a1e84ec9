import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@releve/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { failureText } from '@/api/failure';
import { refreshMe } from '@/api/session';
import { listSync, useBrowseList } from '@/browse/listStore';
import { POLL_MS } from '@/browse/listSync';
import type { ReadingView } from '@/browse/readingView';
import { VerificationBanner } from '@/certifications/VerificationBanner';
import { Banner } from '@/components/Banner';
import { IconAction } from '@/components/IconAction';
import { IconNote } from '@/components/IconNote';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/stores/connection';
import { space } from '@/theme';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { GreetingCard } from './GreetingCard';
import { RequestFeed } from './RequestFeed';
import { useReadingView } from './useReadingView';

function Head({ view, onEditFilters }: { view: ReadingView; onEditFilters: () => void }) {
  const { t } = useTranslation();
  const isPolled = useBrowseList(({ answered, live, failure }) => answered && !live && !failure);
  return (
    <View style={styles.head}>
      <GreetingCard view={view} />
      {isPolled && (
        <IconNote icon="info" ink="muted" text={t('browse.notLiveHint', { seconds: POLL_MS / SECOND_MS })} />
      )}
      <VerificationBanner />
      <FilterChips onEdit={onEditFilters} />
    </View>
  );
}

export function BrowseScreen() {
  const { t } = useTranslation();
  const view = useReadingView();
  const online = useOnline();
  const failure = useBrowseList((state) => state.failure);
  const hasCards = useStore(view.store, ({ shown }) => shown.length > 0);
  const [isFiltering, setFiltering] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);
  const head = useMemo(() => <Head view={view} onEditFilters={() => setFiltering(true)} />, [view]);

  function refresh() {
    setRefreshing(true);
    void refreshMe();
    void listSync.resync().finally(() => setRefreshing(false));
  }

  // Without a socket, nothing else would bring in what was just done on another screen.
  useFocusEffect(
    useCallback(() => {
      if (!useBrowseList.getState().live) void listSync.resync();
    }, []),
  );

  return (
    <Screen
      title={t('tabs.Browse')}
      actions={
        <IconAction icon="filters" label={t('browse.filters.title')} onPress={() => setFiltering(true)} />
      }
    >
      {(!online || (failure && hasCards && !isRefreshing)) && (
        <View style={styles.warning}>
          {online ? (
            <Banner
              tone="warning"
              message={failureText(failure)}
              action={{ label: t('common.retry'), onPress: refresh }}
            />
          ) : (
            <OfflineBanner />
          )}
        </View>
      )}
      <RequestFeed view={view} head={head} isRefreshing={isRefreshing} onRefresh={refresh} />
      <FilterSheet visible={isFiltering} onDismiss={() => setFiltering(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingTop: space.sm },
  warning: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
