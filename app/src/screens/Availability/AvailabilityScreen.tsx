import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveAvailability, useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { FailureBanner } from '@/components/FailureBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { DayRow } from './DayRow';
import { WEEK } from './week';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { profile, slots } = useMe();
  const switching = useMutation({
    mutationFn: (available: boolean) => saveAvailability({ available, slots }),
  });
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
          <DayRow key={weekday} weekday={weekday} availability={{ available, slots }} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
