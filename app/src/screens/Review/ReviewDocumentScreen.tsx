import { dayText, type PendingCertification } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reviewQueueQuery } from '@/api/certifications';
import { useMe } from '@/api/me';
import { useMorePages } from '@/api/useMorePages';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DisciplinePill } from '@/components/DisciplinePill';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { Loading } from '@/components/Loading';
import { OfflineBanner } from '@/components/OfflineBanner';
import { FactRow, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { useLocale } from '@/stores/language';
import { DocumentView, useDocument } from '@/uploads/DocumentView';
import { fullName } from '@/utils/fullName';
import { ReviewActions } from './ReviewActions';

function Application({ pending, onReviewed }: { pending: PendingCertification; onReviewed: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const file = useDocument(pending);
  const isOwn = useMe().profile?.id === pending.profileId;
  return (
    <ScrollScreen
      title={fullName(pending.applicant)}
      footer={
        isOwn ? (
          <Banner tone="neutral" message={t('review.own')} />
        ) : (
          <ReviewActions pending={pending} canApprove={file.uri !== undefined} onReviewed={onReviewed} />
        )
      }
    >
      <OfflineBanner />
      <RowGroup>
        <FactRow label={t('review.discipline')}>
          <DisciplinePill discipline={pending.discipline} />
        </FactRow>
        <FactRow label={t('review.number')}>{pending.number}</FactRow>
        <FactRow label={t('certifications.form.issuer')}>{pending.issuer}</FactRow>
        <FactRow label={t('review.expiry')}>{dayText(pending.expiresOn, locale, 'withYear')}</FactRow>
      </RowGroup>
      <DocumentView {...file} />
    </ScrollScreen>
  );
}

export function ReviewDocumentScreen({ navigation, route }: StackProps<'ReviewDocument'>) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(reviewQueueQuery);
  const { data, error, hasNextPage, isFetching, refetch } = query;
  const pending = data?.find(({ id }) => id === route.params.id);
  const backToQueue = () => {
    // A slow verdict may be answered when the reviewer is already on the next document.
    if (navigation.isFocused()) navigation.popTo('ReviewQueue');
  };

  // Opened by its address, the certification may lie beyond the first page of the queue.
  useMorePages(query, !pending);

  if (pending) return <Application key={pending.id} pending={pending} onReviewed={backToQueue} />;
  return (
    <Screen title={t('review.documentTitle')}>
      {isFetching || (hasNextPage && !error) ? (
        <Loading />
      ) : error ? (
        <Failure error={error} onRetry={refetch} />
      ) : (
        <EmptyView icon="verified" title={t('review.gone')} message={t('review.goneHint')}>
          <Button label={t('review.backToQueue')} onPress={backToQueue} />
        </EmptyView>
      )}
    </Screen>
  );
}
