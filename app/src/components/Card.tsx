import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corners, space, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  /** The colour of the bar down its left side. */
  edge?: string;
  onPress?: () => void;
  /** What a screen reader says for a card that can be tapped, in place of its text. */
  label?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ edge, onPress, label, testID, style, children }: Props) {
  const styles = useStyles();
  const frame = { testID, style: [styles.card, edge !== undefined && styles.edged, style] };
  const content = (
    <>
      {edge !== undefined && <View style={[styles.edge, { backgroundColor: edge }]} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...frame} aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  edged: { paddingLeft: space.xl },
  edge: {
    position: 'absolute',
    top: space.lg,
    bottom: space.lg,
    left: space.sm,
    width: space.xs,
    borderRadius: corners.round,
  },
}));
