import Slider from '@react-native-community/slider';
import { LIMITS } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { TOUCH_TARGET, usePalette } from '@/theme';
import { Chip, ChipRow } from '../Chip';
import { InputFrame, type InputProps } from './InputFrame';

export const PRESETS_KM = [5, 15, 30, 100];
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const adjust = ({ nativeEvent }: AccessibilityActionEvent) =>
    settle(nativeEvent.actionName === 'increment' ? Math.min(km + 1, max) : Math.max(km - 1, min));
  return (
    <InputFrame {...frame} aside={t('inputs.kilometres', { km })}>
      {/* The native slider ignores `aria-` props and speaks a percentage, so screen readers get this view. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={adjust}
        aria-label={frame.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={km}
        aria-valuetext={t('inputs.kilometres', { km })}
      >
        <Slider
          aria-hidden
          importantForAccessibility="no"
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={value}
          onSlidingStart={setDraggedKm}
          // A keyboard moves the thumb without dragging it.
          onValueChange={(movedKm) => (draggedKm === null ? onChange(movedKm) : setDraggedKm(movedKm))}
          onSlidingComplete={settle}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.accent}
          tapToSeek
          style={styles.slider}
        />
      </View>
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
