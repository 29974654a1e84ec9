import { LIMITS, monthOf, shiftDay, type Month } from '@releve/core';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type View } from 'react-native';
import { refreshEarnings } from '@/api/earnings';
import { useToday } from '@/api/me';
import { LoadFailure } from '@/components/LoadFailure';
import { Loading } from '@/components/Loading';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { EarlierUnpaid, EarlierUnpaidLink, MonthCovers } from './CoverLists';
import { MonthCard } from './MonthCard';
import { TwelveMonthsCard, useTwelveMonths } from './TwelveMonthsCard';

export function EarningsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState<Month>(monthOf(today));
  const [isPulled, setIsPulled] = useState(false);
  const earlierUnpaid = useRef<View>(null);
  const { months, yearsWithCovers, error } = useTwelveMonths(month, monthOf(today));
  const totals = months?.find((one) => one.month === month);

  const refresh = () => {
    setIsPulled(true);
    void refreshEarnings().finally(() => setIsPulled(false));
  };

  return (
    <ScrollScreen
      title={t('earnings.title')}
      refreshControl={<RefreshControl refreshing={isPulled} onRefresh={refresh} />}
    >
      {months && <OfflineBanner />}
      <MonthCard
        month={month}
        lastMonth={monthOf(shiftDay(today, LIMITS.maxLeadDays))}
        totals={totals}
        onChange={setMonth}
      />
      <LoadFailure error={error} hasData={months !== undefined} onRetry={refreshEarnings} />
      {!months && !error && <Loading />}
      {months && (
        <>
          <TwelveMonthsCard
            months={months}
            yearsWithCovers={yearsWithCovers}
            selected={month}
            onSelect={setMonth}
          />
          <Fragment key={month}>
            <EarlierUnpaidLink month={month} target={earlierUnpaid} />
            <MonthCovers month={month} count={totals?.classCount ?? 0} />
            <EarlierUnpaid month={month} ref={earlierUnpaid} />
          </Fragment>
        </>
      )}
    </ScrollScreen>
  );
}
