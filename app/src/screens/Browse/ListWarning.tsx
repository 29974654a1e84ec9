import { useTranslation } from 'react-i18next';
import { failureOf, failureText } from '@/api/failure';
import { useBrowseList } from '@/browse/listStore';
import { Banner } from '@/components/Banner';
import { useOnline } from '@/stores/connection';

/** The list stays offline until it has been fetched again, a moment after the network is back. */
export function useListOffline() {
  const online = useOnline();
  return useBrowseList(({ failure }) => failureOf(failure).kind === 'offline') || !online;
}

export interface ListStatus {
  isEmpty: boolean;
  isPartial: boolean;
  isRefreshing: boolean;
  onRetry: () => void;
}

/** Says why the cards may be outdated or incomplete. */
export function ListWarning({ isEmpty, isPartial, isRefreshing, onRetry }: ListStatus) {
  const { t } = useTranslation();
  const isOffline = useListOffline();
  const failure = useBrowseList((state) => state.failure);

  if (isOffline) {
    const lines = [t('common.offline'), ...(isPartial && !isEmpty ? [t('browse.partial')] : [])];
    return <Banner tone="warning" icon="offline" message={lines.join('\n')} />;
  }
  if (!failure || isEmpty || isRefreshing) return null;
  return (
    <Banner
      tone="warning"
      message={failureText(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
