import { DISCIPLINE_NAMES, type Discipline } from '@releve/core';
import { useLocale } from '@/stores/language';
import { usePalette, washOf } from '@/theme';
import { ColouredPill } from './Pill';

export function DisciplinePill({ discipline }: { discipline: Discipline }) {
  const locale = useLocale();
  const colour = usePalette().disciplines[discipline];
  return (
    <ColouredPill label={DISCIPLINE_NAMES[locale][discipline]} colour={colour} ground={washOf(colour)} />
  );
}
