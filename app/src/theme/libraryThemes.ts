import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palettes';
import { textStyles } from './textStyles';

// Each font file holds one weight, and asking for another makes Android fall back to the system's font.
const asBundled = { fontWeight: 'normal', letterSpacing: 0 } as const;

export function paperThemeOf(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: {
        bodyLarge: { ...textStyles.body, ...asBundled },
        labelLarge: { ...textStyles.label, ...asBundled },
        labelSmall: { ...textStyles.label, ...asBundled },
      },
    }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      error: palette.danger,
      background: palette.surface,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.line,
      backdrop: palette.scrim,
    },
  };
}

export const navigationThemeOf = (palette: Palette): Theme => ({
  ...DefaultTheme,
  dark: palette.isDark,
  colors: { ...DefaultTheme.colors, background: palette.ground, card: palette.surface },
});
