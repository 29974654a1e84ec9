import { hoursText, payText } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { Text } from '@/components/Text';
import { fullAddress } from '@/requests/links';
import { outcomeOf } from '@/requests/outcome';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';
import { StatusPill } from '@/requests/StatusPill';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { space, usePalette } from '@/theme';
import { dateLabel } from '@/utils/timeText';
import { awayText, capitalised } from '@/utils/requestText';

function Aside({ children }: { children: string }) {
  return (
    <Text variant="caption" ink="muted">
      {children}
    </Text>
  );
}

/** When, how much and where, then how the class stands. */
export function TermsCard({ request }: { request: KnownRequest }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { hint } = outcomeOf(request, now);
  return (
    <Card edge={usePalette().disciplines[request.discipline]}>
      <View>
        <Text variant="subheading">
          {capitalised(dateLabel(request.startsAt, request.timeZone, locale, 'long'))}
        </Text>
        <View style={styles.ends}>
          <Text variant="title">{hoursText(request, locale)}</Text>
          <Text variant="title" ink="accent">
            {payText(request.payCents, locale)}
          </Text>
        </View>
        <View style={styles.ends}>
          <Aside>{t('request.facts.duration', { minutes: request.durationMin })}</Aside>
          <Aside>{t('request.facts.payHint')}</Aside>
        </View>
      </View>
      <Divider />
      <View style={styles.place}>
        <Text role="heading" variant="heading">
          {request.venueName}
        </Text>
        <Text selectable variant="small">
          {isDetailed(request) ? fullAddress(request) : request.city}
        </Text>
        <Aside>{t('request.facts.fromBase', { distance: awayText(request, locale) })}</Aside>
        {request.precision === 'town' && <Aside>{t('request.facts.approximate')}</Aside>}
      </View>
      <Divider />
      {request.title !== null && <Text variant="subheading">{request.title}</Text>}
      <View style={styles.pills}>
        <DisciplinePill discipline={request.discipline} />
        <StatusPill request={request} />
      </View>
      {hint !== undefined && (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  place: { gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
