import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { HIDDEN_SCREEN_STYLE } from './hiddenScreenStyle';
import type { TabRoutes } from './routes';

/** What an instructor's tab shows to a reviewer who has no profile. */
export function ProfileNeeded({ tab }: { tab: keyof TabRoutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t(`tabs.${tab}`)}>
      <EmptyView icon="person" title={t('common.profileNeeded')} message={t('common.profileNeededHint')}>
        <Button label={t('common.createProfile')} onPress={() => navigation.navigate('ProfileEdit')} />
      </EmptyView>
    </Screen>
  );
}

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
