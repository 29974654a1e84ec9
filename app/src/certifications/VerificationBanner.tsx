import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { newestFirst } from './documents';
import { useVerification } from './useVerification';
import { useWaitText } from './useWaitText';

function PendingBanner({ sentAt }: { sentAt: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t('certifications.verification.pending')}
      message={`${useWaitText(sentAt)} ${t('certifications.banner.pending')}`}
    />
  );
}

/** What keeps an instructor from being verified, and the way on from there. */
export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, toReplace } = useVerification();
  const oldestPending = newestFirst(useMe().certifications).findLast((held) => held.status === 'pending');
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
      return oldestPending && <PendingBanner sentAt={oldestPending.createdAt} />;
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
