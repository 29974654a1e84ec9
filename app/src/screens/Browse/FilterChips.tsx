import { dayText, DISCIPLINE_NAMES, payText } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasFilters, NO_FILTERS } from '@/browse/filters';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { useProfile } from './useProfile';

/** An active filter is lit and leaves on a tap; the other chips open the filters. */
export function FilterChips({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const profile = useProfile();
  const filters = useFilters();
  const { radiusKm, disciplines, period, minPayCents, coverable } = filters;
  // Many leave "I can cover" on for good, and Reset would then always take a second row.
  const canReset = hasFilters({ ...filters, coverable: false });

  const periodLabel =
    typeof period === 'string'
      ? t(`browse.filters.periods.${period}`)
      : [...new Set([period.from, period.to])].map((day) => dayText(day, locale, 'short')).join(' – ');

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
      {disciplines.map((discipline) => (
        <Chip
          key={discipline}
          removable
          label={DISCIPLINE_NAMES[locale][discipline]}
          onPress={() => changeFilters({ disciplines: disciplines.filter((other) => other !== discipline) })}
        />
      ))}
      {period !== 'any' && (
        <Chip
          removable
          icon="calendar"
          label={periodLabel}
          onPress={() => changeFilters({ period: 'any' })}
        />
      )}
      {minPayCents > 0 && (
        <Chip
          removable
          label={t('browse.filters.payFrom', { pay: payText(minPayCents, locale) })}
          onPress={() => changeFilters({ minPayCents: 0 })}
        />
      )}
      <View style={styles.pair}>
        <Chip icon="filters" label={t('browse.filters.more')} onPress={onEdit} />
        {canReset && (
          <Button kind="text" label={t('browse.filters.reset')} onPress={() => changeFilters(NO_FILTERS)} />
        )}
      </View>
    </ChipRow>
  );
}

// They wrap together, so that Reset is never alone on a row.
const styles = StyleSheet.create({ pair: { flexDirection: 'row', maxWidth: '100%', gap: space.xs } });
