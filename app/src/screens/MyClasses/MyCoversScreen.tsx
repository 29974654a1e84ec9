import { COVER_PERIODS, type CoverPeriod, type RequestDetail } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { myCoversQuery } from '../../api/myClasses';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { TabProps } from '../../navigation/routes';
import { ClassCard } from '../Request/ClassCard';
import { OtherParty } from '../Request/OtherParty';
import { StatusPill } from '../Request/StatusPill';
import { WithdrawAction } from '../Request/WithdrawAction';
import { useOwnClasses } from './useOwnClasses';

const CoverRow = ({ item: request }: { item: RequestDetail }) => (
  <ClassCard card={request} status={<StatusPill request={request} />}>
    <OtherParty request={request} />
    <WithdrawAction request={request} />
  </ClassCard>
);

export function MyCoversScreen({ navigation }: TabProps<'MyCovers'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<CoverPeriod>('upcoming');
  const query = useOwnClasses(myCoversQuery(period));
  return (
    <Screen title={t('myClasses.coversTitle')}>
      <PagedList
        query={query}
        Row={CoverRow}
        header={
          <Segments
            label={t('myClasses.coversTitle')}
            options={COVER_PERIODS.map((value) => ({ value, label: t(`myClasses.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        empty={
          <Blank
            icon="covers"
            title={t(`myClasses.noCovers.${period}`)}
            message={t('myClasses.noCoversHint')}
          >
            <Button label={t('myClasses.browse')} onPress={() => navigation.navigate('Browse')} />
          </Blank>
        }
      />
    </Screen>
  );
}
