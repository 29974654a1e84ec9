import { dayText, INTL_TAGS, type Figures, type Locale, type Outcomes } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space, themedStyles } from '@/theme';

const PARTS = ['covered', 'uncovered', 'other'] as const;

/** Open and cancelled classes are neither a success nor a failure. */
export const coveredShareText = (
  { covered, uncovered }: Pick<Outcomes, 'covered' | 'uncovered'>,
  locale: Locale,
) =>
  covered + uncovered === 0
    ? '–'
    : (covered / (covered + uncovered)).toLocaleString(INTL_TAGS[locale], { style: 'percent' });

function WeekBar({ week, mostPosted }: { week: Figures['weeks'][number]; mostPosted: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { monday, posted, covered, uncovered } = week;
  const counts = { covered, uncovered, other: posted - covered - uncovered };
  const share = coveredShareText(week, locale);
  const day = dayText(monday, locale, 'short');
  return (
    <View
      accessible
      role="img"
      aria-label={t('figures.week', { day, posted, covered, uncovered, share })}
      style={styles.row}
    >
      <Text variant="caption" ink="muted" style={styles.day}>
        {day}
      </Text>
      <View style={styles.bar}>
        {PARTS.map((part) => (
          <View key={part} style={[styles[part], { width: `${(100 * counts[part]) / mostPosted}%` }]} />
        ))}
      </View>
      <Text variant="caption" style={styles.number}>
        {posted}
      </Text>
      <Text variant="caption" style={styles.number}>
        {share}
      </Text>
    </View>
  );
}

/** The bars lie flat, so that each has room for its date and figures on a phone. */
export function WeeklyChart({ weeks }: Pick<Figures, 'weeks'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mostPosted = Math.max(1, ...weeks.map(({ posted }) => posted));
  return (
    <Card>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <Text variant="caption" ink="muted" style={styles.number}>
          {t('figures.posted')}
        </Text>
        <Text variant="caption" ink="muted" style={styles.number}>
          {t('figures.covered')}
        </Text>
      </View>
      {weeks.map((week) => (
        <WeekBar key={week.monday} week={week} mostPosted={mostPosted} />
      ))}
      <View aria-hidden style={styles.legend}>
        {PARTS.map((part) => (
          <View key={part} style={styles.row}>
            <View style={[styles.swatch, styles[part]]} />
            <Text variant="caption" ink="muted">
              {t(`figures.${part}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  headings: { justifyContent: 'flex-end' },
  day: { width: 78 },
  number: { minWidth: 48, textAlign: 'right' },
  bar: { flex: 1, flexDirection: 'row', height: 14, borderRadius: 3, overflow: 'hidden' },
  covered: { backgroundColor: palette.accent },
  uncovered: { backgroundColor: palette.tick },
  other: { backgroundColor: palette.outline, opacity: 0.6 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    paddingTop: space.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
