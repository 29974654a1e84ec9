import type { Place } from '@releve/core';
import { useEffect, useRef, useState } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';
import { Icon } from '../Icon';
import { RowGroup } from '../Rows';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useField, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { usePlaceSuggestions, useResolvedPlace } from './placeLookups';
import { TextBox } from './TextBox';
import type { TypedAddress } from './typedAddress';

export function AddressField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, FieldPathByValue<Values, TypedAddress>, Parsed> & { label: string; hint?: string }) {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, error: fieldError } = useField({ control, name });
  const textInput = useRef<TextInput>(null);
  const { text, place }: TypedAddress = value;
  // An address that the form came with needs no looking up.
  const [hasTyped, setHasTyped] = useState(false);
  const [hasLeft, setHasLeft] = useState(false);
  const unplaced = hasTyped && !place ? text : '';
  const suggestions = usePlaceSuggestions(unplaced);

  // Free text is placed as soon as the field is left, so that the form can say where before it is sent.
  const { found, fault } = useResolvedPlace(hasLeft ? unplaced : '');
  useEffect(() => {
    if (found) onChange({ text, place: found });
  }, [found, text, onChange]);

  const error = fault ? t(`fields.${fault}`) : fieldError;
  function placement() {
    if (place?.precision === 'town') {
      // For a town typed alone, show the label: its department tells towns of the same name apart.
      const isTownAlone = place.label !== text && place.label.startsWith(`${place.city} (`);
      return t('inputs.townCentre', { city: isTownAlone ? place.label : place.city });
    }
    return place && place.label !== text ? t('inputs.placedAt', { label: place.label }) : hint;
  }

  const type = (typed: string) => {
    setHasTyped(true);
    setHasLeft(false);
    onChange({ text: typed, place: null });
  };
  const choose = (chosen: Place) => {
    Keyboard.dismiss();
    onChange({ text: chosen.label, place: chosen });
  };

  return (
    <>
      <InputFrame ref={ref} textInput={textInput} label={label} hint={placement()} error={error}>
        <TextBox
          ref={textInput}
          label={label}
          value={text}
          onChangeText={type}
          onBlur={() => {
            onBlur();
            setHasLeft(true);
          }}
          invalid={error !== undefined}
          placeholder={t('inputs.addressPlaceholder')}
          autoComplete="off"
          autoCorrect={false}
        />
      </InputFrame>
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label={t('inputs.suggestions')}
          onFocus={() => setHasLeft(false)}
          onBlur={() => setHasLeft(true)}
        >
          <RowGroup>
            {suggestions.map((suggestion) => (
              <Touchable
                key={`${suggestion.label} ${suggestion.lat}`}
                onPress={() => choose(suggestion)}
                style={styles.suggestion}
              >
                <Icon name="address" ink="accent" weight="duotone" />
                <Text style={styles.words}>{suggestion.label}</Text>
              </Touchable>
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
