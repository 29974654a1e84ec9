import Slider from '@react-native-community/slider';
import { LIMITS } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, usePalette } from '@/theme';
import { Chip, ChipRow } from '../Chip';
import { InputFrame, type InputProps } from './InputFrame';

export const PRESETS_KM = [5, 15, 30, 100];

/** The figure follows the thumb, and `onChange` waits for its release. */
export function RadiusSlider({ value, onChange, ...frame }: InputProps<number>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const { min, max } = LIMITS.radiusKm;
  const km = draggedKm ?? value;
  const settle = (chosenKm: number) => {
    setDraggedKm(null);
    onChange(chosenKm);
  };
  return (
    <InputFrame {...frame} aside={t('inputs.kilometres', { km })}>
      <Slider
        aria-label={frame.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={km}
        aria-valuetext={t('inputs.kilometres', { km })}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        onSlidingStart={setDraggedKm}
        // A screen reader moves the thumb without dragging it.
        onValueChange={(movedKm) => (draggedKm === null ? onChange(movedKm) : setDraggedKm(movedKm))}
        onSlidingComplete={settle}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        tapToSeek
        style={styles.slider}
      />
      <ChipRow>
        {PRESETS_KM.map((preset) => (
          <Chip
            key={preset}
            exclusive
            label={t('inputs.kilometres', { km: preset })}
            selected={preset === km}
            onPress={() => settle(preset)}
          />
        ))}
      </ChipRow>
    </InputFrame>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
