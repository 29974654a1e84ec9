import { DISCIPLINE_NAMES, DISCIPLINES, type Discipline } from '@releve/core';
import { View } from 'react-native';
import { useLocale } from '@/stores/language';
import { Chip, ChipRow } from '../Chip';
import { InputFrame, type InputProps } from './InputFrame';

type Props = InputProps<readonly Discipline[], Discipline[]> & { single?: boolean };

export function DisciplinePicker({ value, onChange, single = false, ...frame }: Props) {
  const names = DISCIPLINE_NAMES[useLocale()];
  const toggled = (tapped: Discipline) =>
    DISCIPLINES.filter((discipline) => value.includes(discipline) !== (discipline === tapped));
  return (
    <InputFrame {...frame}>
      <View role={single ? 'radiogroup' : 'group'} aria-label={frame.label}>
        <ChipRow>
          {DISCIPLINES.map((discipline) => (
            <Chip
              key={discipline}
              label={names[discipline]}
              selected={value.includes(discipline)}
              exclusive={single}
              onPress={() => onChange(single ? [discipline] : toggled(discipline))}
            />
          ))}
        </ChipRow>
      </View>
    </InputFrame>
  );
}
