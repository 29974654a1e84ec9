import { useNavigation } from '@react-navigation/native';
import { hoursText, payText, type RequestDetail } from '@releve/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { IconNote } from '@/components/IconNote';
import { Text } from '@/components/Text';
import { hasOtherParty, OtherPartyLine } from '@/requests/OtherParty';
import { StatusPill } from '@/requests/StatusPill';
import { useLocale } from '@/stores/language';
import { space, TOUCH_TARGET, usePalette } from '@/theme';

/** Tells the author of an open class how many of those who could cover it have opened it. */
function SeenCount({ request: { status, seenCount } }: { request: RequestDetail }) {
  const { t } = useTranslation();
  if (status !== 'open' || seenCount === null) return null;
  const text = seenCount > 0 ? t('myRequests.seen', { count: seenCount }) : t('myRequests.notSeen');
  return <IconNote icon="show" ink="muted" text={text} />;
}

/** One of one's requests or covers, under its day's title. `children` are its quiet actions. */
export function OwnRequestCard({ request, children }: { request: RequestDetail; children: ReactNode }) {
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <Card edge={usePalette().disciplines[request.discipline]} style={styles.frame}>
      <Card
        testID="class-card"
        onPress={() => navigation.navigate('Request', { id: request.id })}
        style={styles.summary}
      >
        <View style={styles.ends}>
          <Text variant="heading">{hoursText(request, locale)}</Text>
          <Text variant="heading">{payText(request.payCents, locale)}</Text>
        </View>
        <Text variant="small" ink="muted">
          <Text variant="small">{request.venueName}</Text> ·{' '}
          {[request.city, request.title].filter(Boolean).join(' · ')}
        </Text>
        <View style={styles.pills}>
          <DisciplinePill discipline={request.discipline} />
          <StatusPill request={request} />
          <SeenCount request={request} />
        </View>
      </Card>
      <View style={styles.below}>
        {hasOtherParty(request) && (
          <View style={styles.party}>
            <OtherPartyLine request={request} />
          </View>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </Card>
  );
}

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  frame: { padding: 0, paddingLeft: 0, gap: 0 },
  summary: {
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.xl,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  ends: { ...wrapping, justifyContent: 'space-between', columnGap: space.md },
  pills: { ...wrapping, gap: space.sm, paddingTop: space.xs },
  below: { ...wrapping, justifyContent: 'flex-end', paddingHorizontal: space.xs },
  party: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET + 2 * space.xs,
    paddingLeft: space.xl - space.xs,
    paddingVertical: space.xs,
  },
  actions: { ...wrapping, flexShrink: 1, justifyContent: 'flex-end' },
});
