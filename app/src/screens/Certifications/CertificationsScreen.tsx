import type { Certification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { newestFirst } from '@/certifications/newestFirst';
import { EmptyView } from '@/components/EmptyView';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { CertificationCard } from './CertificationCard';

const replaces = (later: Certification, earlier: Certification) =>
  later.discipline === earlier.discipline && (later.status !== 'rejected' || earlier.status === 'rejected');

export function CertificationsScreen({ navigation }: StackProps<'Certifications'>) {
  const { t } = useTranslation();
  const certifications = newestFirst(useMe().certifications);
  return (
    <ScrollScreen
      title={t('certifications.title')}
      footer={
        <MainButton label={t('certifications.add')} onPress={() => navigation.navigate('CertificationNew')} />
      }
    >
      <OfflineBanner />
      {certifications.length === 0 && (
        <EmptyView
          icon="certificate"
          title={t('certifications.empty')}
          message={t('certifications.emptyHint')}
        />
      )}
      {certifications.map((certification, index) => (
        <CertificationCard
          key={certification.id}
          certification={certification}
          isReplaced={certifications.slice(0, index).some((later) => replaces(later, certification))}
        />
      ))}
    </ScrollScreen>
  );
}
