import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useVerification } from './useVerification';

/** What keeps an instructor from being verified, and the way on from there. */
export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, toReplace } = useVerification();
  const upload = () => navigation.navigate('CertificationNew', toReplace && { replacedId: toReplace.id });

  switch (status) {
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
          message={t('certifications.reason', { reason: toReplace?.rejectReason })}
          action={{ label: t('certifications.sendAgain'), onPress: upload }}
        />
      );
    case 'expired':
      return (
        <Banner
          tone="warning"
          icon="certificate"
          title={t('certifications.banner.expiredTitle')}
          message={t('certifications.banner.expired')}
          action={{ label: t('certifications.renew'), onPress: upload }}
        />
      );
    default:
      return null;
  }
}
