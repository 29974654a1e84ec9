import { daySchema, LIMITS, shiftDay, type Day } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { DayInput } from '@/components/form/DayInput';
import { Segments } from '@/components/Segments';
import { SideBySide } from '@/components/SideBySide';

const KINDS = ['today', 'tomorrow', 'dates'] as const;

export interface Period {
  kind: (typeof KINDS)[number];
  from: Day;
  to: Day;
}

const isDay = (text: string) => daySchema.safeParse(text).success;
const later = (a: Day, b: Day) => (a > b ? a : b);

/** The days to list, or null until they are chosen. It stops a week into those that are too far to post. */
export function daysOf({ kind, from, to }: Period, today: Day) {
  if (kind !== 'dates') {
    const day = kind === 'today' ? today : shiftDay(today, 1);
    return { from: day, to: day };
  }
  if (!isDay(from) || !isDay(to) || to < from) return null;
  const lastListed = shiftDay(later(from, shiftDay(today, LIMITS.maxLeadDays)), 7);
  return { from: later(from, today), to: to < lastListed ? to : lastListed };
}

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  today: Day;
}

export function PeriodPicker({ value, onChange, today }: Props) {
  const { t } = useTranslation();
  const { kind, from, to } = value;
  const labels = { today: t('common.today'), tomorrow: t('common.tomorrow'), dates: t('away.dates') };
  return (
    <>
      <Segments
        label={t('away.when')}
        options={KINDS.map((option) => ({ value: option, label: labels[option] }))}
        value={kind}
        onChange={(chosen) => onChange({ ...value, kind: chosen })}
      />
      {kind === 'dates' && (
        <SideBySide minWidth={160}>
          <DayInput
            label={t('away.from')}
            min={today}
            value={from}
            onChange={(day) => onChange({ ...value, from: day })}
          />
          <DayInput
            label={t('away.to')}
            min={later(from, today)}
            value={to}
            onChange={(day) => onChange({ ...value, to: day })}
            error={isDay(to) && to < from ? t('fields.ends_before_start') : undefined}
          />
        </SideBySide>
      )}
    </>
  );
}
