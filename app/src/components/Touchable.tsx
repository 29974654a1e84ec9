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
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: a button unless told otherwise, with the platform's pressed state. */
export function Touchable({ role = 'button', onPress, children, ...props }: Props) {
  // These stay where they are, and a second tap is how the first is undone.
  const toggles = role === 'checkbox' || role === 'switch';
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      onPress={toggles ? () => onPress() : singleTap(onPress)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
