import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { enableBanners, useBannersDenied } from './permission';

export function BannersDeniedHint() {
  const { t } = useTranslation();
  return useBannersDenied() ? (
    <Banner
      tone="warning"
      icon="bell"
      message={t('notifications.denied')}
      action={{ label: t('notifications.enable'), onPress: () => void enableBanners() }}
    />
  ) : null;
}
