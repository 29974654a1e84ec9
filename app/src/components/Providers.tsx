import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { DESK_WIDTH, PHONE_WIDTH, themedStyles, usePalette } from '@/theme';
import { paperThemeOf } from '@/theme/libraryThemes';
import { DoubleTapShield } from './DoubleTapShield';
import { GestureHandlerRootView, KeyboardProvider } from './nativeViews';
import { useDeskScreenCount } from './useDeskWidth';

/** What every screen expects around it, in a column of a phone's width. */
export function Providers({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const palette = usePalette();
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);
  const maxWidth = useDeskScreenCount((count) => (count > 0 ? DESK_WIDTH : PHONE_WIDTH));
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={paperTheme}>
              <StatusBar />
              <View role="main" style={[styles.column, { maxWidth }]}>
                {children}
              </View>
              <DoubleTapShield />
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.raised },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    overflow: 'hidden',
    backgroundColor: palette.ground,
  },
}));
