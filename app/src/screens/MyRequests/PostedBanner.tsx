import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { detailQuery } from '@/api/requests';
import { Banner } from '@/components/Banner';
import { shownStatusOf } from '@/requests/shownStatus';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { requestLine } from '@/utils/requestText';
import { useSaveAsWeekly } from './useSaveAsWeekly';

interface Props {
  postedId: string;
  /** For a batch, of which `postedId` is the first. */
  postedCount: number | undefined;
  /** An earlier post, whose answer was lost, that turned out to have gone through. */
  alsoPostedId: string | undefined;
  onDismiss: () => void;
}

/** Says that a new post is listed, and that this is not a cover yet, for as long as that is true. */
export function PostedBanner({ postedId, postedCount = 1, alsoPostedId, onDismiss }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  const alsoPosted = useMe().commitments.find(({ id }) => id === alsoPostedId);
  // The class may lie beyond the pages on show, so its own status decides.
  const { data: request } = useQuery(detailQuery(postedId));
  const weekly = useSaveAsWeekly(request);
  if (request && shownStatusOf(request, now) !== 'open') return null;
  if (postedCount > 1) {
    const title = t('away.posted', { count: postedCount });
    return <Banner tone="accent" title={title} message={t('away.postedDetail')} onDismiss={onDismiss} />;
  }

  const alsoText = alsoPosted
    ? `\n${t('myRequests.posted.also', { line: requestLine(alsoPosted, locale) })}`
    : '';
  return (
    <Banner
      tone="accent"
      title={t('myRequests.posted.title')}
      message={`${t('myRequests.posted.listed')} ${t('myRequests.posted.notCovered')}${alsoText}${weekly.outcome ? `\n${weekly.outcome}` : ''}`}
      action={weekly.action}
      onDismiss={onDismiss}
    />
  );
}
