import {
  earningsFileName,
  monthText,
  payText,
  shiftMonth,
  type Month,
  type MonthEarnings,
} from '@releve/core';
import { useMutation, useQueries } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { downloadEarnings, earningsQuery } from '@/api/earnings';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FailureBanner } from '@/components/FailureBanner';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space, themedStyles } from '@/theme';
import { shareFile } from '@/uploads/shareFile';
import { capitalised } from '@/utils/requestText';

const BAR_HEIGHT = 72;
const SMALLEST_PART = 3;
/** From the foot of a bar to its top. */
const PARTS = ['paid', 'unpaid', 'upcoming'] as const;

const yearsOf = (months: Month[]) => [...new Set(months.map((month) => Number(month.slice(0, 4))))];

/** Twelve months that hold `selected`. They end with this month where they can, so that January has a past. */
export function useTwelveMonths(selected: Month, thisMonth: Month) {
  let last = selected > thisMonth ? selected : thisMonth;
  while (selected <= shiftMonth(last, -12)) last = shiftMonth(last, -12);
  const first = shiftMonth(last, -11);
  const years = useQueries({ queries: yearsOf([first, last]).map(earningsQuery) });
  const loaded = years.flatMap(({ data }) => data?.months ?? []);
  const months = loaded.filter(({ month }) => first <= month && month <= last);
  return {
    months: months.length === 12 ? months : undefined,
    yearsWithCovers: yearsOf(loaded.filter(({ classCount }) => classCount > 0).map(({ month }) => month)),
    error: years.find(({ error }) => error)?.error,
  };
}

/** A bar is narrower than a thumb, so the chart is one target: slide along it, and lift to choose the month. */
function useSlideToSelect(months: MonthEarnings[], onSelect: (month: Month) => void) {
  const chart = useRef({ left: 0, width: 0 });
  const [touched, setTouched] = useState<MonthEarnings>();
  const monthUnder = ({ nativeEvent }: GestureResponderEvent) => {
    const { left, width } = chart.current;
    const index = Math.floor(((nativeEvent.pageX - left) / width) * months.length);
    return months[Math.min(Math.max(index, 0), months.length - 1)];
  };
  const handlers: ViewProps = {
    onLayout: ({ nativeEvent }) => (chart.current.width = nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      chart.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setTouched(monthUnder(event));
    },
    onResponderMove: (event) => setTouched(monthUnder(event)),
    onResponderTerminate: () => setTouched(undefined),
    onResponderRelease(event) {
      setTouched(undefined);
      const chosen = monthUnder(event);
      if (chosen) onSelect(chosen.month);
    },
  };
  return { touched, handlers };
}

interface BarProps {
  totals: MonthEarnings;
  highestCents: number;
  isSelected: boolean;
}

function Bar({ totals, highestCents, isSelected }: BarProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { month, earnedCents, unpaidCents, upcomingCents } = totals;
  const cents = { paid: earnedCents - unpaidCents, unpaid: unpaidCents, upcoming: upcomingCents };
  const label = monthText(month, locale);
  return (
    <View
      accessible
      role="img"
      aria-label={t('earnings.figure', { label, amount: payText(earnedCents, locale) })}
      style={[styles.column, isSelected && styles.selected]}
    >
      <View style={styles.bar}>
        {PARTS.filter((part) => cents[part] > 0).map((part) => (
          <View
            key={part}
            style={[
              styles.part,
              styles[part],
              { height: Math.max(SMALLEST_PART, (BAR_HEIGHT * cents[part]) / highestCents) },
            ]}
          />
        ))}
        {earnedCents + upcomingCents === 0 && <View style={[styles.part, styles.nothing]} />}
      </View>
      <Text variant="caption" ink={isSelected ? 'text' : 'muted'}>
        {label.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

function ExportButtons({ years }: { years: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (year: number) =>
      shareFile(await downloadEarnings(year), earningsFileName(year), 'text/csv'),
  });
  if (years.length === 0) return null;
  return (
    <>
      <FailureBanner error={error} />
      <View style={styles.exports}>
        {years.map((year) => (
          <Button
            key={year}
            kind="text"
            icon="download"
            label={t('earnings.export', { year })}
            busy={isPending && variables === year}
            disabled={isPending && variables !== year}
            onPress={() => mutate(year)}
          />
        ))}
      </View>
    </>
  );
}

interface Props {
  months: MonthEarnings[];
  yearsWithCovers: number[];
  selected: Month;
  onSelect: (month: Month) => void;
}

export function TwelveMonthsCard({ months, yearsWithCovers, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { touched, handlers } = useSlideToSelect(months, onSelect);
  const highestCents = Math.max(
    ...months.map(({ earnedCents, upcomingCents }) => earnedCents + upcomingCents),
  );
  const totalCents = months.reduce((sum, { earnedCents }) => sum + earnedCents, 0);
  return (
    <Card>
      <View accessible style={styles.heading}>
        <Text variant="small" ink="muted" style={styles.title}>
          {touched ? capitalised(monthText(touched.month, locale)) : t('earnings.twelveMonths')}
        </Text>
        <Text variant="subheading">{payText(touched?.earnedCents ?? totalCents, locale)}</Text>
      </View>
      <View testID="earnings-chart" style={styles.bars} {...handlers}>
        {months.map((totals) => (
          <Bar
            key={totals.month}
            totals={totals}
            highestCents={highestCents}
            isSelected={totals.month === (touched?.month ?? selected)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {PARTS.map((part) => (
          <View key={part} style={styles.heading}>
            <View style={[styles.part, styles[part], styles.swatch]} />
            <Text variant="caption" ink="muted">
              {t(`earnings.${part}`)}
            </Text>
          </View>
        ))}
      </View>
      <ExportButtons years={yearsWithCovers} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
  bars: { flexDirection: 'row', marginHorizontal: -space.xs, pointerEvents: 'box-only', userSelect: 'none' },
  column: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs, borderRadius: space.sm },
  selected: { backgroundColor: palette.tints.accent },
  bar: { width: '60%', height: BAR_HEIGHT + space.sm, flexDirection: 'column-reverse', gap: 1 },
  part: { borderRadius: 3 },
  paid: { backgroundColor: palette.accent },
  unpaid: { backgroundColor: palette.tick },
  upcoming: { borderWidth: 1, borderColor: palette.accent },
  nothing: { height: SMALLEST_PART, backgroundColor: palette.line },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  swatch: { width: 10, height: 10 },
  exports: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginBottom: -space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
