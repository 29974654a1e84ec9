import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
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
