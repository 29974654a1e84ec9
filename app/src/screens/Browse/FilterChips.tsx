import { dayText, DISCIPLINE_NAMES, payText } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NO_FILTERS, type Filters } from '@/browse/filters';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { useProfile } from './useProfile';

/** The filters that have a chip only while they are on, each with the change that turns it off. */
function useAddedFilters(): { label: string; removal: Partial<Filters> }[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { disciplines, period, minPayCents } = useFilters();
  const periodLabel =
    typeof period === 'string'
      ? t(`browse.filters.periods.${period}`)
      : [...new Set([period.from, period.to])].map((day) => dayText(day, locale, 'short')).join(' – ');
  const payLabel = t('browse.filters.payFrom', { pay: payText(minPayCents, locale) });
  return [
    ...disciplines.map((discipline) => ({
      label: DISCIPLINE_NAMES[locale][discipline],
      removal: { disciplines: disciplines.filter((other) => other !== discipline) },
    })),
    ...(period === 'any' ? [] : [{ label: periodLabel, removal: { period: 'any' as const } }]),
    ...(minPayCents === 0 ? [] : [{ label: payLabel, removal: { minPayCents: 0 } }]),
  ];
}

/** An active filter is lit, and a tap turns it off. The profile's own radius opens the filters. */
export function FilterChips({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { radiusKm, coverable } = useFilters();
  const added = useAddedFilters();

  return (
    <ChipRow>
      <Chip
        icon="address"
        label={t('inputs.kilometres', { km: radiusKm ?? profile.radiusKm })}
        removable={radiusKm !== null}
        onPress={radiusKm === null ? onEdit : () => changeFilters({ radiusKm: null })}
      />
      <Chip
        icon={coverable ? 'ticked' : 'unticked'}
        label={t('browse.filters.coverableBrief')}
        selected={coverable}
        onPress={() => changeFilters({ coverable: !coverable })}
      />
      {added.map(({ label, removal }, index) => (
        <View key={label} style={styles.pair}>
          <View style={styles.chip}>
            <Chip removable label={label} onPress={() => changeFilters(removal)} />
          </View>
          {index === added.length - 1 && (
            <Button kind="text" label={t('browse.filters.reset')} onPress={() => changeFilters(NO_FILTERS)} />
          )}
        </View>
      ))}
    </ChipRow>
  );
}

// Reset wraps with the last chip, so that it is never alone on a row.
const styles = StyleSheet.create({
  pair: { flexDirection: 'row', maxWidth: '100%', gap: space.xs },
  chip: { flexShrink: 1 },
});
