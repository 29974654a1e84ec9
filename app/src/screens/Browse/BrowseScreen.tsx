import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { DISCIPLINE_NAMES } from '@releve/core';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshMe } from '@/api/me';
import type { ListedCard } from '@/browse/listReducer';
import { listSync, useBrowseList } from '@/browse/listStore';
import { createReadingView, type ReadingView } from '@/browse/readingView';
import { VerificationBanner } from '@/certifications/VerificationBanner';
import { IconAction } from '@/components/IconAction';
import { Screen } from '@/components/Screen';
import { useClock } from '@/stores/clock';
import { currentLocale } from '@/stores/language';
import { space } from '@/theme';
import { announce } from '@/utils/announce';
import { awayText, whenText } from '@/utils/requestText';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { GreetingCard } from './GreetingCard';
import { RequestFeed } from './RequestFeed';

function arrivalText([card, ...others]: ListedCard[]) {
  if (!card || others.length > 0) return t('browse.newClasses', { count: others.length + 1 });
  const locale = currentLocale();
  const line = [DISCIPLINE_NAMES[locale][card.discipline], whenText(card, locale), awayText(card, locale)];
  return t('browse.newClass', { line: line.join(', ') });
}

function useReadingView() {
  const navigation = useNavigation();
  const [view] = useState(() =>
    createReadingView(useBrowseList, (cards) => {
      if (navigation.isFocused()) announce(arrivalText(cards));
    }),
  );
  useEffect(() => view.follow(), [view]);
  useEffect(() => useClock.subscribe(() => view.redraw()), [view]);
  return view;
}

function Head({ view, onEditFilters }: { view: ReadingView; onEditFilters: () => void }) {
  return (
    <View style={styles.head}>
      <GreetingCard view={view} />
      <VerificationBanner />
      <FilterChips onEdit={onEditFilters} />
    </View>
  );
}

export function BrowseScreen() {
  const { t } = useTranslation();
  const view = useReadingView();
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
      <RequestFeed view={view} head={head} isRefreshing={isRefreshing} onRefresh={refresh} />
      <FilterSheet visible={isFiltering} onDismiss={() => setFiltering(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingTop: space.sm },
});
