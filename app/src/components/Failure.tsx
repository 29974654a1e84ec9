import { useTranslation } from 'react-i18next';
import { failureOf, failureText } from '@/api/failure';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Loading } from './Loading';

/** Stands in for content that could not be loaded. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon={failureOf(error).kind === 'offline' ? 'offline' : 'warning'} title={failureText(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}

interface Query {
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Stands in for a query that has no data yet. */
export const LoadingOrFailure = ({ query: { error, isFetching, refetch } }: { query: Query }) =>
  error && !isFetching ? <Failure error={error} onRetry={refetch} /> : <Loading />;
