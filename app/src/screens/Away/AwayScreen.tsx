import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { timetableQuery } from '@/api/timetable';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { IconAction } from '@/components/IconAction';
import { Loading } from '@/components/Loading';
import { MainButton } from '@/components/MainButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { Checklist } from './Checklist';

export function AwayScreen({ navigation }: StackProps<'Away'>) {
  const { t } = useTranslation();
  const { data: timetable, error, isFetching, refetch } = useQuery({ ...timetableQuery, staleTime: 0 });
  const title = t('away.title');
  const openTimetable = () => navigation.navigate('Timetable');

  if (!timetable) {
    return (
      <ScrollScreen title={title}>
        {isFetching ? <Loading /> : <Failure error={error} onRetry={refetch} />}
      </ScrollScreen>
    );
  }
  if (timetable.length === 0) {
    return (
      <ScrollScreen
        title={title}
        footer={<MainButton label={t('away.fillTimetable')} onPress={openTimetable} />}
      >
        <EmptyView icon="timetable" title={t('away.noTimetable')} message={t('timetable.purpose')} />
      </ScrollScreen>
    );
  }
  return (
    <Checklist
      title={title}
      actions={<IconAction icon="timetable" label={t('timetable.title')} onPress={openTimetable} />}
      timetable={timetable}
      onDone={(ids) =>
        navigation.popTo('Tabs', {
          screen: 'MyRequests',
          params: { segment: 'open', postedId: ids[0], postedCount: ids.length },
        })
      }
    />
  );
}
