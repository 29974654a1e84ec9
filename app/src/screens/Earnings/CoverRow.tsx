import { useNavigation } from '@react-navigation/native';
import { DISCIPLINE_NAMES, endOf, payText, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaidMark } from '@/api/earnings';
import { FailureBanner } from '@/components/FailureBanner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { corners, space, usePalette } from '@/theme';
import { capitalised, requestLine } from '@/utils/requestText';
import { dateLabel } from '@/utils/timeText';

interface Props {
  cover: RequestDetail;
  /** Called when its tick is tapped, and again with the cover as saved. */
  onMark?: (cover: RequestDetail) => void;
}

export function CoverRow({ cover, onMark }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { disciplines } = usePalette();
  const navigation = useNavigation();
  const mark = usePaidMark(cover.id, onMark);
  const isPaid = mark.isPending ? mark.variables : cover.paidAt !== null;
  const isUpcoming = useNow() < endOf(cover);
  const day = capitalised(dateLabel(cover.startsAt, cover.timeZone, locale, 'short'));

  const toggle = () => {
    onMark?.(cover);
    mark.mutate(!isPaid);
  };

  return (
    <View>
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate('Request', { id: cover.id })} style={styles.facts}>
          <View style={[styles.edge, { backgroundColor: disciplines[cover.discipline] }]} />
          <View style={styles.words}>
            <Text variant="subheading">{cover.venueName}</Text>
            <Text variant="small" ink="muted">
              {day} · {DISCIPLINE_NAMES[locale][cover.discipline]}
              {isUpcoming && ` · ${t('earnings.upcoming')}`}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isPaid}
          aria-label={t('earnings.paidMark', {
            line: `${payText(cover.payCents, locale)} · ${requestLine(cover, locale)}`,
          })}
          onPress={toggle}
          style={styles.mark}
        >
          <Text variant="subheading">{payText(cover.payCents, locale)}</Text>
          <View style={styles.tick}>
            <Text variant="small" ink={isPaid ? 'success' : 'muted'}>
              {t('earnings.paid')}
            </Text>
            <Icon
              name={isPaid ? 'ticked' : 'unticked'}
              size={22}
              ink={isPaid ? 'success' : 'accent'}
              weight={isPaid ? 'fill' : 'regular'}
            />
          </View>
        </Touchable>
      </View>
      {mark.isError && mark.variables !== isPaid && (
        <View style={styles.failure}>
          <FailureBanner error={mark.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  facts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
  },
  edge: { alignSelf: 'stretch', width: space.xs, borderRadius: corners.round },
  words: { flex: 1 },
  mark: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  failure: { padding: space.sm, paddingTop: 0 },
});
