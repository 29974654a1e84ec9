import { dateText } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { blocksQuery, liftBlock } from '@/api/blocks';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { FailureBanner } from '@/components/FailureBanner';
import { IconNote } from '@/components/IconNote';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RowGroup } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';

function BlockRow({ id, firstName, createdAt }: { id: string; firstName: string; createdAt: string }) {
  const { t } = useTranslation();
  const day = dateText(createdAt, DateTime.local().zoneName, useLocale(), 'withYear');
  const lifting = useMutation({ mutationFn: () => liftBlock(id) });
  return (
    <View role="group" aria-label={firstName} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="subheading">{firstName}</Text>
          <Text variant="small" ink="muted">
            {t('blocks.since', { day })}
          </Text>
        </View>
        <Button label={t('blocks.lift')} busy={lifting.isPending} onPress={lifting.mutate} />
      </View>
      <FailureBanner error={lifting.error} />
    </View>
  );
}

function BlockedPeople() {
  const { t } = useTranslation();
  const query = useQuery(blocksQuery);
  const { data } = query;
  if (!data) return <LoadingOrFailure query={query} />;
  if (data.items.length === 0)
    return <EmptyView icon="blocked" title={t('blocks.empty')} message={t('blocks.emptyHint')} />;
  return (
    <>
      <OfflineBanner />
      <IconNote icon="info" ink="muted" text={t('blocks.hint')} />
      <RowGroup>
        {data.items.map((block) => (
          <BlockRow key={block.id} {...block} />
        ))}
      </RowGroup>
    </>
  );
}

export function BlocksScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('blocks.title')}>
      <BlockedPeople />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
