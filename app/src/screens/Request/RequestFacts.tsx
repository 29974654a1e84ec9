import { hoursText, payText } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { FactRow, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { fullAddress } from '@/requests/links';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';
import { useLocale } from '@/stores/language';
import { awayText, capitalised } from '@/utils/requestText';
import { dateLabel } from '@/utils/timeText';

function Aside({ children }: { children: string }) {
  return (
    <Text variant="caption" ink="muted">
      {children}
    </Text>
  );
}

export function RequestFacts({ request }: { request: KnownRequest }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <RowGroup>
      <FactRow label={t('request.facts.date')}>
        {capitalised(dateLabel(request.startsAt, request.timeZone, locale, 'long'))}
      </FactRow>
      <FactRow label={t('request.facts.time')}>
        <Text>{hoursText(request, locale)}</Text>
        <Aside>{t('request.facts.duration', { minutes: request.durationMin })}</Aside>
      </FactRow>
      <FactRow label={t('request.facts.pay')}>
        <Text>{payText(request.payCents, locale)}</Text>
        <Aside>{t('request.facts.payHint')}</Aside>
      </FactRow>
      <FactRow label={t('request.facts.address')}>
        {isDetailed(request) ? fullAddress(request) : request.city}
      </FactRow>
      <FactRow label={t('request.facts.distance')}>
        <Text>{t('request.facts.fromBase', { distance: awayText(request, locale) })}</Text>
        {request.precision === 'town' && <Aside>{t('request.facts.approximate')}</Aside>}
      </FactRow>
    </RowGroup>
  );
}
