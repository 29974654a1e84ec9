import { useTranslation } from 'react-i18next';
import { useOnline } from '@/stores/connection';
import { Banner } from './Banner';

/** Shows only while the server cannot be reached. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="warning" icon="offline" message={message ?? t('common.offline')} />
  );
}
