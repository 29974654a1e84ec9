import { StyleSheet } from 'react-native';
import { corners, TOUCH_TARGET, type Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  repeats?: boolean;
  ink?: Ink;
}

export function IconAction({ icon, label, ink = 'accent', ...press }: Props) {
  return (
    <Touchable aria-label={label} {...press} style={styles.target}>
      <Icon name={icon} size={24} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
