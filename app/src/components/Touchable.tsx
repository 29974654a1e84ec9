import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { singleTap } from './DoubleTapShield';

interface Props extends Pick<
  PressableProps,
  | 'role'
  | 'testID'
  | 'accessibilityHint'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-busy'
  | 'aria-valuetext'
> {
  onPress: () => void;
  /** It stays where it is and every tap counts, however quick, as on a checkbox or a stepper. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: a button unless told otherwise, with the platform's pressed state. */
export function Touchable({
  role = 'button',
  repeats = role === 'checkbox' || role === 'switch',
  onPress,
  children,
  ...props
}: Props) {
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      onPress={repeats ? () => onPress() : singleTap(onPress)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
