import { monthText, payText, shiftMonth, type Month, type MonthEarnings } from '@releve/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/IconAction';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { corners, DARK, space, TOUCH_TARGET, usePalette, type TextVariant } from '@/theme';
import { capitalised } from '@/utils/requestText';

/** Any larger, and an amount in the thousands would not fit a small phone. */
const MAX_FIGURE_SCALE = 1.2;

function Amount({ label, cents, variant }: { label: string; cents?: number; variant: TextVariant }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const amount = cents === undefined ? '–' : payText(cents, locale);
  return (
    <View
      accessible
      role="group"
      aria-label={t('earnings.figure', { label, amount })}
      style={variant !== 'figure' && styles.half}
    >
      <Text
        variant={variant}
        maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_SCALE : undefined}
        ink="onFill"
        style={styles.centred}
      >
        {amount}
      </Text>
      <Text variant="small" ink="onFill" style={[styles.centred, styles.soft]}>
        {label}
      </Text>
    </View>
  );
}

interface Props {
  month: Month;
  /** The last one that can hold a cover. */
  lastMonth: Month;
  totals: MonthEarnings | undefined;
  onChange: (month: Month) => void;
}

export function MonthCard({ month, lastMonth, totals, onChange }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { heroGradient } = usePalette();
  const step = (months: number) => () => onChange(shiftMonth(month, months));
  return (
    <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.stepper}>
        <IconAction
          icon="previous"
          ink="onFill"
          label={t('earnings.previousMonth')}
          repeats
          onPress={step(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="subheading"
          ink="onFill"
          style={[styles.half, styles.centred]}
        >
          {capitalised(monthText(month, locale))}
        </Text>
        <View style={styles.next}>
          {month < lastMonth && (
            <IconAction
              icon="chevron"
              ink="onFill"
              label={t('earnings.nextMonth')}
              repeats
              onPress={step(1)}
            />
          )}
        </View>
      </View>
      <Amount variant="figure" label={t('earnings.earned')} cents={totals?.earnedCents} />
      <View style={styles.pair}>
        <Amount variant="heading" label={t('earnings.unpaid')} cents={totals?.unpaidCents} />
        <View style={styles.rule} />
        <Amount variant="heading" label={t('earnings.upcoming')} cents={totals?.upcomingCents} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, paddingBottom: space.lg, borderRadius: corners.hero },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  next: { width: TOUCH_TARGET },
  pair: { flexDirection: 'row', gap: space.sm, marginTop: space.md },
  half: { flex: 1 },
  centred: { textAlign: 'center' },
  soft: { opacity: 0.88 },
  rule: { width: 1, marginVertical: space.xs, backgroundColor: DARK.onFill, opacity: 0.2 },
});
