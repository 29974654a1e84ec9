import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MainButton } from '@/components/MainButton';
import { RowGroup } from '@/components/Rows';
import { ScheduleRow } from '@/components/ScheduleRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { StackProps } from '@/navigation/routes';
import { useLocale } from '@/stores/language';
import { capitalised, whenText } from '@/utils/requestText';
import { isUnsettled, type ClaimResult } from './claimEach';

interface Props {
  results: ClaimResult[];
  isRetrying: boolean;
  onRetry: () => void;
  onBackToList: () => void;
}

export function ClaimResults({ results, isRetrying, onRetry, onBackToList }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation<StackProps<'Batch'>['navigation']>();
  const count = results.filter(({ outcome }) => outcome === 'won').length;
  const settledAs = count === results.length ? 'all' : count > 0 ? 'some' : 'none';
  const summary = results.some(isUnsettled) ? 'unsettled' : settledAs;
  const title = t(`batch.results.${summary}`, { count, total: results.length });
  useAnnouncement(title);

  function noteOf({ outcome }: ClaimResult) {
    switch (outcome) {
      case 'won':
        return { text: t('batch.outcomes.won'), ink: 'success' } as const;
      case 'unanswered':
      case 'unsent':
        return { text: t(`batch.outcomes.${outcome}`), ink: 'warning' } as const;
      default:
        return { text: t(`errors.${outcome}`), ink: 'danger' } as const;
    }
  }

  return (
    <ScrollScreen
      title={t('batch.title')}
      footer={
        <>
          {summary === 'unsettled' ? (
            <MainButton label={t('common.retry')} busy={isRetrying} onPress={onRetry} />
          ) : (
            count > 0 && (
              <MainButton
                label={t('batch.seeCovers')}
                onPress={() => navigation.popTo('Tabs', { screen: 'MyCovers' })}
              />
            )
          )}
          <Button kind="text" label={t('batch.backToList')} disabled={isRetrying} onPress={onBackToList} />
        </>
      }
    >
      <Banner
        tone={summary === 'all' ? 'success' : 'warning'}
        title={title}
        message={t(`batch.advice.${summary}`)}
      />
      <RowGroup>
        {results.map((result) => (
          <ScheduleRow
            key={result.card.id}
            item={result.card}
            when={capitalised(whenText(result.card, locale))}
            note={noteOf(result)}
            onPress={() => navigation.navigate('Request', { id: result.card.id })}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
