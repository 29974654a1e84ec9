import type { Availability } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Rows';
import { DaySheet } from './DaySheet';
import { extentOf, hoursOn, nameKeyOf, rangeText, type Weekday } from './week';

export function DayRow({ weekday, availability }: { weekday: Weekday; availability: Availability }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [saves, setSaves] = useState(0);
  const hours = hoursOn(weekday, availability.slots);
  const extent = extentOf(hours);
  const ranges = hours.map(rangeText).join(', ');

  return (
    <>
      <LinkRow
        icon="clock"
        tone={extent === 'never' ? 'neutral' : 'accent'}
        label={t(nameKeyOf(weekday))}
        detail={extent === 'someHours' ? ranges : t(`availability.${extent}`)}
        onPress={() => setIsOpen(true)}
      />
      {/* A closed sheet keeps its draft, until it is saved or the day changes by other means. */}
      <DaySheet
        key={`${saves} ${ranges}`}
        weekday={weekday}
        availability={availability}
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        onSaved={() => {
          setIsOpen(false);
          setSaves(saves + 1);
        }}
      />
    </>
  );
}
