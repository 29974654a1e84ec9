import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { enableBanners, useBannersDenied } from './permission';

export function BannersDeniedHint() {
  const { t } = useTranslation();
  return useBannersDenied() ? (
    <Banner
      tone="warning"
      icon="bell"
      message={t('inbox.denied')}
      action={{ label: t('inbox.enable'), onPress: () => void enableBanners() }}
    />
  ) : null;
}
