import type { RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { Blank } from '../../components/Blank';
import { Card } from '../../components/Card';
import { DisciplinePill } from '../../components/DisciplinePill';
import { Failure } from '../../components/Failure';
import { Loading } from '../../components/Loading';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { VenueMap } from '../../components/VenueMap';
import type { StackProps } from '../../navigation/routes';
import { useNow } from '../../stores/clock';
import { useOnline } from '../../stores/connection';
import { space, usePalette } from '../../theme';
import { BackToList } from './BackToList';
import { ClassFacts } from './ClassFacts';
import { LinkButton } from './LinkButton';
import { directionsUrl } from './links';
import { hasOtherParty, OtherParty } from './OtherParty';
import { PinnedActions } from './PinnedActions';
import { isDetailed, standingOf, type KnownClass } from './standing';
import { StatusPill } from './StatusPill';
import { isUnknownClass, useKnownClass } from './useKnownClass';
import { WithdrawAction } from './WithdrawAction';

function TitleCard({ lesson }: { lesson: KnownClass }) {
  return (
    <Card edge={usePalette().disciplines[lesson.discipline]}>
      <Text role="heading" variant="title">
        {lesson.venueName}
      </Text>
      <View style={styles.pills}>
        <DisciplinePill discipline={lesson.discipline} />
        <StatusPill request={lesson} />
      </View>
    </Card>
  );
}

function Particulars({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const party = hasOtherParty(request) && (
    <Card>
      <OtherParty request={request} />
    </Card>
  );
  // Once there is someone to reach, they come first.
  return (
    <>
      {request.contact && party}
      <ClassFacts lesson={request} />
      {request.notes !== null && (
        <Card>
          <Text variant="small" ink="muted">
            {t('request.facts.notes')}
          </Text>
          <Text selectable>{request.notes}</Text>
        </Card>
      )}
      {!request.contact && party}
      <VenueMap point={request} label={request.venueName} />
      {standingOf(request, now) === 'open' && (
        <View>
          <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(request)} />
        </View>
      )}
      <WithdrawAction request={request} />
    </>
  );
}

function ClassPage({ id }: { id: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { lesson, query } = useKnownClass(id);
  const retry = () => void query.refetch();

  function stopgap() {
    if (isUnknownClass(query.error)) {
      return (
        <Blank icon="warning" title={t('request.missing')}>
          <BackToList />
        </Blank>
      );
    }
    return query.error ? <Failure error={query.error} onRetry={retry} /> : <Loading />;
  }

  if (!lesson) return <ScrollScreen title={t('request.title')}>{stopgap()}</ScrollScreen>;

  return (
    <ScrollScreen
      title={t('request.title')}
      footer={<PinnedActions lesson={lesson} readAt={query.dataUpdatedAt} />}
    >
      <OfflineBanner />
      {online && query.error && (
        <Banner
          tone="warning"
          message={failureText(query.error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <TitleCard lesson={lesson} />
      {isDetailed(lesson) ? <Particulars request={lesson} /> : <ClassFacts lesson={lesson} />}
      {online && query.isPending && <Loading />}
    </ScrollScreen>
  );
}

/** A tapped banner can hand this screen another class, and nothing of the first must carry over. */
export function RequestScreen({ route }: StackProps<'Request'>) {
  return <ClassPage key={route.params.id} id={route.params.id} />;
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
