import { useNavigation } from '@react-navigation/native';
import { payText } from '@releve/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DisciplinePill } from '../../components/DisciplinePill';
import { Text } from '../../components/Text';
import { rememberDetail } from '../../live/staleData';
import { useLocale } from '../../stores/language';
import { space, usePalette } from '../../theme';
import { awayText, whenText } from '../../utils/classText';
import { isDetailed, type KnownClass } from './standing';

interface Props {
  card: KnownClass;
  /** Beside the discipline's pill. */
  status?: ReactNode;
  /** Under the part that opens the class, so it may hold buttons. */
  children?: ReactNode;
}

export function ClassCard({ card, status, children }: Props) {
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
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="subheading" numberOfLines={2}>
            {card.venueName}
          </Text>
          <Text variant="small">{whenText(card, locale)}</Text>
          <Text variant="small" ink="muted">
            {card.city} · {awayText(card, locale)}
          </Text>
        </View>
        <Text variant="title" style={styles.pay}>
          {payText(card.payCents, locale)}
        </Text>
      </View>
      <View style={styles.pills}>
        <DisciplinePill discipline={card.discipline} />
        {status}
      </View>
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
  summary: { paddingVertical: space.md },
  unframed: { borderWidth: 0 },
  frame: { padding: 0, gap: 0 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1 },
  pay: { fontSize: 18, lineHeight: 24 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  below: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
