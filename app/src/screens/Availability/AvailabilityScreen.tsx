import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailabilityChange, useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { FailureBanner } from '@/components/FailureBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { LinkRow, RowGroup, SwitchRow } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { nameKeyOf, WEEK, type Weekday } from '@/utils/weekdays';
import { DaySheet } from './DaySheet';
import { extentOf, hoursOn, rangeText, withHoursOn, type DayHours } from './week';

function DayRow({ weekday }: { weekday: Weekday }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const saving = useAvailabilityChange((change: DayHours, { slots }) => ({
    slots: withHoursOn(change, slots),
  }));
  const hours = hoursOn(weekday, useMe().slots);
  const extent = extentOf(hours);

  return (
    <>
      <LinkRow
        icon="clock"
        tone={extent === 'never' ? 'neutral' : 'accent'}
        label={t(nameKeyOf(weekday))}
        detail={
          saving.isPending
            ? t('availability.saving')
            : extent === 'someHours'
              ? hours.map(rangeText).join(', ')
              : t(`availability.${extent}`)
        }
        onPress={() => setOpen(!saving.isPending)}
      />
      {isOpen ? (
        <DaySheet
          weekday={weekday}
          savedHours={hours}
          onSave={saving.mutateAsync}
          onClose={() => setOpen(false)}
        />
      ) : (
        <FailureBanner error={saving.error} />
      )}
    </>
  );
}

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { profile, slots } = useMe();
  const switching = useAvailabilityChange((available: boolean) => ({ available }));
  const available = switching.isPending ? switching.variables : profile?.available === true;

  return (
    <ScrollScreen title={t('availability.title')}>
      <OfflineBanner />
      <FailureBanner error={switching.error} />
      <RowGroup>
        <SwitchRow
          icon="covers"
          label={t('availability.available')}
          detail={t(available ? 'availability.on' : 'availability.off')}
          value={available}
          disabled={switching.isPending}
          onChange={switching.mutate}
        />
      </RowGroup>

      <SectionTitle title={t('availability.slots')} />
      <Text variant="small" ink="muted">
        {t('availability.slotsHint')}
      </Text>
      {slots.length === 0 && <Banner tone="warning" message={t('availability.noSlots')} />}
      <RowGroup>
        {WEEK.map((weekday) => (
          <DayRow key={weekday} weekday={weekday} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
