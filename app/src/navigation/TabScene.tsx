import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../stores/session';
import { OUT_OF_REACH } from './outOfReach';
import { ProfileNeeded } from './ProfileNeeded';
import type { TabRoutes } from './routes';

/** Around every tab. Only Settings works without an instructor's profile. */
export function TabScene({ tab, children }: { tab: keyof TabRoutes; children: ReactNode }) {
  const isFocused = useIsFocused();
  const { profile } = useMe();
  return (
    <View style={[styles.scene, !isFocused && OUT_OF_REACH]}>
      {profile || tab === 'Settings' ? children : <ProfileNeeded tab={tab} />}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
