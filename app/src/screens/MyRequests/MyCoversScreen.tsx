import { COVER_PERIODS, type CoverPeriod, type RequestDetail } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { myCoversQuery } from '@/api/requests';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { IconAction } from '@/components/IconAction';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import type { TabProps } from '@/navigation/routes';
import { UndoDialogHost, WithdrawAction } from '@/requests/UndoActions';
import { OwnRequestCard } from './OwnRequestCard';
import { useDayTitle, useOwnRequests } from './useOwnRequests';

const CoverRow = ({ item: request }: { item: RequestDetail }) => (
  <OwnRequestCard request={request}>
    <WithdrawAction request={request} />
  </OwnRequestCard>
);

export function MyCoversScreen({ navigation }: TabProps<'MyCovers'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<CoverPeriod>('upcoming');
  const dayTitleOf = useDayTitle();
  const query = useOwnRequests(myCoversQuery(period));
  return (
    <Screen
      title={t('myRequests.coversTitle')}
      actions={
        <IconAction
          icon="earnings"
          label={t('earnings.title')}
          onPress={() => navigation.navigate('Earnings')}
        />
      }
    >
      <UndoDialogHost>
        <PagedList
          query={query}
          sectionTitleOf={dayTitleOf}
          Row={CoverRow}
          header={
            <Segments
              label={t('myRequests.coversTitle')}
              options={COVER_PERIODS.map((value) => ({ value, label: t(`myRequests.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          }
          empty={
            <EmptyView
              icon="covers"
              title={t(`myRequests.noCovers.${period}`)}
              message={t('myRequests.noCoversHint')}
            >
              <Button label={t('myRequests.browse')} onPress={() => navigation.navigate('Browse')} />
            </EmptyView>
          }
        />
      </UndoDialogHost>
    </Screen>
  );
}
