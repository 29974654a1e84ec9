import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasFilters, NO_FILTERS } from '@/browse/filters';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { useBrowseList } from '@/browse/listStore';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { PRESETS_KM } from '@/components/form/RadiusSlider';
import { Loading } from '@/components/Loading';
import { corners, space, themedStyles } from '@/theme';
import { useProfile } from './useProfile';

function Placeholders() {
  const styles = useStyles();
  return (
    <View aria-hidden testID="placeholders" style={styles.placeholders}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.placeholder, { opacity }]}>
          {(['55%', '70%', '40%', '20%'] as const).map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

function NothingNearby() {
  const { t } = useTranslation();
  const profile = useProfile();
  const filters = useFilters();
  const widerKm = PRESETS_KM.find((km) => km > (filters.radiusKm ?? profile.radiusKm));
  const isFiltered = hasFilters(filters);
  return (
    <EmptyView icon="browse" title={t('browse.empty')} message={t('browse.emptyHint')}>
      {widerKm !== undefined && (
        <Button
          label={t('browse.widen', { km: widerKm })}
          onPress={() => changeFilters({ radiusKm: widerKm })}
        />
      )}
      {isFiltered && (
        <Button kind="text" label={t('browse.filters.clear')} onPress={() => changeFilters(NO_FILTERS)} />
      )}
    </EmptyView>
  );
}

interface Props {
  isEmpty: boolean;
  isRefreshing: boolean;
  onRetry: () => void;
}

/** What follows the last card, or stands in for the cards when there are none. */
export function ListEnd({ isEmpty, isRefreshing, onRetry }: Props) {
  const failure = useBrowseList((state) => (isRefreshing ? null : state.failure));
  const isComplete = useBrowseList(({ answered, list }) => answered && list.lastLoaded === null);
  if (!isEmpty) return isComplete || failure ? null : <Loading />;
  if (failure) return <Failure error={failure} onRetry={onRetry} />;
  return isComplete ? <NothingNearby /> : <Placeholders />;
}

const useStyles = themedStyles((palette) => ({
  placeholders: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  placeholder: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    backgroundColor: palette.surface,
  },
  bar: { height: space.md, borderRadius: corners.round, backgroundColor: palette.line },
}));
