import { placeSchema, type Place } from '@releve/core';
import { useEffect, useRef, useState } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { RowGroup } from '../Rows';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useField, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { usePlaceSuggestions, useResolvedPlace } from './placeLookups';
import { TextBox } from './TextBox';
import type { TypedAddress } from './typedAddress';

const SUGGESTIONS_SHOWN = 5;

function Choice({
  icon,
  label,
  note,
  onPress,
}: {
  icon: IconName;
  label: string;
  note?: string;
  onPress: () => void;
}) {
  return (
    <Touchable onPress={onPress} style={styles.suggestion}>
      <Icon name={icon} ink="accent" weight="duotone" />
      <View style={styles.words}>
        <Text>{label}</Text>
        {note !== undefined && (
          <Text variant="small" ink="muted">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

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
  const suggested = usePlaceSuggestions(!place && (hasTyped || fieldError) ? text : '');

  // Free text is placed as soon as the field is left, so that the form can say where before it is sent.
  const { found, unconfirmed, fault } = useResolvedPlace(place ? '' : text, hasTyped && hasLeft);
  useEffect(() => {
    if (found) onChange({ text, place: found });
  }, [found, text, onChange]);

  const suggestions = (unconfirmed?.corrections ?? suggested).slice(0, SUGGESTIONS_SHOWN);
  const doubt = unconfirmed ? 'address_unconfirmed' : fault;
  const error = doubt ? t(`fields.${doubt}`) : fieldError;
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
              <Choice
                key={`${suggestion.label} ${suggestion.lat}`}
                icon="address"
                label={suggestion.label}
                onPress={() => choose(suggestion)}
              />
            ))}
            {unconfirmed && (
              <Choice
                icon="edit"
                label={t('inputs.keepTyped')}
                note={t('inputs.townCentre', { city: unconfirmed.city })}
                onPress={() => choose(placeSchema.parse(unconfirmed))}
              />
            )}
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
