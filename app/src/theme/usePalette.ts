import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palettes';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** Builds a style sheet for each palette, once, and returns the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
) {
  const dark = StyleSheet.create(build(DARK));
  const light = StyleSheet.create(build(LIGHT));
  return function useStyles(): Sheet {
    return usePalette().isDark ? dark : light;
  };
}
