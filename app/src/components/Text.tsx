import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, usePalette, type Ink, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props) {
  const palette = usePalette();
  return <NativeText {...props} style={[textStyles[variant], { color: palette[ink] }, style]} />;
}
