import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchClass } from '../../api/classes';
import { Banner } from '../../components/Banner';
import { detailKey } from '../../live/staleData';

interface Props {
  postedId: string;
  /** Missing for an unverified author, who is not told. */
  alertedCount: number | undefined;
  onDismiss: () => void;
}

/** Says whom a new post has reached, and that this is not a cover yet, for as long as that is true. */
export function PostedBanner({ postedId, alertedCount, onDismiss }: Props) {
  const { t } = useTranslation();
  // The class may lie beyond the pages on show, so its own status decides.
  const { data: request } = useQuery({
    queryKey: detailKey(postedId),
    queryFn: ({ signal }) => fetchClass(postedId, signal),
  });
  if (request && request.status !== 'open') return null;

  const reach =
    alertedCount === undefined
      ? t('myClasses.posted.listed')
      : alertedCount === 0
        ? t('myClasses.posted.nobody')
        : t('myClasses.posted.notified', { count: alertedCount });
  return (
    <Banner
      tone="accent"
      title={t('myClasses.posted.title')}
      message={`${reach} ${t('myClasses.posted.notCovered')}`}
      onDismiss={onDismiss}
    />
  );
}
