import { DISCIPLINE_NAMES, epochMs, MINUTE_MS, type Figures, type Outcomes } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { figuresQuery } from '@/api/staff';
import { roughDuration } from '@/certifications/useWaitText';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { space, type Ink } from '@/theme';
import { Columns, DeskScreen, Section, Totals } from './DeskScreen';
import { coveredShareText, WeeklyChart } from './WeeklyChart';

const waitText = (minutes: number | null) => (minutes === null ? '–' : roughDuration(t, minutes));

interface Line {
  label: string;
  detail?: string;
  value: string | number;
  ink?: Ink;
}

function Table({ lines, ...section }: { title: string; ifEmpty?: string; lines: Line[] }) {
  return (
    <Section {...section}>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map(({ label, detail, value, ink }) => (
            <View key={label} accessible style={styles.line}>
              <View style={styles.words}>
                <Text>{label}</Text>
                {detail !== undefined && (
                  <Text variant="small" ink="muted">
                    {detail}
                  </Text>
                )}
              </View>
              <Text variant="subheading" ink={ink}>
                {value}
              </Text>
            </View>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const uncoveredLine = (label: string, { uncovered, posted }: Outcomes): Line => ({
  label,
  value: t('figures.outOf', { uncovered, posted }),
});

function AllFigures({ weeks, queue, mail, ...figures }: Figures) {
  const locale = useLocale();
  const now = useNow();
  const total = (outcome: keyof Outcomes) => weeks.reduce((sum, week) => sum + week[outcome], 0);
  const queueMinutes = queue.oldestAt === null ? null : (epochMs(now) - epochMs(queue.oldestAt)) / MINUTE_MS;
  return (
    <>
      <Section title={t('figures.period', { weeks: weeks.length })}>
        <Card>
          <Totals
            items={[
              { label: t('figures.postedTotal'), value: total('posted') },
              {
                label: t('figures.share'),
                value: coveredShareText({ covered: total('covered'), uncovered: total('uncovered') }, locale),
              },
              { label: t('figures.median'), value: waitText(figures.medianMinutesToCover) },
            ]}
          />
        </Card>
        <WeeklyChart weeks={weeks} />
        <Text variant="caption" ink="muted">
          {t('figures.method')}
        </Text>
      </Section>
      <Columns>
        <Table
          title={t('figures.towns')}
          ifEmpty={t('figures.noneUncovered')}
          lines={figures.uncoveredTowns.map((town) => uncoveredLine(town.city, town))}
        />
        <Table
          title={t('figures.disciplines')}
          ifEmpty={t('figures.noneUncovered')}
          lines={figures.uncoveredDisciplines.map((row) =>
            uncoveredLine(DISCIPLINE_NAMES[locale][row.discipline], row),
          )}
        />
      </Columns>
      <Columns>
        <Table
          title={t('figures.waiting')}
          lines={[
            { label: t('figures.documents'), value: queue.documentCount },
            { label: t('figures.oldestDocument'), value: waitText(queueMinutes) },
            { label: t('figures.mailWaiting'), value: mail.waiting },
            {
              label: t('figures.mailFailing'),
              value: mail.failing,
              ink: mail.failing > 0 ? 'danger' : 'text',
            },
          ]}
        />
        <Table
          title={t('figures.fallbacks')}
          ifEmpty={t('figures.noFallback')}
          lines={figures.townFallbacks.map(({ department, towns, requestCount, hasStreets }) => ({
            label: t('figures.department', { department, towns: towns.join(', ') }),
            detail: t(hasStreets ? 'figures.streetsLoaded' : 'figures.streetsMissing'),
            value: requestCount,
          }))}
        />
      </Columns>
    </>
  );
}

export function FiguresScreen() {
  return (
    <DeskScreen title={t('figures.title')} query={useQuery(figuresQuery)}>
      {(figures) => <AllFigures {...figures} />}
    </DeskScreen>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
