import { useTranslation } from 'react-i18next';
import { failureOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { FailureBanner } from '@/components/FailureBanner';
import { plannedLine } from '@/posting/plannedPosts';
import { useLocale } from '@/stores/language';
import type { BatchPosting } from './useBatchPosting';

export function PostingFailure({ error, sent }: Pick<BatchPosting, 'error' | 'sent'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return <Banner tone="warning" message={t('away.unconfirmed')} />;
  if (failure.code === 'id_in_use') return <Banner tone="warning" message={t('away.postedEarlier')} />;
  if (failure.code === 'rate_limited')
    return <Banner tone="danger" title={t('away.nothingPosted')} message={t('away.dailyLimit')} />;

  const [field, code] = Object.entries(failure.fields ?? {})[0] ?? [];
  const row = sent[Number(field?.split('.')[1])];
  if (!row || !code) return <FailureBanner error={error} />;
  const message = `${plannedLine(row, locale)}\n${t(`fields.${code}`)}`;
  return <Banner tone="danger" title={t('away.nothingPosted')} message={message} />;
}
