import type { Day } from '@releve/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/Rows';
import { SectionTitle } from '@/components/SectionTitle';
import { space } from '@/theme';
import { useDayName } from './useDayName';

interface Props<Item> {
  /** In order of their days. */
  items: readonly Item[];
  /** Defaults to the day at one's base. */
  today?: Day;
  /** Returns a row with its key. */
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  empty: ReactElement;
}

/** Classes in one group of rows for each day. */
export function DayList<Item extends { day: Day }>({ items, today, renderRow, header, empty }: Props<Item>) {
  const { t } = useTranslation();
  const dayName = useDayName(today);
  return (
    <FlatList
      tabIndex={0}
      data={[...new Set(items.map(({ day }) => day))]}
      keyExtractor={(day) => day}
      renderItem={({ item: day }) => {
        const rows = items.filter((item) => item.day === day).map(renderRow);
        return (
          <View style={styles.stack}>
            <SectionTitle title={dayName(day)} aside={t('timetable.classes', { count: rows.length })} />
            <RowGroup>{rows}</RowGroup>
          </View>
        );
      }}
      contentContainerStyle={[styles.stack, styles.content]}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md }, content: { flexGrow: 1, padding: space.lg } });
