import { useTranslation } from 'react-i18next';
import { failureOf, failureText } from '@/api/failure';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

/** Stands in for content that could not be loaded. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon={failureOf(error).kind === 'offline' ? 'offline' : 'warning'} title={failureText(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}
