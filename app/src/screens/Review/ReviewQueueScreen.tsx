import { useNavigation } from '@react-navigation/native';
import type { PendingCertification } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reviewQueueQuery } from '@/api/certifications';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { usePalette } from '@/theme';
import { fullName } from '@/utils/fullName';
import { receivedText } from '@/utils/timeText';

function PendingRow({ item }: { item: PendingCertification }) {
  const { id, applicant, discipline, issuer, createdAt } = item;
  const locale = useLocale();
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <Card
      edge={palette.disciplines[discipline]}
      onPress={() => navigation.navigate('ReviewDocument', { id })}
    >
      <Text variant="subheading">{fullName(applicant)}</Text>
      <DisciplinePill discipline={discipline} />
      <Text variant="small" ink="muted">
        {`${issuer}\n${receivedText(createdAt, locale)}`}
      </Text>
    </Card>
  );
}

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(reviewQueueQuery);
  return (
    <Screen title={t('review.title')}>
      <PagedList
        query={query}
        Row={PendingRow}
        empty={<EmptyView icon="verified" title={t('review.empty')} message={t('review.emptyHint')} />}
      />
    </Screen>
  );
}
