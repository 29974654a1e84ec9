import { useNavigation } from '@react-navigation/native';
import { payText } from '@releve/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/api/me';
import { NAMED_PERIODS } from '@/browse/filters';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { Banner } from '@/components/Banner';
import { Chip, ChipRow } from '@/components/Chip';
import { DayInput } from '@/components/form/DayInput';
import { DisciplinePicker } from '@/components/form/DisciplinePicker';
import { InputFrame } from '@/components/form/InputFrame';
import { RadiusSlider } from '@/components/form/RadiusSlider';
import { MainButton } from '@/components/MainButton';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { useScrollTo } from '@/components/ScrollTargets';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { useProfile } from './useProfile';

const MIN_PAYS_CENTS = [0, 2500, 3000, 3500, 4000, 4500, 5000, 6000];

function PayPicker() {
  const { t } = useTranslation();
  const locale = useLocale();
  const chosen = useFilters((filters) => filters.minPayCents);
  return (
    <InputFrame label={t('browse.filters.minPay')}>
      <ChipRow>
        {MIN_PAYS_CENTS.map((minPayCents) => (
          <Chip
            key={minPayCents}
            exclusive
            label={minPayCents === 0 ? t('browse.filters.anyPay') : payText(minPayCents, locale)}
            selected={minPayCents === chosen}
            onPress={() => changeFilters({ minPayCents })}
          />
        ))}
      </ChipRow>
    </InputFrame>
  );
}

function PeriodPicker() {
  const { t } = useTranslation();
  const today = useToday();
  const period = useFilters((filters) => filters.period);
  const days = typeof period === 'string' ? null : period;
  // Moving one end past the other takes the other along.
  const choose = (from: string, to: string) => from && to && changeFilters({ period: { from, to } });
  const scrollTo = useScrollTo();
  const daysView = useRef<View>(null);
  const justOpened = useRef(false);

  function openDays() {
    justOpened.current = true;
    choose(today, today);
  }

  function revealDays() {
    if (justOpened.current) scrollTo(daysView.current);
    justOpened.current = false;
  }

  return (
    <>
      <InputFrame label={t('browse.filters.date')}>
        <ChipRow>
          {NAMED_PERIODS.map((name) => (
            <Chip
              key={name}
              exclusive
              label={t(`browse.filters.periods.${name}`)}
              selected={period === name}
              onPress={() => changeFilters({ period: name })}
            />
          ))}
          <Chip
            exclusive
            icon="calendar"
            label={t('browse.filters.chosenDays')}
            selected={days !== null}
            onPress={() => days ?? openDays()}
          />
        </ChipRow>
      </InputFrame>
      {days && (
        <View ref={daysView} style={styles.days} onLayout={revealDays}>
          <DayInput
            label={t('browse.filters.from')}
            value={days.from}
            min={today}
            onChange={(from) => choose(from, from > days.to ? from : days.to)}
          />
          <DayInput
            label={t('browse.filters.to')}
            value={days.to}
            min={today}
            onChange={(to) => choose(to < days.from ? to : days.from, to)}
          />
        </View>
      )}
    </>
  );
}

/** Each choice applies at once, so the list behind is ready when the sheet closes. */
export function FilterSheet({ visible, onDismiss }: { visible: boolean; onDismiss: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const filters = useFilters();
  const navigation = useNavigation();

  function editProfile() {
    onDismiss();
    navigation.navigate('ProfileEdit');
  }

  return (
    <Sheet
      visible={visible}
      title={t('browse.filters.title')}
      onDismiss={onDismiss}
      footer={<MainButton label={t('browse.filters.show')} onPress={onDismiss} />}
    >
      <RowGroup>
        <SwitchRow
          icon="confirmed"
          label={t('browse.filters.coverable')}
          detail={t('browse.filters.coverableHint')}
          value={filters.coverable}
          onChange={(coverable) => changeFilters({ coverable })}
        />
      </RowGroup>
      <RadiusSlider
        label={t('browse.filters.radius')}
        value={filters.radiusKm ?? profile.radiusKm}
        onChange={(radiusKm) => changeFilters({ radiusKm })}
      />
      <DisciplinePicker
        label={t('browse.filters.disciplines')}
        value={filters.disciplines}
        onChange={(disciplines) => changeFilters({ disciplines })}
      />
      <PeriodPicker />
      <PayPicker />
      <Banner
        tone="accent"
        message={t('browse.filters.alertsHint', { km: profile.radiusKm })}
        action={{ label: t('browse.filters.editProfile'), onPress: editProfile }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ days: { gap: space.lg } });
