import { View } from 'react-native';
import { usePalette, type Ink } from '@/theme';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
}

/** Icons are decoration: the text or label beside one carries its meaning. */
export function Icon({ name, size = 20, ink = 'muted', weight = 'regular' }: Props) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={usePalette()[ink]} weight={weight} />
    </View>
  );
}
