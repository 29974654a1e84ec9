import { DISCIPLINE_NAMES, payText, type Locale, type RequestSummary } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { whenText } from '@/utils/requestText';
import { fullAddress } from './links';

type Terms = RequestSummary & { venueAddress: string };

const wordsOf = (terms: Terms, locale: Locale) => ({
  when: whenText(terms, locale),
  where: `${terms.venueName}, ${fullAddress(terms)}`,
  discipline: DISCIPLINE_NAMES[locale][terms.discipline],
  pay: payText(terms.payCents, locale),
});

/** Each term that differs, as it was and as it is. */
export function TermChanges({ before, after }: { before: Terms; after: Terms }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [was, is] = [wordsOf(before, locale), wordsOf(after, locale)];
  return (['when', 'where', 'discipline', 'pay'] as const)
    .filter((term) => was[term] !== is[term])
    .map((term) => (
      <View key={term}>
        <Text variant="heading">{is[term]}</Text>
        <Text variant="small" ink="muted">
          {t('request.newTerms.insteadOf', { was: was[term] })}
        </Text>
      </View>
    ));
}
