import { useNavigation } from '@react-navigation/native';
import { dateText, hoursText, payText } from '@releve/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SlidingIn } from '@/animations/entrances';
import { useFromMe } from '@/api/me';
import type { ListedCard } from '@/browse/listReducer';
import type { ReadingView } from '@/browse/readingView';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { IconNote } from '@/components/IconNote';
import { Text } from '@/components/Text';
import { claimBlockerFor } from '@/requests/claimBlocker';
import { useLocale } from '@/stores/language';
import { corners, space, themedStyles, usePalette } from '@/theme';
import { awayText } from '@/utils/requestText';

function Summary({ card }: { card: ListedCard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useNavigation();
  const whyNot = useFromMe((me) => (card.mine ? 'own' : me && claimBlockerFor(card, me, new Date())?.kind));
  const ink = whyNot ? 'muted' : 'text';
  return (
    <Card
      testID="class-card"
      edge={usePalette().disciplines[card.discipline]}
      onPress={() => navigation.navigate('Request', { id: card.id })}
      style={styles.summary}
    >
      <View style={styles.line}>
        <View style={styles.when}>
          <Text variant="heading" ink={ink}>
            {hoursText(card, locale)}
          </Text>
          <Text variant="small" ink="muted">
            {dateText(card.startsAt, card.timeZone, locale, 'short')}
          </Text>
        </View>
        <Text variant="title" ink={ink} style={styles.pay}>
          {payText(card.payCents, locale)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="small" style={styles.what}>
          {[card.venueName, card.title].filter(Boolean).join(' · ')}
        </Text>
        <DisciplinePill discipline={card.discipline} />
      </View>
      <View style={styles.ends}>
        <Text variant="small" ink="muted" style={styles.place}>
          {card.city} · {awayText(card, locale)}
        </Text>
        {whyNot && (
          <IconNote
            icon={card.mine ? 'requests' : 'blocked'}
            ink={card.mine ? 'accent' : 'muted'}
            text={t(`request.brief.${whyNot}`)}
          />
        )}
      </View>
    </Card>
  );
}

/** It subscribes only to plain values, so that news of other classes or of the account does not redraw it. */
export const BrowseCard = memo(function BrowseCard({ card, view }: { card: ListedCard; view: ReadingView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNew = useStore(view.store, ({ marked }) => marked.has(card.id));

  return (
    <SlidingIn itemId={card.id} isNew={isNew}>
      <Summary card={card} />
      {isNew && (
        <View style={styles.ring}>
          <Text variant="label" ink="onFill" style={styles.tag}>
            {t('browse.new')}
          </Text>
        </View>
      )}
    </SlidingIn>
  );
});

const useStyles = themedStyles((palette) => ({
  summary: { gap: 0, paddingVertical: 10 },
  line: { flexDirection: 'row', gap: space.sm },
  when: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  pay: { fontSize: 18, lineHeight: 24 },
  what: { flex: 1, alignSelf: 'center' },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  place: { flexShrink: 1 },
  // The mark lies over the card, so nothing moves when it comes and goes.
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: corners.card,
    borderWidth: 1.5,
    borderColor: palette.accent,
  },
  tag: {
    position: 'absolute',
    top: -space.sm,
    right: space.lg,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: palette.accentFill,
  },
}));
