import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasFilters, NO_FILTERS } from '@/browse/filters';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { useBrowseList } from '@/browse/listStore';
import { POLL_MS } from '@/browse/listSync';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { PRESETS_KM } from '@/components/form/RadiusSlider';
import { IconNote } from '@/components/IconNote';
import { Spinner } from '@/components/Spinner';
import { corners, space, themedStyles } from '@/theme';
import { useListOffline, type ListStatus } from './ListWarning';
import { useProfile } from './useProfile';

function Placeholders() {
  const styles = useStyles();
  return (
    <View aria-hidden testID="placeholders" style={styles.placeholders}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.placeholder, { opacity }]}>
          {(['55%', '70%', '40%'] as const).map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

function ClearFilters() {
  const { t } = useTranslation();
  if (!useFilters(hasFilters)) return null;
  return <Button kind="text" label={t('browse.filters.clear')} onPress={() => changeFilters(NO_FILTERS)} />;
}

function NothingNearby() {
  const { t } = useTranslation();
  const profile = useProfile();
  const filters = useFilters();
  const navigation = useNavigation();
  // No radius would help.
  if (filters.coverable && (!profile.available || profile.verificationStatus !== 'verified')) {
    return (
      <EmptyView
        icon="browse"
        title={t('browse.empty')}
        message={t(profile.available ? 'browse.emptyUnverified' : 'browse.emptyUnavailable')}
      >
        {!profile.available && (
          <Button label={t('availability.title')} onPress={() => navigation.navigate('Availability')} />
        )}
        <ClearFilters />
      </EmptyView>
    );
  }
  const widerKm = PRESETS_KM.find((km) => km > (filters.radiusKm ?? profile.radiusKm));
  return (
    <EmptyView icon="browse" title={t('browse.empty')} message={t('browse.emptyHint')}>
      {widerKm !== undefined && (
        <Button
          label={t('browse.widen', { km: widerKm })}
          onPress={() => changeFilters({ radiusKm: widerKm })}
        />
      )}
      <ClearFilters />
    </EmptyView>
  );
}

function NoCards({ isPartial, isRefreshing, onRetry }: ListStatus) {
  const { t } = useTranslation();
  const isOffline = useListOffline();
  const failure = useBrowseList((state) => (isRefreshing ? null : state.failure));
  const answered = useBrowseList(({ list }) => list.answered);

  if (isOffline && !isPartial) return <NothingNearby />;
  if (isOffline) {
    return (
      <EmptyView icon="offline" title={t('browse.notLoaded')} message={t('browse.notLoadedHint')}>
        <Button label={t('common.retry')} busy={isRefreshing} onPress={onRetry} />
        <ClearFilters />
      </EmptyView>
    );
  }
  if (failure) return <Failure error={failure} onRetry={onRetry} />;
  return answered && !isPartial ? <NothingNearby /> : <Placeholders />;
}

/** What follows the last card, or stands in for the cards when there are none. */
export function ListEnd(status: ListStatus) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useListOffline();
  const canLoad = useBrowseList(({ failure }) => !failure) && !isOffline;
  const isPolled = useBrowseList(({ list, live }) => list.answered && !live);
  return (
    <>
      {status.isEmpty && <NoCards {...status} />}
      <View style={styles.end}>
        {canLoad && status.isPartial && !status.isEmpty && <Spinner size="large" />}
        {canLoad && !status.isPartial && isPolled && (
          <IconNote
            icon="info"
            ink="muted"
            text={t('browse.notLiveHint', { seconds: POLL_MS / SECOND_MS })}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // As high empty as filled, so that the last cards stay put.
  end: { minHeight: 72, justifyContent: 'center', paddingHorizontal: space.lg },
  placeholders: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  placeholder: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    backgroundColor: palette.surface,
  },
  bar: { height: space.md, borderRadius: corners.round, backgroundColor: palette.line },
}));
