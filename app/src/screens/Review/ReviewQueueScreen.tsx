import { useNavigation } from '@react-navigation/native';
import type { PendingDocument } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reviewQueueQuery } from '@/api/certifications';
import { useAgeText } from '@/certifications/useWaitText';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { DisciplinePill } from '@/components/DisciplinePill';
import { EmptyView } from '@/components/EmptyView';
import { IconNote } from '@/components/IconNote';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDeskWidth } from '@/components/useDeskWidth';
import { fullName } from '@/utils/fullName';

function PendingRow({ item }: { item: PendingDocument }) {
  const { id, applicant, certifications, issuer, createdAt } = item;
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ReviewDocument', { id })}>
      <Text variant="subheading">{fullName(applicant)}</Text>
      <ChipRow>
        {certifications.map(({ discipline }) => (
          <DisciplinePill key={discipline} discipline={discipline} />
        ))}
      </ChipRow>
      <Text variant="small">{issuer}</Text>
      <IconNote icon="clock" ink="muted" text={useAgeText(createdAt)} />
    </Card>
  );
}

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  useDeskWidth();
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
