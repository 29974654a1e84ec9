import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { newestFirst } from './newestFirst';

/** What keeps an instructor from being verified, and the way on from there. */
export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, certifications } = useMe();
  const [latest] = newestFirst(certifications);
  const upload = () => navigation.navigate('CertificationNew', latest && { replacedId: latest.id });

  switch (profile?.verificationStatus) {
    case 'none':
      return (
        <Banner
          tone="accent"
          icon="certificate"
          message={t('certifications.banner.none')}
          action={{ label: t('certifications.add'), onPress: upload }}
        />
      );
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="clock"
          title={t('certifications.verification.pending')}
          message={t('certifications.banner.pending')}
        />
      );
    case 'rejected':
      return (
        <Banner
          tone="danger"
          title={t('certifications.banner.rejectedTitle')}
          message={t('certifications.reason', { reason: latest?.rejectReason })}
          action={{ label: t('certifications.sendAgain'), onPress: upload }}
        />
      );
    default:
      return null;
  }
}
