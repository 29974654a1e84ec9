import { Text as NativeText, type TextProps } from 'react-native';
import { lettering, usePalette, type Ink, type Lettering } from '../theme';

interface Props extends TextProps {
  variant?: Lettering;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props) {
  const palette = usePalette();
  return <NativeText {...props} style={[lettering[variant], { color: palette[ink] }, style]} />;
}
