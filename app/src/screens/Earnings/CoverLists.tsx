import { epochMs, type Month, type RequestDetail } from '@releve/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { coversOfMonthQuery, unpaidCoversQuery } from '@/api/earnings';
import { Button } from '@/components/Button';
import { IconNote } from '@/components/IconNote';
import { LoadFailure } from '@/components/LoadFailure';
import { Loading } from '@/components/Loading';
import { LinkRow, RowGroup } from '@/components/Rows';
import { useScrollTo } from '@/components/ScrollTargets';
import { SectionTitle } from '@/components/SectionTitle';
import { space } from '@/theme';
import { CoverRow } from './CoverRow';

interface RowsProps {
  query: UseInfiniteQueryResult<RequestDetail[]>;
  covers: RequestDetail[];
  onMark?: (cover: RequestDetail) => void;
}

function CoverRows({ query, covers, onMark }: RowsProps) {
  const { t } = useTranslation();
  const showMore = () => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <>
      {covers.length > 0 && (
        <RowGroup>
          {covers.map((cover) => (
            <CoverRow key={cover.id} cover={cover} onMark={onMark} />
          ))}
        </RowGroup>
      )}
      {query.isPending && <Loading />}
      <LoadFailure
        error={query.error}
        hasData={query.isRefetchError}
        onRetry={query.isFetchNextPageError ? showMore : query.refetch}
      />
      {query.hasNextPage && !query.isFetchNextPageError && (
        <Button kind="text" label={t('earnings.showMore')} busy={query.isFetching} onPress={showMore} />
      )}
    </>
  );
}

export function MonthCovers({ month, count }: { month: Month; count: number }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(coversOfMonthQuery(month));
  const covers = query.data ?? [];
  return (
    <>
      <SectionTitle title={t('earnings.covers')} aside={t('earnings.coverCount', { count })} />
      <CoverRows query={query} covers={covers} />
      {query.data?.length === 0 && <IconNote icon="covers" ink="muted" text={t('earnings.noCovers')} />}
      {covers.length > 0 && <IconNote icon="hide" ink="muted" text={t('earnings.markIsPrivate')} />}
    </>
  );
}

/** A cover that is ticked here stays until the month is left, so that the tick can be undone. */
export function EarlierUnpaid({ month, ref }: { month: Month; ref: RefObject<View | null> }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(unpaidCoversQuery(month));
  const [marked, setMarked] = useState<RequestDetail[]>([]);
  const byId = new Map([...marked, ...(query.data ?? [])].map((cover) => [cover.id, cover]));
  const covers = [...byId.values()].sort((a, b) => epochMs(b.startsAt) - epochMs(a.startsAt));
  if (covers.length === 0 && !query.isLoadingError) return null;
  return (
    <View ref={ref} collapsable={false} style={styles.section}>
      <SectionTitle title={t('earnings.earlier')} />
      <CoverRows
        query={query}
        covers={covers}
        onMark={(cover) => setMarked((earlier) => [...earlier, cover])}
      />
    </View>
  );
}

/** Keeps them in sight above a month's covers, however many those are. */
export function EarlierUnpaidLink({ month, target }: { month: Month; target: RefObject<View | null> }) {
  const { t } = useTranslation();
  const scrollTo = useScrollTo();
  const { data = [], hasNextPage } = useInfiniteQuery(unpaidCoversQuery(month));
  const count = data.length;
  // Once shown it stays, or the last tick would move the list under the finger.
  const [wasShown, setWasShown] = useState(false);
  if (count > 0 && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  const owed = hasNextPage ? t('earnings.earlierMany') : t('earnings.earlierCount', { count });
  return (
    <RowGroup>
      <LinkRow
        {...(count > 0
          ? { icon: 'clock', tone: 'warning', label: owed }
          : { icon: 'confirmed', tone: 'success', label: t('earnings.earlierSettled') })}
        onPress={() => scrollTo(target.current)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
