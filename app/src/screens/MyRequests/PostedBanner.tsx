import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { detailQuery } from '@/api/requests';
import { Banner } from '@/components/Banner';
import { shownStatusOf } from '@/requests/shownStatus';
import { useNow } from '@/stores/clock';

interface Props {
  postedId: string;
  /** Missing for an unverified author, who is not told. */
  alertedCount: number | undefined;
  onDismiss: () => void;
}

/** Says whom a new post has reached, and that this is not a cover yet, for as long as that is true. */
export function PostedBanner({ postedId, alertedCount, onDismiss }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  // The class may lie beyond the pages on show, so its own status decides.
  const { data: request } = useQuery(detailQuery(postedId));
  if (request && shownStatusOf(request, now) !== 'open') return null;

  const alertedText =
    alertedCount === undefined
      ? t('myRequests.posted.listed')
      : alertedCount === 0
        ? t('myRequests.posted.nobody')
        : t('myRequests.posted.notified', { count: alertedCount });
  return (
    <Banner
      tone="accent"
      title={t('myRequests.posted.title')}
      message={`${alertedText} ${t('myRequests.posted.notCovered')}`}
      onDismiss={onDismiss}
    />
  );
}
