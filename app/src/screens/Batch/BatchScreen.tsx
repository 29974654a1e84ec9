import { hoursText, payText, type Card } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { batchCardsQuery } from '@/api/batches';
import { markBatchSeen } from '@/api/notifications';
import { refreshMeAndRequests } from '@/api/requests';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScheduleRow } from '@/components/ScheduleRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { StackProps } from '@/navigation/routes';
import { DayList } from '@/requests/DayList';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { awayText, requestLine } from '@/utils/requestText';
import { claimEach, type ClaimResult } from './claimEach';
import { ClaimResults } from './ClaimResults';
import { useOffers } from './useOffers';

/** A tick is for the version that was on show, so a class that changes under it comes unticked. */
function useTicks(coverable: Card[]) {
  const [versions, setVersions] = useState<Record<string, number | undefined>>({});
  return {
    ticked: coverable.filter(({ id, version }) => versions[id] === version),
    hasLostOne: coverable.some(({ id, version }) => (versions[id] ?? version) !== version),
    toggle: ({ id, version }: Card) =>
      setVersions((held) => ({ ...held, [id]: held[id] === version ? undefined : version })),
    tickOnly: (cards: Card[]) =>
      setVersions(Object.fromEntries(cards.map(({ id, version }) => [id, version]))),
  };
}

function Batch({ navigation, route }: StackProps<'Batch'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useOnline();
  const query = useQuery(batchCardsQuery(route.params.id));
  const { data } = query;
  const offers = useOffers(data?.items);
  const coverable = offers.filter(({ canCover }) => canCover).map(({ card }) => card);
  const { ticked, hasLostOne, toggle, tickOnly } = useTicks(coverable);
  const [results, setResults] = useState<ClaimResult[]>();
  const claiming = useMutation({
    mutationFn: claimEach,
    onSuccess: (settled) => {
      setResults(settled);
      tickOnly([]);
      refreshMeAndRequests();
    },
  });

  useEffect(() => {
    if (isOnline) markBatchSeen(route.params.id).catch(() => undefined);
  }, [route.params.id, isOnline]);

  if (results) {
    return (
      <ClaimResults
        results={results}
        isRetrying={claiming.isPending}
        onRetry={() => claiming.mutate(results)}
        onBackToList={() => setResults(undefined)}
      />
    );
  }
  if (!data) {
    return (
      <Screen title={t('batch.title')}>
        <LoadingOrFailure query={query} />
      </Screen>
    );
  }

  const isAllTicked = ticked.length === coverable.length;
  const pay = payText(
    ticked.reduce((sum, { payCents }) => sum + payCents, 0),
    locale,
  );
  return (
    <Screen
      title={t('batch.title')}
      footer={
        (offers.length > 0 || claiming.isPending) && (
          <>
            {hasLostOne && <Banner tone="warning" message={t('batch.changed')} />}
            <OfflineBanner message={t('request.why.offline')} />
            <MainButton
              label={
                ticked.length > 0 ? t('batch.cover', { count: ticked.length, pay }) : t('batch.nothingTicked')
              }
              busy={claiming.isPending}
              disabled={!isOnline || ticked.length === 0}
              onPress={() => claiming.mutate(ticked.map((card) => ({ card, outcome: 'unsent' })))}
            />
          </>
        )
      }
    >
      <DayList
        items={offers}
        renderRow={({ card, canCover, note }) => (
          <ScheduleRow
            key={card.id}
            item={card}
            when={hoursText(card, locale)}
            distance={awayText(card, locale)}
            note={note}
            ticked={ticked.includes(card)}
            onPress={canCover ? () => toggle(card) : undefined}
            action={{
              icon: 'chevron',
              label: t('batch.open', {
                pay: payText(card.payCents, locale),
                line: requestLine(card, locale),
              }),
              onPress: () => navigation.navigate('Request', { id: card.id }),
            }}
          />
        )}
        header={
          coverable.length > 1 && (
            <View style={styles.header}>
              <Text variant="small" ink="muted" style={styles.hint}>
                {t('batch.hint')}
              </Text>
              <Button
                label={t(isAllTicked ? 'batch.untickAll' : 'batch.tickAll')}
                onPress={() => tickOnly(isAllTicked ? [] : coverable)}
              />
            </View>
          )
        }
        empty={
          <EmptyView icon="covers" title={t('batch.empty')} message={t('batch.emptyHint')}>
            <Button
              label={t('myRequests.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}

/** Another batch's alert may be tapped while this screen is open. */
export const BatchScreen = (props: StackProps<'Batch'>) => <Batch key={props.route.params.id} {...props} />;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { flex: 1 },
});
