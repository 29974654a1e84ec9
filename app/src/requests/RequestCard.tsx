import { useNavigation } from '@react-navigation/native';
import { payText } from '@releve/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { rememberDetail } from '@/api/requests';
import { Card } from '@/components/Card';
import { DisciplinePill } from '@/components/DisciplinePill';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space, usePalette } from '@/theme';
import { awayText, whenText } from '@/utils/requestText';
import { isDetailed, type KnownRequest } from './shownStatus';

interface Props {
  card: KnownRequest;
  /** Beside the discipline's pill. */
  status?: ReactNode;
  /** A last line. */
  note?: ReactNode;
  /** Under the part that opens the class, so it may hold buttons. */
  children?: ReactNode;
}

export function RequestCard({ card, status, note, children }: Props) {
  const locale = useLocale();
  const palette = usePalette();
  const navigation = useNavigation();

  function open() {
    if (isDetailed(card)) rememberDetail(card);
    navigation.navigate('Request', { id: card.id });
  }

  const summary = (
    <Card
      testID="class-card"
      edge={palette.disciplines[card.discipline]}
      onPress={open}
      style={[styles.summary, children !== undefined && styles.unframed]}
    >
      <View style={styles.line}>
        <Text variant="subheading" numberOfLines={2} style={styles.words}>
          {card.venueName}
        </Text>
        <Text variant="title" style={styles.pay}>
          {payText(card.payCents, locale)}
        </Text>
      </View>
      <Text variant="small">{whenText(card, locale)}</Text>
      <View style={styles.wrapping}>
        <Text variant="small" ink="muted" style={styles.place}>
          {card.city} · {awayText(card, locale)}
        </Text>
        <View style={styles.wrapping}>
          {status}
          <DisciplinePill discipline={card.discipline} />
        </View>
      </View>
      {note}
    </Card>
  );

  if (children === undefined) return summary;
  return (
    <Card style={styles.frame}>
      {summary}
      <View style={styles.below}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingVertical: space.md },
  unframed: { borderWidth: 0 },
  frame: { padding: 0, gap: 0 },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, alignSelf: 'center' },
  wrapping: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  place: { flexGrow: 1, flexShrink: 1 },
  pay: { fontSize: 18, lineHeight: 24 },
  below: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
