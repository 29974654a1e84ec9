import { useNavigation } from '@react-navigation/native';
import { DISCIPLINE_NAMES, type Report } from '@releve/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { closeReport, reportsQuery } from '@/api/staff';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { FailureBanner } from '@/components/FailureBanner';
import { Icon } from '@/components/Icon';
import { IconNote } from '@/components/IconNote';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDeskWidth } from '@/components/useDeskWidth';
import { useLocale } from '@/stores/language';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';
import { fullName } from '@/utils/fullName';
import { whenText } from '@/utils/requestText';
import { momentText } from '@/utils/timeText';
import { ActionButton } from './ActionButton';

function QuotedRequest({ request }: { request: NonNullable<Report['request']> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { title, venueName, venueAddress, city, notes } = request;
  const lines = [title, venueName, venueAddress, !venueAddress.includes(city) && city, notes];
  return (
    <View style={useStyles().quote}>
      <Text variant="label">{`${DISCIPLINE_NAMES[locale][request.discipline]} · ${whenText(request, locale)}`}</Text>
      {request.removed ? (
        <IconNote icon="blocked" ink="danger" text={t('staff.remove.done')} />
      ) : (
        <Text selectable variant="small" ink="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
      )}
    </View>
  );
}

function MemberLink({ label, member }: { label: string; member: Report['reporter'] }) {
  const navigation = useNavigation();
  const styles = useStyles();
  if (!member) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Member', { id: member.id })} style={styles.member}>
      <View style={styles.shrinks}>
        <Text variant="caption" ink="muted">
          {label}
        </Text>
        <Text variant="label" ink="accent">
          {fullName(member)}
        </Text>
      </View>
      <Icon name="chevron" size={16} />
    </Touchable>
  );
}

function ReportCard({
  item: { id, kind, reason, reporter, reported, request, createdAt },
}: {
  item: Report;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const closing = useMutation({ mutationFn: () => closeReport(id) });
  return (
    <Card>
      <View style={[styles.row, styles.apart]}>
        <Pill label={t(`staff.reports.kinds.${kind}`)} />
        <Text variant="caption" ink="muted">
          {momentText(createdAt, locale)}
        </Text>
      </View>
      <Text selectable>{reason}</Text>
      {request && <QuotedRequest request={request} />}
      <View style={styles.row}>
        <MemberLink label={t('staff.reports.about')} member={reported} />
        <MemberLink label={t('staff.reports.from')} member={reporter} />
      </View>
      <FailureBanner error={closing.error} />
      <View style={[styles.row, styles.actions]}>
        {request && !request.removed && <ActionButton kind="remove" id={request.id} />}
        <Button
          icon="check"
          label={t('staff.reports.close')}
          busy={closing.isPending}
          onPress={() => closing.mutate()}
        />
      </View>
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  useDeskWidth();
  return (
    <Screen title={t('staff.reports.title')}>
      <PagedList
        query={useInfiniteQuery(reportsQuery)}
        Row={ReportCard}
        empty={
          <EmptyView icon="report" title={t('staff.reports.empty')} message={t('staff.reports.emptyHint')} />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between' },
  actions: {
    justifyContent: 'flex-end',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  quote: { gap: space.xs, paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: palette.outline },
  member: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.md,
  },
  shrinks: { flexShrink: 1 },
}));
