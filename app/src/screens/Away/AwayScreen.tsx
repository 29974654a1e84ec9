import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { timetableQuery } from '@/api/timetable';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { IconAction } from '@/components/IconAction';
import { MainButton } from '@/components/MainButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { Checklist } from './Checklist';

export function AwayScreen({ navigation }: StackProps<'Away'>) {
  const { t } = useTranslation();
  const query = useQuery({ ...timetableQuery, staleTime: 0 });
  const timetable = query.data;
  const title = t('away.title');
  const openTimetable = () => navigation.navigate('Timetable');

  if (!timetable) {
    return (
      <ScrollScreen title={title}>
        <LoadingOrFailure query={query} />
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
