import { dayText, type BatchProgress } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cancelOpenRequests, myBatchesQuery } from '@/api/batches';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { IconNote } from '@/components/IconNote';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { corners, space, themedStyles } from '@/theme';

function DaysAway({ batch: { firstDay, lastDay } }: { batch: BatchProgress }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [from, to] = [firstDay, lastDay].map((day) => dayText(day, locale, 'short'));
  return <IconNote icon="away" ink="muted" text={t(from === to ? 'away.day' : 'away.days', { from, to })} />;
}

/** Follows the absence while the question is open, and says so when a class is taken meanwhile. */
function CancelDialog({ batch, onClose }: { batch: BatchProgress; onClose: () => void }) {
  const { t } = useTranslation();
  const [asked] = useState(batch);
  const cancelling = useMutation({ mutationFn: cancelOpenRequests, onSuccess: onClose });
  const count = batch.openIds.length;
  const question = {
    title: t('away.cancel.title', { count }),
    confirm: {
      label: t('away.cancel.confirm', { count }),
      tone: 'danger',
      busy: cancelling.isPending,
      onPress: () => cancelling.mutate(batch),
    },
    cancelLabel: t('away.cancel.keep'),
  } as const;
  return (
    <Dialog
      visible
      {...(count > 0 ? question : { title: t('away.cancel.noneLeft'), cancelLabel: t('common.close') })}
      message={t('away.cancel.message')}
      onDismiss={onClose}
    >
      <DaysAway batch={batch} />
      {batch.coveredCount > asked.coveredCount && <Banner tone="warning" message={t('away.cancel.taken')} />}
      {count > 0 && <FailureBanner error={cancelling.error} />}
    </Dialog>
  );
}

function AbsenceCard({ batch }: { batch: BatchProgress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAsking, setAsking] = useState(false);
  const { openIds, coveredCount, classCount } = batch;
  return (
    <Card>
      <DaysAway batch={batch} />
      <Text variant="heading" ink={coveredCount === classCount ? 'success' : 'text'}>
        {t('away.progress', { count: coveredCount, total: classCount })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.covered, { width: `${(100 * coveredCount) / classCount}%` }]} />
      </View>
      {openIds.length > 0 && (
        <View style={styles.action}>
          <Button
            kind="text"
            tone="muted"
            label={t('away.cancel.action', { count: openIds.length })}
            onPress={() => setAsking(true)}
          />
        </View>
      )}
      {isAsking && <CancelDialog batch={batch} onClose={() => setAsking(false)} />}
    </Card>
  );
}

/** How far each absence has got. A failure shows nothing here, since the list beneath reports its own. */
export function Absences() {
  const { data } = useQuery(myBatchesQuery);
  return data?.items.map((batch) => <AbsenceCard key={batch.id} batch={batch} />);
}

const useStyles = themedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: corners.round, backgroundColor: palette.line },
  covered: { height: space.sm, borderRadius: corners.round, backgroundColor: palette.success },
  action: { alignItems: 'flex-start', marginHorizontal: -space.md, marginBottom: -space.sm },
}));
