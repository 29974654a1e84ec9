import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  useFlashListContext,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewProps,
} from 'react-native';
import { useStore } from 'zustand';
import type { ListQuery } from '@/browse/listQuery';
import { listSync } from '@/browse/listStore';
import type { ReadingView } from '@/browse/readingView';
import { useBottomClearance } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useDayName } from '@/requests/useDayName';
import { corners, space } from '@/theme';
import { BrowseCard } from './BrowseCard';
import { ListEnd } from './ListEnd';
import { ListWarning } from './ListWarning';
import { NewRequestsPill } from './NewRequestsPill';
import { orderCells, ROW_ID_PREFIX } from './orderCells';
import { cardAt, countText, rowsOf, type DayRow, type Row } from './rows';

/** A reader this close to the top has not started down the list. */
const TOP_POINTS = 40;

interface Props {
  view: ReadingView;
  head: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
}

const keyOf = ({ key }: Row) => key;
const typeOf = ({ type }: Row) => type;

/**
 * A cell reports its size some time after it is drawn. If a class has left the list meanwhile, its row may be
 * gone, and FlashList then throws outside any error boundary, which closes the app (Shopify/flash-list#2291).
 */
function FeedCell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}

const DayTitle = memo(function DayTitle({ day, count, isPartial }: Omit<DayRow, 'type' | 'key'>) {
  const { t } = useTranslation();
  const dayName = useDayName();
  return (
    <SectionTitle
      title={dayName(day)}
      aside={count > 0 ? t('browse.classes', { count, figure: countText(count, isPartial) }) : undefined}
    />
  );
});

/**
 * A new query starts at the top. Scrolling there races with FlashList's position keeping, so a scrolled list is
 * mounted again. One that is at its top stays, and the filter chip that was just used keeps the focus.
 */
function useListKey(query: ListQuery | null) {
  const [list, setList] = useState({ key: 0, query });
  const [isScrolled, setScrolled] = useState(false);
  if (list.query !== query) {
    setList({ key: isScrolled ? list.key + 1 : list.key, query });
    setScrolled(false);
  }
  return { listKey: list.key, setScrolled };
}

export function RequestFeed({ view, head, isRefreshing, onRefresh }: Props) {
  const list = useRef<FlashListRef<Row>>(null);
  const scrollTargetId = useRef<string>(undefined);
  const clearance = useBottomClearance();
  const shown = useStore(view.store, (state) => state.shown);
  const waiting = useStore(view.store, (state) => state.waiting);
  const { listKey, setScrolled } = useListKey(useStore(view.store, (state) => state.query));
  const isPartial = useStore(view.store, (state) => state.isPartial);
  const answered = useStore(view.store, (state) => state.answered);
  const rows = useMemo(() => rowsOf(shown, isPartial, answered), [shown, isPartial, answered]);
  const status = { isEmpty: shown.length === 0, isPartial, isRefreshing, onRetry: onRefresh };
  // The padding outlasts the warning, or the cards would move under a reader at the end of the list.
  const [roomForWarning, setRoomForWarning] = useState(0);

  useScrollToTop(list);
  useEffect(() => {
    const index = rows.findIndex(({ key }) => key === scrollTargetId.current);
    if (index < 0) return;
    scrollTargetId.current = undefined;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [rows]);

  function showWaiting() {
    scrollTargetId.current = waiting[0]?.id;
    view.readDownTo(null);
  }

  function noteReadingPlace({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isScrolled = nativeEvent.contentOffset.y > TOP_POINTS;
    setScrolled(isScrolled);
    const inView = isScrolled && list.current?.computeVisibleIndices();
    const lastInView = inView ? cardAt(rows, inView.endIndex) : null;
    view.readDownTo(lastInView);
    listSync.readDownTo(lastInView);
  }

  function keepReadingOrder() {
    if (Platform.OS === 'web' && list.current) orderCells(list.current.getScrollableNode() as HTMLElement);
  }

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => (
      <View id={ROW_ID_PREFIX + item.key} style={styles.row}>
        {item.type === 'head' && head}
        {item.type === 'day' && <DayTitle day={item.day} count={item.count} isPartial={item.isPartial} />}
        {item.type === 'card' && <BrowseCard card={item.card} view={view} />}
      </View>
    ),
    [head, view],
  );

  return (
    <View style={styles.feed}>
      <View
        style={styles.feed}
        onTouchStart={view.hold}
        onTouchEnd={view.release}
        onTouchCancel={view.release}
        onPointerDown={view.hold}
        onPointerUp={view.release}
      >
        <FlashList
          key={listKey}
          ref={list}
          testID="class-list"
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          CellRendererComponent={FeedCell}
          ListFooterComponent={<ListEnd {...status} />}
          contentContainerStyle={{ paddingBottom: clearance + roomForWarning }}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          onEndReached={() => void listSync.loadMore()}
          onEndReachedThreshold={2}
          onCommitLayoutEffect={keepReadingOrder}
          onScroll={noteReadingPlace}
          onScrollBeginDrag={view.hold}
          onScrollEndDrag={view.release}
        />
      </View>
      <View
        style={[styles.warning, { bottom: clearance - space.sm }]}
        onLayout={({ nativeEvent: { layout } }) => setRoomForWarning((room) => Math.max(room, layout.height))}
      >
        <ListWarning {...status} />
      </View>
      {waiting.length > 0 && <NewRequestsPill count={waiting.length} onPress={showWaiting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  // It floats, so that no card moves when it comes and goes.
  warning: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: corners.control,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.3)',
  },
  row: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
