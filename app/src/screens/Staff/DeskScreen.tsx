import type { UseQueryResult } from '@tanstack/react-query';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingOrFailure } from '@/components/Failure';
import { LoadFailure } from '@/components/LoadFailure';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { useDeskWidth } from '@/components/useDeskWidth';
import { space } from '@/theme';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A screen that shows one query, and widens at a desk. The parts below lay it out. */
export function DeskScreen<Data>({ title, query, children }: Props<Data>) {
  useDeskWidth();
  return (
    <ScrollScreen title={title}>
      {query.data !== undefined ? (
        <>
          <OfflineBanner />
          <LoadFailure error={query.error} hasData onRetry={query.refetch} />
          {children(query.data)}
        </>
      ) : (
        <LoadingOrFailure query={query} />
      )}
    </ScrollScreen>
  );
}

export const Columns = ({ children }: { children: ReactNode }) => (
  <SideBySide minWidth={320}>{children}</SideBySide>
);

/** `ifEmpty` stands in for an empty list of children. */
export function Section({
  title,
  ifEmpty,
  children,
}: {
  title: string;
  ifEmpty?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {Children.toArray(children).length > 0 ? (
        children
      ) : (
        <Text variant="small" ink="muted">
          {ifEmpty}
        </Text>
      )}
    </View>
  );
}

export function Totals({ items }: { items: { label: string; value: string | number }[] }) {
  return (
    <View style={styles.totals}>
      {items.map(({ label, value }) => (
        <View key={label} accessible style={styles.total}>
          <Text variant="title" style={styles.centred}>
            {value}
          </Text>
          <Text variant="caption" ink="muted" style={styles.centred}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  totals: { flexDirection: 'row', gap: space.xs },
  total: { flex: 1 },
  centred: { textAlign: 'center' },
});
