import { useTranslation } from 'react-i18next';
import { failureText } from '@/api/failure';
import { useOnline } from '@/stores/connection';
import { Banner } from './Banner';

interface Props {
  error: unknown;
  hasData: boolean;
  onRetry: () => unknown;
}

/** Why one part of the screen is missing or old. The offline banner already says so of stored data. */
export function LoadFailure({ error, hasData, onRetry }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (!error || (hasData && !isOnline)) return null;
  return (
    <Banner
      tone="danger"
      message={failureText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
