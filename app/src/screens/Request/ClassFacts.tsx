import { hoursText, payText } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { FactRow, RowGroup } from '../../components/Rows';
import { Text } from '../../components/Text';
import { useLocale } from '../../stores/language';
import { awayText, capitalised } from '../../utils/classText';
import { dateLabel } from '../../utils/dateLabel';
import { fullAddress } from './links';
import { isDetailed, type KnownClass } from './standing';

function Aside({ children }: { children: string }) {
  return (
    <Text variant="caption" ink="muted">
      {children}
    </Text>
  );
}

export function ClassFacts({ lesson }: { lesson: KnownClass }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <RowGroup>
      <FactRow label={t('request.facts.date')}>
        {capitalised(dateLabel(lesson.startsAt, lesson.timeZone, locale, 'long'))}
      </FactRow>
      <FactRow label={t('request.facts.time')}>
        <Text>{hoursText(lesson, locale)}</Text>
        <Aside>{t('request.facts.duration', { minutes: lesson.durationMin })}</Aside>
      </FactRow>
      <FactRow label={t('request.facts.pay')}>
        <Text>{payText(lesson.payCents, locale)}</Text>
        <Aside>{t('request.facts.payHint')}</Aside>
      </FactRow>
      <FactRow label={t('request.facts.address')}>
        {isDetailed(lesson) ? fullAddress(lesson) : lesson.city}
      </FactRow>
      <FactRow label={t('request.facts.distance')}>
        <Text>{t('request.facts.fromBase', { distance: awayText(lesson, locale) })}</Text>
        {lesson.precision === 'town' && <Aside>{t('request.facts.approximate')}</Aside>}
      </FactRow>
    </RowGroup>
  );
}
