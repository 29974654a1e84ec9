import { useNavigation } from '@react-navigation/native';
import { dayIn, DISCIPLINE_NAMES, endOf, hoursText, type Commitment } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { myCoversQuery } from '@/api/requests';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LinkButton } from '@/requests/LinkButton';
import { directionsUrl } from '@/requests/links';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { corners, space, themedStyles, TOUCH_TARGET } from '@/theme';

/** The covers that have yet to end, and the first of them if its day has come at the venue. */
export function useUpcomingCovers() {
  const now = useNow();
  const covers = useMe().commitments.filter((held) => held.kind === 'cover' && endOf(held) > now);
  const [next] = covers;
  const isToday = next && dayIn(next.startsAt, next.timeZone) <= dayIn(now, next.timeZone);
  return { count: covers.length, today: isToday ? next : undefined };
}

export function NextCover({ cover }: { cover: Commitment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useNavigation();
  // The account has no address. My covers does, and is stored for use offline.
  const detail = useInfiniteQuery(myCoversQuery('upcoming')).data?.find(({ id }) => id === cover.id);
  return (
    <View style={styles.row}>
      <Touchable style={styles.words} onPress={() => navigation.navigate('Request', { id: cover.id })}>
        <Text variant="heading" ink="onFill">
          {hoursText(cover, locale)}
        </Text>
        <Text variant="small" ink="onFill">
          {DISCIPLINE_NAMES[locale][cover.discipline]} · {cover.venueName}
        </Text>
      </Touchable>
      {detail && (
        <View style={styles.directions}>
          <LinkButton icon="directions" label={t('browse.directions')} url={directionsUrl(detail)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minHeight: TOUCH_TARGET },
  directions: { maxWidth: '100%', borderRadius: corners.control, backgroundColor: palette.surface },
}));
