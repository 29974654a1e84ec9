import { dayText, DISCIPLINE_NAMES } from '@releve/core';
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
  const { radiusKm, disciplines, period } = filters;
  const isFiltered = hasFilters(filters);

  const periodLabel =
    typeof period === 'string'
      ? t(`browse.filters.periods.${period}`)
      : [...new Set([period.from, period.to])].map((day) => dayText(day, locale, 'short')).join(' – ');

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow>
          <Chip
            icon="address"
            label={t('inputs.kilometres', { km: radiusKm ?? profile.radiusKm })}
            removable={radiusKm !== null}
            onPress={radiusKm === null ? onEdit : () => changeFilters({ radiusKm: null })}
          />
          {disciplines.map((discipline) => (
            <Chip
              key={discipline}
              removable
              label={DISCIPLINE_NAMES[locale][discipline]}
              onPress={() =>
                changeFilters({ disciplines: disciplines.filter((other) => other !== discipline) })
              }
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
          {isFiltered ? (
            <Chip icon="filters" label={t('browse.filters.more')} onPress={onEdit} />
          ) : (
            <>
              <Chip icon="discipline" label={t('browse.filters.discipline')} onPress={onEdit} />
              <Chip icon="calendar" label={t('browse.filters.date')} onPress={onEdit} />
            </>
          )}
        </ChipRow>
      </View>
      {isFiltered && (
        <Button kind="text" label={t('browse.filters.reset')} onPress={() => changeFilters(NO_FILTERS)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start' },
  chips: { flex: 1 },
});
