import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { CONTROL_HEIGHT, corners, space, TOUCH_TARGET, usePalette } from '@/theme';
import { IconAction } from '../IconAction';

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> {
  label: string;
}

/** The bare box of a text field. A secret one has an eye that shows what was typed. */
export function TextBox({
  label,
  invalid,
  secureTextEntry = false,
  ...props
}: TextBoxProps & { invalid: boolean; ref: Ref<NativeTextInput> }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View>
      <TextInput
        {...props}
        mode="outlined"
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        secureTextEntry={secureTextEntry && !isRevealed}
        placeholderTextColor={palette.muted}
        outlineStyle={styles.outline}
        contentStyle={[secureTextEntry && styles.clearOfEye, props.multiline && styles.lines]}
        style={props.multiline ? styles.paragraph : styles.line}
      />
      {secureTextEntry && (
        <View style={styles.eye}>
          <IconAction
            icon={isRevealed ? 'hide' : 'show'}
            ink="muted"
            label={t(isRevealed ? 'inputs.hidePassword' : 'inputs.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: corners.control },
  line: { height: CONTROL_HEIGHT },
  paragraph: { minHeight: 2 * CONTROL_HEIGHT },
  lines: { paddingTop: space.md, paddingBottom: space.md },
  clearOfEye: { paddingRight: TOUCH_TARGET },
  eye: { position: 'absolute', top: 2, right: 2 },
});
