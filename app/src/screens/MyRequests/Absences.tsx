import { dayText, type BatchProgress } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cancelOpenRequests, myBatchesQuery } from '@/api/batches';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { IconNote } from '@/components/IconNote';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { corners, space, themedStyles } from '@/theme';

function CancelOpenRequests({ batch }: { batch: BatchProgress }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const cancelling = useMutation({ mutationFn: cancelOpenRequests, onSuccess: () => setAsking(false) });
  const count = batch.openIds.length;
  return (
    <View style={useStyles().action}>
      <Button
        kind="text"
        tone="danger"
        label={t('away.cancel.action', { count })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          visible
          title={t('away.cancel.title', { count })}
          message={t('away.cancel.message')}
          confirm={{
            label: t('away.cancel.confirm', { count }),
            tone: 'danger',
            busy: cancelling.isPending,
            onPress: () => cancelling.mutate(batch),
          }}
          cancelLabel={t('away.cancel.keep')}
          onDismiss={() => {
            setAsking(false);
            cancelling.reset();
          }}
        >
          <FailureBanner error={cancelling.error} />
        </Dialog>
      )}
    </View>
  );
}

function AbsenceCard({ batch }: { batch: BatchProgress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { coveredCount, classCount, firstDay, lastDay } = batch;
  const [from, to] = [firstDay, lastDay].map((day) => dayText(day, locale, 'short'));
  return (
    <Card>
      <IconNote icon="away" ink="muted" text={t(from === to ? 'away.day' : 'away.days', { from, to })} />
      <Text variant="heading" ink={coveredCount === classCount ? 'success' : 'text'}>
        {t('away.progress', { count: coveredCount, total: classCount })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.covered, { width: `${(100 * coveredCount) / classCount}%` }]} />
      </View>
      {batch.openIds.length > 0 && <CancelOpenRequests batch={batch} />}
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
