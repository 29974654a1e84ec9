import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useReviewCount } from '@/api/certifications';
import { reportsQuery } from '@/api/staff';
import { LinkRow, RowGroup } from '@/components/Rows';
import { SectionTitle } from '@/components/SectionTitle';

export function StaffRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = useReviewCount();
  const { data: reports = [], hasNextPage } = useInfiniteQuery(reportsQuery);
  return (
    <>
      <SectionTitle title={t('staff.title')} />
      <RowGroup>
        <LinkRow
          icon="verified"
          label={t('review.title')}
          detail={reviewCount > 0 ? t('review.count', { number: reviewCount }) : undefined}
          onPress={() => navigation.navigate('ReviewQueue')}
        />
        <LinkRow
          icon="report"
          label={t('staff.reports.title')}
          value={reports.length > 0 ? `${reports.length}${hasNextPage ? '+' : ''}` : undefined}
          onPress={() => navigation.navigate('Reports')}
        />
        <LinkRow
          icon="members"
          label={t('staff.members.title')}
          onPress={() => navigation.navigate('Members')}
        />
        <LinkRow icon="earnings" label={t('figures.title')} onPress={() => navigation.navigate('Figures')} />
      </RowGroup>
    </>
  );
}
