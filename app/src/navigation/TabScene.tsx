import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { HIDDEN_SCREEN_STYLE } from './hiddenScreenStyle';
import { ProfileNeeded } from './ProfileNeeded';
import type { TabRoutes } from './routes';

/** Around every tab. Only Settings works without an instructor's profile. */
export function TabScene({ tab, children }: { tab: keyof TabRoutes; children: ReactNode }) {
  const isFocused = useIsFocused();
  const { profile } = useMe();
  return (
    <View style={[styles.scene, !isFocused && HIDDEN_SCREEN_STYLE]}>
      {profile || tab === 'Settings' ? children : <ProfileNeeded tab={tab} />}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
