import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMorePages } from '@/api/useMorePages';
import { space } from '@/theme';
import { LoadingOrFailure } from './Failure';
import { LoadFailure } from './LoadFailure';
import { Loading } from './Loading';
import { OfflineBanner } from './OfflineBanner';
import { useBottomClearance } from './Screen';
import { SectionTitle } from './SectionTitle';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  Row: ComponentType<{ item: Item }>;
  /** Rows that follow each other under one title form a section. */
  sectionTitleOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactElement;
}

/** Memoises a row, since FlatList renders every cell again for each batch and each change of layout. */
function Cell<Item>({ Row, item }: Pick<Props<Item>, 'Row'> & { item: Item }) {
  return useMemo(() => <Row item={item} />, [Row, item]);
}

/** One of the API's lists, which loads more as it is scrolled and keeps its rows when a fetch fails. */
export function PagedList<Item extends { id: string }>({
  query,
  Row,
  sectionTitleOf,
  header,
  empty,
}: Props<Item>) {
  const [isPulled, setIsPulled] = useState(false);
  const [lengthAtEnd, setLengthAtEnd] = useState<number>();
  const { data, error, fetchNextPage } = query;
  useMorePages(query, data?.length === lengthAtEnd);

  const refresh = () => {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  };

  function renderItem({ item, index }: { item: Item; index: number }) {
    const previous = data?.[index - 1];
    const title = sectionTitleOf?.(item);
    const opensSection = title !== undefined && (!previous || title !== sectionTitleOf?.(previous));
    return (
      <View style={styles.stack}>
        {opensSection && <SectionTitle title={title} />}
        <Cell Row={Row} item={item} />
      </View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      data={data}
      renderItem={renderItem}
      onEndReached={() => setLengthAtEnd(data?.length)}
      refreshing={isPulled}
      onRefresh={refresh}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomClearance() }]}
      ListHeaderComponent={
        <View style={styles.stack}>
          {header}
          {data && <OfflineBanner />}
          {query.isRefetchError && <LoadFailure error={error} hasData onRetry={refresh} />}
        </View>
      }
      ListEmptyComponent={data ? empty : <LoadingOrFailure query={query} />}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <LoadFailure error={error} hasData={false} onRetry={fetchNextPage} />
        ) : query.isFetchingNextPage ? (
          <Loading />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  stack: { gap: space.md },
});
