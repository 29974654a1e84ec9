import { useNavigation } from '@react-navigation/native';
import { dayText, DISCIPLINE_NAMES, type PendingDocument } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reviewQueueQuery } from '@/api/certifications';
import { useMorePages } from '@/api/useMorePages';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { Loading } from '@/components/Loading';
import { OfflineBanner } from '@/components/OfflineBanner';
import { FactRow, LinkRow, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { useDeskWidth } from '@/components/useDeskWidth';
import type { StackProps } from '@/navigation/routes';
import { LinkButton } from '@/requests/LinkButton';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { DocumentView, useDocument } from '@/uploads/DocumentView';
import { fullName } from '@/utils/fullName';
import { ReviewActions } from './ReviewActions';

/** The ministry of sport's public search of cartes professionnelles. */
const REGISTER_URL = 'https://recherche-educateur.sports.gouv.fr/';

function Application({ pending, onReviewed }: { pending: PendingDocument; onReviewed: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const file = useDocument(pending);
  const pendingIds = pending.certifications.map(({ id }) => id);
  // A discipline that is added while the screen is open arrives unticked.
  const [ticks, setTicks] = useState(pendingIds);
  const tickedIds = pendingIds.filter((id) => ticks.includes(id));
  const toggle = (tapped: string) =>
    setTicks(pendingIds.filter((id) => ticks.includes(id) !== (id === tapped)));
  return (
    <ScrollScreen
      title={fullName(pending.applicant)}
      footer={
        <ReviewActions
          document={pending}
          tickedIds={tickedIds}
          isDocumentShown={file.uri !== undefined}
          onReviewed={onReviewed}
        />
      }
    >
      <OfflineBanner />
      <SideBySide minWidth={320}>
        <View style={styles.column}>
          <Text variant="small" ink="muted">
            {t('review.ticksHint')}
          </Text>
          <ChipRow>
            {pending.certifications.map(({ id, discipline }) => (
              <Chip
                key={id}
                icon={tickedIds.includes(id) ? 'ticked' : 'unticked'}
                label={DISCIPLINE_NAMES[locale][discipline]}
                selected={tickedIds.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </ChipRow>
          <RowGroup>
            <FactRow label={t('review.number')}>{pending.number}</FactRow>
            <FactRow label={t('certifications.form.issuer')}>{pending.issuer}</FactRow>
            <FactRow label={t('review.expiry')}>{dayText(pending.expiresOn, locale, 'withYear')}</FactRow>
            <LinkRow
              icon="person"
              label={t('review.history')}
              onPress={() => navigation.navigate('Member', { id: pending.profileId })}
            />
          </RowGroup>
          <View>
            <LinkButton icon="verified" label={t('review.register')} url={REGISTER_URL} />
          </View>
        </View>
        <View style={styles.column}>
          <DocumentView {...file} />
        </View>
      </SideBySide>
    </ScrollScreen>
  );
}

export function ReviewDocumentScreen({ navigation, route }: StackProps<'ReviewDocument'>) {
  const { t } = useTranslation();
  useDeskWidth();
  const query = useInfiniteQuery(reviewQueueQuery);
  const { data, error, hasNextPage, isFetching, refetch } = query;
  const pending = data?.find(({ id }) => id === route.params.id);
  const backToQueue = () => {
    // A slow verdict may be answered when the reviewer is already on the next document.
    if (navigation.isFocused()) navigation.popTo('ReviewQueue');
  };

  // Opened by its address, the document may lie beyond the first page of the queue.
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

const styles = StyleSheet.create({ column: { gap: space.md } });
