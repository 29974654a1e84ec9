import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { themedStyles } from '@/theme';

const HIGHEST_SHOWN = 99;

/** A number on the corner of an icon. Screen readers get it from the control's own label. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <Badge size={18} style={styles.count}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Badge>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  count: { backgroundColor: palette.accentFill, color: palette.onFill, fontSize: 11 },
}));
