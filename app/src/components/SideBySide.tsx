import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/theme';

/** Equal columns, which stack when each cannot have `minWidth`. */
export function SideBySide({ minWidth = 130, children }: { minWidth?: number; children: ReactNode }) {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
});
