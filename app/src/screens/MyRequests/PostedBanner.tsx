import { entryFrom, entryKeyOf, type RequestDetail, type TimetableEntry } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/api/failure';
import { useMe } from '@/api/me';
import { detailQuery } from '@/api/requests';
import { saveEntry, timetableQuery } from '@/api/timetable';
import { Banner } from '@/components/Banner';
import { shownStatusOf } from '@/requests/shownStatus';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { requestLine } from '@/utils/requestText';

/** The offer to put a request in the timetable, unless it is there, and then what came of it. */
function useSaveAsWeekly(request: RequestDetail | undefined) {
  const { t } = useTranslation();
  const { data: timetable } = useQuery(timetableQuery);
  // The entry takes the request's id, so a second tap saves the same one.
  const saving = useMutation({
    mutationFn: ({ id, timeZone, ...edit }: TimetableEntry) => saveEntry(id, edit),
  });

  if (saving.isSuccess) return { outcome: t('timetable.savedAsWeekly') };
  if (!request || !timetable) return {};
  const entry = entryFrom(request);
  if (timetable.map(entryKeyOf).includes(entryKeyOf(entry))) return {};
  return {
    outcome: saving.error ? failureText(saving.error) : undefined,
    action: {
      label: t(saving.isPending ? 'timetable.saving' : 'timetable.saveAsWeekly'),
      onPress: () => saving.mutate(entry),
    },
  };
}

interface Props {
  postedId: string;
  /** For a batch, of which `postedId` is the first. */
  postedCount: number | undefined;
  /** An earlier post, whose answer was lost, that turned out to have gone through. */
  alsoPostedId: string | undefined;
  onDismiss: () => void;
}

/** Confirms a post for as long as it is open. */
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

  const lines = [
    t('myRequests.posted.message'),
    alsoPosted && t('myRequests.posted.also', { line: requestLine(alsoPosted, locale) }),
    weekly.outcome,
  ];
  return (
    <Banner
      tone="accent"
      title={t('myRequests.posted.title')}
      message={lines.filter(Boolean).join('\n')}
      action={weekly.action}
      onDismiss={onDismiss}
    />
  );
}
