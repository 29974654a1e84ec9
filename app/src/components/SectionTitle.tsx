import { View } from 'react-native';
import { corners, space, themedStyles } from '@/theme';
import { Text } from './Text';

export function SectionTitle({ title, aside }: { title: string; aside?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tick} />
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="small" ink="muted">
          {aside}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  tick: { width: space.xs, height: space.lg, borderRadius: corners.round, backgroundColor: palette.tick },
  title: { flex: 1 },
}));
