import { useNavigation } from '@react-navigation/native';
import { endOf, type RequestDetail } from '@releve/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '@/api/failure';
import { markRequestSeen } from '@/api/notifications';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { IconAction } from '@/components/IconAction';
import { IconNote } from '@/components/IconNote';
import type { IconName } from '@/components/icons';
import { Loading } from '@/components/Loading';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { VenueMap } from '@/components/VenueMap';
import type { StackProps } from '@/navigation/routes';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { hasOtherParty, OtherParty } from '@/requests/OtherParty';
import { canChange, isDetailed, shownStatusOf } from '@/requests/shownStatus';
import { CancelAction, UndoDialogHost, WithdrawAction } from '@/requests/UndoActions';
import { isUnknownRequest, useKnownRequest } from '@/requests/useKnownRequest';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { BackToList } from './BackToList';
import { PinnedActions } from './PinnedActions';
import { RequestMenu } from './RequestMenu';
import { ShareAction } from './ShareAction';
import { TermsCard } from './TermsCard';

function HeaderActions({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const edit = () => navigation.navigate('RequestEdit', { id: request.id });
  return (
    <>
      {canChange(request, now) && <IconAction icon="edit" label={t('edit.action')} onPress={edit} />}
      {!request.mine && shownStatusOf(request, now) === 'open' && (
        <ShareAction request={request} Control={IconAction} />
      )}
      <RequestMenu request={request} />
    </>
  );
}

function Notes({ icon, label, text }: { icon: IconName; label: string; text: string | null }) {
  if (text === null) return null;
  return (
    <Card>
      <IconNote icon={icon} ink="muted" text={label} />
      <Text selectable>{text}</Text>
    </Card>
  );
}

function RequestDetails({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  // A copy stored on the phone outlasts the class.
  const mayReadPrivateNotes = request.mine || now < endOf(request);
  return (
    <>
      {mayReadPrivateNotes && (
        <Notes icon="password" label={t('request.facts.privateNotes')} text={request.privateNotes} />
      )}
      <Notes icon="document" label={t('request.facts.notes')} text={request.notes} />
      {hasOtherParty(request) && (
        <Card>
          <OtherParty request={request} />
        </Card>
      )}
      <VenueMap point={request} label={request.venueName} />
      {shownStatusOf(request, now) === 'open' && (
        <View>
          <LinkButton icon="directions" label={t('request.directions')} url={directionsUrl(request)} />
        </View>
      )}
      <WithdrawAction request={request} />
      <CancelAction request={request} />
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
      actions={isDetailed(request) && <HeaderActions request={request} />}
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
      {isDetailed(request) && request.removed && (
        <Banner tone="warning" icon="blocked" message={t('report.removed')} />
      )}
      <TermsCard request={request} />
      {isDetailed(request) && <RequestDetails request={request} />}
      {online && query.isPending && !isDetailed(request) && <Loading />}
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
