import type { RequestDetail } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureText, refusalCodeOf } from '@/api/failure';
import { markRequestSeen } from '@/api/notifications';
import { detailQuery } from '@/api/requests';
import { useBrowseList } from '@/browse/listStore';
import { RETRY_MS } from '@/browse/listSync';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { Loading } from '@/components/Loading';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { VenueMap } from '@/components/VenueMap';
import type { StackProps } from '@/navigation/routes';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { hasOtherParty, OtherParty } from '@/requests/OtherParty';
import { isDetailed, shownStatusOf, type KnownRequest } from '@/requests/shownStatus';
import { StatusPill } from '@/requests/StatusPill';
import { UndoDialogHost, WithdrawAction } from '@/requests/UndoActions';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { space, usePalette } from '@/theme';
import { BackToList } from './BackToList';
import { PinnedActions } from './PinnedActions';
import { RequestFacts } from './RequestFacts';

/** The link is old or mistyped. */
const isUnknownRequest = (error: unknown) => ['not_found', 'invalid'].includes(refusalCodeOf(error) ?? '');

/** A class's detail, kept current, with its card from the list standing in until the detail arrives. */
function useKnownRequest(id: string) {
  const [card] = useState(() => useBrowseList.getState().list.known.find((listed) => listed.id === id));
  const query = useQuery({
    ...detailQuery(id),
    refetchInterval: ({ state: { error } }) => (error && !isUnknownRequest(error) ? RETRY_MS : false),
  });
  return { request: query.data ?? card, query };
}

function TitleCard({ request }: { request: KnownRequest }) {
  return (
    <Card edge={usePalette().disciplines[request.discipline]}>
      <Text role="heading" variant="title">
        {request.venueName}
      </Text>
      <View style={styles.pills}>
        <DisciplinePill discipline={request.discipline} />
        <StatusPill request={request} />
      </View>
    </Card>
  );
}

function RequestDetails({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const party = hasOtherParty(request) && (
    <Card>
      <OtherParty request={request} />
    </Card>
  );
  // The other party goes first once their contact details are known.
  return (
    <>
      {request.contact && party}
      <RequestFacts request={request} />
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
      {shownStatusOf(request, now) === 'open' && (
        <View>
          <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(request)} />
        </View>
      )}
      <WithdrawAction request={request} />
    </>
  );
}

function RequestPage({ id }: { id: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { request, query } = useKnownRequest(id);
  const retry = () => void query.refetch();
  useEffect(() => {
    // If this fails, the bell only goes on counting the alert.
    if (online) markRequestSeen(id).catch(() => undefined);
  }, [id, online]);

  function placeholder() {
    if (isUnknownRequest(query.error)) {
      return (
        <EmptyView icon="warning" title={t('request.missing')}>
          <BackToList />
        </EmptyView>
      );
    }
    return query.error ? <Failure error={query.error} onRetry={retry} /> : <Loading />;
  }

  if (!request) return <ScrollScreen title={t('request.title')}>{placeholder()}</ScrollScreen>;

  return (
    <ScrollScreen
      title={t('request.title')}
      footer={<PinnedActions request={request} readAt={query.dataUpdatedAt} />}
    >
      <OfflineBanner />
      {online && query.error && (
        <Banner
          tone="warning"
          message={failureText(query.error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <TitleCard request={request} />
      {isDetailed(request) ? <RequestDetails request={request} /> : <RequestFacts request={request} />}
      {online && query.isPending && <Loading />}
    </ScrollScreen>
  );
}

/** A tapped banner can hand this screen another class, and nothing of the first must carry over. */
export function RequestScreen({ route }: StackProps<'Request'>) {
  return (
    <UndoDialogHost key={route.params.id}>
      <RequestPage id={route.params.id} />
    </UndoDialogHost>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
